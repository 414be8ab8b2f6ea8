import type skillTexts from '../../../shared/i18n/locales/en/skills.json';
import type { Intensity, ReasonId } from '../../diary/domain/craving';
import skillRows from '../data/skills.json';

export type SkillId = keyof typeof skillTexts.items;

/** The breathing guide or timer that the player shows with one step. */
export interface StepGuide {
  stepIndex: number;
  kind: 'breathing' | 'timer';
  seconds: number;
}

export interface Skill {
  id: SkillId;
  /** One-based position in the unlock order. */
  order: number;
  titleKey: `skills:items.${SkillId}.title`;
  stepsKey: `skills:items.${SkillId}.steps`;
  reasonIds: readonly ReasonId[];
  minIntensity: Intensity;
  durationSeconds: number;
  /** False for planning skills, which do not act on the current craving. */
  isImmediate: boolean;
  guides: readonly StepGuide[];
}

export const FREE_SKILL_COUNT = 3;

/**
 * Sorted by `order`. TypeScript widens JSON strings to `string`, so the union fields need an assertion;
 * skills.test.ts validates them.
 */
export const SKILLS = skillRows as readonly Skill[];

export function getSkill(skillId: string): Skill {
  const skill = SKILLS.find(({ id }) => id === skillId);
  if (!skill) throw new RangeError(`No skill has id ${skillId}`);
  return skill;
}

export function findSkillByOrder(order: number): Skill | undefined {
  return SKILLS[order - 1];
}
