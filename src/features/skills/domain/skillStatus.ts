import type { SkillProgress } from './skillProgress';
import { findSkillByOrder, FREE_SKILL_COUNT, SKILLS, type Skill } from './skills';

/** `readOnly` is a Plus skill that was practised before Plus ended. */
export type SkillStatus = 'available' | 'practised' | 'orderLocked' | 'plusLocked' | 'readOnly';

interface SkillAccess {
  progress: SkillProgress;
  hasPlus: boolean;
}

/** The Plus lock takes precedence, so `orderLocked` means that a purchase would not unlock `skill`. */
export function getSkillStatus(skill: Skill, { progress, hasPlus }: SkillAccess): SkillStatus {
  const isPractised = skill.id in progress;
  if (skill.order > FREE_SKILL_COUNT && !hasPlus) return isPractised ? 'readOnly' : 'plusLocked';
  if (isPractised) return 'practised';
  const previousSkill = findSkillByOrder(skill.order - 1);
  return !previousSkill || previousSkill.id in progress ? 'available' : 'orderLocked';
}

export function isUnlocked(status: SkillStatus): boolean {
  return status === 'available' || status === 'practised';
}

export function listUnlockedSkills(access: SkillAccess): Skill[] {
  return SKILLS.filter((skill) => isUnlocked(getSkillStatus(skill, access)));
}

export function findFirstUnpractisedSkill(progress: SkillProgress): Skill | undefined {
  return SKILLS.find((skill) => !(skill.id in progress));
}
