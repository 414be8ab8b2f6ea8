import { act, screen } from '@testing-library/react-native';
// NativeWind ignores `className` in tests without this import. It slows rendering, so only this file has it.
import 'react-native-css-interop/dist/runtime/components';
import { createFakeServices } from '../../dev/createFakeServices';
import { FAULTS } from '../../dev/faultFlags';
import { buildFoodEntry } from '../../dev/scenarios/recordBuilders';
import { seedScenario } from '../../dev/scenarios/seedScenario';
import { completeLogFood } from '../../tests/support/logFood';
import { advanceClock, pressControl, renderApp, resumeApp } from '../../tests/support/renderApp';
import { COLORS } from '../shared/theme/tokens';

async function launchWithFault(faultName: keyof typeof FAULTS) {
  const services = createFakeServices();
  await seedScenario(services, { entries: [buildFoodEntry()] });
  FAULTS[faultName](services);
  return renderApp({ services, scenario: null });
}

test.each(['read-error', 'month-unreadable'] as const)(
  'opens the diary on Retry after %s',
  async (faultName) => {
    const services = await launchWithFault(faultName);

    services.faults.clearFaults();
    await pressControl('Retry');
    await advanceClock();

    expect(screen.getByRole('button', { name: /^Cola/ })).toBeOnTheScreen();
  },
);

test('waits for a read that takes 10 seconds', async () => {
  await launchWithFault('slow-read');
  await advanceClock(9000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceClock(1000);
  await advanceClock();

  expect(screen.getByRole('button', { name: /^Cola/ })).toBeOnTheScreen();
});

test('offers a restart after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const CameraView = () => {
    throw new Error('Injected failure');
  };
  const services = await renderApp({ views: { CameraView } });
  await pressControl('Log food');

  await pressControl('Restart Smidgen');

  expect(services.system.reloadCount).toBe(1);
});

test('shows the new day when it stays open past midnight', async () => {
  jest.setSystemTime(new Date('2027-01-31T23:59:30Z'));
  await renderApp({ scenario: { entries: [buildFoodEntry()] } });

  await advanceClock(30_000);

  expect(screen.getByText('Monday, February 1')).toBeOnTheScreen();
  expect(screen.getByText('Log your first choice')).toBeOnTheScreen();
});

test('enables check-in with the streak intact when it resumes on the next day', async () => {
  await renderApp({ scenario: { checkInDates: ['2027-01-12', '2027-01-13'] } });

  await resumeApp('2027-01-14T07:00:00Z');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('offers Check in beside the confirmation of a save', async () => {
  await renderApp({ scenario: { entries: [buildFoodEntry()] } });
  await pressControl('Log food');

  await completeLogFood();

  expect(screen.getByText('Saved to your diary')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Check in' })).toHaveLength(2);
});

test('dismisses the confirmation when another screen opens', async () => {
  await renderApp({ scenario: { entries: [buildFoodEntry()] } });
  await pressControl('Log food');
  await completeLogFood();

  await pressControl('Log food');

  expect(screen.queryByText('Saved to your diary')).toBeNull();
});

test('opens Today when a reminder is opened', async () => {
  const { reminderScheduler } = await renderApp();
  await pressControl('Skills', 'tab');
  await pressControl(/Take a pause/);

  act(() => reminderScheduler.openReminder());
  await advanceClock();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('checks in from the centre button', async () => {
  await renderApp();

  await pressControl('Quick actions');
  await pressControl(/^Check in, /);

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

test.each(['light', 'dark'] as const)('resolves classes to native styles in the %s theme', async (theme) => {
  await renderApp({ scenario: { settings: { theme } } });

  await pressControl('Settings');

  expect(screen.getByRole('button', { name: 'Back' })).toHaveStyle({
    height: 44,
    backgroundColor: COLORS[theme].surface,
  });
});
