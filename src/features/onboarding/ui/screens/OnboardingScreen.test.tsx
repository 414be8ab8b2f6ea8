import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createFakeServices } from '../../../../../dev/createFakeServices';
import { pressControl, renderApp, restartApp } from '../../../../../tests/support/renderApp';

async function openReminderStep(services = createFakeServices()) {
  await renderApp({ services, scenario: null });
  await pressControl('Continue');
  await pressControl('Continue');
  return services;
}

test('preselects the language of the device among 12', async () => {
  const services = createFakeServices();
  services.system.locale.languageTags = ['nl-NL', 'pt-PT'];

  await renderApp({ services, scenario: null });

  expect(screen.getAllByRole('radio')).toHaveLength(12);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Português (Brasil)');
});

test('continues at the language step after the reload for a right-to-left language', async () => {
  const services = await renderApp({ scenario: null });

  await pressControl('العربية', 'radio');
  await restartApp(services);

  expect(services.system.reloadCount).toBe(1);
  expect(screen.getByRole('radio', { name: 'العربية' })).toBeChecked();
});

test('opens Restore from the first step', async () => {
  await renderApp({ scenario: null });

  await pressControl('Restore a backup');

  expect(screen.getByRole('heading', { name: 'Restore a backup' })).toBeOnTheScreen();
});

test('completes without a permission prompt and does not return', async () => {
  const services = await openReminderStep();

  await pressControl('Get started');
  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  expect(services.reminderScheduler.promptCount).toBe(0);
});

test('sets up the channel before it prompts for a reminder', async () => {
  const { reminderScheduler } = await openReminderStep();
  const setUpChannel = jest.spyOn(reminderScheduler, 'setUpChannel');
  const requestPermission = jest.spyOn(reminderScheduler, 'requestPermission');

  await pressControl('Daily reminder', 'switch');

  expect(setUpChannel.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermission.mock.invocationCallOrder[0] ?? 0,
  );
  expect(reminderScheduler.reminders[0]?.date).toEqual(new Date('2027-01-13T20:00Z'));
});

test('explains a denied notification permission', async () => {
  const { reminderScheduler } = await openReminderStep();
  reminderScheduler.answer = 'denied';

  await pressControl('Daily reminder', 'switch');

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test('returns to the medical note with the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openReminderStep();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
});
