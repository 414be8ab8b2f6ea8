import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { ListGroup, Text } from '../../../../shared/ui';

export function StepList({ steps }: { steps: readonly string[] }) {
  const { t } = useTranslation('skills');
  const { formatNumber } = useLocalization();
  return (
    <ListGroup title={t('page.steps')}>
      {steps.map((step, stepIndex) => (
        <View key={step} accessible className="flex-row items-start gap-3 py-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accentSurface px-1.5">
            <Text variant="caption" weight="semibold" color="accent">
              {formatNumber(stepIndex + 1)}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
    </ListGroup>
  );
}
