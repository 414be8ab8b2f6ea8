import type { Food } from '../../catalog/domain/food';
import { searchCategories } from '../../catalog/domain/searchCategories';

export type PickerSection = Food['groupId'] | 'recent' | 'closestKinds';
export type PickerRow =
  { kind: 'heading'; section: PickerSection } | { kind: 'food'; section: PickerSection | null; food: Food };

function createSection(section: PickerSection, foods: readonly Food[]): PickerRow[] {
  if (foods.length === 0) return [];
  return [{ kind: 'heading', section }, ...foods.map((food) => ({ kind: 'food' as const, section, food }))];
}

/** The foods of `groupIds` under headings, after `recentFoods`. */
export function listBrowseRows(
  foods: readonly Food[],
  groupIds: readonly Food['groupId'][],
  recentFoods: readonly Food[],
): PickerRow[] {
  const groupRows = groupIds.flatMap((groupId) =>
    createSection(
      groupId,
      foods.filter((food) => food.groupId === groupId),
    ),
  );
  return [...createSection('recent', recentFoods), ...groupRows];
}

/** The matches of `query`. Without any, the generic categories, so that anything can be logged. */
export function listSearchRows(foods: readonly Food[], query: string): PickerRow[] {
  const matches = searchCategories(query, foods);
  return matches.length > 0
    ? matches.map((food) => ({ kind: 'food', section: null, food }))
    : createSection(
        'closestKinds',
        foods.filter((food) => food.isGeneric),
      );
}
