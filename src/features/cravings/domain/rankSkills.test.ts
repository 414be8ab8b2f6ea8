import { INTENSITIES, REASON_IDS } from '../../diary/domain/craving';
import { SKILLS } from '../../skills/domain/skills';
import { listUnlockedSkills } from '../../skills/domain/skillStatus';
import { rankSkills } from './rankSkills';

const SITUATIONS = REASON_IDS.flatMap((reasonId) =>
  INTENSITIES.map((intensity) => ({ reasonId, intensity })),
);

describe.each(SITUATIONS)('$reasonId at intensity $intensity', (situation) => {
  test('suggests the first skill on a fresh install', () => {
    const skills = rankSkills(listUnlockedSkills({ progress: {}, hasPlus: false }), situation);
    expect(skills.map((skill) => skill.id)).toEqual(['mindful-pause']);
  });

  test('suggests two or three matching skills when all are unlocked', () => {
    const skills = rankSkills(SKILLS, situation);
    expect([2, 3]).toContain(skills.length);
    for (const skill of skills) {
      expect(skill.reasonIds).toContain(situation.reasonId);
      expect(skill.minIntensity).toBeLessThanOrEqual(situation.intensity);
    }
  });
});

test.each([
  ['stress', 3, ['paced-breathing', 'self-compassion', 'visuospatial-task']],
  ['stress', 2, ['paced-breathing', 'self-compassion', 'coping-plan']],
  ['tiredness', 1, ['sleep-extension', 'regular-eating', 'drink-substitution']],
] as const)('%s at intensity %d ranks the most specific skills first', (reasonId, intensity, expected) => {
  expect(rankSkills(SKILLS, { reasonId, intensity }).map((skill) => skill.id)).toEqual(expected);
});

test.each([
  ['stress', 4, ['portion-reduction', 'mindful-pause', 'paced-breathing']],
  ['habit', 5, ['postponement', 'portion-reduction', 'drink-substitution']],
] as const)('%s at intensity %d ranks the shortest skills first', (reasonId, intensity, expected) => {
  expect(rankSkills(SKILLS, { reasonId, intensity }).map((skill) => skill.id)).toEqual(expected);
});

test('a strong craving ranks a long immediate skill above a short planning skill', () => {
  const unlockedSkills = SKILLS.filter(({ id }) => id === 'label-reading' || id === 'brisk-walk');
  const skills = rankSkills(unlockedSkills, { reasonId: 'habit', intensity: 4 });
  expect(skills.map((skill) => skill.id)).toEqual(['brisk-walk', 'label-reading']);
});
