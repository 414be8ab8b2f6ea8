import type { AppThunk } from '../../../app/store/storeTypes';
import { selectFirstWeekday } from '../../../shared/system/systemSlice';
import type { DiaryChange } from '../../diary/domain/diaryChange';
import { selectHasPlus } from '../../plus/application/plusSelectors';
import { selectLongestStreak } from '../../streak/application/streakSelectors';
import { isCriterionMet, type BadgeMetrics } from '../domain/badgeProgress';
import { countLoggedDays, listEntryWeeks, listOutcomes } from '../domain/diaryMetrics';
import { selectHasLockedCriterion, selectLockedBadges, selectPractisedSkillIds } from './badgeSelectors';
import { earnBadges } from './badgesSlice';
import { readLoggedDayCount, readRecentRecords, scanOutcomes } from './diaryReads';

export function awardBadges(metrics: BadgeMetrics): AppThunk {
  return (dispatch, getState) => {
    const badges = selectLockedBadges(getState()).filter((badge) => isCriterionMet(badge.criterion, metrics));
    if (badges.length > 0) dispatch(earnBadges(badges.map((badge) => badge.id)));
  };
}

/** The streak, learning and membership badges, which need no storage read. */
export function awardStateBadges(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      awardBadges({
        streak: selectHasLockedCriterion(state, 'streak') ? selectLongestStreak(state) : undefined,
        practisedSkillIds: selectPractisedSkillIds(state),
        hasPlus: selectHasPlus(state),
      }),
    );
  };
}

/** Only a resolved craving among the given records can start the scan for the all-time count. */
function awardRecordBadges({ entries = [], cravings = [] }: DiaryChange): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const outcomes = listOutcomes(cravings);
    dispatch(awardBadges({ entryCount: entries.length, outcomes }));
    if (outcomes.length > 0) dispatch(awardBadges({ outcomes: await dispatch(scanOutcomes()) }));
  };
}

export function awardChangeBadges(change: DiaryChange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const recordAward = dispatch(awardRecordBadges(change));
    if (change.entries && selectHasLockedCriterion(getState(), 'loggedWeek')) {
      dispatch(awardBadges({ loggedDayCount: await dispatch(readLoggedDayCount(change.entries)) }));
    }
    await recordAward;
  };
}

/** Awards the diary badges that were lost if the process died between a diary write and the badges' own. */
export function awardMissedDiaryBadges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectLockedBadges(getState()).some((badge) => badge.group === 'action')) return;
    const records = await dispatch(readRecentRecords());
    const weeks = listEntryWeeks(records.entries, selectFirstWeekday(getState()));
    dispatch(awardBadges({ loggedDayCount: countLoggedDays(weeks, records.entries) }));
    await dispatch(awardRecordBadges(records));
  };
}
