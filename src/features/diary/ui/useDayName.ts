import { useTranslation } from 'react-i18next';
import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { addLocalDays, type LocalDate } from '../../../shared/date/localDate';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../shared/i18n/LocalizationProvider';

/** Returns a formatter that yields "Today", "Yesterday" or the date. */
export function useDayName(): (localDate: LocalDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  return (localDate) => {
    if (localDate === currentDate) return t('today');
    if (localDate === addLocalDays(currentDate, -1)) return t('yesterday');
    return formatDate(localDate, 'shortMonthDayYear');
  };
}
