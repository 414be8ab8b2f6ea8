import { buildCraving, buildEntryFields, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { StorageFullError } from '../../../shared/storage/storageErrors';
import { listPhotoPaths } from '../domain/foodEntry';
import { deleteEntry, saveEntry, updateEntry } from './entryThunks';
import { selectRecentFoods } from './recentFoodsSlice';

const photo = { photoUri: 'sample:photo', cutoutUri: null };

function buildNewEntry(overrides: Partial<Parameters<typeof saveEntry>[0]> = {}) {
  return { id: 'new-entry', fields: buildEntryFields(), photo, ...overrides };
}

describe('saveEntry', () => {
  test('stores the entry with exactly its own photo files', async () => {
    const { store, services } = await launchStore();

    await store.dispatch(saveEntry(buildNewEntry({ photo: { ...photo, cutoutUri: 'sample:cutout' } })));

    const { entries, photoPaths } = await readStoredDiary(services);
    expect(photoPaths).toHaveLength(3);
    expect(photoPaths).toEqual(entries.flatMap(listPhotoPaths).sort());
  });

  test('stores one entry and one set of files when the same form is saved twice', async () => {
    const { store, services } = await launchStore();

    await Promise.all([
      store.dispatch(saveEntry(buildNewEntry())),
      store.dispatch(saveEntry(buildNewEntry())),
    ]);

    const { entries, photoPaths } = await readStoredDiary(services);
    expect([entries.length, photoPaths.length]).toEqual([1, 2]);
  });

  test('rejects a future localDate', async () => {
    const { store } = await launchStore();
    const fields = buildEntryFields({ localDate: '2027-01-14' });

    await expect(store.dispatch(saveEntry(buildNewEntry({ fields })))).rejects.toThrow(
      'localDate must be at most',
    );
  });

  test.each([
    ['encoding the thumbnail', 'encodePhoto', /./],
    ['copying the photo', 'copyPhoto', /\d\.jpg$/],
    ['copying the thumbnail', 'copyPhoto', /thumbnail/],
    ['writing the month', 'setItem', /^diary:month/],
  ])('leaves no row and no file when the disk is full at %s', async (_step, operation, target) => {
    const { store, services } = await launchStore();
    services.faults.failCalls(
      (call) => call.operation === operation && target.test(call.target),
      new StorageFullError(),
    );

    await expect(store.dispatch(saveEntry(buildNewEntry()))).rejects.toBeInstanceOf(StorageFullError);

    expect(await readStoredDiary(services)).toEqual({ entries: [], cravings: [], photoPaths: [] });
  });

  test('resolves a craving of the previous month and links the entry to it', async () => {
    jest.setSystemTime(new Date('2027-02-01T00:05:00Z'));
    const craving = buildCraving({
      localDate: '2027-01-31',
      localTime: '23:55',
      state: 'open',
      outcome: null,
    });
    const { store, services } = await launchStore({ scenario: { cravings: [craving] } });

    await store.dispatch(saveEntry(buildNewEntry({ cravingLink: { ...craving, outcome: 'usual' } })));

    expect(await readStoredDiary(services)).toMatchObject({
      entries: [{ localDate: '2027-02-01', cravingId: craving.id }],
      cravings: [{ localDate: '2027-01-31', state: 'resolved', outcome: 'usual' }],
    });
  });

  test('does not remember a smaller portion as the usual one', async () => {
    const craving = buildCraving({ state: 'open', outcome: null, localTime: '15:00' });
    const { store } = await launchStore({ scenario: { entries: [buildFoodEntry()], cravings: [craving] } });
    const fields = buildEntryFields({ portionGrams: 100, portionLabelKey: null });

    await store.dispatch(
      saveEntry(buildNewEntry({ fields, cravingLink: { ...craving, outcome: 'smaller' } })),
    );

    expect(selectRecentFoods(store.getState())).toMatchObject([{ usualPortion: { portionGrams: 330 } }]);
  });

  test('adds the coordinates after the save', async () => {
    const { store, services } = await launchStore();
    services.locationProvider.status = 'granted';

    await store.dispatch(saveEntry(buildNewEntry({ location: 'current' })));
    await flushAsyncWork();

    expect((await readStoredDiary(services)).entries).toMatchObject([{ latApprox: 52.52, lonApprox: 13.41 }]);
  });

  test('does not wait for a location fix', async () => {
    const { store, services } = await launchStore();
    services.locationProvider.status = 'granted';
    services.locationProvider.coordinates = new Promise(() => undefined);

    await store.dispatch(saveEntry(buildNewEntry({ location: 'current' })));

    expect((await readStoredDiary(services)).entries).toMatchObject([{ latApprox: null }]);
  });
});

describe('updateEntry', () => {
  test('moves the entry to another month and keeps its files', async () => {
    const entry = buildFoodEntry();
    const { store, services } = await launchStore({ scenario: { entries: [entry] } });

    await store.dispatch(updateEntry(entry, { fields: buildEntryFields({ localDate: '2026-12-31' }) }));

    expect(await readStoredDiary(services)).toMatchObject({
      entries: [{ id: entry.id, localDate: '2026-12-31' }],
      photoPaths: listPhotoPaths(entry).sort(),
    });
  });

  test('removes the old files when the photo changes', async () => {
    const entry = buildFoodEntry();
    const { store, services } = await launchStore({ scenario: { entries: [entry] } });

    await store.dispatch(updateEntry(entry, { fields: buildEntryFields(), photo }));

    expect([...services.disk.photoFiles.values()]).toEqual(['sample:photo', 'sample:photo']);
  });

  test.each([
    { change: { portionGrams: 33 }, expected: [{ categoryId: 'cola', usualPortion: { portionGrams: 33 } }] },
    { change: { categoryId: 'lemonade' }, expected: [{ categoryId: 'lemonade' }, { categoryId: 'cola' }] },
  ])('remembers the same-day correction $change for the next entry', async ({ change, expected }) => {
    const entry = buildFoodEntry();
    const { store } = await launchStore({ scenario: { entries: [entry] } });

    await store.dispatch(updateEntry(entry, { fields: buildEntryFields(change) }));

    expect(selectRecentFoods(store.getState())).toMatchObject(expected);
  });

  test.each([
    ['was logged on an earlier day', { localDate: '2027-01-12' }],
    ['followed a craving', { cravingId: 'craving' }],
    ['precedes a later entry with another portion', { portionGrams: 250 }],
  ])('keeps the usual portion when the edited entry %s', async (_condition, overrides) => {
    const entry = buildFoodEntry(overrides);
    const { store } = await launchStore({ scenario: { entries: [entry, buildFoodEntry()] } });
    const fields = buildEntryFields({ localDate: entry.localDate, portionGrams: 33 });

    await store.dispatch(updateEntry(entry, { fields }));

    expect(selectRecentFoods(store.getState())).toMatchObject([{ usualPortion: { portionGrams: 330 } }]);
  });

  test('removes the coordinates', async () => {
    const entry = buildFoodEntry({ latApprox: 1.23, lonApprox: 4.56 });
    const { store, services } = await launchStore({ scenario: { entries: [entry] } });

    await store.dispatch(updateEntry(entry, { fields: buildEntryFields(), location: 'none' }));

    expect((await readStoredDiary(services)).entries).toMatchObject([{ latApprox: null, lonApprox: null }]);
  });
});

describe('deleteEntry', () => {
  test('removes the files after the documents directory has moved', async () => {
    const entry = buildFoodEntry();
    const { store, services } = await launchStore({ scenario: { entries: [entry] } });
    services.photoStorage.documentsUri = 'file:///moved/';

    await store.dispatch(deleteEntry(entry));

    expect(await readStoredDiary(services)).toMatchObject({ entries: [], photoPaths: [] });
  });

  test('removes an entry whose photo files are missing', async () => {
    const entry = buildFoodEntry();
    const { store, services } = await launchStore({ scenario: { entries: [entry] } });
    services.disk.photoFiles.clear();

    await store.dispatch(deleteEntry(entry));

    expect((await readStoredDiary(services)).entries).toEqual([]);
  });

  test('works on a disk that is full until the photos are gone', async () => {
    const [entry, otherEntry] = [buildFoodEntry(), buildFoodEntry()];
    const { store, services } = await launchStore({ scenario: { entries: [entry, otherEntry] } });
    const isFull = () => services.photoStorage.hasPhoto(entry.photoPath);
    services.faults.failCalls(({ operation }) => operation === 'setItem' && isFull(), new StorageFullError());

    await store.dispatch(deleteEntry(entry));

    expect((await readStoredDiary(services)).entries).toEqual([otherEntry]);
  });

  test('leaves the linked craving resolved', async () => {
    const craving = buildCraving({ outcome: 'usual' });
    const entry = buildFoodEntry({ cravingId: craving.id });
    const { store, services } = await launchStore({ scenario: { entries: [entry], cravings: [craving] } });

    await store.dispatch(deleteEntry(entry));

    expect((await readStoredDiary(services)).cravings).toEqual([craving]);
  });
});
