import type { AppThunk } from '../../../app/store/storeTypes';
import type { Skill } from '../domain/skills';
import { isUnlocked } from '../domain/skillStatus';
import { selectSkillStatus } from './skillSelectors';
import { recordPractice } from './skillsSlice';

/** Records one practice, unless `skill` is locked: Plus can expire while the player is open. */
export function practiseSkill(skill: Skill): AppThunk {
  return (dispatch, getState) => {
    if (isUnlocked(selectSkillStatus(getState(), skill))) dispatch(recordPractice(skill.id));
  };
}
