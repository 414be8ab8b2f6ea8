import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { ListRow } from '../../../../shared/ui';
import { selectLastBackupAt } from '../../../backup/application/backupSlice';

export function BackupRow() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { formatDate } = useLocalization();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const subtitle =
    lastBackupAt === null
      ? t('noBackup')
      : t('lastBackup', { date: formatDate(toLocalDate(new Date(lastBackupAt)), 'shortMonthDayYear') });
  return (
    <ListRow
      icon={Archive}
      tint="tintBlue"
      title={t('backup')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
