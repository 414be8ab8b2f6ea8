import type { RootState, StartListening } from '../../../app/store/storeTypes';
import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { activateApp } from '../../../shared/system/systemSlice';
import { confirmDiaryChange } from '../../diary/application/diarySlice';
import { selectEntitlement } from '../../plus/application/plusSlice';
import { selectSkillProgress } from '../../skills/application/skillsSlice';
import { selectCheckIns } from '../../streak/application/streakSlice';
import { awardChangeBadges, awardMissedDiaryBadges, awardStateBadges } from './badgeThunks';

/** The date is among them because a check-in that is dated tomorrow counts once tomorrow arrives. */
const STATE_BADGE_INPUTS: readonly ((state: RootState) => unknown)[] = [
  selectCheckIns,
  selectCurrentLocalDate,
  selectSkillProgress,
  selectEntitlement,
];

export function addBadgeListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      STATE_BADGE_INPUTS.some((selectInput) => selectInput(state) !== selectInput(previousState)),
    effect: (_action, { dispatch }) => dispatch(awardStateBadges()),
  });

  startListening({
    actionCreator: confirmDiaryChange,
    effect: ({ payload: change }, { dispatch }) => dispatch(awardChangeBadges(change)),
  });

  startListening({
    actionCreator: activateApp,
    effect: (_action, listenerApi) => {
      // Only a launch can follow a killed process, so later foregrounds have nothing to catch up on.
      listenerApi.unsubscribe();
      listenerApi.dispatch(awardStateBadges());
      return listenerApi.dispatch(awardMissedDiaryBadges());
    },
  });
}
