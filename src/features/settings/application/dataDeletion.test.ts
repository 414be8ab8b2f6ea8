import { createFakeServices, type FakeServices } from '../../../../dev/createFakeServices';
import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { StorageFullError } from '../../../shared/storage/storageErrors';
import { selectHasPlus } from '../../plus/application/plusSelectors';
import { updateSettings } from '../../preferences/application/preferencesSlice';
import { beginDataDeletion, finishDataDeletion } from './dataDeletion';

const DELETED_STATE = {
  keys: ['billing:playTrial', 'slice:plus'],
  photoCount: 0,
  cacheFileCount: 0,
  reminderCount: 0,
};

async function launchWithData() {
  const services = createFakeServices();
  services.reminderScheduler.status = 'granted';
  services.disk.values.set('billing:playTrial', 'token');
  const launch = await launchStore({
    services,
    scenario: {
      entries: [buildFoodEntry({ localDate: '2026-12-31' }), buildFoodEntry()],
      cravings: [buildCraving()],
      checkInDates: ['2027-01-12'],
      settings: { reminderTime: '20:00' },
      hasPlus: true,
    },
  });
  services.photoStorage.createCacheFile('export');
  return launch;
}

function getDeviceState({ disk, photoStorage, reminderScheduler }: FakeServices) {
  return {
    keys: [...disk.values.keys()].sort(),
    photoCount: disk.photoFiles.size,
    cacheFileCount: photoStorage.cacheFiles.size,
    reminderCount: reminderScheduler.reminders.length,
  };
}

test('removes every record, photo, cache file and reminder', async () => {
  const { store, services } = await launchWithData();
  expect(getDeviceState(services)).toMatchObject({ photoCount: 4, cacheFileCount: 1, reminderCount: 30 });

  await store.dispatch(beginDataDeletion());
  await finishDataDeletion(services);

  expect(getDeviceState(services)).toEqual(DELETED_STATE);
});

test('keeps Plus while billing is unreachable', async () => {
  const { store, services } = await launchWithData();
  services.billing.setMode('unreachable');

  await store.dispatch(beginDataDeletion());
  const { store: relaunchedStore } = await launchStore({ services });

  expect(selectHasPlus(relaunchedStore.getState())).toBe(true);
});

test('stores no change that the old store receives afterwards', async () => {
  const { store, services } = await launchWithData();

  await store.dispatch(beginDataDeletion());
  await finishDataDeletion(services);
  store.dispatch(updateSettings({ reminderTime: '21:00' }));
  await flushAsyncWork();

  expect(getDeviceState(services)).toEqual(DELETED_STATE);
});

test.each([
  ['deleteAllPhotos', ''],
  ['clearCache', ''],
  ['getAllKeys', ''],
  ['removeItem', 'diary:month:2027-01'],
  ['removeItem', 'slice:preferences'],
  ['removeItem', 'deletion:pending'],
])('finishes at the next launch after an interruption at %s %s', async (operation, target) => {
  const { store, services } = await launchWithData();
  await store.dispatch(beginDataDeletion());
  services.faults.failCalls((call) => call.operation === operation && call.target === target);
  await expect(launchStore({ services })).rejects.toThrow('Injected failure');
  services.faults.clearFaults();

  await finishDataDeletion(services);

  expect(getDeviceState(services)).toEqual(DELETED_STATE);
});

test('frees space on a full disk by deleting the files first', async () => {
  const { store, services } = await launchWithData();
  services.faults.failCalls(
    ({ operation }) => operation === 'setItem' && services.disk.photoFiles.size > 0,
    new StorageFullError(),
  );

  await store.dispatch(beginDataDeletion());
  await finishDataDeletion(services);

  expect(getDeviceState(services)).toEqual(DELETED_STATE);
});

test('deletes nothing when the marker write fails for another reason', async () => {
  const { store, services } = await launchWithData();
  const expectedDiary = await readStoredDiary(services);
  services.faults.failCalls(({ operation }) => operation === 'setItem');

  await expect(store.dispatch(beginDataDeletion())).rejects.toThrow('Injected failure');
  await finishDataDeletion(services);

  expect(await readStoredDiary(services)).toEqual(expectedDiary);
});
