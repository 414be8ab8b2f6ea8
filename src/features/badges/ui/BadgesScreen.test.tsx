import { screen } from '@testing-library/react-native';
import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { advanceClock, pressControl, renderApp, restartApp } from '../../../../tests/support/renderApp';
import { listLocalDates } from '../../../shared/date/localDate';
import { BADGES } from '../domain/badges';
import { BADGE_IMAGES } from './badgeImages';

const CELEBRATION_TIMEOUT_MS = 700;
const SIX_CHECK_INS = { checkInDates: listLocalDates('2027-01-07', 6) };

test('has a distinct illustration for each badge', () => {
  expect(BADGES.map((badge) => badge.imageKey).sort()).toEqual(Object.keys(BADGE_IMAGES).sort());
});

test('shows all 25 badges locked on a fresh install', async () => {
  await renderApp();

  await pressControl('Badges', 'tab');

  expect(screen.getAllByLabelText(/, Locked$/)).toHaveLength(25);
});

test('shows earned dates, progress and check-in totals', async () => {
  await renderApp({
    scenario: {
      checkInDates: ['2026-12-01', ...SIX_CHECK_INS.checkInDates],
      entries: [buildFoodEntry(), buildFoodEntry({ localDate: '2027-01-11' })],
      cravings: [buildCraving(), buildCraving({ localDate: '2026-03-01' })],
    },
  });

  await pressControl('Badges', 'tab');

  for (const expectedLabel of [
    'First spark, Check in once, Earned on Dec 1, 2026',
    'Warming up, 3 days in a row, Earned on Jan 9',
    'Full week, 7 days in a row, Locked, 6 of 7',
    'Finding your way, Get through 10 cravings, Locked, 2 of 10',
    'Week in pictures, Log on all 7 days of a week, Locked, 2 of 7',
    'Longest streak, 6 days',
    'Total check-ins, 7',
  ]) {
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  }
});

test("opens a badge's detail sheet", async () => {
  await renderApp({ scenario: SIX_CHECK_INS });
  await pressControl('Badges', 'tab');

  await pressControl(/^Full week/);

  expect(screen.getByRole('progressbar', { name: '6 of 7' })).toBeOnTheScreen();
});

test('celebrates a badge once', async () => {
  const services = await renderApp({ scenario: SIX_CHECK_INS });
  await pressControl('Check in');
  await advanceClock(CELEBRATION_TIMEOUT_MS);
  expect(screen.getByText('Full week')).toBeOnTheScreen();

  await pressControl('Nice');
  await restartApp(services);
  await advanceClock(CELEBRATION_TIMEOUT_MS);

  expect(screen.queryByText('Nice')).toBeNull();
});

test('waits for the tabs, then celebrates all new badges in one sheet', async () => {
  await renderApp();
  await pressControl('Check in');
  await pressControl('Settings');
  await pressControl(/^Smidgen Plus/);
  await pressControl('Start free trial');
  await advanceClock(CELEBRATION_TIMEOUT_MS);
  expect(screen.queryByText('Nice', { includeHiddenElements: true })).toBeNull();

  await pressControl('Continue');
  await pressControl('Back');
  await advanceClock(CELEBRATION_TIMEOUT_MS);

  for (const expectedText of ['2 new badges', 'First spark', 'Plus member']) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('celebrates only after an open sheet closes, because iOS presents one modal at a time', async () => {
  await renderApp();
  await pressControl('Check in');
  await pressControl('Quick actions');
  await advanceClock(CELEBRATION_TIMEOUT_MS);
  expect(screen.queryByText('Nice', { includeHiddenElements: true })).toBeNull();

  await pressControl('Close');
  await advanceClock(CELEBRATION_TIMEOUT_MS);

  expect(screen.getByText('Nice')).toBeOnTheScreen();
});
