import type { AppThunk } from '../../../app/store/storeTypes';
import { getMonthKeys, type MonthKey } from '../../../shared/date/localDate';
import { selectFirstWeekday } from '../../../shared/system/systemSlice';
import { selectLoadedMonths } from '../../diary/application/diarySlice';
import type { Outcome } from '../../diary/domain/craving';
import { EMPTY_MONTH, type DiaryMonth, type RecordKey } from '../../diary/domain/diaryMonth';
import { countLoggedDays, listEntryWeeks, listOutcomes } from '../domain/diaryMetrics';
import { selectRequiredCravingCount } from './badgeSelectors';

// A failed read counts as no records here: it can only delay a badge, and the diary's screens report it.

/** Enough to cover the last change before the process died, and a week that spans two months. */
const RECENT_MONTH_COUNT = 2;

function listMonthKeys(): AppThunk<Promise<MonthKey[]>> {
  return (_dispatch, _getState, { diaryRepository }) => diaryRepository.listMonthKeys().catch(() => []);
}

function readRecords(monthKeys: readonly MonthKey[]): AppThunk<Promise<DiaryMonth>> {
  return async (_dispatch, getState, { diaryRepository }) => {
    const months: DiaryMonth[] = [];
    for (const monthKey of monthKeys) {
      const loadedMonth = selectLoadedMonths(getState())[monthKey];
      months.push(loadedMonth ?? (await diaryRepository.readMonth(monthKey).catch(() => EMPTY_MONTH)));
    }
    return {
      entries: months.flatMap((month) => month.entries),
      cravings: months.flatMap((month) => month.cravings),
    };
  };
}

export function readRecentRecords(): AppThunk<Promise<DiaryMonth>> {
  return async (dispatch) =>
    dispatch(readRecords((await dispatch(listMonthKeys())).slice(-RECENT_MONTH_COUNT)));
}

/** The highest count of logged days among the weeks of `entries`. It reads only those weeks' months. */
export function readLoggedDayCount(entries: readonly RecordKey[]): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const weeks = listEntryWeeks(entries, selectFirstWeekday(getState()));
    const records = await dispatch(readRecords(getMonthKeys(weeks.flat())));
    return countLoggedDays(weeks, records.entries);
  };
}

/** Reads resolved cravings, newest month first, until there are enough for every locked badge that counts them. */
export function scanOutcomes(): AppThunk<Promise<Outcome[]>> {
  return async (dispatch, getState) => {
    const outcomes: Outcome[] = [];
    const isComplete = () => outcomes.length >= selectRequiredCravingCount(getState());
    if (isComplete()) return outcomes;
    for (const monthKey of (await dispatch(listMonthKeys())).reverse()) {
      const { cravings } = await dispatch(readRecords([monthKey]));
      outcomes.push(...listOutcomes(cravings));
      if (isComplete()) break;
    }
    return outcomes;
  };
}
