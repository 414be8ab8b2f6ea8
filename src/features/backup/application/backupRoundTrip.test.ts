import fc from 'fast-check';
import { createFakeServices, type FakeServices } from '../../../../dev/createFakeServices';
import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import {
  createBackupFiles,
  launchWithBackup,
  runExport,
  runRestore,
} from '../../../../tests/support/backupTasks';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { addLocalDays } from '../../../shared/date/localDate';
import { saveCustomFoods } from '../../catalog/application/customFoodsSlice';
import { OUTCOMES, REASON_IDS } from '../../diary/domain/craving';
import { AMOUNTS_EATEN, listPhotoPaths } from '../../diary/domain/foodEntry';
import { beginDataDeletion } from '../../settings/application/dataDeletion';
import { getProfile } from './profile';

const localDate = fc.integer({ min: 0, max: 150 }).map((dayCount) => addLocalDays('2026-08-01', dayCount));
const text = fc.string({ unit: 'binary', minLength: 1 });
const portionGrams = fc.double({ min: 1, max: 3000, noNaN: true });

const entry = fc
  .record({
    localDate,
    portionGrams,
    note: fc.option(text),
    amountEatenPct: fc.constantFrom(...AMOUNTS_EATEN),
    latApprox: fc.option(fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100)),
    hasCutout: fc.boolean(),
  })
  .map(({ hasCutout, ...fields }) => {
    const builtEntry = buildFoodEntry(fields);
    return { ...builtEntry, cutoutPath: hasCutout ? `photos/${builtEntry.id}-cutout.png` : null };
  });

const scenario = fc.record({
  entries: fc.array(entry),
  cravings: fc.array(
    fc
      .record({ localDate, reasonId: fc.constantFrom(...REASON_IDS), outcome: fc.constantFrom(...OUTCOMES) })
      .map(buildCraving),
  ),
  checkInDates: fc.uniqueArray(localDate),
  practisedSkillIds: fc.array(fc.constantFrom('mindful-pause', 'guided-imagery')),
});

const customFood = fc.record({
  id: fc.uuid(),
  name: text,
  kind: fc.constantFrom('food' as const, 'drink' as const),
  sugarPer100g: fc.integer({ min: 0, max: 100 }),
  portionGrams,
  isArchived: fc.boolean(),
  updatedAt: fc.constant('2026-08-01T10:00:00.000Z'),
});

async function readEverything({ store, services }: Awaited<ReturnType<typeof launchStore>>) {
  const profile = getProfile(store.getState());
  return { ...(await readStoredDiary(services)), profile, photoFiles: new Map(services.disk.photoFiles) };
}

test('export, Delete all data and restore return the same diary and photo bytes', async () => {
  const property = fc.asyncProperty(
    scenario,
    fc.array(customFood),
    fc.base64String(),
    async (records, foods, bytes) => {
      const app = await launchStore({ scenario: records });
      const { services } = app;
      app.store.dispatch(saveCustomFoods(foods));
      for (const path of services.disk.photoFiles.keys()) {
        services.disk.photoFiles.set(path, `${bytes}:${path}`);
      }
      const expected = await readEverything(app);

      await runExport(app);
      await Promise.all([app.store.dispatch(beginDataDeletion()), flushAsyncWork()]);
      const emptyApp = await launchStore({ services });
      expect(await readStoredDiary(services)).toEqual({ entries: [], cravings: [], photoPaths: [] });
      await runRestore(emptyApp);

      expect(await readEverything(await launchStore({ services }))).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 20270113, numRuns: 40 });
});

describe('an interrupted restore', () => {
  const keptEntry = buildFoodEntry({ localDate: '2026-10-02' });
  const storedEntry = buildFoodEntry({ localDate: '2026-10-05' });
  const movedEntry = {
    ...storedEntry,
    localDate: '2026-11-05',
    updatedAt: '2027-01-01T00:00:00.000Z',
    photoPath: 'photos/new.jpg',
  };
  const craving = buildCraving({ localDate: '2026-12-05', outcome: 'usual' });
  const addedEntry = buildFoodEntry({ localDate: '2026-12-05', cravingId: craving.id });
  const entries = [keptEntry, movedEntry, addedEntry];

  /** Relaunches on the same disk, without the injected fault or the old process's queue. */
  function relaunchStore({ disk, backupFiles }: FakeServices) {
    const services = createFakeServices(disk);
    for (const [path, content] of backupFiles.files) services.backupFiles.files.set(path, content);
    return launchStore({ services });
  }

  async function countRestoreCalls(files: Map<string, string>): Promise<number> {
    const app = await launchWithBackup(files, { entries: [keptEntry, storedEntry] });
    const onCall = jest.spyOn(app.services.faults, 'onCall');
    await runRestore(app);
    return onCall.mock.calls.length;
  }

  test.each(['fails', 'is killed'])('loses nothing and can be completed, whichever call %s', async (mode) => {
    const files = await createBackupFiles({
      entries: [movedEntry, addedEntry],
      cravings: [craving],
      checkInDates: ['2026-12-05'],
    });
    const totalCallCount = await countRestoreCalls(files);
    expect(totalCallCount).toBeGreaterThan(20);

    for (let faultIndex = 0; faultIndex < totalCallCount; faultIndex += 1) {
      const app = await launchWithBackup(files, { entries: [keptEntry, storedEntry] });
      let callCount = 0;
      app.services.faults.onCall = () => {
        const callIndex = callCount++;
        if (mode === 'is killed' && callIndex >= faultIndex) return new Promise(() => undefined);
        if (callIndex === faultIndex) throw new Error('Injected failure');
      };
      runRestore(app).catch(() => undefined);
      await flushAsyncWork();
      jest.clearAllTimers();

      const nextApp = await relaunchStore(app.services);
      const interrupted = await readStoredDiary(nextApp.services);
      expect(interrupted.entries.slice(0, 2).map(({ id }) => id)).toEqual([keptEntry.id, storedEntry.id]);
      expect(interrupted.photoPaths).toEqual(interrupted.entries.flatMap(listPhotoPaths).sort());
      await runRestore(nextApp);
      expect(await readStoredDiary(nextApp.services)).toEqual({
        entries,
        cravings: [craving],
        photoPaths: entries.flatMap(listPhotoPaths).sort(),
      });
    }
  });
});
