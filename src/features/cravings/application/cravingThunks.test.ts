import { buildCraving, buildEntryFields, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { enterForeground } from '../../../app/store/enterForeground';
import { deleteEntry, saveEntry } from '../../diary/application/entryThunks';
import type { RecordKey } from '../../diary/domain/diaryMonth';
import { resolveWithoutFood, saveOpenCraving } from './cravingThunks';

const STRESS = { reasonId: 'stress', intensity: 4 } as const;

async function launchWithOpenCraving(time = '2027-01-13T15:20:00Z') {
  jest.setSystemTime(new Date(time));
  const { store, services } = await launchStore({ scenario: {} });
  const key = await store.dispatch(saveOpenCraving(STRESS));
  return { store, services, key };
}

function saveLinkedEntry(key: RecordKey) {
  return saveEntry({
    id: 'linked-entry',
    fields: buildEntryFields(),
    photo: { photoUri: 'sample:cola', cutoutUri: null },
    cravingLink: { ...key, outcome: 'smaller' },
  });
}

describe('saveOpenCraving', () => {
  test('stores an open craving with its suggestions', async () => {
    const { services, key } = await launchWithOpenCraving();

    expect((await readStoredDiary(services)).cravings).toMatchObject([
      {
        ...key,
        ...STRESS,
        localTime: '15:20',
        state: 'open',
        outcome: null,
        suggestedSkillIds: ['mindful-pause'],
      },
    ]);
  });

  test('updates the craving at previousKey, also after midnight', async () => {
    const { store, services, key } = await launchWithOpenCraving('2027-01-31T23:55:00Z');
    jest.setSystemTime(new Date('2027-02-01T00:05:00Z'));

    await store.dispatch(saveOpenCraving({ reasonId: 'hunger', intensity: 2 }, key));

    expect((await readStoredDiary(services)).cravings).toMatchObject([
      { ...key, localTime: '23:55', reasonId: 'hunger', intensity: 2 },
    ]);
  });

  test('stores a new craving when the one at previousKey is abandoned', async () => {
    const { store, services, key } = await launchWithOpenCraving();
    jest.setSystemTime(new Date('2027-01-13T20:00:00Z'));
    store.dispatch(enterForeground());
    await flushAsyncWork();

    await store.dispatch(saveOpenCraving(STRESS, key));

    expect((await readStoredDiary(services)).cravings).toMatchObject([
      { state: 'abandoned' },
      { state: 'open' },
    ]);
  });
});

describe('resolution', () => {
  test('the outcome none creates no entry', async () => {
    const { store, services, key } = await launchWithOpenCraving();

    await store.dispatch(resolveWithoutFood(key));

    expect(await readStoredDiary(services)).toMatchObject({
      entries: [],
      cravings: [{ state: 'resolved', outcome: 'none' }],
    });
  });

  test('an entry in the next month resolves the craving in its own month', async () => {
    const { store, services, key } = await launchWithOpenCraving('2027-01-31T23:55:00Z');
    jest.setSystemTime(new Date('2027-02-01T00:05:00Z'));

    await store.dispatch(saveLinkedEntry(key));

    expect(await readStoredDiary(services)).toMatchObject({
      entries: [{ localDate: '2027-02-01', cravingId: key.id }],
      cravings: [{ localDate: '2027-01-31', state: 'resolved', outcome: 'smaller' }],
    });
  });

  test('deleting the linked entry leaves the craving resolved', async () => {
    const { store, services, key } = await launchWithOpenCraving();
    await store.dispatch(saveLinkedEntry(key));

    await store.dispatch(deleteEntry({ id: 'linked-entry', localDate: key.localDate }));

    expect(await readStoredDiary(services)).toMatchObject({ entries: [], cravings: [{ state: 'resolved' }] });
  });
});

describe('abandonment', () => {
  test.each([
    ['2027-02-01T01:54:00Z', 'open'],
    ['2027-02-01T01:56:00Z', 'abandoned'],
    ['2027-06-15T12:00:00Z', 'abandoned'],
  ])('at a launch at %s, a craving from 31 January 23:55 is %s', async (time, state) => {
    const { services } = await launchWithOpenCraving('2027-01-31T23:55:00Z');
    jest.setSystemTime(new Date(time));

    await launchStore({ services });

    expect((await readStoredDiary(services)).cravings).toMatchObject([{ state, outcome: null }]);
  });

  test('covers the month before the latest stored one, and skips resolved cravings', async () => {
    const localDate = '2026-10-31';
    const cravings = [buildCraving({ localDate, state: 'open', outcome: null }), buildCraving({ localDate })];
    const entries = [buildFoodEntry({ localDate: '2026-11-01' })];

    const { services } = await launchStore({ scenario: { cravings, entries } });

    expect((await readStoredDiary(services)).cravings).toMatchObject([
      { state: 'abandoned' },
      { state: 'resolved' },
    ]);
  });

  test('is retried at the next foreground after a failed write', async () => {
    const { store, services } = await launchWithOpenCraving();
    jest.setSystemTime(new Date('2027-01-13T20:00:00Z'));
    services.faults.failCalls(({ operation }) => operation === 'setItem');
    store.dispatch(enterForeground());
    await flushAsyncWork();
    expect((await readStoredDiary(services)).cravings).toMatchObject([{ state: 'open' }]);

    services.faults.clearFaults();
    store.dispatch(enterForeground());
    await flushAsyncWork();

    expect((await readStoredDiary(services)).cravings).toMatchObject([{ state: 'abandoned' }]);
  });
});
