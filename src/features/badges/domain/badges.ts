import type { Outcome } from '../../diary/domain/craving';
import badgeRows from '../data/badges.json';

export const BADGE_GROUPS = ['streak', 'learning', 'action', 'membership'] as const;

export type BadgeGroup = (typeof BADGE_GROUPS)[number];

export type Criterion =
  | { type: 'streak'; dayCount: number }
  | { type: 'skill'; order: number }
  | { type: 'freeSkills' }
  | { type: 'entry' }
  | { type: 'resolvedCravings'; count: number }
  | { type: 'outcome'; outcome: Exclude<Outcome, 'usual'> }
  | { type: 'loggedWeek' }
  | { type: 'plus' };

export interface Badge {
  id: string;
  group: BadgeGroup;
  criterion: Criterion;
  imageKey: string;
}

export const BADGES = badgeRows as readonly Badge[];
