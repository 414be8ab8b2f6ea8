import { createFakeServices } from '../../../dev/createFakeServices';
import { generateDiary } from '../../../dev/scenarios/generateDiary';
import { seedScenario } from '../../../dev/scenarios/seedScenario';
import { flushAsyncWork, launchStore } from '../../../tests/support/launchStore';
import { selectSettings, updateSettings } from '../../features/preferences/application/preferencesSlice';
import { selectHasWriteFailed } from '../../shared/system/systemSlice';
import { loadInitialState } from './loadInitialState';

async function createSeededServices() {
  const services = createFakeServices();
  await seedScenario(services, generateDiary({ dayCount: 200 }));
  return services;
}

test('writes nothing', async () => {
  const services = await createSeededServices();
  const operations: string[] = [];
  services.faults.onCall = ({ operation }) => void operations.push(operation);

  await loadInitialState(services);
  await flushAsyncWork();

  expect(operations).not.toContain('setItem');
});

test('reads no month but the current one', async () => {
  const services = await createSeededServices();
  const targets: string[] = [];
  services.faults.onCall = ({ target }) => void targets.push(target);

  await loadInitialState(services);

  expect(targets.filter((target) => target.startsWith('diary:month:'))).toEqual(['diary:month:2027-01']);
});

test.each(['{"version":1,"da', '{"version":1,"data":{}}', '{"version":99,"data":{}}'])(
  'rejects and keeps every stored byte when a slice holds %s',
  async (text) => {
    const services = await createSeededServices();
    services.disk.values.set('slice:streak', text);
    const expectedValues = new Map(services.disk.values);

    await expect(loadInitialState(services)).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(services.disk.values).toEqual(expectedValues);
  },
);

test('reports a failed slice write', async () => {
  const { store, services } = await launchStore();
  services.faults.failCalls(({ operation }) => operation === 'setItem');

  store.dispatch(updateSettings({ theme: 'dark' }));
  await flushAsyncWork();

  expect(selectHasWriteFailed(store.getState())).toBe(true);
});

test('retries a failed slice write without another change', async () => {
  const { store, services } = await launchStore();
  services.faults.failCalls(({ operation }) => operation === 'setItem');
  store.dispatch(updateSettings({ theme: 'dark' }));
  await flushAsyncWork();

  services.faults.clearFaults();
  await jest.advanceTimersByTimeAsync(5000);

  const relaunched = await launchStore({ services });
  expect(selectSettings(relaunched.store.getState()).theme).toBe('dark');
});
