import type { RootState } from '../../../app/store/storeTypes';
import { toLocalDate } from '../../../shared/date/localDate';
import { selectEntitlement, selectHasRenewingSubscription } from '../../plus/application/plusSlice';
import { selectLocalization } from '../../preferences/application/languageSelectors';
import { selectSettings } from '../../preferences/application/preferencesSlice';
import { selectCheckIns, selectIsCheckedInOn } from '../../streak/application/streakSlice';
import { findTrialReminderDate, listDailyReminderDates } from '../domain/reminderDates';
import type { Reminder } from './ReminderScheduler';

export function selectReminderTime(state: RootState) {
  return selectSettings(state).reminderTime;
}

/** Null for a cancelled trial too, because it ends without a charge. */
function selectTrialChargeAt(state: RootState): string | null {
  const { inTrial, expiresAt } = selectEntitlement(state);
  return inTrial && selectHasRenewingSubscription(state) ? expiresAt : null;
}

const INPUT_SELECTORS = [selectReminderTime, selectCheckIns, selectTrialChargeAt, selectLocalization];

export function haveReminderInputsChanged(state: RootState, previousState: RootState): boolean {
  return INPUT_SELECTORS.some((selectInput) => selectInput(state) !== selectInput(previousState));
}

function planDailyReminders(state: RootState, now: Date): Reminder[] {
  const reminderTime = selectReminderTime(state);
  if (reminderTime === null) return [];
  const { i18n } = selectLocalization(state);
  const content = { title: i18n.t('reminders:daily.title'), body: i18n.t('reminders:daily.body') };
  const dates = listDailyReminderDates(
    reminderTime,
    (localDate) => selectIsCheckedInOn(state, localDate),
    now,
  );
  return dates.map((date) => ({ date, ...content }));
}

function planTrialReminders(state: RootState, now: Date): Reminder[] {
  const chargeAt = selectTrialChargeAt(state);
  if (chargeAt === null) return [];
  const date = findTrialReminderDate(new Date(chargeAt), now);
  if (date === null) return [];
  const { i18n, formatDate } = selectLocalization(state);
  const body = i18n.t('reminders:trial.body', {
    date: formatDate(toLocalDate(new Date(chargeAt)), 'monthDay'),
  });
  return [{ date, title: i18n.t('reminders:trial.title'), body }];
}

/** Every reminder that should be scheduled at `now`. */
export function planReminders(state: RootState, now: Date): Reminder[] {
  return [...planDailyReminders(state, now), ...planTrialReminders(state, now)];
}
