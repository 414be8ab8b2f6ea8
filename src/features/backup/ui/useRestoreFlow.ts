import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../shared/hooks/useExclusiveAction';
import { useServices } from '../../../shared/hooks/useServices';
import { getWriteErrorKey } from '../../../shared/storage/storageErrors';
import { playHaptic } from '../../../shared/ui';
import { validateBackup, type ValidatedBackup } from '../application/readBackup';
import { restoreBackup } from '../application/restoreBackup';
import { TaskCancelledError } from '../application/taskControl';
import { BackupRefusal } from '../domain/BackupRefusal';
import { useTask } from './useTask';

type RestoreStep =
  | { name: 'intro' }
  | { name: 'refused'; refusal: BackupRefusal }
  | { name: 'preview'; backup: ValidatedBackup; notice?: { tone: 'info' | 'error'; text: string } }
  | { name: 'done'; backup: ValidatedBackup; changedEntryCount: number };

export function useRestoreFlow() {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const { backupFiles } = useServices();
  const { progress, runTask, cancelTask } = useTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'intro' });

  function handleValidationError(error: unknown) {
    if (error instanceof TaskCancelledError) return;
    setStep({
      name: 'refused',
      refusal: error instanceof BackupRefusal ? error : new BackupRefusal('unreadable'),
    });
  }

  function describeInterruption(error: unknown) {
    if (error instanceof TaskCancelledError) return { tone: 'info', text: t('restore.cancelled') } as const;
    const errorKey = getWriteErrorKey(error);
    const text = t(errorKey === 'common:errors.writeFailed' ? 'errors.restoreFailed' : errorKey);
    return { tone: 'error', text } as const;
  }

  function handleRestoreError(error: unknown) {
    if (error instanceof BackupRefusal) setStep({ name: 'refused', refusal: error });
    else if (step.name === 'preview') setStep({ ...step, notice: describeInterruption(error) });
  }

  const [pickBackup] = useExclusiveAction(async () => {
    const directory = await backupFiles.pickDirectory();
    if (directory === null) return;
    setStep({ name: 'preview', backup: await runTask((control) => validateBackup(directory, control)) });
  }, handleValidationError);

  const [startRestore, isRestoring] = useExclusiveAction(async (backup: ValidatedBackup) => {
    const changedEntryCount = await runTask((control) => dispatch(restoreBackup(backup, control)));
    playHaptic('success');
    setStep({ name: 'done', backup, changedEntryCount });
  }, handleRestoreError);

  return { step, progress, isRestoring, pickBackup, startRestore, cancelTask };
}
