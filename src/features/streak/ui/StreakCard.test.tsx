import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, resumeApp } from '../../../../tests/support/renderApp';
import { listLocalDates } from '../../../shared/date/localDate';

test('extends the streak and disables the button on check-in', async () => {
  await renderApp({ scenario: { checkInDates: listLocalDates('2027-01-07', 6) } });

  await pressControl('Check in');

  expect(screen.getByText('7-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Next badge at 14 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-ins in the last 7 days: 7')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checked in' })).toBeDisabled();
});

test('enables the button and keeps the streak after midnight', async () => {
  await renderApp({ scenario: { checkInDates: ['2027-01-12', '2027-01-13'] } });

  await resumeApp('2027-01-14T00:05:00Z');

  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
});

test('invites a new streak after a missed day', async () => {
  await renderApp({ scenario: { checkInDates: ['2027-01-10', '2027-01-11'] } });

  expect(screen.getByText('Start a streak')).toBeOnTheScreen();
});

test('promises no badge for a milestone that an earlier streak reached', async () => {
  await renderApp({ scenario: { checkInDates: [...listLocalDates('2027-01-01', 3), '2027-01-13'] } });

  expect(screen.getByText('Next milestone: 3 days')).toBeOnTheScreen();
});
