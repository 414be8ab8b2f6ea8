import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientFill, ProgressBar, Text } from '../../../../shared/ui';

/** Leaves room for the panel, whose `-mt-8` margin overlaps it. */
export function StepHeader({ stepNumber, stepCount }: { stepNumber: number; stepCount: number }) {
  const { t } = useTranslation('onboarding');
  const insets = useSafeAreaInsets();
  const label = t('step', { step: stepNumber, total: stepCount });
  return (
    <View className="gap-1.5 px-8 pb-11" style={{ paddingTop: insets.top + 16 }}>
      <GradientFill name="header" />
      <ProgressBar label={label} progress={stepNumber / stepCount} tone="onHeader" />
      <Text aria-hidden variant="caption" color="onHeaderMuted" className="self-end">
        {label}
      </Text>
    </View>
  );
}
