import { createSelector } from '@reduxjs/toolkit';
import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { calculateLongestStreak, calculateStreak, listPastDates } from '../domain/calculateStreak';
import { selectCheckIns } from './streakSlice';

const selectCheckInDates = createSelector([selectCheckIns], (checkIns) => Object.keys(checkIns));

export const selectStreak = createSelector([selectCheckInDates, selectCurrentLocalDate], calculateStreak);

export const selectLongestStreak = createSelector(
  [selectCheckInDates, selectCurrentLocalDate],
  calculateLongestStreak,
);

export const selectCheckInCount = createSelector(
  [selectCheckInDates, selectCurrentLocalDate],
  (checkInDates, currentLocalDate) => listPastDates(checkInDates, currentLocalDate).length,
);
