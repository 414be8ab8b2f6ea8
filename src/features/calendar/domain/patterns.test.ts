import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { listLocalDates } from '../../../shared/date/localDate';
import type { Craving } from '../../diary/domain/craving';
import type { FoodEntry } from '../../diary/domain/foodEntry';
import { listDiaryDays } from './calendarDays';
import { calculateCravingPatterns, calculateFoodPatterns, calculateSugarAverage } from './patterns';

function buildEntry(dayNumber: number, categoryId: string, sugarGrams: number, customFoodName?: string) {
  const entry = buildFoodEntry({ localDate: `2027-01-${dayNumber}`, categoryId });
  return { ...entry, sugarGrams, customFoodName: customFoodName ?? null };
}

function buildWeek(entries: FoodEntry[], cravingFields: Partial<Craving>[] = []) {
  const cravings = cravingFields.map((fields) => buildCraving({ localDate: '2027-01-13', ...fields }));
  return listDiaryDays({ '2027-01': { entries, cravings } }, listLocalDates('2027-01-10', 7));
}

// Daily totals: 45, 10 and 46, which add up to 101. Foods: cola 70, apple 31 in three entries.
const ENTRIES = [
  buildEntry(10, 'cola', 35),
  buildEntry(10, 'apple', 10),
  buildEntry(12, 'apple', 10),
  buildEntry(15, 'cola', 35),
  buildEntry(15, 'apple', 11),
];

describe('the sugar average', () => {
  test('leaves out days without entries, also those with a craving', () => {
    expect(calculateSugarAverage(buildWeek(ENTRIES, [{}]))).toEqual({ sugarGrams: 34, loggedDayCount: 3 });
  });

  test('counts a day whose entries have no sugar', () => {
    const days = buildWeek([...ENTRIES, buildEntry(16, 'water', 0)]);
    expect(calculateSugarAverage(days)).toEqual({ sugarGrams: 25, loggedDayCount: 4 });
  });
});

describe('food patterns', () => {
  test('are null with two logged days', () => {
    expect(calculateFoodPatterns(buildWeek(ENTRIES.slice(0, 3)))).toBeNull();
  });

  test.each([
    ['foodsBySugar', 'cola', 70, 'apple', 31],
    ['foodsByCount', 'apple', 3, 'cola', 2],
  ] as const)('%s ranks %s (%i) above %s (%i)', (key, firstId, firstValue, secondId, secondValue) => {
    expect(calculateFoodPatterns(buildWeek(ENTRIES))?.[key]).toMatchObject({
      topItem: { categoryId: firstId },
      totals: [
        { item: { categoryId: firstId }, value: firstValue },
        { item: { categoryId: secondId }, value: secondValue },
      ],
    });
  });

  test('have no top food after a tie', () => {
    const days = buildWeek([...ENTRIES, buildEntry(16, 'cheesecake', 70)]);
    expect(calculateFoodPatterns(days)?.foodsBySugar.topItem).toBeNull();
  });

  test('keep the five largest foods', () => {
    const days = buildWeek([10, 11, 12, 13, 14, 15, 16].map((day) => buildEntry(day, `food-${day}`, day)));
    const values = calculateFoodPatterns(days)?.foodsBySugar.totals.map((total) => total.value);
    expect(values).toEqual([16, 15, 14, 13, 12]);
  });

  test('list no food as a source of sugar if none has any', () => {
    const days = buildWeek([10, 11, 12].map((day) => buildEntry(day, 'water', 0)));
    expect(calculateFoodPatterns(days)?.foodsBySugar).toEqual({ totals: [], topItem: null });
  });

  test('list a renamed custom food once, under its latest name', () => {
    const days = buildWeek([
      buildEntry(10, 'custom', 5, 'Bar'),
      buildEntry(11, 'custom', 6, 'Bar'),
      buildEntry(12, 'custom', 7, 'Oat bar'),
    ]);
    expect(calculateFoodPatterns(days)?.foodsBySugar.totals).toEqual([
      { item: { categoryId: 'custom', customFoodName: 'Oat bar' }, value: 18 },
    ]);
  });
});

describe('craving patterns', () => {
  const CRAVINGS: Partial<Craving>[] = [
    { reasonId: 'hunger', localTime: '08:00', outcome: 'none' },
    { reasonId: 'stress', localTime: '15:00', outcome: 'none' },
    { reasonId: 'stress', localTime: '16:00', outcome: 'smaller' },
  ];

  test('are null with two resolved cravings', () => {
    const days = buildWeek([], [{}, {}, { state: 'abandoned', outcome: null }]);
    expect(calculateCravingPatterns(days)).toBeNull();
  });

  test('rank the reasons that occurred', () => {
    expect(calculateCravingPatterns(buildWeek([], CRAVINGS))?.reasons).toEqual({
      topItem: 'stress',
      totals: [
        { item: 'stress', value: 2 },
        { item: 'hunger', value: 1 },
      ],
    });
  });

  test('list all four outcomes in a fixed order', () => {
    expect(calculateCravingPatterns(buildWeek([], CRAVINGS))?.outcomes).toEqual({
      topItem: 'none',
      totals: [
        { item: 'usual', value: 0 },
        { item: 'smaller', value: 1 },
        { item: 'alternative', value: 0 },
        { item: 'none', value: 2 },
      ],
    });
  });

  test('have no top item after a tie', () => {
    const days = buildWeek([], [...CRAVINGS, { reasonId: 'hunger', localTime: '09:00', outcome: 'smaller' }]);
    expect(calculateCravingPatterns(days)).toMatchObject({
      reasons: { topItem: null },
      timesOfDay: { topItem: null },
      outcomes: { topItem: null },
    });
  });

  test.each([
    ['00:00', 'night'],
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
    ['21:59', 'evening'],
    ['22:00', 'night'],
  ])('count %s as %s', (localTime, expectedTimeOfDay) => {
    const days = buildWeek([], [{ localTime }, { localTime }, { localTime }]);
    expect(calculateCravingPatterns(days)?.timesOfDay.topItem).toBe(expectedTimeOfDay);
  });
});
