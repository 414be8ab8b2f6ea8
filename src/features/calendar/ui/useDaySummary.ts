import { useTranslation } from 'react-i18next';
import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { toDate } from '../../../shared/date/localDate';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../shared/i18n/LocalizationProvider';
import type { DiaryDay } from '../../diary/domain/diaryDay';
import { sumSugarGrams } from '../../diary/domain/estimateSugarGrams';
import { useSugarText } from '../../preferences/ui/useSugarText';
import { hasRecords } from '../domain/calendarDays';

/** What a week's row and a month's cell both show and announce. */
export function useDaySummary(day: DiaryDay) {
  const { localDate, entries, cravings } = day;
  const { t } = useTranslation(['calendar', 'diary', 'common']);
  const { formatDate, formatNumber } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const formatSugar = useSugarText();

  const isToday = localDate === currentDate;
  const isUpcoming = localDate > currentDate && !hasRecords(day);
  const sugarText = entries.length > 0 ? formatSugar(sumSugarGrams(entries)) : null;
  const entryText =
    entries.length > 0 ? t('diary:day.entryCount', { count: entries.length }) : t('diary:day.noEntries');
  const cravingText = cravings.length > 0 ? t('cravingCount', { count: cravings.length }) : null;
  const labelParts = [
    formatDate(localDate, 'weekdayMonthDay'),
    isToday && t('common:today'),
    !isUpcoming && entryText,
    sugarText && t('diary:day.sugarAmount', { sugar: sugarText }),
    cravingText,
  ];

  return {
    isToday,
    isUpcoming,
    dayNumber: formatNumber(toDate(localDate).getDate()),
    sugarText,
    entryText,
    cravingText,
    label: labelParts.filter(Boolean).join(', '),
  };
}
