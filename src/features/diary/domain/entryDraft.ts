import { toLocalDate, toLocalTime, type LocalDate, type LocalTime } from '../../../shared/date/localDate';
import type { Food } from '../../catalog/domain/food';
import type { PortionPreset } from '../../catalog/domain/foodCategory';
import { isPortionInRange, parsePortion, type PortionUnit } from '../../catalog/domain/portionGrams';
import type { AmountEatenPct, EntryFields, EntryFood, EntryPortion, FoodEntry } from './foodEntry';

export interface DraftPhoto {
  photoUri: string;
  /** The photo without its background, if the user chose that. */
  cutoutUri: string | null;
}

export type DraftPortion =
  { kind: 'preset'; labelKey: string; count: number } | { kind: 'typed'; text: string; unit: PortionUnit };

export interface LocalDateTime {
  localDate: LocalDate;
  localTime: LocalTime;
}

/** The form's input. Null stands for a choice that the user has not made yet. */
export interface EntryDraft {
  photo: DraftPhoto | null;
  food: EntryFood | null;
  portion: DraftPortion | null;
  amountEatenPct: AmountEatenPct;
  /** Null means the moment of saving. */
  dateTime: LocalDateTime | null;
  note: string;
  /** For an edit only. A new entry follows the location setting. */
  hasLocation: boolean;
}

export const EMPTY_DRAFT: EntryDraft = {
  photo: null,
  food: null,
  portion: null,
  amountEatenPct: 100,
  dateTime: null,
  note: '',
  hasLocation: false,
};

export function toLocalDateTime(date: Date): LocalDateTime {
  return { localDate: toLocalDate(date), localTime: toLocalTime(date) };
}

function multiplyGrams(preset: PortionPreset, count: number): number {
  return Math.round(preset.grams * count * 10) / 10;
}

/** A stored portion as form input. It becomes typed grams if the food no longer has that preset at that weight. */
function toDraftPortion(portion: EntryPortion, presets: readonly PortionPreset[]): DraftPortion {
  const preset = presets.find(({ labelKey }) => labelKey === portion.portionLabelKey);
  return preset && multiplyGrams(preset, portion.portionCount) === portion.portionGrams
    ? { kind: 'preset', labelKey: preset.labelKey, count: portion.portionCount }
    : { kind: 'typed', text: String(Number(portion.portionGrams.toFixed(2))), unit: 'g' };
}

/** The food, portion and amount of `entry` as form input. */
export function copyEntryChoices(entry: FoodEntry, presets: readonly PortionPreset[]): Partial<EntryDraft> {
  const { categoryId, customFoodName, sugarPer100g, amountEatenPct } = entry;
  return {
    food: { categoryId, customFoodName, sugarPer100g },
    portion: toDraftPortion(entry, presets),
    amountEatenPct,
  };
}

export function toEntryFood(food: Food): EntryFood {
  const customFoodName = food.groupId === 'custom' ? food.name : null;
  return { categoryId: food.id, customFoodName, sugarPer100g: food.sugarPer100g };
}

/** The portion that picking a food preselects: the one last used for it, or else its most typical one. */
export function getDefaultPortion(
  presets: readonly PortionPreset[],
  usualPortion: EntryPortion | null,
): DraftPortion | null {
  if (usualPortion) return toDraftPortion(usualPortion, presets);
  return presets[0] ? { kind: 'preset', labelKey: presets[0].labelKey, count: 1 } : null;
}

/** The portion to store, or null if there is none or it is out of range. */
export function toEntryPortion(
  portion: DraftPortion | null,
  presets: readonly PortionPreset[],
  locale: string,
): EntryPortion | null {
  if (portion === null) return null;
  if (portion.kind === 'typed') {
    const portionGrams = parsePortion(portion.text, portion.unit, locale);
    return portionGrams === null ? null : { portionGrams, portionLabelKey: null, portionCount: 1 };
  }
  const preset = presets.find(({ labelKey }) => labelKey === portion.labelKey);
  const portionGrams = preset ? multiplyGrams(preset, portion.count) : null;
  return isPortionInRange(portionGrams)
    ? { portionGrams, portionLabelKey: portion.labelKey, portionCount: portion.count }
    : null;
}

export function toEntryFields(draft: EntryDraft, food: EntryFood, portion: EntryPortion): EntryFields {
  return {
    ...food,
    ...portion,
    ...(draft.dateTime ?? toLocalDateTime(new Date())),
    amountEatenPct: draft.amountEatenPct,
    note: draft.note.trim() === '' ? null : draft.note,
  };
}
