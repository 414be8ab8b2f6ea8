import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import type { Scenario } from '../../dev/scenarios/seedScenario';
import { exportBackup } from '../../src/features/backup/application/exportBackup';
import { validateBackup } from '../../src/features/backup/application/readBackup';
import { restoreBackup } from '../../src/features/backup/application/restoreBackup';
import type { TaskControl } from '../../src/features/backup/application/taskControl';
import { launchStore } from './launchStore';

type LaunchedStore = Awaited<ReturnType<typeof launchStore>>;

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/backup-v1');
const NO_CONTROL: TaskControl = { signal: { aborted: false }, onProgress: () => undefined };

/** redux-persist writes from a timer, so the fake clock must run while a task awaits a flush. */
async function runWithTimers<Result>(task: Promise<Result>): Promise<Result> {
  await Promise.allSettled([task, jest.advanceTimersByTimeAsync(20)]);
  return task;
}

/** A control that cancels its task once the progress has reached `threshold`. */
export function createCancellingControl(threshold: number): TaskControl {
  const signal = { aborted: false };
  return { signal, onProgress: (progress) => (signal.aborted = progress >= threshold) };
}

export function runExport({ store, services }: LaunchedStore, control = NO_CONTROL) {
  return store.dispatch(exportBackup(services.backupFiles.openDirectory(), control));
}

export async function runRestore({ store, services }: LaunchedStore, control = NO_CONTROL) {
  const backup = await validateBackup(services.backupFiles.openDirectory(), NO_CONTROL);
  return { backup, changedEntryCount: await runWithTimers(store.dispatch(restoreBackup(backup, control))) };
}

/** The files of a backup of `scenario`, by path relative to the backup's directory. */
export async function createBackupFiles(scenario: Scenario): Promise<Map<string, string>> {
  const source = await launchStore({ scenario });
  const { directoryName } = await runExport(source);
  const files = [...source.services.backupFiles.files];
  return new Map(files.map(([filePath, content]) => [filePath.replace(`${directoryName}/`, ''), content]));
}

/** The committed version 1 backup. Photos are base64, because fake files hold strings. */
export function loadFixtureFiles(): Map<string, string> {
  const filePaths = readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  return new Map(
    filePaths
      .filter((filePath) => path.extname(filePath) !== '')
      .map((filePath) => [
        filePath.replaceAll(path.sep, '/'),
        readFileSync(path.join(FIXTURE_DIRECTORY, filePath), filePath.endsWith('.json') ? 'utf8' : 'base64'),
      ]),
  );
}

/** A fake device whose picker returns a directory that holds `files`. */
export function createServicesWithBackup(files: Iterable<[string, string]>): FakeServices {
  const services = createFakeServices();
  for (const [filePath, content] of files) services.backupFiles.files.set(filePath, content);
  return services;
}

export function launchWithBackup(files: Iterable<[string, string]>, scenario: Scenario = {}) {
  return launchStore({ services: createServicesWithBackup(files), scenario });
}
