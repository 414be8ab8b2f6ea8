import type { AppThunk } from '../../../app/store/storeTypes';

export interface DataSummary {
  entryCount: number;
  cravingCount: number;
  photoByteCount: number;
  /** False if a read failed, so that the totals may be too low. */
  isComplete: boolean;
}

/** Reads one month at a time and keeps none, so memory stays constant. It never rejects. */
export function loadDataSummary(): AppThunk<Promise<DataSummary>> {
  return async (_dispatch, _getState, { diaryRepository, photoStorage }) => {
    const monthKeys = await diaryRepository.listMonthKeys().catch(() => null);
    const photoByteCount = await photoStorage.getUsedBytes().catch(() => null);
    const summary = {
      entryCount: 0,
      cravingCount: 0,
      photoByteCount: photoByteCount ?? 0,
      isComplete: monthKeys !== null && photoByteCount !== null,
    };

    for (const monthKey of monthKeys ?? []) {
      try {
        const { entries, cravings } = await diaryRepository.readMonth(monthKey);
        summary.entryCount += entries.length;
        summary.cravingCount += cravings.length;
      } catch {
        summary.isComplete = false;
      }
    }
    return summary;
  };
}
