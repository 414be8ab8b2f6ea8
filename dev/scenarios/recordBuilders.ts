import type { Craving } from '../../src/features/diary/domain/craving';
import { estimateSugarGrams } from '../../src/features/diary/domain/estimateSugarGrams';
import type { EntryFields, FoodEntry } from '../../src/features/diary/domain/foodEntry';
import { toLocalDate } from '../../src/shared/date/localDate';

let builtRecordCount = 0;

function buildRecordBase({
  id,
  localDate = toLocalDate(new Date()),
  localTime = '09:00',
}: Partial<FoodEntry>) {
  const timestamp = `${localDate}T${localTime}:00.000Z`;
  return {
    id: id ?? `11111111-0000-4000-8000-${String(++builtRecordCount).padStart(12, '0')}`,
    createdAt: timestamp,
    updatedAt: timestamp,
    localDate,
    localTime,
  };
}

/** A whole 330 g can of cola, today. */
export function buildEntryFields(overrides: Partial<EntryFields> = {}): EntryFields {
  return {
    localDate: overrides.localDate ?? toLocalDate(new Date()),
    localTime: '09:00',
    categoryId: 'cola',
    customFoodName: null,
    sugarPer100g: 10.6,
    portionGrams: 330,
    portionLabelKey: 'can',
    portionCount: 1,
    amountEatenPct: 100,
    note: null,
    ...overrides,
  };
}

export function buildFoodEntry(overrides: Partial<FoodEntry> = {}): FoodEntry {
  const base = buildRecordBase(overrides);
  const fields = buildEntryFields(overrides);
  return {
    ...base,
    photoPath: `photos/${base.id}.jpg`,
    thumbnailPath: `photos/${base.id}-thumbnail.jpg`,
    cutoutPath: null,
    sugarGrams: estimateSugarGrams(fields),
    latApprox: null,
    lonApprox: null,
    cravingId: null,
    ...fields,
  };
}

/** A stress craving, today, resolved with nothing sweet. */
export function buildCraving(overrides: Partial<Craving> = {}): Craving {
  return {
    ...buildRecordBase(overrides),
    reasonId: 'stress',
    intensity: 3,
    suggestedSkillIds: ['mindful-pause'],
    outcome: 'none',
    state: 'resolved',
    ...overrides,
  };
}
