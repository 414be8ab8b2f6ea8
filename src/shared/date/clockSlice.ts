import { createSlice } from '@reduxjs/toolkit';
import { createTimestamp } from './timestamp';
import { toLocalDate } from './localDate';

function readClock() {
  return { timestamp: createTimestamp(), localDate: toLocalDate(new Date()) };
}

/** The time as of the last tick, so that selectors stay pure. It ticks every minute and on foreground. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: readClock,
  reducers: (create) => ({
    tickClock: create.preparedReducer(
      () => ({ payload: readClock() }),
      (_state, { payload }) => payload,
    ),
  }),
  selectors: {
    selectCurrentLocalDate: (state) => state.localDate,
    selectCurrentTimestamp: (state) => state.timestamp,
  },
});

export const { tickClock } = clockSlice.actions;
export const { selectCurrentLocalDate, selectCurrentTimestamp } = clockSlice.selectors;
