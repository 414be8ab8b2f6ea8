import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { useEntryFood } from '../../../diary/ui/useEntryFood';
import type { Distribution, LoggedFood } from '../../domain/patterns';
import { BarChart } from './BarChart';

interface FoodChartProps {
  /** What the values of `foods` are: grams of sugar or entry counts. */
  measure: 'sugar' | 'count';
  foods: Distribution<LoggedFood>;
}

export function FoodChart({ measure, foods: { totals, topItem } }: FoodChartProps) {
  const { t } = useTranslation(['calendar', 'diary']);
  const { formatGrams } = useLocalization();
  const getEntryFood = useEntryFood();
  if (totals.length === 0) return null;

  function describeValue(value: number) {
    if (measure === 'count') {
      return { valueText: t('diary:day.entryCount', { count: value }), tone: 'neutral' as const };
    }
    const sugar = formatGrams(value);
    return { valueText: sugar, valueLabel: t('diary:day.sugarAmount', { sugar }), tone: 'sugar' as const };
  }

  return (
    <BarChart
      title={t(`foods.${measure}Title`)}
      summary={topItem ? t(`foods.${measure}Summary`, { food: getEntryFood(topItem).name }) : t('foods.tie')}
      rows={totals.map(({ item, value }) => ({ ...getEntryFood(item), value, ...describeValue(value) }))}
    />
  );
}
