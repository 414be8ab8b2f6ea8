import badgeTexts from '../../../shared/i18n/locales/en/badges.json';
import type { Outcome } from '../../diary/domain/craving';
import { SKILLS } from '../../skills/domain/skills';
import { STREAK_MILESTONES } from '../../streak/domain/milestones';
import { isCriterionMet, type BadgeMetrics } from './badgeProgress';
import { BADGES } from './badges';

type ThresholdCase = [badgeId: string, justBelow: BadgeMetrics, atThreshold: BadgeMetrics];

function buildSkillMetrics(skillCount: number): BadgeMetrics {
  return { practisedSkillIds: SKILLS.slice(0, skillCount).map((skill) => skill.id) };
}

function buildCravingMetrics(cravingCount: number): BadgeMetrics {
  return { outcomes: Array<Outcome>(cravingCount).fill('usual') };
}

function listEarnedIds(metrics: BadgeMetrics): string[] {
  return BADGES.filter((badge) => isCriterionMet(badge.criterion, metrics)).map((badge) => badge.id);
}

const THRESHOLD_CASES: ThresholdCase[] = [
  ...STREAK_MILESTONES.map((streak): ThresholdCase => [
    `streak-${streak}`,
    { streak: streak - 1 },
    { streak },
  ]),
  ...[1, 3, 5, 10, 15, 20].map((order): ThresholdCase => [
    `skill-${order}`,
    buildSkillMetrics(order - 1),
    buildSkillMetrics(order),
  ]),
  ['free-skills', buildSkillMetrics(2), buildSkillMetrics(3)],
  ['first-photo', { entryCount: 0 }, { entryCount: 1 }],
  ['first-craving', buildCravingMetrics(0), buildCravingMetrics(1)],
  ['first-smaller', { outcomes: ['usual', 'alternative', 'none'] }, { outcomes: ['smaller'] }],
  ['first-alternative', { outcomes: ['usual', 'smaller', 'none'] }, { outcomes: ['alternative'] }],
  ['first-none', { outcomes: ['usual', 'smaller', 'alternative'] }, { outcomes: ['none'] }],
  ['ten-cravings', buildCravingMetrics(9), buildCravingMetrics(10)],
  ['logged-week', { loggedDayCount: 6 }, { loggedDayCount: 7 }],
  ['plus-member', { hasPlus: false }, { hasPlus: true }],
];

describe.each(THRESHOLD_CASES)('%s', (badgeId, justBelow, atThreshold) => {
  test('is locked just below its threshold', () => {
    expect(listEarnedIds(justBelow)).not.toContain(badgeId);
  });

  test('is earned at its threshold', () => {
    expect(listEarnedIds(atThreshold)).toContain(badgeId);
  });
});

test('has a threshold case and a name for each of the 25 badges', () => {
  const badgeIds = BADGES.map((badge) => badge.id).sort();

  expect(badgeIds).toHaveLength(25);
  expect(THRESHOLD_CASES.map(([badgeId]) => badgeId).sort()).toEqual(badgeIds);
  expect(Object.keys(badgeTexts.names).sort()).toEqual(badgeIds);
});

test('earns nothing without metrics', () => {
  expect(listEarnedIds({})).toEqual([]);
});
