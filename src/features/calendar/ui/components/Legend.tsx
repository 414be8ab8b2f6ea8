import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { Text } from '../../../../shared/ui';
import type { DiaryDay } from '../../../diary/domain/diaryDay';
import { selectAreNumbersHidden } from '../../../preferences/application/preferencesSlice';
import { CravingMark } from './CravingMark';

/** Explains the craving mark and the totals, each only if `days` show it. */
export function Legend({ days }: { days: readonly DiaryDay[] }) {
  const { t } = useTranslation(['calendar', 'common']);
  const areNumbersHidden = useAppSelector(selectAreNumbersHidden);
  const hasCravings = days.some((day) => day.cravings.length > 0);
  const hasTotals = !areNumbersHidden && days.some((day) => day.entries.length > 0);
  if (!hasCravings && !hasTotals) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-2">
      {hasCravings && (
        <View aria-hidden className="flex-row items-center gap-1.5">
          <CravingMark size={18} />
          <Text variant="caption" color="textMuted">
            {t('craving')}
          </Text>
        </View>
      )}
      {hasTotals && (
        <Text variant="caption" color="textMuted" className="shrink">
          {t('common:estimateLabel')}
        </Text>
      )}
    </View>
  );
}
