import { createFakeServices, type FakeServices } from '../../../../dev/createFakeServices';
import { SCENARIOS } from '../../../../dev/scenarios/namedScenarios';
import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import type { AppStore } from '../../../app/store/createAppStore';
import { addLocalMonths, listLocalDates } from '../../../shared/date/localDate';
import { changeDiary } from '../../diary/application/diaryThunks';
import type { DiaryChange } from '../../diary/domain/diaryChange';
import { purchasePlus } from '../../plus/application/plusThunks';
import { recordPractice } from '../../skills/application/skillsSlice';
import { recordCheckIn } from '../../streak/application/streakSlice';
import { mergeEarnedBadges, selectEarnedBadges, selectUncelebratedIds } from './badgesSlice';

const MONTH_KEY_PREFIX = 'diary:month:';

function listNewIds(store: AppStore): string[] {
  return selectUncelebratedIds(store.getState());
}

async function saveChange(store: AppStore, change: DiaryChange): Promise<void> {
  await store.dispatch(changeDiary(() => change));
  await flushAsyncWork();
}

function buildDailyEntries(firstDate: string, dayCount: number) {
  return listLocalDates(firstDate, dayCount).map((localDate) => buildFoodEntry({ localDate }));
}

/** One record in each of the `monthCount` months before January 2027. */
function buildMonthly<Item>(
  buildRecord: (fields: { localDate: string }) => Item,
  monthCount: number,
): Item[] {
  return Array.from({ length: monthCount }, (_, index) =>
    buildRecord({ localDate: `${addLocalMonths('2026-12', -index)}-15` }),
  );
}

function recordMonthReads({ faults }: FakeServices): Set<string> {
  const monthKeys = new Set<string>();
  faults.onCall = ({ operation, target }) => {
    if (operation === 'getItem' && target.startsWith(MONTH_KEY_PREFIX)) {
      monthKeys.add(target.slice(MONTH_KEY_PREFIX.length));
    }
  };
  return monthKeys;
}

describe('awarding', () => {
  test('awards the 7-day badge on the seventh check-in', async () => {
    const { store } = await launchStore({ scenario: { checkInDates: listLocalDates('2027-01-07', 6) } });

    store.dispatch(recordCheckIn());

    expect(listNewIds(store)).toEqual(['streak-7']);
  });

  test('does not award a badge again for a second streak', async () => {
    const { store } = await launchStore({ scenario: { checkInDates: ['2027-01-01'] } });

    store.dispatch(recordCheckIn());

    expect(selectEarnedBadges(store.getState())).toEqual({ 'streak-1': '2027-01-01T08:00:00.000Z' });
    expect(listNewIds(store)).toEqual([]);
  });

  test('awards both learning badges for the third skill', async () => {
    const { store } = await launchStore({
      scenario: { practisedSkillIds: ['mindful-pause', 'guided-imagery'] },
    });

    store.dispatch(recordPractice('portion-reduction'));

    expect(listNewIds(store)).toEqual(['skill-3', 'free-skills']);
  });

  test('keeps the membership badge after Plus expires', async () => {
    const { store, services } = await launchStore();
    await store.dispatch(purchasePlus('yearly', { trial: true }));

    services.billing.expire();
    await flushAsyncWork();

    expect(selectEarnedBadges(store.getState())).toHaveProperty('plus-member');
  });

  test.each([
    [{ state: 'resolved', outcome: 'none' }, ['first-craving', 'first-none']],
    [{ state: 'open', outcome: null }, []],
    [{ state: 'abandoned', outcome: null }, []],
  ] as const)('awards for the craving %j the badges %j', async (fields, expectedIds) => {
    const { store } = await launchStore();

    await saveChange(store, { cravings: [buildCraving(fields)] });

    expect(listNewIds(store)).toEqual(expectedIds);
  });

  test('keeps a badge after its entry is deleted and the app relaunches', async () => {
    const { store, services } = await launchStore();
    const entry = buildFoodEntry();
    await saveChange(store, { entries: [entry] });
    await saveChange(store, { removedEntries: [entry] });

    const relaunched = await launchStore({ services });

    expect(selectEarnedBadges(relaunched.store.getState())).toHaveProperty('first-photo');
  });

  test('awards at the next launch the badges whose write was lost', async () => {
    const { store, services } = await launchStore();
    services.faults.onCall = ({ target }) =>
      target === 'slice:badges' ? new Promise(() => undefined) : undefined;
    store.dispatch(recordCheckIn());
    await saveChange(store, { entries: buildDailyEntries('2026-12-27', 7), cravings: [buildCraving()] });

    const relaunched = await launchStore({ services: createFakeServices(services.disk) });

    expect([...listNewIds(relaunched.store)].sort()).toEqual([
      'first-craving',
      'first-none',
      'first-photo',
      'logged-week',
      'streak-1',
    ]);
  });

  test('does not celebrate a restored badge', async () => {
    const { store } = await launchStore();
    store.dispatch(mergeEarnedBadges({ 'first-photo': '2026-05-01T10:00:00.000Z' }));

    await saveChange(store, { entries: [buildFoodEntry()] });

    expect(listNewIds(store)).toEqual([]);
  });

  test.each(['sample', 'plus'] as const)('celebrates nothing at launch in the %s scenario', async (name) => {
    const { store } = await launchStore({ scenario: SCENARIOS[name]() });

    expect(selectEarnedBadges(store.getState())).toHaveProperty('ten-cravings');
    expect(listNewIds(store)).toEqual([]);
  });
});

describe('the seven-day badge', () => {
  test.each([
    [0, '2027-01-10', ['logged-week']],
    [1, '2027-01-11', ['logged-week']],
    [6, '2027-01-09', ['logged-week']],
    [1, '2027-01-10', []],
    [1, '2026-12-28', ['logged-week']],
  ] as const)(
    'with firstWeekday %i and seven days from %s awards %j',
    async (firstWeekday, firstDate, expectedIds) => {
      jest.setSystemTime(new Date('2027-01-17T15:00:00Z'));
      const services = createFakeServices();
      services.system.locale = { ...services.system.locale, firstWeekday };
      const entries = buildDailyEntries(firstDate, 7);
      const { store } = await launchStore({ services, scenario: { entries: entries.slice(0, 6) } });

      await saveChange(store, { entries: entries.slice(6) });

      expect(listNewIds(store)).toEqual(expectedIds);
    },
  );
});

describe('the ten-cravings badge', () => {
  test.each([
    [8, []],
    [9, ['ten-cravings']],
  ])('after %i cravings in earlier months, the next awards %j', async (cravingCount, expectedIds) => {
    const { store } = await launchStore({ scenario: { cravings: buildMonthly(buildCraving, cravingCount) } });

    await saveChange(store, { cravings: [buildCraving()] });

    expect(listNewIds(store)).toEqual(expectedIds);
  });

  test('counts past an unreadable month and stops reading at ten', async () => {
    const { store, services } = await launchStore({
      scenario: { entries: buildMonthly(buildFoodEntry, 14), cravings: buildMonthly(buildCraving, 9) },
    });
    services.disk.values.set(`${MONTH_KEY_PREFIX}2026-10`, '{');
    const readMonthKeys = recordMonthReads(services);

    await saveChange(store, { cravings: [buildCraving(), buildCraving()] });

    expect(listNewIds(store)).toEqual(['ten-cravings']);
    expect([...readMonthKeys].sort()[0]).toBe('2026-04');
  });
});

describe('storage reads', () => {
  test('a launch reads only the current and the two latest stored months', async () => {
    const { services } = await launchStore({ scenario: { entries: buildMonthly(buildFoodEntry, 12) } });
    const readMonthKeys = recordMonthReads(services);

    await launchStore({ services });

    expect([...readMonthKeys].sort()).toEqual(['2026-11', '2026-12', '2027-01']);
  });

  test("a save reads only the entry's week", async () => {
    const { store, services } = await launchStore({ scenario: { cravings: buildMonthly(buildCraving, 5) } });
    const readMonthKeys = recordMonthReads(services);

    await saveChange(store, { entries: [buildFoodEntry()] });

    expect([...readMonthKeys]).toEqual(['2027-01']);
  });

  test('a change reads no other month once its badges are earned', async () => {
    const { store, services } = await launchStore({
      scenario: { entries: buildDailyEntries('2026-12-06', 7), cravings: buildMonthly(buildCraving, 10) },
    });
    const readMonthKeys = recordMonthReads(services);
    const fields = { localDate: '2027-01-01' };

    await saveChange(store, { entries: [buildFoodEntry(fields)], cravings: [buildCraving(fields)] });

    expect([...readMonthKeys]).toEqual(['2027-01']);
  });
});
