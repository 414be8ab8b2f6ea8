import { CATEGORIES } from '../../src/features/catalog/domain/categories';
import { INTENSITIES, OUTCOMES, REASON_IDS, type Craving } from '../../src/features/diary/domain/craving';
import type { FoodEntry } from '../../src/features/diary/domain/foodEntry';
import { addLocalDays, listLocalDates, toLocalDate, type LocalDate } from '../../src/shared/date/localDate';
import sampleFoods from '../samplePhotos/sampleFoods.json';
import { createRandom, type Random } from './createRandom';
import { buildCraving, buildFoodEntry } from './recordBuilders';

const SAMPLE_CATEGORIES = CATEGORIES.filter((category) => category.id in sampleFoods);
const MEAL_TIMES = ['09:10', '12:45', '15:05', '18:30', '20:40'];
const NOTES = [null, null, null, null, 'Shared with Sam after lunch', 'Half was plenty'];

export interface DiaryRecords {
  entries?: FoodEntry[];
  cravings?: Craving[];
  checkInDates?: LocalDate[];
}

function generateEntry(random: Random, localDate: LocalDate, localTime: string): FoodEntry {
  const category = random.pickItem(SAMPLE_CATEGORIES);
  const preset = category.portionPresets[0];
  return buildFoodEntry({
    localDate,
    localTime,
    categoryId: category.id,
    sugarPer100g: category.sugarPer100g,
    portionGrams: preset?.grams,
    portionLabelKey: preset?.labelKey,
    amountEatenPct: random.pickItem([100, 100, 100, 75, 50] as const),
    note: random.pickItem(NOTES),
  });
}

function generateCraving(random: Random, localDate: LocalDate, linkedEntry: FoodEntry | undefined): Craving {
  const outcome = linkedEntry ? random.pickItem(OUTCOMES) : 'none';
  const craving = buildCraving({
    localDate,
    localTime: linkedEntry?.localTime ?? '16:00',
    reasonId: random.pickItem([...REASON_IDS, 'stress', 'stress', 'tiredness', 'habit'] as const),
    intensity: random.pickItem(INTENSITIES),
    outcome,
  });
  if (linkedEntry && outcome !== 'none') linkedEntry.cravingId = craving.id;
  return craving;
}

interface DiaryOptions {
  dayCount: number;
  /** Each day has one of these counts of entries, at most 5. Today has the last. */
  entryCounts?: readonly number[];
  seed?: number;
}

/** A diary that ends today, with a craving on most days and a check-in on every day before today. */
export function generateDiary({
  dayCount,
  entryCounts = [5],
  seed = 7,
}: DiaryOptions): Required<DiaryRecords> {
  const random = createRandom(seed);
  const currentDate = toLocalDate(new Date());
  const dates = listLocalDates(addLocalDays(currentDate, 1 - dayCount), dayCount);
  const entries: FoodEntry[] = [];
  const cravings: Craving[] = [];
  for (const localDate of dates) {
    const entryCount =
      localDate === currentDate ? entryCounts[entryCounts.length - 1] : random.pickItem(entryCounts);
    const dayEntries = MEAL_TIMES.slice(0, entryCount).map((time) => generateEntry(random, localDate, time));
    entries.push(...dayEntries);
    if (random.pickIndex(4) > 0) {
      cravings.push(generateCraving(random, localDate, dayEntries[dayEntries.length - 1]));
    }
  }
  return { entries, cravings, checkInDates: dates.slice(0, -1) };
}
