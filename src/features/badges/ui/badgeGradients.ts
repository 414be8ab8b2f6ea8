import { COLORS, GRADIENTS } from '../../../shared/theme/tokens';
import type { BadgeGroup } from '../domain/badges';

/** A medallion is a picture, so it keeps its bright colours in both themes. */
export const BADGE_GRADIENTS: Record<BadgeGroup, readonly [string, string]> = {
  streak: GRADIENTS.light.streak,
  learning: GRADIENTS.light.primary,
  action: [GRADIENTS.light.craving[1], COLORS.dark.craving],
  membership: [COLORS.light.tintViolet, COLORS.dark.plus],
};
