import type { CustomFood } from './customFood';
import type { FoodCategory, FoodGroupId } from './foodCategory';

/** A bundled category in the user's language, or one of the user's own foods. */
export interface Food extends Pick<
  FoodCategory,
  'id' | 'kind' | 'sugarPer100g' | 'portionPresets' | 'imageKey' | 'isGeneric'
> {
  name: string;
  aliases: readonly string[];
  groupId: FoodGroupId | 'custom';
  isArchived: boolean;
}

export function toFood({ id, name, kind, sugarPer100g, portionGrams, isArchived }: CustomFood): Food {
  return {
    id,
    name,
    aliases: [],
    groupId: 'custom',
    isGeneric: false,
    isArchived,
    kind,
    sugarPer100g,
    portionPresets: [{ labelKey: 'serving', grams: portionGrams }],
    imageKey: kind === 'drink' ? 'cup' : 'plate',
  };
}
