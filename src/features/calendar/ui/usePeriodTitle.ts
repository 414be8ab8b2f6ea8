import { useTranslation } from 'react-i18next';
import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { isSameLocalYear } from '../../../shared/date/localDate';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../shared/i18n/LocalizationProvider';
import type { Period, PeriodKind } from '../domain/period';

/** Returns the formatter of "January 2027" and "Jan 10 – Jan 16". A week that ends in another year names it. */
export function usePeriodTitle(kind: PeriodKind): (period: Period) => string {
  const { t } = useTranslation('calendar');
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  return ({ firstDate, lastDate }) => {
    if (kind === 'month') return formatDate(firstDate, 'monthYear');
    const isCurrentYear = isSameLocalYear(lastDate, currentDate);
    const start = formatDate(firstDate, 'shortMonthDay');
    const end = formatDate(lastDate, 'shortMonthDay');
    if (isCurrentYear) return t('dateRange', { start, end });

    // Chinese, Japanese and Korean dates begin with the year, so it belongs to the start of the range.
    const startWithYear = formatDate(firstDate, 'shortMonthDayYear');
    if (startWithYear.endsWith(start)) return t('dateRange', { start: startWithYear, end });
    return t('dateRange', { start, end: formatDate(lastDate, 'shortMonthDayYear') });
  };
}
