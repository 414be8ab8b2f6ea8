import { useCallback, useState } from 'react';
import type { LogFoodParams, SourcePurpose } from '../../../app/navigation/routes';
import { toLocalDate, toLocalTime } from '../../../shared/date/localDate';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { useServices } from '../../../shared/hooks/useServices';
import { selectFoodsById } from '../../catalog/application/foodSelectors';
import type { Food } from '../../catalog/domain/food';
import { selectRecentFoods } from '../application/recentFoodsSlice';
import type { PhotoStorage } from '../application/services';
import {
  copyEntryChoices,
  EMPTY_DRAFT,
  getDefaultPortion,
  toEntryFood,
  type EntryDraft,
} from '../domain/entryDraft';
import type { FoodEntry } from '../domain/foodEntry';

export type UpdateDraft = (changes: Partial<EntryDraft>) => void;

function createDraftFromEntry(
  entry: FoodEntry,
  purpose: SourcePurpose,
  food: Food | undefined,
  photoStorage: PhotoStorage,
): EntryDraft {
  const { photoPath, cutoutPath, localDate, localTime } = entry;
  const cutoutUri =
    cutoutPath !== null && photoStorage.hasPhoto(cutoutPath) ? photoStorage.getUri(cutoutPath) : null;
  const photo = { photoUri: photoStorage.getUri(photoPath), cutoutUri };
  // A missing file cannot be copied, so a new entry then starts at the camera.
  const copyablePhoto = photoStorage.hasPhoto(photoPath) ? photo : null;
  const choices = copyEntryChoices(entry, food?.portionPresets ?? []);
  const dateTime = { localDate, localTime };

  switch (purpose) {
    case 'edit':
      return {
        ...EMPTY_DRAFT,
        ...choices,
        photo,
        dateTime,
        note: entry.note ?? '',
        hasLocation: entry.latApprox !== null,
      };
    case 'repeat':
      return { ...EMPTY_DRAFT, ...choices, ...(food && { food: toEntryFood(food) }), photo: copyablePhoto };
    case 'samePhoto':
      // After a flight westwards the entry can be dated tomorrow, which `saveEntry` refuses.
      return {
        ...EMPTY_DRAFT,
        photo: copyablePhoto,
        dateTime: localDate > toLocalDate(new Date()) ? null : dateTime,
      };
  }
}

/** The state of the Log food form. */
export function useEntryDraft(
  { localDate, source, cravingLink }: LogFoodParams,
  sourceEntry: FoodEntry | undefined,
) {
  const { photoStorage } = useServices();
  const foodsById = useAppSelector(selectFoodsById);
  const recentFoods = useAppSelector(selectRecentFoods);
  const isSmallerPortion = cravingLink?.outcome === 'smaller';

  const [initialDraft] = useState<EntryDraft>(() =>
    source && sourceEntry
      ? createDraftFromEntry(sourceEntry, source.purpose, foodsById.get(sourceEntry.categoryId), photoStorage)
      : { ...EMPTY_DRAFT, dateTime: localDate ? { localDate, localTime: toLocalTime(new Date()) } : null },
  );
  const [draft, setDraft] = useState(initialDraft);

  const updateDraft: UpdateDraft = useCallback(
    (changes) => setDraft((current) => ({ ...current, ...changes })),
    [],
  );

  const findUsualPortion = useCallback(
    (foodId: string | undefined) =>
      recentFoods.find((recent) => recent.categoryId === foodId)?.usualPortion ?? null,
    [recentFoods],
  );

  const pickFood = useCallback(
    (foodId: string) => {
      const food = foodsById.get(foodId);
      if (!food) return;
      const portion = isSmallerPortion
        ? null
        : getDefaultPortion(food.portionPresets, findUsualPortion(foodId));
      setDraft((current) =>
        current.food?.categoryId === foodId ? current : { ...current, food: toEntryFood(food), portion },
      );
    },
    [foodsById, findUsualPortion, isSmallerPortion],
  );

  return {
    draft,
    initialDraft,
    updateDraft,
    pickFood,
    isSmallerPortion,
    usualPortion: findUsualPortion(draft.food?.categoryId),
    food: draft.food ? foodsById.get(draft.food.categoryId) : undefined,
  };
}

export type EntryDraftState = ReturnType<typeof useEntryDraft>;
