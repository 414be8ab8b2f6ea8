import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Card, Text } from '../../../../shared/ui';
import { selectCheckInCount, selectLongestStreak } from '../../../streak/application/streakSelectors';

export function CheckInTotals() {
  const { t } = useTranslation('badges');
  const { formatNumber } = useLocalization();
  const isCompact = useIsCompact();
  const totals = [
    { label: t('longestStreak'), value: t('dayCount', { count: useAppSelector(selectLongestStreak) }) },
    { label: t('checkInCount'), value: formatNumber(useAppSelector(selectCheckInCount)) },
  ];
  return (
    <View className={`gap-3 ${isCompact ? '' : 'flex-row'}`}>
      {totals.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          className={`px-4 py-3 ${isCompact ? '' : 'flex-1'}`}
        >
          <Text variant="heading" color="accent">
            {value}
          </Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
