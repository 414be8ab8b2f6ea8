import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/ui';
import type { BackupSummary } from '../../application/exportBackup';
import { useBackupText } from '../useBackupText';

/** The months and photos that a backup lacks, if any. */
export function BackupGaps({ summary: { manifest, missingPhotoCount } }: { summary: BackupSummary }) {
  const { t } = useTranslation('backup');
  const { formatSkippedMonths } = useBackupText();
  return (
    <>
      {manifest.skippedMonthKeys.length > 0 && (
        <Notice tone="error" text={formatSkippedMonths(manifest.skippedMonthKeys)} />
      )}
      {missingPhotoCount > 0 && <Notice text={t('missingPhotos', { count: missingPhotoCount })} />}
    </>
  );
}
