import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { seedScenario, type Scenario } from '../../dev/scenarios/seedScenario';
import { enterForeground } from '../../src/app/store/enterForeground';
import { loadInitialState } from '../../src/app/store/loadInitialState';

/** Lets listeners, queued writes and redux-persist finish. */
export async function flushAsyncWork(): Promise<void> {
  await jest.advanceTimersByTimeAsync(20);
}

/** Launches the real store, without screens. Pass the same `services` again to relaunch on the same device. */
export async function launchStore({
  services = createFakeServices(),
  scenario,
}: { services?: FakeServices; scenario?: Scenario } = {}) {
  if (scenario) await seedScenario(services, scenario);
  const { store, context } = await loadInitialState(services);
  store.dispatch(enterForeground());
  await flushAsyncWork();
  return { store, context, services };
}
