import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../../shared/ui';
import { useSugarText } from '../../../preferences/ui/useSugarText';
import { sumSugarGrams } from '../../domain/estimateSugarGrams';
import type { FoodEntry } from '../../domain/foodEntry';
import { SugarFigure } from './SugarFigure';

/** The head of a day's list: its total, or only a count when there is no total to show. */
export function DayTotal({ title, entries }: { title: string; entries: readonly FoodEntry[] }) {
  const { t } = useTranslation(['diary', 'common']);
  const sugarGrams = sumSugarGrams(entries);
  const sugarText = useSugarText()(sugarGrams);

  if (entries.length === 0 || sugarText === null) {
    return (
      <Text role="heading" variant="heading">
        {entries.length === 0 ? t('day.noEntries') : t('day.entryCount', { count: entries.length })}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, sugarText, t('common:estimateLabel')].join(', ')}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <View className="min-w-[55%] flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {t('common:estimateLabel')}
        </Text>
      </View>
      <SugarFigure sugarGrams={sugarGrams} variant="display" />
    </View>
  );
}
