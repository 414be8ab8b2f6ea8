import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { toMonthKey } from '../../../shared/date/localDate';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { selectLoadedMonths } from '../../diary/application/diarySlice';
import { useDiaryMonths } from '../../diary/ui/useDiaryMonths';
import { listDiaryDays } from '../domain/calendarDays';
import type { Period } from '../domain/period';

/** Loads `period`. `days` omits the dates of a month that is loading or unreadable, so that they never look empty. */
export function usePeriodDays(period: Period) {
  const { status, months, retryLoad } = useDiaryMonths(period.dates);
  const loadedDates = useAppSelector(
    (state) => period.dates.filter((localDate) => toMonthKey(localDate) in selectLoadedMonths(state)),
    shallowEqual,
  );
  const days = useMemo(() => listDiaryDays(months, loadedDates), [months, loadedDates]);
  return { status, days, retryLoad };
}
