import { buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { launchWithBackup, loadFixtureFiles, runRestore } from '../../../../tests/support/backupTasks';
import { flushAsyncWork } from '../../../../tests/support/launchStore';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import type { DiaryMonth } from '../../diary/domain/diaryMonth';
import { MAX_JSON_BYTES } from '../domain/backupFormat';
import { getProfile } from './profile';

type Files = Map<string, string>;

const RECORDS = '2026-12/records.json';

function editFile(path: string, editText: (text: string) => string) {
  return (files: Files) => files.set(path, editText(files.get(path) ?? ''));
}

function replaceText(path: string, pattern: string | RegExp, replacement: string) {
  return editFile(path, (text) => text.replace(pattern, replacement));
}

function deleteFiles(prefix: string) {
  return (files: Files) => files.forEach((_, path) => path.startsWith(prefix) && files.delete(path));
}

function nestFiles(directoryName: string, files: Files): [string, string][] {
  return [...files].map(([path, content]) => [`${directoryName}/${path}`, content]);
}

describe('the version 1 fixture', () => {
  const files = loadFixtureFiles();
  const months = ['2026-11/records.json', RECORDS].map(
    (path) => JSON.parse(files.get(path) ?? '') as DiaryMonth,
  );

  test('restores every entry and craving', async () => {
    const app = await launchWithBackup(files);

    await runRestore(app);

    const { entries, cravings } = await readStoredDiary(app.services);
    expect([entries.length, cravings.length]).toEqual([3, 2]);
    expect(entries).toEqual(months.flatMap((month) => month.entries));
    expect(cravings).toEqual(months.flatMap((month) => month.cravings));
  });

  test('restores every photo', async () => {
    const app = await launchWithBackup(files);

    await runRestore(app);

    const photos = [...files].filter(([path]) => !path.endsWith('.json'));
    expect(photos).toHaveLength(7);
    expect(app.services.disk.photoFiles).toEqual(
      new Map(photos.map(([path, content]) => [path.replace(/^[\d-]+/, 'photos'), content])),
    );
  });

  test('restores the profile', async () => {
    const app = await launchWithBackup(files);

    await runRestore(app);

    expect(getProfile(app.store.getState())).toMatchObject(
      JSON.parse(files.get('profile.json') ?? '') as object,
    );
  });

  test.each([
    ['a byte-order mark', (text: string) => `\uFEFF${text}`],
    ['CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
    ['CR line ends', (text: string) => text.replaceAll('\n', '\r')],
  ])('restores the same entries with %s', async (_, convertText) => {
    const app = await launchWithBackup(
      [...files].map(([path, content]) => [path, path.endsWith('.json') ? convertText(content) : content]),
    );

    await runRestore(app);

    expect((await readStoredDiary(app.services)).entries).toEqual(months.flatMap((month) => month.entries));
  });
});

test.each<[string, (files: Files) => unknown, string, string]>([
  ['an empty directory', (files) => files.clear(), 'notBackup', ''],
  ["another app's manifest", editFile('manifest.json', () => '{"name":"Notes"}'), 'notBackup', ''],
  ['a backup without a manifest', deleteFiles('manifest.json'), 'unfinished', ''],
  ['an empty manifest', editFile('manifest.json', () => ''), 'damagedFile', 'manifest.json'],
  [
    'an impossible backup date',
    replaceText('manifest.json', '2026-12-03', '2026-13-03'),
    'damagedFile',
    'manifest.json',
  ],
  [
    'a month key that is a path',
    replaceText('manifest.json', '"2026-11"', '"../2026-11"'),
    'damagedFile',
    'manifest.json',
  ],
  [
    'a newer version',
    editFile('manifest.json', () => '{"format":"smidgen-backup","version":2}'),
    'newerVersion',
    '',
  ],
  ['a missing profile', deleteFiles('profile.json'), 'missingFile', 'profile.json'],
  ['an invalid profile', replaceText('profile.json', '21.5', '215'), 'damagedFile', 'profile.json'],
  ['a missing month', deleteFiles('2026-12/'), 'missingFile', '2026-12'],
  ['a missing record file', deleteFiles(RECORDS), 'missingFile', RECORDS],
  ['a truncated record file', editFile(RECORDS, (text) => text.slice(0, 900)), 'damagedFile', RECORDS],
  [
    'an oversized record file',
    editFile(RECORDS, (text) => text.padEnd(MAX_JSON_BYTES + 1)),
    'oversizedFile',
    RECORDS,
  ],
  [
    'fewer records than the manifest lists',
    editFile(RECORDS, () => '{"entries":[],"cravings":[]}'),
    'damagedFile',
    RECORDS,
  ],
  [
    'a record from another month',
    replaceText(RECORDS, '"2026-12-01"', '"2026-10-01"'),
    'damagedFile',
    RECORDS,
  ],
  ['a repeated id', replaceText(RECORDS, '000000000003"', '000000000002"'), 'damagedFile', RECORDS],
  [
    'a photo path that leaves the backup',
    replaceText(RECORDS, 'photos/', 'photos/../../'),
    'unsafePhotoPath',
    RECORDS,
  ],
  [
    'an absolute photo path',
    replaceText(RECORDS, /photos\/[\w-]+cutout/, '/sdcard/a'),
    'unsafePhotoPath',
    RECORDS,
  ],
])('refuses %s and changes nothing', async (_, damageFiles, reason, path) => {
  const files = loadFixtureFiles();
  damageFiles(files);
  const app = await launchWithBackup(files, { entries: [buildFoodEntry()] });
  const { values, photoFiles } = app.services.disk;
  const expectedDisk = { values: new Map(values), photoFiles: new Map(photoFiles) };

  await expect(runRestore(app)).rejects.toMatchObject({ reason, path });

  await flushAsyncWork();
  expect(app.services.disk).toEqual(expectedDisk);
});

test.each(['2026-12/', RECORDS])('refuses a backup whose %s cannot be read', async (path) => {
  const app = await launchWithBackup(loadFixtureFiles());
  app.services.faults.failCalls(({ target }) => target === path);

  await expect(runRestore(app)).rejects.toMatchObject({ reason: 'unreadable' });

  expect((await readStoredDiary(app.services)).entries).toEqual([]);
});

test('refuses to merge while a stored month is unreadable, and changes nothing', async () => {
  const app = await launchWithBackup(loadFixtureFiles());
  app.services.disk.values.set('diary:month:2026-10', 'damaged');
  const expectedValues = new Map(app.services.disk.values);

  await expect(runRestore(app)).rejects.toMatchObject({ reason: 'diaryUnreadable' });

  expect(app.services.disk.values).toEqual(expectedValues);
});

test('finds the newest finished backup in a parent directory', async () => {
  const [olderFiles, unfinishedFiles] = [loadFixtureFiles(), loadFixtureFiles()];
  replaceText('manifest.json', '2026-12-03', '2026-12-02')(olderFiles);
  unfinishedFiles.delete('manifest.json');
  const app = await launchWithBackup([
    ...nestFiles('Smidgen-backup-2026-12-02-120000', olderFiles),
    ...nestFiles('Smidgen-backup-2026-12-04-120000', unfinishedFiles),
    ...nestFiles('Smidgen-backup-2026-12-03-120000', loadFixtureFiles()),
  ]);

  const { backup } = await runRestore(app);

  expect(backup.manifest.createdAt).toBe('2026-12-03T12:00:00.000Z');
});
