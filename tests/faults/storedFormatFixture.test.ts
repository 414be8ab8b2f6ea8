import { createFakeServices } from '../../dev/createFakeServices';
import { loadInitialState } from '../../src/app/store/loadInitialState';
import { selectLoadedMonths } from '../../src/features/diary/application/diarySlice';
import { getSliceKey } from '../../src/shared/storage/loadPersistedReducer';
// The stored values of format version 1, by key. A later format adds a migration and leaves this file as it is.
import storedValues from '../fixtures/storage-v1.json';

const SLICE_NAMES = [
  'preferences',
  'customFoods',
  'recentFoods',
  'plus',
  'streak',
  'skills',
  'badges',
  'backup',
] as const;
const MONTH = storedValues['diary:month:2027-01'].data;

async function launchWithFixture(photoPaths: string[] = []) {
  const disk = {
    values: new Map(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)])),
    photoFiles: new Map(photoPaths.map((path) => [path, 'content'])),
  };
  const { store } = await loadInitialState(createFakeServices(disk));
  return { state: store.getState(), disk };
}

test.each(SLICE_NAMES)('opens the whole %s slice', async (sliceName) => {
  const { state } = await launchWithFixture();

  expect(state[sliceName]).toMatchObject(storedValues[`slice:${sliceName}`].data);
});

test('covers every persisted slice', async () => {
  const { state } = await launchWithFixture();

  const persistedKeys = Object.entries(state)
    .filter(([, sliceState]) => '_persist' in sliceState)
    .map(([sliceName]) => getSliceKey(sliceName));

  expect(persistedKeys).toEqual(SLICE_NAMES.map(getSliceKey));
});

test('opens the whole month', async () => {
  const { state } = await launchWithFixture();

  expect(selectLoadedMonths(state)['2027-01']).toMatchObject(MONTH);
});

test('completes the pending operation', async () => {
  const referencedPaths = MONTH.entries.map((entry) => entry.photoPath);

  const { disk } = await launchWithFixture([...referencedPaths, 'photos/unreferenced.jpg']);

  expect([...disk.photoFiles.keys()]).toEqual(referencedPaths);
  expect(disk.values.has('diary:pendingOperation')).toBe(false);
});
