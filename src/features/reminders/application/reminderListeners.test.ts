import { createFakeServices } from '../../../../dev/createFakeServices';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { enterForeground } from '../../../app/store/enterForeground';
import { listLocalDates } from '../../../shared/date/localDate';
import germanTexts from '../../../shared/i18n/locales/de/reminders.json';
import { purchasePlus } from '../../plus/application/plusThunks';
import { updateSettings } from '../../preferences/application/preferencesSlice';
import { recordCheckIn } from '../../streak/application/streakSlice';

async function launchWithReminder(reminderTime: string | null = '20:00') {
  const services = createFakeServices();
  services.reminderScheduler.status = 'granted';
  const { store, context } = await launchStore({ services, scenario: { settings: { reminderTime } } });
  return { store, context, services, scheduler: services.reminderScheduler };
}

function listExpectedDates(firstDate: string, localTime: string): Date[] {
  return listLocalDates(firstDate, 30).map((localDate) => new Date(`${localDate}T${localTime}Z`));
}

describe('daily reminders', () => {
  test('stay at one a day after relaunches and a new time', async () => {
    const { services, scheduler } = await launchWithReminder();
    await launchStore({ services });
    await launchStore({ services });
    const { store } = await launchStore({ services });

    store.dispatch(updateSettings({ reminderTime: '21:00' }));
    await flushAsyncWork();

    expect(scheduler.reminders.map(({ date }) => date)).toEqual(listExpectedDates('2027-01-13', '21:00'));
  });

  test('are rebuilt in a new language, and so is the channel name', async () => {
    const { store, scheduler } = await launchWithReminder();

    store.dispatch(updateSettings({ language: 'de' }));
    await flushAsyncWork();

    expect(new Set(scheduler.reminders.map(({ title }) => title))).toEqual(
      new Set([germanTexts.daily.title]),
    );
    expect(scheduler.channelName).toBe(germanTexts.channel);
  });

  test('start tomorrow after a check-in', async () => {
    const { store, scheduler } = await launchWithReminder();

    store.dispatch(recordCheckIn());
    await flushAsyncWork();

    expect(scheduler.reminders.map(({ date }) => date)).toEqual(listExpectedDates('2027-01-14', '20:00'));
  });

  test('follow a new time zone at the next foreground', async () => {
    const { store, scheduler } = await launchWithReminder();

    setTimeZone('America/Los_Angeles');
    store.dispatch(enterForeground());
    await flushAsyncWork();

    expect(scheduler.reminders[0]?.date).toEqual(new Date('2027-01-13T20:00-08:00'));
  });

  test('are cancelled when the reminder is switched off', async () => {
    const { store, scheduler } = await launchWithReminder();

    store.dispatch(updateSettings({ reminderTime: null }));
    await flushAsyncWork();

    expect(scheduler.reminders).toEqual([]);
  });

  test('are not scheduled, and cause no prompt, without the permission', async () => {
    const { services } = await launchStore({ scenario: { settings: { reminderTime: '20:00' } } });

    expect(services.reminderScheduler).toMatchObject({ reminders: [], promptCount: 0 });
  });

  test('are scheduled at the next foreground after the permission is granted in the system settings', async () => {
    const { store, services } = await launchStore({ scenario: { settings: { reminderTime: '20:00' } } });

    services.reminderScheduler.status = 'granted';
    store.dispatch(enterForeground());
    await flushAsyncWork();

    expect(services.reminderScheduler.reminders).toHaveLength(30);
  });

  test('follow the last change when an earlier rebuild is slow', async () => {
    const { store, scheduler } = await launchWithReminder();
    jest
      .spyOn(scheduler, 'setUpChannel')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    store.dispatch(updateSettings({ reminderTime: '21:00' }));
    await flushAsyncWork();

    store.dispatch(updateSettings({ reminderTime: '22:00' }));
    await jest.advanceTimersByTimeAsync(2000);

    expect(scheduler.reminders[0]?.date).toEqual(new Date('2027-01-13T22:00Z'));
  });

  test('are not scheduled by a store that stopped during a rebuild', async () => {
    const { store, context, scheduler } = await launchWithReminder(null);

    store.dispatch(updateSettings({ reminderTime: '21:00' }));
    await context.persistence.stop();
    await flushAsyncWork();

    expect(scheduler.reminders).toEqual([]);
  });

  test('are retried at the next foreground after a scheduler error', async () => {
    const { store, scheduler } = await launchWithReminder(null);
    jest.spyOn(scheduler, 'replaceReminders').mockRejectedValueOnce(new Error('Injected failure'));
    store.dispatch(updateSettings({ reminderTime: '21:00' }));
    await flushAsyncWork();

    store.dispatch(enterForeground());
    await flushAsyncWork();

    expect(scheduler.reminders).toHaveLength(30);
  });
});

describe('the trial reminder', () => {
  async function buyYearlyPlan(trial: boolean) {
    const launch = await launchWithReminder(null);
    await launch.store.dispatch(purchasePlus('yearly', { trial }));
    await flushAsyncWork();
    return launch;
  }

  test('is scheduled once and names the last day of the trial', async () => {
    const { scheduler } = await buyYearlyPlan(true);

    expect(scheduler.reminders).toEqual([
      {
        date: new Date('2027-01-14T12:00Z'),
        title: 'Your free trial ends soon',
        body: expect.stringContaining('January 16'),
      },
    ]);
  });

  test('is not scheduled for a plan without a trial', async () => {
    const { scheduler } = await buyYearlyPlan(false);

    expect(scheduler.reminders).toEqual([]);
  });

  test('is cancelled with the subscription', async () => {
    const { store, services, scheduler } = await buyYearlyPlan(true);

    services.billing.cancelSubscription();
    store.dispatch(enterForeground());
    await flushAsyncWork();

    expect(scheduler.reminders).toEqual([]);
  });
});
