import { screen } from '@testing-library/react-native';
import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { createServicesWithBackup, loadFixtureFiles } from '../../../../tests/support/backupTasks';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { advanceClock, pressControl, renderApp, restartApp } from '../../../../tests/support/renderApp';
import { StorageFullError } from '../../../shared/storage/storageErrors';

function buildEntries(entryCount: number) {
  return Array.from({ length: entryCount }, () => buildFoodEntry({ localDate: '2026-12-05' }));
}

async function openBackup(options: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressControl('Settings');
  await pressControl(/^Backup and export/);
  return services;
}

test('the reminder leads to a backup, whose date is then shown', async () => {
  await renderApp({ scenario: { entries: buildEntries(20) } });

  await pressControl('Back up now');
  await pressControl('Back up now');
  expect(screen.getByLabelText('Entries, 20')).toBeOnTheScreen();
  await pressControl('Done');

  expect(screen.getByText('Last backup: Jan 13, 2027')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.queryByText('Keep your diary safe')).toBeNull();
});

test('a dismissed reminder stays hidden after a restart', async () => {
  const services = await renderApp({ scenario: { entries: buildEntries(20) } });

  await pressControl('Dismiss backup reminder');
  await restartApp(services);

  expect(screen.queryByText('Keep your diary safe')).toBeNull();
});

test('a running export blocks Back and can be cancelled', async () => {
  const services = await openBackup({ scenario: { entries: buildEntries(3) } });
  services.faults.onCall = () => new Promise((resolve) => setTimeout(resolve, 100));

  await pressControl('Back up now');
  await pressControl('Back');
  expect(screen.getByRole('progressbar', { name: 'Saving your backup' })).toBeOnTheScreen();
  await pressControl('Cancel');
  await advanceClock(1000);

  expect(screen.getByText('Backup cancelled')).toBeOnTheScreen();
  expect(services.backupFiles.files.size).toBe(0);
});

test('an export without enough space says so', async () => {
  const services = await openBackup({});
  services.faults.failCalls(({ operation }) => operation === 'writeBackup', new StorageFullError());

  await pressControl('Back up now');

  expect(screen.getByText(/isn't enough space for the backup/)).toBeOnTheScreen();
});

test('a restore shows what it found before it changes anything', async () => {
  const services = await openBackup({ services: createServicesWithBackup(loadFixtureFiles()) });

  await pressControl(/^Restore a backup/);
  await pressControl('Choose folder');
  expect(screen.getByText('Backup from Dec 3, 2026')).toBeOnTheScreen();
  expect((await readStoredDiary(services)).entries).toEqual([]);
  await pressControl('Restore');

  expect(screen.getByText('3 entries were added or updated.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('a refusal names the damaged file', async () => {
  await openBackup({
    services: createServicesWithBackup(loadFixtureFiles().set('2026-12/records.json', '{')),
  });

  await pressControl(/^Restore a backup/);
  await pressControl('Choose folder');

  expect(screen.getByText(/“2026-12\/records.json” is cut short or damaged/)).toBeOnTheScreen();
});

test.each(['Done', 'Back'])('%s after a restore from onboarding opens Today', async (label) => {
  await renderApp({ services: createServicesWithBackup(loadFixtureFiles()), scenario: null });
  await pressControl('Restore a backup');
  await pressControl('Choose folder');
  await pressControl('Restore');

  await pressControl(label);

  expect(screen.getByText('Log your first choice')).toBeOnTheScreen();
});

test('the CSV files have sugar but no coordinates, oldest row first', async () => {
  const entries = [
    buildFoodEntry({ localDate: '2026-12-06', note: '=1+1', latApprox: 52.52, lonApprox: 13.4 }),
    buildFoodEntry({ localDate: '2026-12-05', amountEatenPct: 50 }),
  ];
  const cravings = [buildCraving({ localDate: '2026-12-05' })];
  const services = await openBackup({
    scenario: { entries, cravings, settings: { areNumbersHidden: true } },
  });

  await pressControl('Share entries');
  await pressControl('Share cravings');

  expect(services.backupFiles.sharedFiles).toEqual([
    {
      fileName: 'Smidgen-entries-2027-01-13.csv',
      text:
        '\uFEFFDate,Time,Food,Portion (g),Amount eaten (%),Sugar per 100 g,"Sugar (g; estimate, includes natural sugar)",Note\r\n' +
        '2026-12-05,09:00,Cola,330,50,10.6,17,\r\n' +
        `2026-12-06,09:00,Cola,330,100,10.6,35,"'=1+1"\r\n`,
    },
    {
      fileName: 'Smidgen-cravings-2027-01-13.csv',
      text: '\uFEFFDate,Time,Reason,Intensity (1–5),Outcome\r\n2026-12-05,09:00,Stressed,3,Nothing sweet this time\r\n',
    },
  ]);
});

test('an empty diary shares no CSV file', async () => {
  const services = await openBackup({});

  await pressControl('Share entries');

  expect(screen.getByText("There's nothing to share yet.")).toBeOnTheScreen();
  expect(services.backupFiles.sharedFiles).toEqual([]);
});
