import type { Craving, Intensity } from '../../diary/domain/craving';
import type { Skill } from '../../skills/domain/skills';

const MAX_SUGGESTION_COUNT = 3;
const MIN_STRONG_INTENSITY = 4;

export type CravingSituation = Pick<Craving, 'reasonId' | 'intensity'>;

export function isStrongIntensity(intensity: Intensity): boolean {
  return intensity >= MIN_STRONG_INTENSITY;
}

function compareByImmediacy(first: Skill, second: Skill): number {
  return (
    Number(second.isImmediate) - Number(first.isImmediate) || first.durationSeconds - second.durationSeconds
  );
}

function compareBySpecificity(first: Skill, second: Skill): number {
  return first.reasonIds.length - second.reasonIds.length;
}

/** The `unlockedSkills` that match the reason and intensity, best first. */
export function rankSkills(
  unlockedSkills: readonly Skill[],
  { reasonId, intensity }: CravingSituation,
): Skill[] {
  const compareSkills = isStrongIntensity(intensity) ? compareByImmediacy : compareBySpecificity;
  return unlockedSkills
    .filter((skill) => skill.reasonIds.includes(reasonId) && skill.minIntensity <= intensity)
    .sort((first, second) => compareSkills(first, second) || first.order - second.order)
    .slice(0, MAX_SUGGESTION_COUNT);
}
