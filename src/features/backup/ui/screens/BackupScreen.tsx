import partyImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import directoryImage from '@lobehub/fluent-emoji-3d/assets/1f4c2.webp';
import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useExclusiveAction } from '../../../../shared/hooks/useExclusiveAction';
import { useServices } from '../../../../shared/hooks/useServices';
import { showMessage } from '../../../../shared/messages/messageSlice';
import { StorageFullError } from '../../../../shared/storage/storageErrors';
import {
  ActionCard,
  Button,
  Card,
  Icon,
  Notice,
  playHaptic,
  Screen,
  StatusView,
  Text,
} from '../../../../shared/ui';
import { selectLastBackupAt } from '../../application/backupSlice';
import { exportBackup, type ExportResult } from '../../application/exportBackup';
import { TaskCancelledError } from '../../application/taskControl';
import { BackupContents } from '../components/BackupContents';
import { BackupGaps } from '../components/BackupGaps';
import { CsvSection } from '../components/CsvSection';
import { TaskProgressScreen } from '../components/TaskProgressScreen';
import { useBackupText } from '../useBackupText';
import { useTask } from '../useTask';

export function BackupScreen() {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { backupFiles } = useServices();
  const { formatBackupDate } = useBackupText();
  const { progress, runTask, cancelTask } = useTask();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const [result, setResult] = useState<ExportResult | null>(null);
  const [errorText, setErrorText] = useState<string>();
  useAnnouncement(result ? t('exported') : undefined);

  function handleExportError(error: unknown) {
    if (error instanceof TaskCancelledError) {
      dispatch(showMessage({ kind: 'info', text: t('exportCancelled') }));
    } else setErrorText(t(error instanceof StorageFullError ? 'errors.exportFull' : 'errors.exportFailed'));
  }

  const [startExport] = useExclusiveAction(async () => {
    setErrorText(undefined);
    const directory = await backupFiles.pickDirectory();
    if (directory === null) return;
    setResult(await runTask((control) => dispatch(exportBackup(directory, control))));
    playHaptic('success');
  }, handleExportError);

  if (progress !== null) {
    return (
      <TaskProgressScreen
        screenTitle={t('title')}
        title={t('exporting')}
        progress={progress}
        onCancel={cancelTask}
      />
    );
  }

  if (result) {
    return (
      <Screen
        key="result"
        title={t('title')}
        footer={<Button label={t('common:actions.done')} onPress={() => setResult(null)} />}
      >
        <StatusView
          image={result.manifest.skippedMonthKeys.length > 0 ? packageImage : partyImage}
          title={t('exported')}
          body={t('exportedBody')}
        >
          <View className="flex-row items-center justify-center gap-2">
            <Icon icon={Folder} size={18} color="textMuted" />
            <Text selectable variant="caption" weight="medium" className="shrink">
              {result.directoryName}
            </Text>
          </View>
        </StatusView>
        <BackupGaps summary={result} />
        <BackupContents summary={result} />
      </Screen>
    );
  }

  const status = lastBackupAt ? t('lastBackup', { date: formatBackupDate(lastBackupAt) }) : t('noBackup');
  return (
    <Screen title={t('title')}>
      {errorText && <Notice tone="error" text={errorText} />}
      <Card className="px-4">
        <StatusView image={packageImage} title={status} body={t('intro')}>
          <Button label={t('backUp')} onPress={() => startExport()} />
          <Text variant="caption" color="textMuted" className="text-center">
            {t('privacy')}
          </Text>
        </StatusView>
      </Card>
      <ActionCard
        image={directoryImage}
        title={t('restore.title')}
        subtitle={t('restore.hint')}
        onPress={() => navigation.navigate('Restore')}
      />
      <CsvSection />
    </Screen>
  );
}
