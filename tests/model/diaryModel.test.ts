import fc from 'fast-check';
import { createFakeServices } from '../../dev/createFakeServices';
import { selectSkillProgress } from '../../src/features/skills/application/skillsSlice';
import { SKILLS } from '../../src/features/skills/domain/skills';
import { selectStreak } from '../../src/features/streak/application/streakSelectors';
import { selectCurrentLocalDate } from '../../src/shared/date/clockSlice';
import { drainQueues, launchProcess } from '../faults/appProcess';
import { expectMemoryToEqualStorage, readStoredState } from '../faults/storedState';
import { performAction, type Simulation } from './performAction';
import { ReferenceModel } from './ReferenceModel';
import { userActions, type UserAction } from './userActions';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 20270113);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;

/** Just before a year ends, before February ends, and before a 23-hour day in Berlin. */
const startTime = fc.constantFrom('2026-12-31T22:30:00Z', '2027-02-27T10:30:00Z', '2027-03-27T21:30:00Z');

async function expectAppToMatchModel({ app, model }: Simulation): Promise<void> {
  expect(await readStoredState(app.services.disk)).toMatchObject({
    ...model.getExpectedState(),
    orphanPaths: [],
    transientKeys: [],
  });
  const state = app.store.getState();
  expect({
    localDate: selectCurrentLocalDate(state),
    streak: selectStreak(state),
    practiceCounts: SKILLS.flatMap(({ id }) => selectSkillProgress(state)[id]?.practisedCount ?? []),
  }).toEqual({
    localDate: model.getLocalDate(),
    streak: model.getStreak(),
    practiceCounts: model.practiceCounts,
  });
  await expectMemoryToEqualStorage(app);
}

async function runSequence(startTimestamp: string, actions: UserAction[]): Promise<void> {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(startTimestamp));
  setTimeZone('UTC');
  const simulation = { app: await launchProcess(createFakeServices()), model: new ReferenceModel() };
  for (const action of [...actions, { type: 'restart' as const }]) {
    await performAction(simulation, action);
    await drainQueues();
    await expectAppToMatchModel(simulation);
  }
}

test(
  'storage and memory match the reference model after every action',
  () => fc.assert(fc.asyncProperty(startTime, userActions, runSequence), { seed: SEED, numRuns: RUN_COUNT }),
  TIMEOUT_MS,
);
