import type { SkillProgress } from './skillProgress';
import { getSkill, SKILLS } from './skills';
import { getSkillStatus, listUnlockedSkills } from './skillStatus';

function buildProgress(practisedSkillCount: number): SkillProgress {
  const practice = { practisedCount: 1, firstPractisedAt: '2027-01-10T10:00:00.000Z' };
  return Object.fromEntries(SKILLS.slice(0, practisedSkillCount).map((skill) => [skill.id, practice]));
}

test.each([
  ['mindful-pause', 0, false, 'available'],
  ['mindful-pause', 1, false, 'practised'],
  ['guided-imagery', 0, false, 'orderLocked'],
  ['guided-imagery', 0, true, 'orderLocked'],
  ['portion-reduction', 2, false, 'available'],
  ['drink-substitution', 0, false, 'plusLocked'],
  ['drink-substitution', 3, false, 'plusLocked'],
  ['drink-substitution', 2, true, 'orderLocked'],
  ['drink-substitution', 3, true, 'available'],
  ['drink-substitution', 4, true, 'practised'],
  ['drink-substitution', 4, false, 'readOnly'],
  ['paced-breathing', 4, false, 'plusLocked'],
  ['coping-plan', 18, true, 'orderLocked'],
  ['coping-plan', 19, true, 'available'],
])('%s with %d practised skills and hasPlus %s is %s', (skillId, practisedSkillCount, hasPlus, expected) => {
  const progress = buildProgress(practisedSkillCount);
  expect(getSkillStatus(getSkill(skillId), { progress, hasPlus })).toBe(expected);
});

test('only the free skills stay unlocked after Plus ends', () => {
  const skills = listUnlockedSkills({ progress: buildProgress(20), hasPlus: false });
  expect(skills.map((skill) => skill.order)).toEqual([1, 2, 3]);
});
