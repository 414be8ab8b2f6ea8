import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import {
  addLocalDays,
  addLocalMonths,
  DAYS_PER_WEEK,
  listLocalDates,
  listWeekDates,
  toDate,
  toMonthKey,
  type LocalDate,
  type Weekday,
} from '../../../shared/date/localDate';

export type PeriodKind = 'week' | 'month';

/** A week or a month. */
export interface Period {
  firstDate: LocalDate;
  lastDate: LocalDate;
  dates: LocalDate[];
}

/** The period that contains this date has index 0. Indexes therefore stay the same when the current date changes. */
const EPOCH_DATE = '2000-01-01';

export function getPeriodIndex(kind: PeriodKind, localDate: LocalDate, firstWeekday: Weekday): number {
  return kind === 'week'
    ? differenceInCalendarWeeks(toDate(localDate), toDate(EPOCH_DATE), { weekStartsOn: firstWeekday })
    : differenceInCalendarMonths(toDate(localDate), toDate(EPOCH_DATE));
}

function createPeriod(firstDate: LocalDate, dayCount: number): Period {
  return {
    firstDate,
    lastDate: addLocalDays(firstDate, dayCount - 1),
    dates: listLocalDates(firstDate, dayCount),
  };
}

/** The number of days from the start of the week to `localDate`. */
function getWeekdayOffset(localDate: LocalDate, firstWeekday: Weekday): number {
  return listWeekDates(localDate, firstWeekday).indexOf(localDate);
}

export function getPeriod(kind: PeriodKind, periodIndex: number, firstWeekday: Weekday): Period {
  if (kind === 'week') {
    const dayOffset = periodIndex * DAYS_PER_WEEK - getWeekdayOffset(EPOCH_DATE, firstWeekday);
    return createPeriod(addLocalDays(EPOCH_DATE, dayOffset), DAYS_PER_WEEK);
  }
  const firstDate = `${addLocalMonths(toMonthKey(EPOCH_DATE), periodIndex)}-01`;
  return createPeriod(firstDate, getDaysInMonth(toDate(firstDate)));
}

/** Splits consecutive `days` into rows of seven cells. Null pads the first and the last row. */
export function splitIntoWeeks<Day extends { localDate: LocalDate }>(
  days: readonly Day[],
  firstWeekday: Weekday,
): (Day | null)[][] {
  const offset = days[0] ? getWeekdayOffset(days[0].localDate, firstWeekday) : 0;
  return Array.from({ length: Math.ceil((offset + days.length) / DAYS_PER_WEEK) }, (_row, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) => days[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  );
}
