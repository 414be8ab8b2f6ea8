import type { AppThunk } from '../../../app/store/storeTypes';
import { createTimestamp } from '../../../shared/date/timestamp';
import type { PhotoStorage } from '../../diary/application/services';
import type { DiaryMonth } from '../../diary/domain/diaryMonth';
import { listPhotoPaths } from '../../diary/domain/foodEntry';
import {
  createDirectoryName,
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  PROFILE_FILE_NAME,
  RECORDS_FILE_NAME,
  toPhotoFileName,
  type Manifest,
} from '../domain/backupFormat';
import { recordBackup } from './backupSlice';
import { getProfile, type Profile } from './profile';
import type { BackupDirectory } from './services';
import { reportProgress, type TaskControl } from './taskControl';

export interface BackupSummary {
  manifest: Manifest;
  profile: Profile;
  /** How many entries lack at least one of their photo files. */
  missingPhotoCount: number;
}

export interface ExportResult extends BackupSummary {
  directoryName: string;
}

function formatJson(data: object): string {
  return `${JSON.stringify(data, null, 2)}\n`;
}

/** Returns how many entries lack a photo file. */
async function writeMonth(
  directory: BackupDirectory,
  month: DiaryMonth,
  photoStorage: PhotoStorage,
  onProgress: (progress: number) => void,
): Promise<number> {
  await directory.writeJson(RECORDS_FILE_NAME, formatJson(month));
  let missingPhotoCount = 0;
  for (const [entryIndex, entry] of month.entries.entries()) {
    onProgress(entryIndex / month.entries.length);
    const paths = listPhotoPaths(entry);
    const existingPaths = paths.filter((path) => photoStorage.hasPhoto(path));
    if (existingPaths.length < paths.length) missingPhotoCount += 1;
    for (const path of existingPaths) {
      await directory.writePhoto(toPhotoFileName(path), photoStorage.getUri(path));
    }
  }
  return missingPhotoCount;
}

function writeBackup(directory: BackupDirectory, control: TaskControl): AppThunk<Promise<BackupSummary>> {
  return async (_dispatch, getState, { diaryRepository, photoStorage, writeQueue }) => {
    const manifest: Manifest = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt: createTimestamp(),
      months: [],
      skippedMonthKeys: [],
    };
    const profile = getProfile(getState());
    await directory.writeJson(PROFILE_FILE_NAME, formatJson(profile));

    let missingPhotoCount = 0;
    const monthKeys = await writeQueue.runExclusive(() => diaryRepository.listMonthKeys());
    for (const [monthIndex, monthKey] of monthKeys.entries()) {
      const onMonthProgress = (progress: number) =>
        reportProgress(control, (monthIndex + progress) / monthKeys.length);
      onMonthProgress(0);
      const month = await diaryRepository.readMonth(monthKey).catch(() => null);
      if (month === null) {
        manifest.skippedMonthKeys.push(monthKey);
        continue;
      }
      const monthDirectory = await directory.createDirectory(monthKey);
      missingPhotoCount += await writeMonth(monthDirectory, month, photoStorage, onMonthProgress);
      manifest.months.push({
        monthKey,
        entryCount: month.entries.length,
        cravingCount: month.cravings.length,
      });
    }

    reportProgress(control, 1);
    // The manifest comes last, so its presence means that the backup is complete.
    await directory.writeJson(MANIFEST_FILE_NAME, formatJson(manifest));
    return { manifest, profile, missingPhotoCount };
  };
}

/** Writes a new backup inside `parentDirectory`, with one month and one photo in memory at a time. */
export function exportBackup(
  parentDirectory: BackupDirectory,
  control: TaskControl,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch) => {
    const directoryName = createDirectoryName(new Date());
    const directory = await parentDirectory.createDirectory(directoryName);
    try {
      const summary = await dispatch(writeBackup(directory, control));
      dispatch(recordBackup(summary.manifest.createdAt));
      return { ...summary, directoryName };
    } catch (error) {
      // Whatever remains has no valid manifest, so a restore refuses it.
      await directory.deleteRecursively().catch(() => undefined);
      throw error;
    }
  };
}
