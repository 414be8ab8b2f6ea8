import type { LocalTime } from '../../../shared/date/localDate';
import { OUTCOMES, REASON_IDS, type Outcome, type ReasonId } from '../../diary/domain/craving';
import type { DiaryDay } from '../../diary/domain/diaryDay';
import { sumSugarGrams } from '../../diary/domain/estimateSugarGrams';
import type { EntryFood } from '../../diary/domain/foodEntry';

export const MIN_LOGGED_DAY_COUNT = 3;
export const MIN_CRAVING_COUNT = 3;
const MAX_RANKED_COUNT = 5;

const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

interface Total<Item> {
  item: Item;
  value: number;
}

export interface Distribution<Item> {
  totals: Total<Item>[];
  /** The item with the largest value, or null if several share that value. */
  topItem: Item | null;
}

export interface SugarAverage {
  /** Whole grams per day that has entries. */
  sugarGrams: number;
  loggedDayCount: number;
}

export type LoggedFood = Pick<EntryFood, 'categoryId' | 'customFoodName'>;

interface FoodPatterns {
  average: SugarAverage;
  foodsBySugar: Distribution<LoggedFood>;
  foodsByCount: Distribution<LoggedFood>;
}

export interface CravingPatterns {
  reasons: Distribution<ReasonId>;
  timesOfDay: Distribution<TimeOfDay>;
  outcomes: Distribution<Outcome>;
}

function getTimeOfDay(localTime: LocalTime): TimeOfDay {
  if (localTime < '05:00' || localTime >= '22:00') return 'night';
  if (localTime < '12:00') return 'morning';
  return localTime < '17:00' ? 'afternoon' : 'evening';
}

/** Keeps the order of `totals`. */
function createDistribution<Item>(totals: Total<Item>[]): Distribution<Item> {
  const maxValue = Math.max(...totals.map((total) => total.value));
  const [topTotal, tiedTotal] = totals.filter((total) => total.value === maxValue);
  return { totals, topItem: topTotal && !tiedTotal ? topTotal.item : null };
}

/** Keeps the largest non-zero `totals`, in descending order. */
function createRanking<Item>(totals: Total<Item>[]): Distribution<Item> {
  return createDistribution(
    totals
      .filter((total) => total.value > 0)
      .sort((first, second) => second.value - first.value)
      .slice(0, MAX_RANKED_COUNT),
  );
}

function countOccurrences<Item>(
  items: readonly Item[],
  occurrences: readonly (Item | null)[],
): Total<Item>[] {
  return items.map((item) => ({ item, value: occurrences.filter((other) => other === item).length }));
}

/** Days without entries are left out, not counted as zero. Null below `MIN_LOGGED_DAY_COUNT`. */
export function calculateSugarAverage(days: readonly DiaryDay[]): SugarAverage | null {
  const loggedDayCount = days.filter((day) => day.entries.length > 0).length;
  if (loggedDayCount < MIN_LOGGED_DAY_COUNT) return null;
  const totalGrams = days.reduce((total, day) => total + sumSugarGrams(day.entries), 0);
  return { sugarGrams: Math.round(totalGrams / loggedDayCount), loggedDayCount };
}

/** `days` are in ascending order. Null below `MIN_LOGGED_DAY_COUNT`. */
export function calculateFoodPatterns(days: readonly DiaryDay[]): FoodPatterns | null {
  const average = calculateSugarAverage(days);
  if (average === null) return null;

  const foodsById = new Map<string, { item: LoggedFood; sugarGrams: number; entryCount: number }>();
  // Newest first, so that a renamed custom food is listed under its latest name.
  for (const day of [...days].reverse()) {
    for (const { categoryId, customFoodName, sugarGrams } of day.entries) {
      const food = foodsById.get(categoryId) ?? {
        item: { categoryId, customFoodName },
        sugarGrams: 0,
        entryCount: 0,
      };
      food.sugarGrams += sugarGrams;
      food.entryCount += 1;
      foodsById.set(categoryId, food);
    }
  }
  const foods = [...foodsById.values()];
  return {
    average,
    foodsBySugar: createRanking(foods.map(({ item, sugarGrams }) => ({ item, value: sugarGrams }))),
    foodsByCount: createRanking(foods.map(({ item, entryCount }) => ({ item, value: entryCount }))),
  };
}

/** Times of day and outcomes keep a fixed order, so that no outcome is ranked. Null below `MIN_CRAVING_COUNT`. */
export function calculateCravingPatterns(days: readonly DiaryDay[]): CravingPatterns | null {
  const cravings = days.flatMap((day) => day.cravings);
  if (cravings.length < MIN_CRAVING_COUNT) return null;
  const reasonIds = cravings.map((craving) => craving.reasonId);
  const timesOfDay = cravings.map((craving) => getTimeOfDay(craving.localTime));
  const outcomes = cravings.map((craving) => craving.outcome);
  return {
    reasons: createRanking(countOccurrences(REASON_IDS, reasonIds)),
    timesOfDay: createDistribution(countOccurrences(TIMES_OF_DAY, timesOfDay)),
    outcomes: createDistribution(countOccurrences(OUTCOMES, outcomes)),
  };
}
