import { createFakeServices, type FakeDisk, type FakeServices } from '../../dev/createFakeServices';
import { enterForeground } from '../../src/app/store/enterForeground';
import { loadInitialState } from '../../src/app/store/loadInitialState';

export type AppProcess = Awaited<ReturnType<typeof launchProcess>>;
export type TaskStatus = 'pending' | 'resolved' | 'rejected';

/** Enough for the longest chain of redux-persist timers: a slice, then the badges that it earns. */
const TIMER_ROUND_COUNT = 5;

/** Like `flushAsyncWork`, but without a real timer, which is too slow for thousands of launches. */
export async function drainQueues(): Promise<void> {
  for (let round = 0; round < TIMER_ROUND_COUNT; round += 1) {
    await new Promise((resolve) => process.nextTick(resolve));
    jest.advanceTimersByTime(1);
  }
  await new Promise((resolve) => process.nextTick(resolve));
}

/** The status of `task` once nothing is left to run. It stays `pending` in a killed process. */
export async function runUntilIdle(task: Promise<unknown>): Promise<TaskStatus> {
  let status: TaskStatus = 'pending';
  task.then(
    () => (status = 'resolved'),
    () => (status = 'rejected'),
  );
  await drainQueues();
  return status;
}

export function copyDisk({ values, photoFiles }: FakeDisk): FakeDisk {
  return { values: new Map(values), photoFiles: new Map(photoFiles) };
}

/** Ends the process behind `services`, and returns the services of a new process with the same disk and cache. */
export function killProcess(services: FakeServices): FakeServices {
  services.faults.onCall = () => new Promise(() => undefined);
  // Clearing the timers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  const nextServices = createFakeServices(services.disk);
  for (const [uri, content] of services.photoStorage.cacheFiles) {
    nextServices.photoStorage.cacheFiles.set(uri, content);
  }
  return nextServices;
}

export async function launchProcess(services: FakeServices) {
  const { store, context } = await loadInitialState(services);
  store.dispatch(enterForeground());
  await drainQueues();
  return { store, context, services };
}

export function restartProcess({ services }: AppProcess): Promise<AppProcess> {
  return launchProcess(killProcess(services));
}
