import { DAYS_PER_WEEK } from '../../../shared/date/localDate';
import type { Outcome } from '../../diary/domain/craving';
import { FREE_SKILL_COUNT, SKILLS } from '../../skills/domain/skills';
import type { Criterion } from './badges';

/** What the criteria measure. A caller passes the metrics that it has read, and a missing one counts as zero. */
export interface BadgeMetrics {
  streak?: number;
  practisedSkillIds?: readonly string[];
  hasPlus?: boolean;
  entryCount?: number;
  /** One per resolved craving. */
  outcomes?: readonly Outcome[];
  /** Days with an entry within one calendar week. */
  loggedDayCount?: number;
}

export interface BadgeProgress {
  value: number;
  threshold: number;
}

function listPractisedOrders({ practisedSkillIds = [] }: BadgeMetrics): number[] {
  return SKILLS.filter((skill) => practisedSkillIds.includes(skill.id)).map((skill) => skill.order);
}

/** The one place where criteria are evaluated. */
export function measureProgress(criterion: Criterion, metrics: BadgeMetrics): BadgeProgress {
  const { streak = 0, hasPlus = false, entryCount = 0, outcomes = [], loggedDayCount = 0 } = metrics;
  switch (criterion.type) {
    case 'streak':
      return { value: streak, threshold: criterion.dayCount };
    case 'skill':
      // Skills unlock in order, so the highest practised one implies those before it.
      return { value: Math.max(0, ...listPractisedOrders(metrics)), threshold: criterion.order };
    case 'freeSkills': {
      const freeOrders = listPractisedOrders(metrics).filter((order) => order <= FREE_SKILL_COUNT);
      return { value: freeOrders.length, threshold: FREE_SKILL_COUNT };
    }
    case 'entry':
      return { value: entryCount, threshold: 1 };
    case 'resolvedCravings':
      return { value: outcomes.length, threshold: criterion.count };
    case 'outcome':
      return { value: Number(outcomes.includes(criterion.outcome)), threshold: 1 };
    case 'loggedWeek':
      return { value: loggedDayCount, threshold: DAYS_PER_WEEK };
    case 'plus':
      return { value: Number(hasPlus), threshold: 1 };
  }
}

export function isCriterionMet(criterion: Criterion, metrics: BadgeMetrics): boolean {
  const { value, threshold } = measureProgress(criterion, metrics);
  return value >= threshold;
}
