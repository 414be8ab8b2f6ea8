import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A Gregorian calendar date without a time zone: `YYYY-MM-DD`. Such strings sort by date. */
export type LocalDate = string;
/** A wall-clock time: `HH:mm`. */
export type LocalTime = string;
/** `YYYY-MM`. */
export type MonthKey = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_PER_WEEK = 7;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toLocalTime(date: Date): LocalTime {
  return lightFormat(date, 'HH:mm');
}

/** The instant at which the device's clock shows `localDate` and `localTime`. */
export function toDate(localDate: LocalDate, localTime: LocalTime = '12:00'): Date {
  return parseISO(`${localDate}T${localTime}`);
}

export function toMonthKey(localDate: LocalDate): MonthKey {
  return localDate.slice(0, 'YYYY-MM'.length);
}

export function isSameLocalYear(first: LocalDate, second: LocalDate): boolean {
  return first.startsWith(second.slice(0, 'YYYY'.length));
}

/** The distinct months of `localDates`, in order of first appearance. */
export function getMonthKeys(localDates: readonly LocalDate[]): MonthKey[] {
  return [...new Set(localDates.map(toMonthKey))];
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toDate(localDate), dayCount));
}

export function addLocalMonths(monthKey: MonthKey, monthCount: number): MonthKey {
  return toMonthKey(toLocalDate(addMonths(toDate(`${monthKey}-01`), monthCount)));
}

/** `dayCount` consecutive dates, starting with `firstDate`. */
export function listLocalDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  const start = toDate(firstDate);
  return Array.from({ length: dayCount }, (_, dayIndex) => toLocalDate(addDays(start, dayIndex)));
}

/** The seven dates of the week that contains `localDate`. */
export function listWeekDates(localDate: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const weekStart = startOfWeek(toDate(localDate), { weekStartsOn: firstWeekday });
  return listLocalDates(toLocalDate(weekStart), DAYS_PER_WEEK);
}
