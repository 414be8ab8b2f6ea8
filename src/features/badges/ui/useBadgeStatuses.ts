import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { listWeekDates, toLocalDate, type LocalDate } from '../../../shared/date/localDate';
import { useAppDispatch, useAppSelector } from '../../../shared/hooks/storeHooks';
import { selectFirstWeekday } from '../../../shared/system/systemSlice';
import type { Outcome } from '../../diary/domain/craving';
import { useDiaryMonths } from '../../diary/ui/useDiaryMonths';
import { selectStreak } from '../../streak/application/streakSelectors';
import { selectPractisedSkillIds } from '../application/badgeSelectors';
import { selectEarnedBadges } from '../application/badgesSlice';
import { scanOutcomes } from '../application/diaryReads';
import { measureProgress, type BadgeMetrics, type BadgeProgress } from '../domain/badgeProgress';
import { BADGES, type Badge } from '../domain/badges';
import { countLoggedDays } from '../domain/diaryMetrics';

export interface BadgeStatus {
  badge: Badge;
  earnedDate: LocalDate | null;
  /** Null once the badge is earned, and where a single step earns it. */
  progress: BadgeProgress | null;
}

/** Counts again on each focus. Until a craving badge shows that one was resolved, there is nothing to count. */
function useScannedOutcomes(): Outcome[] {
  const dispatch = useAppDispatch();
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const hasResolvedCraving = useAppSelector((state) =>
    BADGES.some(
      ({ id, criterion }) => criterion.type === 'resolvedCravings' && id in selectEarnedBadges(state),
    ),
  );
  useFocusEffect(
    useCallback(() => {
      if (hasResolvedCraving) void dispatch(scanOutcomes()).then(setOutcomes);
    }, [dispatch, hasResolvedCraving]),
  );
  return outcomes;
}

/** Progress is measured on the current streak and the current week, since only those can still grow. */
function useCurrentMetrics(): BadgeMetrics {
  const weekDates = listWeekDates(useAppSelector(selectCurrentLocalDate), useAppSelector(selectFirstWeekday));
  const entries = Object.values(useDiaryMonths(weekDates).months).flatMap((month) => month.entries);
  return {
    streak: useAppSelector(selectStreak),
    practisedSkillIds: useAppSelector(selectPractisedSkillIds),
    outcomes: useScannedOutcomes(),
    loggedDayCount: countLoggedDays([weekDates], entries),
  };
}

export function useBadgeStatuses(): BadgeStatus[] {
  const earnedBadges = useAppSelector(selectEarnedBadges);
  const metrics = useCurrentMetrics();
  return BADGES.map((badge) => {
    const earnedAt = earnedBadges[badge.id];
    if (earnedAt !== undefined) return { badge, earnedDate: toLocalDate(new Date(earnedAt)), progress: null };
    const progress = measureProgress(badge.criterion, metrics);
    return { badge, earnedDate: null, progress: progress.threshold > 1 ? progress : null };
  });
}
