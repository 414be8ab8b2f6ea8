import { createFakeServices } from '../../dev/createFakeServices';
import { generateDiary } from '../../dev/scenarios/generateDiary';
import { buildCraving, buildEntryFields, buildFoodEntry } from '../../dev/scenarios/recordBuilders';
import { selectLoadedEntry, selectLoadedMonths } from '../../src/features/diary/application/diarySlice';
import { loadMonths } from '../../src/features/diary/application/diaryThunks';
import { deleteEntry, saveEntry } from '../../src/features/diary/application/entryThunks';
import { MAX_NOTE_LENGTH, type FoodEntry } from '../../src/features/diary/domain/foodEntry';
import { listLocalDates } from '../../src/shared/date/localDate';
import { getWriteErrorKey } from '../../src/shared/storage/storageErrors';
import { MAX_VALUE_BYTES } from '../../src/shared/storage/storedFormat';
import { launchStore } from '../support/launchStore';
import { copyDisk, restartProcess } from './appProcess';

/** Three UTF-8 bytes for each character. */
const FULL_NOTE = '甘'.repeat(MAX_NOTE_LENGTH);

function buildHeavyEntry(overrides: Partial<FoodEntry>): FoodEntry {
  const entry = buildFoodEntry({ note: FULL_NOTE, latApprox: -35.68, lonApprox: -139.69, ...overrides });
  return { ...entry, cutoutPath: `photos/${entry.id}-cutout.png`, customFoodName: '抹茶'.repeat(20) };
}

function saveHeavyEntry(id: string) {
  const photo = { photoUri: 'new', cutoutUri: null };
  return saveEntry({ id, fields: buildEntryFields({ note: FULL_NOTE }), photo });
}

/** The current month's value has exactly `MAX_VALUE_BYTES`. */
async function launchWithFullMonth() {
  const entries = Array.from({ length: 850 }, () => buildHeavyEntry({}));
  const firstEntry = buildFoodEntry({ note: '' });
  entries.unshift(firstEntry);
  const text = JSON.stringify({ version: 1, data: { entries, cravings: [] } });
  firstEntry.note = 'x'.repeat(MAX_VALUE_BYTES - Buffer.byteLength(text));
  return { app: await launchStore({ scenario: { entries } }), firstEntry };
}

test('the fake storage rejects the read of a value above 2 MiB', async () => {
  const { storage } = createFakeServices();
  await storage.setItem('key', '甘'.repeat(700_000));

  await expect(storage.getItem('key')).rejects.toThrow('Row too big');
});

test('every one of 18,250 entries opens', async () => {
  const { entries, cravings, checkInDates } = generateDiary({ dayCount: 3650 });
  const { store, context } = await launchStore({ scenario: { entries, cravings, checkInDates } });

  const loadedEntries: FoodEntry[] = [];
  for (const monthKey of await context.diaryRepository.listMonthKeys()) {
    await store.dispatch(loadMonths([monthKey]));
    loadedEntries.push(...(selectLoadedMonths(store.getState())[monthKey]?.entries ?? []));
  }

  expect(loadedEntries).toHaveLength(18_250);
  expect(loadedEntries).toEqual(entries);
});

test('a month with 20 entries and cravings a day, each entry with a full Japanese note, fits', async () => {
  const dates = listLocalDates('2026-12-01', 31).flatMap((localDate) => Array<string>(20).fill(localDate));
  const cravings = dates.map((localDate) => buildCraving({ localDate, outcome: 'alternative' }));
  const entries = cravings.map(({ id, localDate }) => buildHeavyEntry({ localDate, cravingId: id }));

  const { context } = await launchStore({ scenario: { entries, cravings } });

  expect(await context.diaryRepository.readMonth('2026-12')).toEqual({ entries, cravings });
});

describe('a save that would exceed the limit', () => {
  test('is refused with the message for a full month and changes nothing', async () => {
    const { store, services } = (await launchWithFullMonth()).app;
    const expectedDisk = copyDisk(services.disk);

    const errorKey = await store.dispatch(saveHeavyEntry('new')).catch(getWriteErrorKey);

    expect(errorKey).toBe('common:errors.monthFull');
    expect(services.disk).toEqual(expectedDisk);
    expect(selectLoadedEntry(store.getState(), 'new')).toBeUndefined();
  });

  test('never hands the oversized value to the storage', async () => {
    const { store, services } = (await launchWithFullMonth()).app;
    const setItem = jest.spyOn(services.storage, 'setItem');

    await expect(store.dispatch(saveHeavyEntry('new'))).rejects.toThrow();

    const byteCounts = setItem.mock.calls.map(([, value]) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });

  test('succeeds after another entry is deleted', async () => {
    const { app, firstEntry } = await launchWithFullMonth();

    await app.store.dispatch(deleteEntry(firstEntry));
    await app.store.dispatch(saveHeavyEntry('new'));

    const { store } = await restartProcess(app);
    expect(selectLoadedEntry(store.getState(), 'new')).toMatchObject({ note: FULL_NOTE });
  });
});
