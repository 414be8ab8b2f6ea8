import type { AppThunk } from '../../../app/store/storeTypes';
import { EMPTY_MONTH } from '../../diary/domain/diaryMonth';
import { selectLoadedMonths } from '../../diary/application/diarySlice';

const REMINDER_ENTRY_COUNT = 20;
/** Without a limit, a diary of cravings alone would be read whole after every change. */
const MAX_SCANNED_MONTH_COUNT = 12;

/** Counts from the newest month and stops at the threshold. It never rejects: what is unreadable counts as empty. */
export function hasEnoughEntriesForReminder(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { diaryRepository }) => {
    const monthKeys = await diaryRepository.listMonthKeys().catch(() => []);
    let entryCount = 0;
    for (const monthKey of monthKeys.slice(-MAX_SCANNED_MONTH_COUNT).reverse()) {
      const month =
        selectLoadedMonths(getState())[monthKey] ??
        (await diaryRepository.readMonth(monthKey).catch(() => EMPTY_MONTH));
      entryCount += month.entries.length;
      if (entryCount >= REMINDER_ENTRY_COUNT) return true;
    }
    return false;
  };
}
