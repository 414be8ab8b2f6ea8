import { createFakeServices } from '../../dev/createFakeServices';
import { loadInitialState } from '../../src/app/store/loadInitialState';
import { beginDataDeletion } from '../../src/features/settings/application/dataDeletion';
import {
  copyDisk,
  drainQueues,
  killProcess,
  launchProcess,
  restartProcess,
  runUntilIdle,
  type AppProcess,
  type TaskStatus,
} from './appProcess';
import {
  failAfterWrite,
  failCall,
  failCallsOnward,
  failWritesOnward,
  forEachFaultIndex,
  killAtCall,
  killAtWrite,
  type InjectFault,
} from './faultModes';
import {
  DELETE_ALL_DATA,
  DIARY_OPERATIONS,
  launchSeededProcess,
  prepareOperations,
  RESTORE,
  SAVE,
  type Operation,
} from './operations';
import { expectMemoryToEqualStorage, readStoredState, type StoredState } from './storedState';

const SLICE_RETRY_DELAY_MS = 5000;
const SINGLE_FAILURES: [string, InjectFault][] = [
  ['a call fails', failCall],
  ['a write fails after taking effect', failAfterWrite],
];
const FAILURES: [string, InjectFault][] = [
  ...SINGLE_FAILURES,
  ['all writes start to fail', failWritesOnward],
];

let initialState: StoredState;

beforeEach(async () => {
  await prepareOperations();
  initialState = await readStoredState((await launchSeededProcess()).services.disk);
});

/** Runs `operation` on a new disk once for each call that it makes, with the fault at that call. */
async function runWithEachFault(
  operation: Operation,
  injectFault: InjectFault,
  checkResult: (app: AppProcess, status: TaskStatus) => Promise<void>,
): Promise<void> {
  const faultCount = await forEachFaultIndex(async (faultIndex) => {
    const app = await launchSeededProcess();
    const hasFaulted = injectFault(app.services, faultIndex);
    const status = await runUntilIdle(operation.run(app));
    if (!hasFaulted()) {
      expect(status).toBe('resolved');
      return false;
    }
    await checkResult(app, status);
    return true;
  });
  expect(faultCount).toBeGreaterThan(0);
}

/** A confirmed operation is complete. Any other has stopped between two atomic steps. No file is left over. */
async function expectConsistentState(app: AppProcess, operation: Operation, status: TaskStatus) {
  const states = [initialState, ...operation.listStates(initialState)];
  const expectedStates = status === 'resolved' ? states.slice(-1) : states;
  expect(expectedStates).toContainEqual(await readStoredState(app.services.disk));
  expect(app.services.photoStorage.cacheFiles.size).toBe(0);
  await expectMemoryToEqualStorage(app);
}

async function endFault({ services }: AppProcess): Promise<void> {
  services.faults.clearFaults();
  jest.advanceTimersByTime(SLICE_RETRY_DELAY_MS);
  await drainQueues();
}

describe.each([...DIARY_OPERATIONS, RESTORE, DELETE_ALL_DATA])('$name', (operation) => {
  test.each([...FAILURES, ['the process is killed', killAtCall]])(
    'is whole or absent after a relaunch, wherever %s',
    (_description, injectFault) =>
      runWithEachFault(operation, injectFault, async (app, status) => {
        await expectConsistentState(await restartProcess(app), operation, status);
      }),
  );

  test('is whole or absent when the recovery launch is killed too', () =>
    runWithEachFault(operation, killAtWrite, async (app, status) => {
      const { disk } = killProcess(app.services);
      await forEachFaultIndex(async (faultIndex) => {
        const services = createFakeServices(copyDisk(disk));
        const hasFaulted = killAtWrite(services, faultIndex);
        await runUntilIdle(loadInitialState(services));
        await expectConsistentState(await launchProcess(killProcess(services)), operation, status);
        return hasFaulted();
      });
    }));
});

describe.each([...DIARY_OPERATIONS, RESTORE])('$name, without a relaunch', (operation) => {
  test.each([...FAILURES, ['all calls start to fail', failCallsOnward]])(
    'succeeds when retried, wherever %s',
    (_description, injectFault) =>
      runWithEachFault(operation, injectFault, async (app, status) => {
        await endFault(app);
        if (status === 'rejected') expect(await runUntilIdle(operation.run(app))).toBe('resolved');
        await expectMemoryToEqualStorage(app);
        await expectConsistentState(await restartProcess(app), operation, 'resolved');
      }),
  );
});

describe.each(DIARY_OPERATIONS)('$name, when it reports a failure', (operation) => {
  test.each(SINGLE_FAILURES)('has changed nothing, wherever %s', (_description, injectFault) =>
    runWithEachFault(operation, injectFault, async (app, status) => {
      await endFault(app);
      await expectMemoryToEqualStorage(app);
      if (status === 'rejected') expect(await readStoredState(app.services.disk)).toEqual(initialState);
    }),
  );

  test('is repaired in memory and in storage by the next change', () =>
    runWithEachFault(operation, failWritesOnward, async (app) => {
      await endFault(app);
      expect(await runUntilIdle(SAVE.run(app))).toBe('resolved');
      await expectMemoryToEqualStorage(app);
      const { orphanPaths, transientKeys } = await readStoredState(app.services.disk);
      expect([...orphanPaths, ...transientKeys]).toEqual([]);
    }));
});

test('Delete all data deletes nothing at the next launch after reporting a failure', async () => {
  const app = await launchSeededProcess();
  failAfterWrite(app.services, 0);

  expect(await runUntilIdle(app.store.dispatch(beginDataDeletion()))).toBe('rejected');

  expect(await readStoredState((await restartProcess(app)).services.disk)).toEqual(initialState);
});
