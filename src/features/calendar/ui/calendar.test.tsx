import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/createFakeServices';
import { completeLogFood } from '../../../../tests/support/logFood';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import {
  advanceClock,
  pressControl,
  renderApp,
  resumeApp,
  typeText,
} from '../../../../tests/support/renderApp';

async function openCalendar(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressControl('Calendar', 'tab');
  return services;
}

function swipePager(offsetX: number) {
  const pager = screen.getByTestId('pager');
  fireEvent(pager, 'startShouldSetResponderCapture', { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(pager, 'responderRelease', { nativeEvent: { pageX: offsetX, pageY: 0 } });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** One 35 g can of cola per date. */
function buildEntries(localDates: string[]) {
  return localDates.map((localDate) => buildFoodEntry({ localDate }));
}

const THIS_WEEK = ['2027-01-10', '2027-01-10', '2027-01-11', '2027-01-12'];
const PREVIOUS_WEEK = ['2027-01-03', '2027-01-05', '2027-01-09'];

test('a week shows totals, days with only a craving, and the average beside the previous week', async () => {
  const entries = buildEntries([...PREVIOUS_WEEK, ...THIS_WEEK]);
  await openCalendar({ scenario: { entries, cravings: [buildCraving()] } });

  expect(getButton('Sunday, January 10, 2 entries, about 70 g of sugar')).toBeVisible();
  expect(getButton('Wednesday, January 13, Today, No entries, 1 craving')).toBeVisible();
  expect(
    screen.getByText('You logged about 47 g a day, and about 35 g a day the week before.'),
  ).toBeVisible();
  expect(screen.getByText('Craving patterns need 3 cravings.')).toBeVisible();
});

test('hidden numbers leave no sugar figure or bar', async () => {
  await openCalendar({
    scenario: { entries: buildEntries(THIS_WEEK), settings: { areNumbersHidden: true } },
  });

  expect(screen.getByText('Logged most often: Cola.')).toBeVisible();
  expect(screen.queryByText(/\d g\b/)).toBeNull();
  expect(screen.queryByLabelText(/\d g\b/)).toBeNull();
  expect(screen.queryByTestId('sugar-bar')).toBeNull();
});

test('the header and the days agree after paging 20 times without a pause', async () => {
  await openCalendar();
  const previousButton = getButton('Previous week');
  for (let step = 0; step < 10; step++) {
    swipePager(100);
    fireEvent.press(previousButton);
  }
  await advanceClock();

  expect(screen.getByText('Aug 23 – Aug 29, 2026')).toBeVisible();
  expect(getButton('Sunday, August 23, No entries')).toBeVisible();
});

test('a Japanese date range in another year starts with the year', async () => {
  await renderApp({ scenario: { settings: { language: 'ja' } } });
  await pressControl('カレンダー', 'tab');
  for (let step = 0; step < 3; step++) await pressControl('前の週');

  expect(screen.getByText('2026年12月20日〜12月26日')).toBeVisible();
});

test('the date picker reaches a distant week, and one press returns to today', async () => {
  await openCalendar({ scenario: { entries: buildEntries(['2017-03-08']) } });
  await pressControl(/Go to a date/);
  await typeText('YYYY-MM-DD', '2017-03-08');
  await pressControl('Done');
  expect(getButton(/March 8, 1 entry/)).toBeVisible();

  await pressControl('Back to today');
  expect(getButton(/January 13, Today/)).toBeVisible();
});

test("the week follows the current date past midnight, from the device's first weekday", async () => {
  const services = createFakeServices();
  services.system.locale = { ...services.system.locale, firstWeekday: 6 };
  await openCalendar({ services });
  await resumeApp('2027-01-16T00:01:00Z');

  expect(screen.getByText('Jan 16 – Jan 22')).toBeVisible();
  expect(getButton('Next week')).toBeDisabled();
});

test('an entry dated tomorrow, in the next week and month, opens without Log food', async () => {
  jest.setSystemTime(new Date('2026-10-31T20:00:00Z'));
  await openCalendar({ scenario: { entries: buildEntries(['2026-11-01']) } });
  await pressControl('Next week');
  await pressControl(/November 1, 1 entry/);

  expect(getButton(/^Cola/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Log food' })).toBeNull();
});

test('the week returns when Plus ends while the month is showing', async () => {
  const { billing } = await openCalendar({
    scenario: { hasPlus: true, entries: buildEntries(['2027-01-02']) },
  });
  await pressControl('Month', 'radio');
  expect(getButton(/January 2, 1 entry/)).toBeVisible();

  act(() => billing.expire());
  await resumeApp();
  expect(screen.getByText('Jan 10 – Jan 16')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Month, needs Plus' })).not.toBeChecked();
});

test('an unreadable month hides only its own days, until a retry succeeds', async () => {
  jest.setSystemTime(new Date('2027-01-02T12:00:00Z'));
  const { faults } = await renderApp({ scenario: { entries: buildEntries(['2026-12-30', '2027-01-01']) } });
  faults.failCalls(({ target }) => target === 'diary:month:2026-12');
  await pressControl('Calendar', 'tab');
  expect(getButton(/January 1, 1 entry/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /December 30/ })).toBeNull();

  faults.clearFaults();
  await pressControl('Retry');
  expect(getButton(/December 30, 1 entry/)).toBeVisible();
});

test("logging from a past day's detail changes only that day", async () => {
  await openCalendar({ scenario: { entries: buildEntries(['2027-01-13']) } });
  await pressControl(/January 11, No entries/);
  await pressControl('Log food');
  await completeLogFood();
  await pressControl('Back');

  expect(getButton(/January 11, 1 entry/)).toBeVisible();
  expect(getButton(/January 13, Today, 1 entry/)).toBeVisible();
});

test("logging from a past day's detail adds no location and no check-in", async () => {
  const services = await openCalendar({ scenario: { settings: { locationEnabled: true } } });
  services.locationProvider.status = 'granted';

  await pressControl(/January 11, No entries/);
  await pressControl('Log food');
  await completeLogFood();
  await pressControl('Back');
  await pressControl('Today', 'tab');

  const { entries } = await readStoredDiary(services);
  expect(entries).toMatchObject([{ localDate: '2027-01-11', latApprox: null, lonApprox: null }]);
  expect(screen.getByLabelText('Check-ins in the last 7 days: 0')).toBeVisible();
});
