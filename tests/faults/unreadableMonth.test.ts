import { buildEntryFields } from '../../dev/scenarios/recordBuilders';
import { loadMonths } from '../../src/features/diary/application/diaryThunks';
import { selectMonthsStatus } from '../../src/features/diary/application/diarySlice';
import { deleteEntry, saveEntry, updateEntry } from '../../src/features/diary/application/entryThunks';
import { runExport } from '../support/backupTasks';
import { killProcess, launchProcess, restartProcess, runUntilIdle, type AppProcess } from './appProcess';
import { forEachFaultIndex, killAtWrite } from './faultModes';
import {
  DECEMBER_ENTRY,
  JANUARY_ENTRY,
  launchSeededProcess,
  MOVE_WITH_PHOTO,
  prepareOperations,
  SAVE,
  SAVE_WITH_CRAVING,
} from './operations';
import { readStoredState } from './storedState';

const DECEMBER_KEY = 'diary:month:2026-12';
const CORRUPT_TEXT = '{"version":1,"da';
const NEW_ENTRY_KEY = { id: 'new', localDate: '2027-02-01' };

beforeEach(prepareOperations);

/** Relaunches with December corrupt. `recoverMonth` puts its last readable text back. */
async function corruptDecember({ services }: AppProcess) {
  const { values } = services.disk;
  const readableText = values.get(DECEMBER_KEY) ?? '';
  values.set(DECEMBER_KEY, CORRUPT_TEXT);
  const app = await launchProcess(killProcess(services));
  return { app, recoverMonth: () => values.set(DECEMBER_KEY, readableText) };
}

function killAtJanuaryWrite({ services }: AppProcess): void {
  services.faults.onCall = ({ operation, target }) => {
    if (operation === 'setItem' && target === 'diary:month:2027-01') return new Promise(() => undefined);
  };
}

/** The January entry is then stored in both December and January, each copy with its own photos. */
async function interruptMove(): Promise<AppProcess> {
  const app = await launchSeededProcess();
  killAtJanuaryWrite(app);
  expect(await runUntilIdle(MOVE_WITH_PHOTO.run(app))).toBe('pending');
  return app;
}

function moveEntry({ store }: AppProcess, key: typeof NEW_ENTRY_KEY, localDate: string) {
  return store.dispatch(updateEntry(key, { fields: buildEntryFields({ localDate }) }));
}

describe.each([
  ['an unreadable month', launchSeededProcess],
  ['an unreadable month that a pending operation lists', interruptMove],
])('%s', (_description, launchApp) => {
  test('leaves the other months readable', async () => {
    const { store } = (await corruptDecember(await launchApp())).app;

    await store.dispatch(loadMonths(['2026-12', '2027-01']));

    expect(selectMonthsStatus(store.getState(), ['2026-12'])).toBe('unreadable');
    expect(selectMonthsStatus(store.getState(), ['2027-01', '2027-02'])).toBe('ready');
  });

  test('leaves the other months exportable', async () => {
    const { app } = await corruptDecember(await launchApp());

    const { manifest } = await runExport(app);

    expect(manifest.months.map(({ monthKey }) => monthKey)).toEqual(['2027-01', '2027-02']);
    expect(manifest.skippedMonthKeys).toEqual(['2026-12']);
  });

  test('lets another month save an entry', async () => {
    const { app } = await corruptDecember(await launchApp());

    await SAVE.run(app);

    const { context } = await restartProcess(app);
    expect(await context.diaryRepository.findEntry(NEW_ENTRY_KEY)).toMatchObject(NEW_ENTRY_KEY);
  });

  test('keeps its bytes and photos through a save and a delete in another month, which leave nothing', async () => {
    const { app } = await corruptDecember(await launchApp());
    const { values, photoFiles } = app.services.disk;
    const expectedFiles = new Map(photoFiles);
    const expectedOperations = values.get('diary:pendingOperation');

    await SAVE.run(app);
    await app.store.dispatch(deleteEntry(NEW_ENTRY_KEY));

    expect(values.get(DECEMBER_KEY)).toBe(CORRUPT_TEXT);
    expect(values.get('diary:pendingOperation')).toBe(expectedOperations);
    expect(photoFiles).toEqual(expectedFiles);
  });

  test('refuses every change to itself', async () => {
    const { app } = await corruptDecember(await launchApp());
    const { values, photoFiles } = app.services.disk;
    const expectedDisk = { values: new Map(values), photoFiles: new Map(photoFiles) };
    const fields = buildEntryFields({ localDate: '2026-12-20' });
    const photo = { photoUri: 'new', cutoutUri: null };

    await expect(app.store.dispatch(saveEntry({ id: 'new', fields, photo }))).rejects.toThrow();
    await expect(app.store.dispatch(deleteEntry(DECEMBER_ENTRY))).rejects.toThrow();
    await expect(moveEntry(app, JANUARY_ENTRY, '2026-12-20')).rejects.toThrow();

    expect(app.services.disk).toEqual(expectedDisk);
  });

  test('does not block the repair of a move between other months', async () => {
    const faultCount = await forEachFaultIndex(async (faultIndex) => {
      const { app } = await corruptDecember(await launchApp());
      await SAVE.run(app);
      const hasFaulted = killAtWrite(app.services, faultIndex);
      await runUntilIdle(moveEntry(app, NEW_ENTRY_KEY, '2026-11-20'));

      const { diaryRepository } = (await restartProcess(app)).context;
      const oldCopy = await diaryRepository.findEntry(NEW_ENTRY_KEY);
      const newCopy = await diaryRepository.findEntry({ id: 'new', localDate: '2026-11-20' });
      expect([oldCopy, newCopy].filter(Boolean)).toHaveLength(1);
      return hasFaulted();
    });
    expect(faultCount).toBeGreaterThan(2);
  });
});

test('a craving that expires while its repair is blocked is still resolved by its entry', async () => {
  const app = await launchSeededProcess();
  killAtJanuaryWrite(app);
  await runUntilIdle(SAVE_WITH_CRAVING.run(app));
  const services = killProcess(app.services);
  services.faults.failCalls(({ target }) => target === 'diary:month:2027-02');
  jest.setSystemTime(new Date('2027-02-01T03:00:00Z'));
  await launchProcess(services);
  expect((await readStoredState(services.disk)).cravings).toMatchObject([{ state: 'abandoned' }]);

  await launchProcess(killProcess(services));

  const { cravings } = await readStoredState(services.disk);
  expect(cravings).toMatchObject([{ state: 'resolved', outcome: 'smaller' }]);
});

describe('an interrupted move, once its month is readable again', () => {
  test('is completed', async () => {
    const initialState = await readStoredState((await launchSeededProcess()).services.disk);
    const { app, recoverMonth } = await corruptDecember(await interruptMove());

    recoverMonth();

    const { services } = await restartProcess(app);
    expect([await readStoredState(services.disk)]).toEqual(MOVE_WITH_PHOTO.listStates(initialState));
  });

  test('yields to a later move of the same entry, which keeps its photos', async () => {
    const { app, recoverMonth } = await corruptDecember(await interruptMove());
    await moveEntry(app, JANUARY_ENTRY, '2026-11-20');

    recoverMonth();

    const { entries, orphanPaths } = await readStoredState((await restartProcess(app)).services.disk);
    expect(entries.filter(({ id }) => id === JANUARY_ENTRY.id)).toMatchObject([
      { localDate: '2026-11-20', photos: ['sample:cola', 'sample:cola'] },
    ]);
    expect(orphanPaths).toEqual([]);
  });
});
