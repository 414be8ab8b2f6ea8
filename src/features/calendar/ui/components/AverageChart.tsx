import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { calculateSugarAverage, type SugarAverage } from '../../domain/patterns';
import type { Period, PeriodKind } from '../../domain/period';
import { usePeriodDays } from '../usePeriodDays';
import { usePeriodTitle } from '../usePeriodTitle';
import type { BarTone } from './Bar';
import { BarChart, type ChartRow } from './BarChart';

interface AverageChartProps {
  kind: PeriodKind;
  period: Period;
  previousPeriod: Period;
  average: SugarAverage;
}

/** The period's average, beside the previous period's if that is fully loaded and has enough data. */
export function AverageChart({ kind, period, previousPeriod, average }: AverageChartProps) {
  const { t } = useTranslation(['calendar', 'diary']);
  const { formatGrams } = useLocalization();
  const formatPeriod = usePeriodTitle(kind);
  const previous = usePeriodDays(previousPeriod);
  const previousAverage = previous.status === 'ready' ? calculateSugarAverage(previous.days) : null;

  function createRow(
    rowPeriod: Period,
    { sugarGrams, loggedDayCount }: SugarAverage,
    tone: BarTone,
  ): ChartRow {
    return {
      name: formatPeriod(rowPeriod),
      detail: t('average.dayCount', { count: loggedDayCount }),
      value: sugarGrams,
      valueText: formatGrams(sugarGrams),
      valueLabel: t('diary:day.sugarAmount', { sugar: formatGrams(sugarGrams) }),
      tone,
    };
  }

  const sugar = formatGrams(average.sugarGrams);
  const rows = [createRow(period, average, 'sugar')];
  if (previousAverage) rows.push(createRow(previousPeriod, previousAverage, 'neutral'));
  const summary = previousAverage
    ? t(`${kind}.comparison`, { sugar, previousSugar: formatGrams(previousAverage.sugarGrams) })
    : t('average.summary', { sugar });
  return <BarChart title={t('average.title')} summary={summary} rows={rows} />;
}
