import skillTexts from '../../../shared/i18n/locales/en/skills.json';
import { INTENSITIES, REASON_IDS } from '../../diary/domain/craving';
import { BREATH_SECONDS } from './breathing';
import { getSkill, SKILLS } from './skills';

test('the 20 skills are sorted by consecutive order', () => {
  expect(SKILLS.map((skill) => skill.order)).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
});

test('the skills and their texts have the same ids', () => {
  expect(SKILLS.map((skill) => skill.id)).toEqual(Object.keys(skillTexts.items));
});

test('getSkill throws for an unknown id', () => {
  expect(() => getSkill('unknown')).toThrow('No skill has id unknown');
});

describe.each(SKILLS)('$id', (skill) => {
  const { steps } = skillTexts.items[skill.id];

  test('has valid keys, reasons and intensity', () => {
    expect(skill.titleKey).toBe(`skills:items.${skill.id}.title`);
    expect(skill.stepsKey).toBe(`skills:items.${skill.id}.steps`);
    expect(REASON_IDS).toEqual(expect.arrayContaining([...skill.reasonIds]));
    expect(INTENSITIES).toContain(skill.minIntensity);
  });

  test('has three to six steps', () => {
    expect(steps.length).toBeGreaterThanOrEqual(3);
    expect(steps.length).toBeLessThanOrEqual(6);
  });

  test('has guides that fit its steps and duration, in whole breaths', () => {
    const guidedSeconds = skill.guides.reduce((total, guide) => total + guide.seconds, 0);
    expect(guidedSeconds).toBeLessThanOrEqual(skill.durationSeconds);
    for (const guide of skill.guides) {
      expect(steps[guide.stepIndex]).toBeDefined();
      expect(['breathing', 'timer']).toContain(guide.kind);
      if (guide.kind === 'breathing') expect(guide.seconds % BREATH_SECONDS).toBe(0);
    }
  });
});
