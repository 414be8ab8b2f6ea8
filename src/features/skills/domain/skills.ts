import type { Intensity, ReasonId } from '../../diary/domain/craving';
import skillRows from '../data/skills.json';

export interface Skill {
  id: string;
  order: number;
  titleKey: string;
  stepsKey: string;
  reasonIds: readonly ReasonId[];
  minIntensity: Intensity;
  durationSeconds: number;
  isImmediate: boolean;
}

export const FREE_SKILL_COUNT = 3;

export const SKILLS = skillRows as readonly Skill[];
