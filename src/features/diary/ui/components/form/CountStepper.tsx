import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { IconButton, playHaptic, Text } from '../../../../../shared/ui';

interface CountStepperProps {
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

export function CountStepper({ count, maxCount, onChange }: CountStepperProps) {
  const { t } = useTranslation('diary');
  const { formatNumber } = useLocalization();

  function changeCount(newCount: number) {
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatNumber(newCount));
    onChange(newCount);
  }

  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface">
      <IconButton
        variant="plain"
        icon={Minus}
        label={t('form.fewer')}
        isDisabled={count <= 1}
        onPress={() => changeCount(count - 1)}
      />
      <Text weight="semibold" className="min-w-5 text-center">
        {formatNumber(count)}
      </Text>
      <IconButton
        variant="plain"
        icon={Plus}
        label={t('form.more')}
        isDisabled={count >= maxCount}
        onPress={() => changeCount(count + 1)}
      />
    </View>
  );
}
