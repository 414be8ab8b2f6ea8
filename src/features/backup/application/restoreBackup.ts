import type { AppThunk } from '../../../app/store/storeTypes';
import { changeDiary } from '../../diary/application/diaryThunks';
import type { ManifestMonth } from '../domain/backupFormat';
import { BackupRefusal } from '../domain/BackupRefusal';
import { planMonthMerge } from '../domain/planMonthMerge';
import { recordBackup, selectLastBackupAt } from './backupSlice';
import { DiaryIndex } from './DiaryIndex';
import { mergeProfile } from './profile';
import { readBackupMonth, type ValidatedBackup } from './readBackup';
import type { DirectoryListing } from './services';
import { reportProgress, type TaskControl } from './taskControl';

/** An unreadable month could hold any id, so merging without it could duplicate entries. */
function indexDiary(): AppThunk<Promise<DiaryIndex>> {
  return (_dispatch, _getState, { diaryRepository, writeQueue }) =>
    writeQueue.runExclusive(async () => {
      const index = new DiaryIndex(diaryRepository);
      try {
        await diaryRepository.reconcilePendingOperation();
        await index.addStoredMonths();
      } catch {
        throw new BackupRefusal('diaryUnreadable');
      }
      return index;
    });
}

/** Resolves with the number of entries added or updated. */
function restoreMonth(
  root: DirectoryListing,
  manifestMonth: ManifestMonth,
  index: DiaryIndex,
): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { photoStorage, system }) => {
    // The cause is wrapped because a `BackupRefusal` tells the caller that nothing has changed.
    const { month, findPhotoUri } = await readBackupMonth(root, manifestMonth).catch((cause: unknown) => {
      throw new Error(`Month ${manifestMonth.monthKey} became unreadable after validation`, { cause });
    });
    let changedEntryCount = 0;
    await dispatch(
      changeDiary(async () => {
        const change = planMonthMerge(month, {
          ...(await index.readStoredRecords(month)),
          referencedPaths: index.referencedPaths,
          hasStoredPhoto: (path) => photoStorage.hasPhoto(path),
          findBackupPhotoUri: findPhotoUri,
          createId: () => system.createId(),
        });
        if (change) index.addRecords(change);
        changedEntryCount = change?.entries.length ?? 0;
        return change;
      }),
    );
    return changedEntryCount;
  };
}

/**
 * Merges `backup` into the diary and resolves with the number of entries added or updated. Each month is one atomic
 * change and the merge is idempotent, so a cancelled or interrupted restore is resumed by running it again.
 */
export function restoreBackup(backup: ValidatedBackup, control: TaskControl): AppThunk<Promise<number>> {
  return async (dispatch, getState, { persistence }) => {
    const { months, createdAt } = backup.manifest;
    const index = await dispatch(indexDiary());
    reportProgress(control, 0);
    dispatch(mergeProfile(backup.profile));
    await persistence.flush();

    let changedEntryCount = 0;
    for (const [monthIndex, manifestMonth] of months.entries()) {
      reportProgress(control, monthIndex / months.length);
      changedEntryCount += await dispatch(restoreMonth(backup.root, manifestMonth, index));
    }
    if (createdAt > (selectLastBackupAt(getState()) ?? '')) dispatch(recordBackup(createdAt));
    await persistence.flush();
    return changedEntryCount;
  };
}
