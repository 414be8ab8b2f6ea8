import partyImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import directoryImage from '@lobehub/fluent-emoji-3d/assets/1f4c2.webp';
import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { Button, Card, Notice, Screen, StatusView, Text } from '../../../../shared/ui';
import { RestorePurchasesButton } from '../../../plus/ui/components/RestorePurchasesButton';
import { selectSettings, updateSettings } from '../../../preferences/application/preferencesSlice';
import type { ValidatedBackup } from '../../application/readBackup';
import { BackupContents } from '../components/BackupContents';
import { BackupGaps } from '../components/BackupGaps';
import { TaskProgressScreen } from '../components/TaskProgressScreen';
import { useBackupText } from '../useBackupText';
import { useRestoreFlow } from '../useRestoreFlow';

function RestoreResult({
  backup,
  changedEntryCount,
}: {
  backup: ValidatedBackup;
  changedEntryCount: number;
}) {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnboarded = useAppSelector((state) => selectSettings(state).onboarded);
  useAnnouncement(t('restore.done'));

  // Completing onboarding replaces the whole stack with the tabs, so it waits until the user leaves.
  function openToday() {
    if (isOnboarded) navigation.popTo('Tabs', { screen: 'Today' });
    else dispatch(updateSettings({ onboarded: true }));
  }
  usePreventRemove(!isOnboarded, openToday);

  const body =
    changedEntryCount > 0 ? t('restore.changed', { count: changedEntryCount }) : t('restore.unchanged');
  return (
    <Screen
      title={t('restore.title')}
      footer={<Button label={t('common:actions.done')} onPress={openToday} />}
    >
      <StatusView image={partyImage} title={t('restore.done')} body={body} />
      <BackupGaps summary={backup} />
      <Card className="gap-2 p-4">
        <Text variant="caption" color="textMuted" className="text-center">
          {t('restore.plus')}
        </Text>
        <RestorePurchasesButton />
      </Card>
    </Screen>
  );
}

export function RestoreScreen() {
  const { t } = useTranslation('backup');
  const { formatBackupDate } = useBackupText();
  const { step, progress, isRestoring, pickBackup, startRestore, cancelTask } = useRestoreFlow();
  const title = t('restore.title');

  if (progress !== null) {
    return (
      <TaskProgressScreen
        screenTitle={title}
        title={t(isRestoring ? 'restore.restoring' : 'restore.checking')}
        progress={progress}
        onCancel={cancelTask}
      />
    );
  }

  if (step.name === 'done') {
    return <RestoreResult backup={step.backup} changedEntryCount={step.changedEntryCount} />;
  }

  if (step.name === 'preview') {
    const { backup, notice } = step;
    return (
      <Screen
        key="preview"
        title={title}
        footer={<Button label={t('restore.confirm')} onPress={() => startRestore(backup)} />}
      >
        {notice && <Notice {...notice} />}
        <StatusView
          image={packageImage}
          title={t('restore.found', { date: formatBackupDate(backup.manifest.createdAt) })}
          body={t('restore.foundBody')}
        />
        <BackupGaps summary={backup} />
        <BackupContents summary={backup} />
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={<Button label={t('restore.choose')} onPress={() => pickBackup()} />}>
      {step.name === 'intro' ? (
        <StatusView image={directoryImage} title={t('restore.introTitle')} body={t('restore.introBody')} />
      ) : (
        <StatusView image={directoryImage} tint="dangerSurface" title={t('restore.refusedTitle')}>
          <Notice tone="error" text={t(`refusals.${step.refusal.reason}`, { path: step.refusal.path })} />
        </StatusView>
      )}
    </Screen>
  );
}
