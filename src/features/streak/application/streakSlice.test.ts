import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { enterForeground } from '../../../app/store/enterForeground';
import { decodeValue } from '../../../shared/storage/storedFormat';
import { selectCheckInCount, selectStreak } from './streakSelectors';
import { recordCheckIn, selectCheckIns, streakFormat } from './streakSlice';

test('keeps the first of two check-ins on one day', async () => {
  const { store } = await launchStore();
  store.dispatch(recordCheckIn());
  const expectedCheckIns = selectCheckIns(store.getState());
  await flushAsyncWork();

  store.dispatch(recordCheckIn());

  expect(selectCheckIns(store.getState())).toEqual(expectedCheckIns);
});

test('keeps a check-in after a relaunch', async () => {
  const { store, services } = await launchStore({ scenario: { checkInDates: ['2027-01-12'] } });
  store.dispatch(recordCheckIn());
  await flushAsyncWork();

  const relaunched = await launchStore({ services });

  expect(selectStreak(relaunched.store.getState())).toBe(2);
});

test.each([
  ['2027-01-09T20:00:00Z', 0],
  ['2027-01-10T20:00:00Z', 1],
])('at %s in Los Angeles counts %i check-ins from 10 January in Auckland', async (time, expectedCount) => {
  setTimeZone('Pacific/Auckland');
  jest.setSystemTime(new Date('2027-01-09T11:30:00Z'));
  const { store } = await launchStore();
  store.dispatch(recordCheckIn());

  setTimeZone('America/Los_Angeles');
  jest.setSystemTime(new Date(time));
  store.dispatch(enterForeground());

  expect(selectStreak(store.getState())).toBe(expectedCount);
  expect(selectCheckInCount(store.getState())).toBe(expectedCount);
});

test.each(
  [
    null,
    [],
    'text',
    { '2027-13-01': '2027-01-13T08:00:00.000Z' },
    { '2027-01-13': '2027-01-13' },
    { '2027-01-13': ['2027-01-13T08:00:00.000Z'] },
  ].map((checkIns) => ({ checkIns })),
)('refuses the stored check-ins $checkIns', (data) => {
  expect(() => decodeValue(streakFormat, JSON.stringify({ version: 1, data }))).toThrow('Invalid type');
});
