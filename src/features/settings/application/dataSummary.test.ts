import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { launchStore } from '../../../../tests/support/launchStore';
import { loadDataSummary } from './dataSummary';

function launchWithRecords() {
  const entries = ['2025-03-01', '2026-12-31', '2027-01-13'].map((localDate) =>
    buildFoodEntry({ localDate }),
  );
  return launchStore({ scenario: { entries, cravings: [buildCraving({ localDate: '2026-06-01' })] } });
}

test('counts the records of every month and the photo bytes', async () => {
  const { store, services } = await launchWithRecords();
  jest.spyOn(services.photoStorage, 'getUsedBytes').mockResolvedValue(1234);

  expect(await store.dispatch(loadDataSummary())).toEqual({
    entryCount: 3,
    cravingCount: 1,
    photoByteCount: 1234,
    isComplete: true,
  });
});

test('counts the other months when one is unreadable', async () => {
  const { store, services } = await launchWithRecords();
  services.disk.values.set('diary:month:2025-03', '{');

  expect(await store.dispatch(loadDataSummary())).toMatchObject({
    entryCount: 2,
    cravingCount: 1,
    isComplete: false,
  });
});

test('is incomplete when the months cannot be listed', async () => {
  const { store, services } = await launchWithRecords();
  services.faults.failCalls(({ operation }) => operation === 'getAllKeys');

  expect(await store.dispatch(loadDataSummary())).toMatchObject({ isComplete: false });
});

test('counts the records when the photo size is unreadable', async () => {
  const { store, services } = await launchWithRecords();
  jest.spyOn(services.photoStorage, 'getUsedBytes').mockRejectedValue(new Error('Injected failure'));

  expect(await store.dispatch(loadDataSummary())).toMatchObject({ entryCount: 3, isComplete: false });
});
