import { createFakeServices, type FakeDisk } from '../../dev/createFakeServices';
import { buildCraving, buildEntryFields, buildFoodEntry } from '../../dev/scenarios/recordBuilders';
import { seedScenario } from '../../dev/scenarios/seedScenario';
import { loadInitialState } from '../../src/app/store/loadInitialState';
import { validateBackup } from '../../src/features/backup/application/readBackup';
import { restoreBackup } from '../../src/features/backup/application/restoreBackup';
import { resolveWithoutFood } from '../../src/features/cravings/application/cravingThunks';
import { loadMonths } from '../../src/features/diary/application/diaryThunks';
import { deleteEntry, saveEntry, updateEntry } from '../../src/features/diary/application/entryThunks';
import { beginDataDeletion } from '../../src/features/settings/application/dataDeletion';
import { createBackupFiles } from '../support/backupTasks';
import { copyDisk, launchProcess, type AppProcess } from './appProcess';
import type { StoredState } from './storedState';

export interface Operation {
  name: string;
  run(app: AppProcess): Promise<unknown>;
  /** The stored state after each atomic step, in order. Only a restore has more than one. */
  listStates(initialState: StoredState): StoredState[];
}

/** Shortly after midnight, while a craving of the previous month is still open. */
const START_TIME = new Date('2027-02-01T00:05:00Z');
const MONTH_KEYS = ['2026-11', '2026-12', '2027-01', '2027-02'];

export const DECEMBER_ENTRY = buildFoodEntry({ id: 'december', localDate: '2026-12-10' });
export const JANUARY_ENTRY = buildFoodEntry({ id: 'january', localDate: '2027-01-10' });
const FEBRUARY_ENTRY = buildFoodEntry({ id: 'february', localDate: '2027-02-01', localTime: '00:01' });
const OPEN_CRAVING = buildCraving({
  id: 'open',
  localDate: '2027-01-31',
  localTime: '23:55',
  outcome: null,
  state: 'open',
});
const RESTORED_CRAVING = buildCraving({ id: 'restored', localDate: '2026-11-05', outcome: 'usual' });
const NEW_PHOTO = { photoUri: 'new', cutoutUri: null };

let seededDisk: FakeDisk;
let backupFiles: Map<string, string>;

/** Call in `beforeEach`, because seeding needs the fake clock. */
export async function prepareOperations(): Promise<void> {
  jest.setSystemTime(START_TIME);
  const services = createFakeServices();
  await seedScenario(services, {
    entries: [DECEMBER_ENTRY, JANUARY_ENTRY, FEBRUARY_ENTRY],
    cravings: [OPEN_CRAVING],
    checkInDates: ['2027-01-31'],
  });
  seededDisk = services.disk;
  const replacement = { id: 'january', localDate: '2026-12-20', categoryId: 'apple' };
  backupFiles ??= await createBackupFiles({
    entries: [
      buildFoodEntry({ id: 'new', localDate: '2026-11-05', cravingId: RESTORED_CRAVING.id }),
      { ...buildFoodEntry(replacement), photoPath: 'photos/apple.jpg', updatedAt: START_TIME.toISOString() },
    ].map((entry) => ({ ...entry, thumbnailPath: entry.photoPath.replace('.jpg', '-small.jpg') })),
    cravings: [RESTORED_CRAVING],
    checkInDates: ['2026-11-05'],
  });
}

/** A process on a new copy of the seeded disk, with every month in memory. */
export async function launchSeededProcess(): Promise<AppProcess> {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const app = await launchProcess(createFakeServices(copyDisk(seededDisk)));
  for (const [path, content] of backupFiles) app.services.backupFiles.files.set(path, content);
  await app.store.dispatch(loadMonths(MONTH_KEYS));
  return app;
}

type StoredEntry = StoredState['entries'][number];

function addEntry(state: StoredState, fields: Partial<StoredEntry>): StoredState {
  const template = { ...buildEntryFields(), sugarGrams: 35, latApprox: null, lonApprox: null };
  const entry = { ...template, id: 'new', cravingId: null, photos: ['new', 'new'], ...fields };
  return { ...state, entries: [...state.entries, entry] };
}

function editEntry(state: StoredState, id: string, fields: Partial<StoredEntry>): StoredState {
  return {
    ...state,
    entries: state.entries.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)),
  };
}

function removeEntry(state: StoredState, id: string): StoredState {
  return { ...state, entries: state.entries.filter((entry) => entry.id !== id) };
}

function setOutcome(state: StoredState, outcome: 'smaller' | 'none'): StoredState {
  return {
    ...state,
    cravings: state.cravings.map((craving) => ({ ...craving, outcome, state: 'resolved' })),
  };
}

function createSave(input: Partial<Parameters<typeof saveEntry>[0]>): Operation['run'] {
  return ({ store }) =>
    store.dispatch(saveEntry({ id: 'new', fields: buildEntryFields(), photo: NEW_PHOTO, ...input }));
}

export const SAVE: Operation = {
  name: 'save',
  run: createSave({}),
  listStates: (state) => [addEntry(state, {})],
};

export const SAVE_WITH_CRAVING: Operation = {
  name: 'save that resolves a craving of the previous month',
  run: createSave({ cravingLink: { ...OPEN_CRAVING, outcome: 'smaller' } }),
  listStates: (state) => [setOutcome(addEntry(state, { cravingId: 'open' }), 'smaller')],
};

export const MOVE_WITH_PHOTO: Operation = {
  name: 'move to another month with a new photo',
  run: ({ store }) =>
    store.dispatch(
      updateEntry(JANUARY_ENTRY, { fields: buildEntryFields({ localDate: '2026-12-20' }), photo: NEW_PHOTO }),
    ),
  listStates: (state) => [editEntry(state, 'january', { localDate: '2026-12-20', photos: ['new', 'new'] })],
};

/** Each is one atomic change. */
export const DIARY_OPERATIONS: Operation[] = [
  SAVE,
  {
    name: 'save with a cutout',
    run: createSave({ photo: { photoUri: 'new', cutoutUri: 'cutout' } }),
    listStates: (state) => [addEntry(state, { photos: ['new', 'cutout', 'cutout'] })],
  },
  SAVE_WITH_CRAVING,
  {
    name: 'edit with a new photo',
    run: ({ store }) => {
      const fields = buildEntryFields({ localDate: JANUARY_ENTRY.localDate, amountEatenPct: 50 });
      return store.dispatch(updateEntry(JANUARY_ENTRY, { fields, photo: NEW_PHOTO }));
    },
    listStates: (state) => [
      editEntry(state, 'january', { amountEatenPct: 50, sugarGrams: 17, photos: ['new', 'new'] }),
    ],
  },
  {
    name: 'delete',
    run: ({ store }) => store.dispatch(deleteEntry(JANUARY_ENTRY)),
    listStates: (state) => [removeEntry(state, 'january')],
  },
  {
    name: "delete of a month's only record",
    run: ({ store }) => store.dispatch(deleteEntry(DECEMBER_ENTRY)),
    listStates: (state) => [removeEntry(state, 'december')],
  },
  {
    name: "move of a month's only record to an empty month",
    run: ({ store }) =>
      store.dispatch(updateEntry(DECEMBER_ENTRY, { fields: buildEntryFields({ localDate: '2026-11-20' }) })),
    listStates: (state) => [editEntry(state, 'december', { localDate: '2026-11-20' })],
  },
  MOVE_WITH_PHOTO,
  {
    name: 'resolve with the outcome none',
    run: ({ store }) => store.dispatch(resolveWithoutFood(OPEN_CRAVING)),
    listStates: (state) => [setOutcome(state, 'none')],
  },
];

/** Merges the profile, adds a linked entry to November, then moves an entry to December and replaces its photos. */
export const RESTORE: Operation = {
  name: 'restore',
  async run({ store, services }) {
    const control = { signal: { aborted: false }, onProgress: () => undefined };
    const backup = await validateBackup(services.backupFiles.openDirectory(), control);
    await store.dispatch(restoreBackup(backup, control));
  },
  listStates(state) {
    const { createdAt, updatedAt, ...craving } = RESTORED_CRAVING;
    const withProfile = { ...state, checkInDates: ['2026-11-05', ...state.checkInDates] };
    const withNovember = addEntry(
      { ...withProfile, cravings: [...state.cravings, craving] },
      { localDate: '2026-11-05', cravingId: craving.id, photos: ['sample:cola', 'sample:cola'] },
    );
    const withDecember = editEntry(withNovember, 'january', {
      localDate: '2026-12-20',
      categoryId: 'apple',
      photos: ['sample:apple', 'sample:apple'],
    });
    return [withProfile, withNovember, withDecember];
  },
};

/** Includes the launch that follows, which does the deleting. */
export const DELETE_ALL_DATA: Operation = {
  name: 'Delete all data',
  async run({ store, services }) {
    await store.dispatch(beginDataDeletion());
    await loadInitialState(services);
  },
  listStates: (state) => [{ ...state, entries: [], cravings: [], checkInDates: [], isOnboarded: false }],
};
