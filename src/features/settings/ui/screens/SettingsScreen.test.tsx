import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../../dev/createFakeServices';
import { buildFoodEntry } from '../../../../../dev/scenarios/recordBuilders';
import { readStoredDiary } from '../../../../../tests/support/readStoredDiary';
import {
  advanceClock,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
  typeText,
} from '../../../../../tests/support/renderApp';
import { encodeValue } from '../../../../shared/storage/storedFormat';
import { backupFormat } from '../../../backup/application/backupSlice';

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
}

async function openFinalConfirmation() {
  const services = await openSettings({ scenario: { entries: [buildFoodEntry()] } });
  await pressControl('Delete all data');
  await pressControl('Continue');
  return services;
}

test('schedules reminders at the picked time', async () => {
  const { reminderScheduler } = await openSettings();

  await pressControl('Daily reminder', 'switch');
  await pressControl(/^Reminder time/);
  await typeText('HH:mm', '21:15');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: /^Reminder time, 9:15\sPM$/ })).toBeOnTheScreen();
  expect(reminderScheduler.reminders[0]?.date).toEqual(new Date('2027-01-13T21:15Z'));
});

test('links to the system settings after the notification permission is revoked', async () => {
  const services = createFakeServices();
  services.reminderScheduler.status = 'granted';
  await openSettings({ services, scenario: { settings: { reminderTime: '20:00' } } });

  services.reminderScheduler.status = 'denied';
  await resumeApp();
  await pressControl('Open phone settings');

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  expect(services.system.openSettingsCount).toBe(1);
});

test('keeps the theme and the switches after a restart', async () => {
  const services = await openSettings();
  await pressControl(/^Hide the numbers/, 'switch');
  await pressControl('Save approximate location', 'switch');
  await pressControl(/^Theme/);
  await pressControl('Dark', 'radio');

  await restartApp(services);
  await pressControl('Settings');

  expect(screen.getByRole('switch', { name: /^Hide the numbers/ })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Save approximate location' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
});

test('completes the data summary on Retry after an unreadable month', async () => {
  const entries = [buildFoodEntry({ localDate: '2026-03-01' }), buildFoodEntry()];
  const { faults } = await openSettings({ scenario: { entries } });
  faults.failCalls(({ target }) => target === 'diary:month:2026-03');
  await pressControl('Data summary');
  expect(screen.getByLabelText('Entries, 1')).toBeOnTheScreen();

  faults.clearFaults();
  await pressControl('Retry');

  expect(screen.getByLabelText('Entries, 2')).toBeOnTheScreen();
});

test('shows the local date of the last backup', async () => {
  setTimeZone('America/Los_Angeles');
  const services = createFakeServices();
  const backupState = { lastBackupAt: '2027-01-05T02:00:00.000Z', isReminderDismissed: false };
  services.disk.values.set('slice:backup', encodeValue(backupFormat, backupState));

  await openSettings({ services });

  expect(screen.getByText('Last backup: Jan 4, 2027')).toBeOnTheScreen();
});

test('shows the full text of a licence', async () => {
  await openSettings();

  await pressControl('Data sources and licences');
  await pressControl(/^Fluent Emoji/);

  expect(screen.getByText(/Copyright \(c\) Microsoft Corporation/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('returns to onboarding after two confirmations', async () => {
    const services = await openFinalConfirmation();

    await pressControl('Delete everything');
    await advanceClock();

    expect(screen.getByText('Welcome to Smidgen')).toBeOnTheScreen();
    expect(await readStoredDiary(services)).toEqual({ entries: [], cravings: [], photoPaths: [] });
  });

  test('deletes nothing and starts over when the second confirmation is cancelled', async () => {
    const services = await openFinalConfirmation();

    await pressControl('Cancel');
    await pressControl('Delete all data');

    expect(screen.getByText('Delete all your data?')).toBeOnTheScreen();
    expect((await readStoredDiary(services)).entries).toHaveLength(1);
  });

  test('shows a message when storage fails', async () => {
    const { faults } = await openFinalConfirmation();
    faults.failCalls(({ operation }) => operation === 'setItem');

    await pressControl('Delete everything');

    expect(screen.getByText(/The deletion couldn't finish/)).toBeOnTheScreen();
  });
});
