import * as v from 'valibot';
import type { CoreServices } from '../../../app/Services';
import type { AppThunk } from '../../../app/store/storeTypes';
import { getSliceKey } from '../../../shared/storage/loadPersistedReducer';
import { writeOrFreeSpace } from '../../../shared/storage/storageErrors';
import { encodeValue } from '../../../shared/storage/storedFormat';
import type { PhotoStorage } from '../../diary/application/services';
import { plusSlice } from '../../plus/application/plusSlice';

const MARKER_KEY = 'deletion:pending';
const markerFormat = { schema: v.literal(true) };

function isPurchaseKey(key: string): boolean {
  return key === getSliceKey(plusSlice.name) || key.startsWith('billing:');
}

async function deleteFiles(photoStorage: PhotoStorage): Promise<void> {
  await photoStorage.deleteAllPhotos();
  await photoStorage.clearCache();
}

/** Commits to deleting all data and stops this store. The caller relaunches, which runs `finishDataDeletion`. */
export function beginDataDeletion(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { storage, photoStorage, persistence }) => {
    try {
      await writeOrFreeSpace(
        () => storage.setItem(MARKER_KEY, encodeValue(markerFormat, true)),
        () => deleteFiles(photoStorage),
      );
    } catch (error) {
      // A rejected write can still take effect, and the next launch would then delete newer records too.
      await storage.removeItem(MARKER_KEY);
      throw error;
    }
    await persistence.stop();
  };
}

/** Runs at launch before any store exists. The marker goes last, so an interrupted deletion resumes. */
export async function finishDataDeletion({
  storage,
  photoStorage,
  reminderScheduler,
}: CoreServices): Promise<void> {
  if ((await storage.getItem(MARKER_KEY)) === null) return;
  await deleteFiles(photoStorage);
  await reminderScheduler.cancelReminders();
  for (const key of await storage.getAllKeys()) {
    if (key !== MARKER_KEY && !isPurchaseKey(key)) await storage.removeItem(key);
  }
  await storage.removeItem(MARKER_KEY);
}
