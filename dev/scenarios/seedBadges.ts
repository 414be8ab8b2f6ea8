import type { AppThunk } from '../../src/app/store/storeTypes';
import { selectLockedBadges } from '../../src/features/badges/application/badgeSelectors';
import {
  markCelebrated,
  mergeEarnedBadges,
  selectEarnedBadges,
  selectUncelebratedIds,
} from '../../src/features/badges/application/badgesSlice';
import { awardBadges, awardStateBadges } from '../../src/features/badges/application/badgeThunks';
import { BADGES } from '../../src/features/badges/domain/badges';
import { countLoggedDays, listEntryWeeks, listOutcomes } from '../../src/features/badges/domain/diaryMetrics';
import type { DiaryMonth } from '../../src/features/diary/domain/diaryMonth';
import { selectCheckIns, type CheckIns } from '../../src/features/streak/application/streakSlice';
import { addLocalDays } from '../../src/shared/date/localDate';

function awardDiaryBadges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { diaryRepository, system }) => {
    const { entries, cravings }: DiaryMonth = { entries: [], cravings: [] };
    for (const monthKey of await diaryRepository.listMonthKeys()) {
      if (!selectLockedBadges(getState()).some((badge) => badge.group === 'action')) return;
      const month = await diaryRepository.readMonth(monthKey);
      entries.push(...month.entries);
      cravings.push(...month.cravings);
      const weeks = listEntryWeeks(month.entries, system.getLocale().firstWeekday);
      dispatch(
        awardBadges({
          entryCount: entries.length,
          outcomes: listOutcomes(cravings),
          loggedDayCount: countLoggedDays(weeks, entries),
        }),
      );
    }
  };
}

/** The time of the check-in that first completed a streak of `dayCount` days. */
function findStreakTimestamp(checkIns: CheckIns, dayCount: number): string | undefined {
  const dates = Object.keys(checkIns).sort();
  const firstDate = dates.find(
    (date, index) => dates[index + dayCount - 1] === addLocalDays(date, dayCount - 1),
  );
  return firstDate && checkIns[addLocalDays(firstDate, dayCount - 1)];
}

function backdateStreakBadges(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, criterion } of BADGES) {
      if (criterion.type !== 'streak' || !(id in selectEarnedBadges(getState()))) continue;
      const earnedAt = findStreakTimestamp(selectCheckIns(getState()), criterion.dayCount);
      if (earnedAt) dispatch(mergeEarnedBadges({ [id]: earnedAt }));
    }
  };
}

/** Awards what the stored scenario has earned and marks it as celebrated, so that no sheet opens at launch. */
export function seedBadges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(awardStateBadges());
    dispatch(backdateStreakBadges());
    await dispatch(awardDiaryBadges());
    dispatch(markCelebrated(selectUncelebratedIds(getState())));
  };
}
