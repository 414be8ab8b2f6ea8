import type { AppThunk } from '../../../app/store/storeTypes';
import type { MonthKey } from '../../../shared/date/localDate';
import { listChangedMonthKeys, type DiaryChange } from '../domain/diaryChange';
import type { DiaryRepository } from './DiaryRepository';
import {
  confirmDiaryChange,
  markMonthUnreadable,
  selectLoadedMonths,
  selectStaleMonthKeys,
  storeMonths,
} from './diarySlice';

function readMonthIntoState(monthKey: MonthKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { diaryRepository }) => {
    const month = await diaryRepository.readMonth(monthKey).catch(() => null);
    dispatch(month ? storeMonths({ [monthKey]: month }) : markMonthUnreadable(monthKey));
  };
}

/** Reloads `monthKeys`, the months that a repair has written, and those whose last reload failed. */
function reloadStaleMonths(monthKeys: readonly MonthKey[] = []): AppThunk<Promise<void>> {
  return async (dispatch, getState, { diaryRepository }) => {
    const repairedKeys = diaryRepository.takeRepairedMonthKeys();
    for (const monthKey of new Set([...monthKeys, ...repairedKeys, ...selectStaleMonthKeys(getState())])) {
      await dispatch(readMonthIntoState(monthKey));
    }
  };
}

/** Loads the months that are not in memory. It queues, so that a slow read cannot overwrite a newer change. */
export function loadMonths(monthKeys: readonly MonthKey[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { writeQueue }) =>
    writeQueue.runExclusive(async () => {
      for (const monthKey of monthKeys) {
        if (!selectLoadedMonths(getState())[monthKey]) await dispatch(readMonthIntoState(monthKey));
      }
    });
}

/**
 * The one path of every diary change. `createChange` runs inside the queue, so what it reads is current; it returns
 * null to change nothing. The state changes only after the storage has.
 */
export function changeDiary(
  createChange: (repository: DiaryRepository) => DiaryChange | null | Promise<DiaryChange | null>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { diaryRepository, writeQueue }) =>
    writeQueue.runExclusive(async () => {
      const change = await createChange(diaryRepository);
      if (change === null) return dispatch(reloadStaleMonths());
      try {
        dispatch(storeMonths(await diaryRepository.applyChange(change)));
      } catch (error) {
        // A change that could not be undone was completed instead, so the state must follow the storage.
        await dispatch(reloadStaleMonths(listChangedMonthKeys(change)));
        throw error;
      }
      await dispatch(reloadStaleMonths());
      dispatch(confirmDiaryChange(change));
    });
}
