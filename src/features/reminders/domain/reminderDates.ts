import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import {
  listLocalDates,
  toDate,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '../../../shared/date/localDate';

export const DEFAULT_REMINDER_TIME: LocalTime = '20:00';

/** A repeating trigger cannot skip a day, so each day has its own. iOS keeps at most 64. */
const DAILY_REMINDER_COUNT = 30;
/** Today, and tomorrow if its check-in was recorded in a time zone further east. */
const MAX_SKIPPED_DAY_COUNT = 2;

const TRIAL_REMINDER_TIME: LocalTime = '12:00';
/** The stores need a cancellation 24 hours before the charge. The rest is time to act. */
const MIN_TRIAL_NOTICE_HOURS = 30;

/** The next occurrences of `reminderTime` on days without a check-in. */
export function listDailyReminderDates(
  reminderTime: LocalTime,
  isCheckedInOn: (localDate: LocalDate) => boolean,
  now: Date,
): Date[] {
  return listLocalDates(toLocalDate(now), DAILY_REMINDER_COUNT + MAX_SKIPPED_DAY_COUNT)
    .filter((localDate) => !isCheckedInOn(localDate))
    .map((localDate) => toDate(localDate, reminderTime))
    .filter((date) => date > now)
    .slice(0, DAILY_REMINDER_COUNT);
}

/** The last noon that gives enough notice of `chargeDate`. Null once it has passed, so that it is sent once. */
export function findTrialReminderDate(chargeDate: Date, now: Date): Date | null {
  const latestDate = subHours(chargeDate, MIN_TRIAL_NOTICE_HOURS);
  const noon = toDate(toLocalDate(latestDate), TRIAL_REMINDER_TIME);
  const reminderDate = noon <= latestDate ? noon : subDays(noon, 1);
  return reminderDate > now ? reminderDate : null;
}
