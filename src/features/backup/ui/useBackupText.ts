import { useTranslation } from 'react-i18next';
import { toLocalDate, type MonthKey } from '../../../shared/date/localDate';
import { useLocalization } from '../../../shared/i18n/LocalizationProvider';

export function useBackupText() {
  const { t } = useTranslation('backup');
  const { formatDate, joinDetails } = useLocalization();
  return {
    formatBackupDate: (timestamp: string) =>
      formatDate(toLocalDate(new Date(timestamp)), 'shortMonthDayYear'),
    formatSkippedMonths: (monthKeys: readonly MonthKey[]) =>
      t('skippedMonths', {
        months: joinDetails(monthKeys.map((key) => formatDate(`${key}-01`, 'monthYear'))),
      }),
  };
}
