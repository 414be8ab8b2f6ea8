import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { createCancellingControl, runExport } from '../../../../tests/support/backupTasks';
import { launchStore } from '../../../../tests/support/launchStore';
import { StorageFullError } from '../../../shared/storage/storageErrors';
import { selectLastBackupAt } from './backupSlice';
import { TaskCancelledError } from './taskControl';

const DIRECTORY = 'Smidgen-backup-2027-01-13-152000';
const scenario = {
  entries: [
    buildFoodEntry({ id: 'a', localDate: '2026-11-05' }),
    buildFoodEntry({ id: 'b', localDate: '2026-12-05' }),
  ],
  cravings: [buildCraving({ localDate: '2026-12-06' })],
};

test('writes one subdirectory per month and the manifest last', async () => {
  const app = await launchStore({ scenario });

  await runExport(app);

  expect([...app.services.backupFiles.files.keys()]).toEqual(
    [
      'profile.json',
      '2026-11/records.json',
      '2026-11/a.jpg',
      '2026-11/a-thumbnail.jpg',
      '2026-12/records.json',
      '2026-12/b.jpg',
      '2026-12/b-thumbnail.jpg',
      'manifest.json',
    ].map((path) => `${DIRECTORY}/${path}`),
  );
});

test('records the time of a finished backup', async () => {
  const app = await launchStore({ scenario });

  await runExport(app);

  expect(selectLastBackupAt(app.store.getState())).toBe(new Date().toISOString());
});

test('leaves out settings and the entitlement', async () => {
  const app = await launchStore({ scenario: { ...scenario, hasPlus: true } });

  await runExport(app);

  expect([...app.services.backupFiles.files.values()].join()).not.toMatch(/"tier"|"onboarded"/);
});

test('reports an unreadable month, exports the others and keeps its bytes', async () => {
  const app = await launchStore({ scenario });
  app.services.disk.values.set('diary:month:2026-11', '{"version":1,"da');

  const { manifest } = await runExport(app);

  expect(manifest.skippedMonthKeys).toEqual(['2026-11']);
  expect(manifest.months).toEqual([{ monthKey: '2026-12', entryCount: 1, cravingCount: 1 }]);
  expect(app.services.disk.values.get('diary:month:2026-11')).toBe('{"version":1,"da');
});

test('counts an entry whose photo is missing', async () => {
  const app = await launchStore({ scenario });
  app.services.disk.photoFiles.delete('photos/a.jpg');

  expect(await runExport(app)).toMatchObject({ missingPhotoCount: 1 });
});

test('removes a cancelled backup and records nothing', async () => {
  const app = await launchStore({ scenario });

  await expect(runExport(app, createCancellingControl(0.5))).rejects.toThrow(TaskCancelledError);

  expect(app.services.backupFiles.files.size).toBe(0);
  expect(selectLastBackupAt(app.store.getState())).toBeNull();
});

test.each(['profile.json', 'b.jpg', 'manifest.json'])(
  'removes a backup that has no space for %s',
  async (name) => {
    const app = await launchStore({ scenario });
    app.services.faults.failCalls(({ target }) => target.endsWith(name), new StorageFullError());

    await expect(runExport(app)).rejects.toThrow(StorageFullError);

    expect(app.services.backupFiles.files.size).toBe(0);
    expect(selectLastBackupAt(app.store.getState())).toBeNull();
  },
);
