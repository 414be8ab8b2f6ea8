import { useMemo, useState } from 'react';
import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { addLocalDays, type LocalDate } from '../../../shared/date/localDate';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { selectFirstWeekday } from '../../../shared/system/systemSlice';
import { useDiaryMonths } from '../../diary/ui/useDiaryMonths';
import { findLastReachableDate } from '../domain/calendarDays';
import { getPeriod, getPeriodIndex, type PeriodKind } from '../domain/period';

/** Time zones differ by up to 26 hours. */
const MAX_TRAVEL_DAY_COUNT = 2;

/** The period that the calendar shows. The header and the pager both derive from this one state. */
export function useCalendarPosition(kind: PeriodKind) {
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const firstWeekday = useAppSelector(selectFirstWeekday);
  // Null follows the current date across midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const { months } = useDiaryMonths([currentDate, addLocalDays(currentDate, MAX_TRAVEL_DAY_COUNT)]);
  const lastDate = useMemo(() => findLastReachableDate(months, currentDate), [months, currentDate]);
  const shownDate =
    selectedDate !== null && selectedDate > lastDate ? lastDate : (selectedDate ?? currentDate);

  const getIndex = (localDate: LocalDate) => getPeriodIndex(kind, localDate, firstWeekday);
  const periodIndex = getIndex(shownDate);
  const currentPeriodIndex = getIndex(currentDate);

  function showDate(localDate: LocalDate) {
    setSelectedDate(getIndex(localDate) === currentPeriodIndex ? null : localDate);
  }

  return {
    period: getPeriod(kind, periodIndex, firstWeekday),
    periodIndex,
    lastPeriodIndex: getIndex(lastDate),
    isCurrentPeriod: periodIndex === currentPeriodIndex,
    shownDate,
    lastDate,
    showDate,
    showPeriod: (index: number) => showDate(getPeriod(kind, index, firstWeekday).firstDate),
    showCurrentPeriod: () => setSelectedDate(null),
  };
}

export type CalendarPosition = ReturnType<typeof useCalendarPosition>;
