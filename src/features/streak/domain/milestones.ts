/** In days. Each has a badge. */
export const STREAK_MILESTONES = [1, 3, 7, 14, 21, 30, 60, 90, 180, 365];

export function findNextMilestone(streak: number): number | undefined {
  return STREAK_MILESTONES.find((milestone) => milestone > streak);
}
