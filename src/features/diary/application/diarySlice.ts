import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MonthKey } from '../../../shared/date/localDate';
import type { DiaryChange } from '../domain/diaryChange';
import type { DiaryMonths } from '../domain/diaryMonth';

/** Months that no screen shows are dropped beyond this count, oldest load first. */
const MAX_UNUSED_MONTH_COUNT = 4;

/** Announces a stored change, for features that react to the diary. */
export const confirmDiaryChange = createAction<DiaryChange>('diary/confirmDiaryChange');

interface DiaryState {
  months: DiaryMonths;
  unreadableMonths: Record<MonthKey, boolean>;
  /** How many mounted components show each month. */
  referenceCounts: Record<MonthKey, number>;
}

const initialState: DiaryState = { months: {}, unreadableMonths: {}, referenceCounts: {} };

/** The months that are in memory. `DiaryRepository` persists them, not redux-persist. */
export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    storeMonths(state, { payload: months }: PayloadAction<DiaryMonths>) {
      const unusedKeys = Object.keys(state.months).filter((monthKey) => !state.referenceCounts[monthKey]);
      for (const monthKey of unusedKeys.slice(0, -MAX_UNUSED_MONTH_COUNT)) delete state.months[monthKey];
      for (const [monthKey, month] of Object.entries(months)) {
        state.months[monthKey] = month;
        delete state.unreadableMonths[monthKey];
      }
    },
    markMonthUnreadable(state, { payload: monthKey }: PayloadAction<MonthKey>) {
      state.unreadableMonths[monthKey] = true;
    },
    retainMonths({ referenceCounts }, { payload: monthKeys }: PayloadAction<MonthKey[]>) {
      for (const monthKey of monthKeys) referenceCounts[monthKey] = (referenceCounts[monthKey] ?? 0) + 1;
    },
    releaseMonths({ referenceCounts }, { payload: monthKeys }: PayloadAction<MonthKey[]>) {
      for (const monthKey of monthKeys) referenceCounts[monthKey] = (referenceCounts[monthKey] ?? 1) - 1;
    },
  },
  selectors: {
    selectLoadedMonths: (state) => state.months,
    /** The months that stay in memory although their reload failed. */
    selectStaleMonthKeys: (state) =>
      Object.keys(state.months).filter((monthKey) => state.unreadableMonths[monthKey]),
    selectMonthsStatus(state, monthKeys: readonly MonthKey[]): 'ready' | 'loading' | 'unreadable' {
      const missingKeys = monthKeys.filter((monthKey) => !state.months[monthKey]);
      if (missingKeys.length === 0) return 'ready';
      return missingKeys.some((monthKey) => state.unreadableMonths[monthKey]) ? 'unreadable' : 'loading';
    },
    selectLoadedEntry: (state, entryId: string | undefined) =>
      Object.values(state.months)
        .flatMap((month) => month.entries)
        .find((entry) => entry.id === entryId),
    selectLoadedCraving: (state, cravingId: string | null) =>
      Object.values(state.months)
        .flatMap((month) => month.cravings)
        .find((craving) => craving.id === cravingId),
  },
});

export const { storeMonths, markMonthUnreadable, retainMonths, releaseMonths } = diarySlice.actions;
export const {
  selectLoadedMonths,
  selectStaleMonthKeys,
  selectMonthsStatus,
  selectLoadedEntry,
  selectLoadedCraving,
} = diarySlice.selectors;
