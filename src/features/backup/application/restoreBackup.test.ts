import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import {
  createBackupFiles,
  createCancellingControl,
  launchWithBackup,
  loadFixtureFiles,
  runRestore,
} from '../../../../tests/support/backupTasks';
import { flushAsyncWork } from '../../../../tests/support/launchStore';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { saveCustomFoods } from '../../catalog/application/customFoodsSlice';
import { listPhotoPaths, type FoodEntry } from '../../diary/domain/foodEntry';
import { getProfile } from './profile';
import { TaskCancelledError } from './taskControl';

const LATER = '2027-01-10T10:00:00.000Z';
const original = buildFoodEntry({ id: 'a', localDate: '2026-11-05' });
const edited = { ...original, note: 'Edited', updatedAt: LATER };
const moved = { ...edited, localDate: '2026-12-05' };
const retaken = { ...edited, photoPath: 'photos/new.jpg', thumbnailPath: 'photos/new-thumbnail.jpg' };

test.each<[string, FoodEntry, FoodEntry, FoodEntry]>([
  ['a newer backup entry wins', original, edited, edited],
  ['a newer stored entry wins', edited, original, edited],
  ['equal timestamps keep the stored entry', edited, { ...edited, note: 'Other' }, edited],
  ['an entry moved in the backup leaves its old month', original, moved, moved],
  ['an entry moved on the device is not duplicated', moved, original, moved],
  ['a photo replaced in the backup replaces the stored one', original, retaken, retaken],
  ['a photo replaced on the device stays', retaken, original, retaken],
])('%s', async (_, storedEntry, backupEntry, expectedEntry) => {
  const app = await launchWithBackup(await createBackupFiles({ entries: [backupEntry] }), {
    entries: [storedEntry],
  });

  await runRestore(app);

  expect(await readStoredDiary(app.services)).toEqual({
    entries: [expectedEntry],
    cravings: [],
    photoPaths: listPhotoPaths(expectedEntry).sort(),
  });
});

test.each(['stored', 'backup'])('a newer %s craving wins', async (newerSide) => {
  const older = buildCraving({ localDate: '2026-11-05', state: 'abandoned', outcome: null });
  const newer = { ...older, state: 'resolved', outcome: 'none', updatedAt: LATER } as const;
  const [storedCraving, backupCraving] = newerSide === 'stored' ? [newer, older] : [older, newer];
  const app = await launchWithBackup(await createBackupFiles({ cravings: [backupCraving] }), {
    cravings: [storedCraving],
  });

  await runRestore(app);

  expect((await readStoredDiary(app.services)).cravings).toEqual([newer]);
});

test('keeps stored entries that the backup lacks', async () => {
  const storedEntry = buildFoodEntry({ localDate: '2026-11-06' });
  const app = await launchWithBackup(await createBackupFiles({ entries: [original] }), {
    entries: [storedEntry],
  });

  await runRestore(app);

  expect((await readStoredDiary(app.services)).entries).toEqual([storedEntry, original]);
});

describe('photos', () => {
  test('restores and counts an entry whose photo the backup lacks', async () => {
    const files = await createBackupFiles({ entries: [original] });
    files.delete('2026-11/a.jpg');
    const app = await launchWithBackup(files);

    const { backup } = await runRestore(app);

    expect(backup.missingPhotoCount).toBe(1);
    expect((await readStoredDiary(app.services)).entries).toEqual([original]);
  });

  test('keeps the stored photo when the backup lacks its replacement', async () => {
    const files = await createBackupFiles({ entries: [retaken] });
    files.delete('2026-11/new.jpg');
    const app = await launchWithBackup(files, { entries: [original] });

    await runRestore(app);

    expect(await readStoredDiary(app.services)).toMatchObject({
      entries: [edited],
      photoPaths: listPhotoPaths(original).sort(),
    });
  });

  test('returns a missing photo to a newer stored entry', async () => {
    const app = await launchWithBackup(await createBackupFiles({ entries: [original] }), {
      entries: [edited],
    });
    app.services.disk.photoFiles.delete(edited.photoPath);

    await runRestore(app);

    const [entry] = (await readStoredDiary(app.services)).entries;
    expect(entry).toEqual({ ...edited, photoPath: expect.any(String) });
    expect(app.services.disk.photoFiles.get(entry?.photoPath ?? '')).toBe('sample:cola');
  });

  test("does not overwrite another entry's photo at the same path", async () => {
    const storedEntry = { ...original, id: 'other', categoryId: 'apple' };
    const app = await launchWithBackup(await createBackupFiles({ entries: [original] }), {
      entries: [storedEntry],
    });

    await runRestore(app);

    const { entries } = await readStoredDiary(app.services);
    const photos = entries.map((entry) => app.services.disk.photoFiles.get(entry.photoPath));
    expect(photos).toEqual(['sample:apple', 'sample:cola']);
  });
});

describe('profile', () => {
  test('unites check-ins and keeps the earliest badge and the highest practice count', async () => {
    const app = await launchWithBackup(loadFixtureFiles(), {
      checkInDates: ['2027-01-12'],
      practisedSkillIds: ['mindful-pause'],
    });

    const { backup } = await runRestore(app);

    const { checkIns, earnedBadges, skillProgress } = getProfile(app.store.getState());
    expect(Object.keys(checkIns).sort()).toEqual(['2026-11-30', '2026-12-01', '2027-01-12']);
    expect(earnedBadges).toMatchObject(backup.profile.earnedBadges);
    expect(skillProgress['mindful-pause']?.practisedCount).toBe(3);
  });

  test.each([
    ['2026-01-01T00:00:00.000Z', 'Omas Käsekuchen'],
    [LATER, 'Renamed'],
  ])('a custom food stored at %s ends up as %s', async (updatedAt, expectedName) => {
    const app = await launchWithBackup(loadFixtureFiles());
    const id = '5b1f0c2e-7a44-4d19-9c3a-000000000006';
    app.store.dispatch(
      saveCustomFoods([
        { id, name: 'Renamed', kind: 'food', sugarPer100g: 1, portionGrams: 1, isArchived: false, updatedAt },
      ]),
    );

    await runRestore(app);

    expect(getProfile(app.store.getState()).customFoods).toMatchObject([{ id, name: expectedName }]);
  });

  test('celebrates none of the restored badges', async () => {
    const app = await launchWithBackup(
      await createBackupFiles({ entries: [original], checkInDates: ['2027-01-13'] }),
    );

    const { backup } = await runRestore(app);

    await flushAsyncWork();
    expect(backup.profile.earnedBadges).not.toEqual({});
    expect(app.store.getState().badges.uncelebratedIds).toEqual([]);
  });

  test('grants no Plus and keeps the local settings', async () => {
    const app = await launchWithBackup(
      await createBackupFiles({ hasPlus: true, settings: { areNumbersHidden: true } }),
    );
    const { plus, preferences } = app.store.getState();

    await runRestore(app);

    expect(app.store.getState()).toMatchObject({ plus, preferences });
  });
});

test('a second restore changes nothing', async () => {
  const app = await launchWithBackup(loadFixtureFiles());
  await runRestore(app);
  const { values, photoFiles } = app.services.disk;
  const expectedDisk = { values: new Map(values), photoFiles: new Map(photoFiles) };

  const { changedEntryCount } = await runRestore(app);

  expect(changedEntryCount).toBe(0);
  expect(app.services.disk).toEqual(expectedDisk);
});

test('a cancelled restore keeps whole months, and the next one adds the rest', async () => {
  const app = await launchWithBackup(
    await createBackupFiles({
      entries: ['2026-10-05', '2026-11-05', '2026-12-05'].map((localDate) => buildFoodEntry({ localDate })),
    }),
  );
  await expect(runRestore(app, createCancellingControl(0.3))).rejects.toThrow(TaskCancelledError);
  expect((await readStoredDiary(app.services)).entries).toHaveLength(2);

  await runRestore(app);

  expect((await readStoredDiary(app.services)).entries).toHaveLength(3);
});
