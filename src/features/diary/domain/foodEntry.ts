import * as v from 'valibot';
import { localDateSchema, localTimeSchema, timestampSchema } from '../../../shared/date/dateSchemas';
import { sugarPer100gSchema } from '../../catalog/domain/customFood';
import { portionGramsSchema } from '../../catalog/domain/portionGrams';

export const AMOUNTS_EATEN = [25, 50, 75, 100] as const;
export const MAX_NOTE_LENGTH = 500;
export const PHOTO_DIRECTORY = 'photos';

/** Relative to the documents directory, whose absolute path changes with iOS updates. */
export const photoPathSchema = v.pipe(v.string(), v.regex(/^photos\/[\w-]+\.(jpg|png)$/));

export const foodEntrySchema = v.object({
  id: v.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  localDate: localDateSchema,
  localTime: localTimeSchema,
  photoPath: photoPathSchema,
  cutoutPath: v.nullable(photoPathSchema),
  thumbnailPath: photoPathSchema,
  categoryId: v.string(),
  /** The food's name and sugar content as logged, so that changing a food never changes history. */
  customFoodName: v.nullable(v.string()),
  sugarPer100g: sugarPer100gSchema,
  /** The whole portion: a preset's grams times `portionCount`, or typed grams. */
  portionGrams: portionGramsSchema,
  portionLabelKey: v.nullable(v.string()),
  portionCount: v.number(),
  amountEatenPct: v.picklist(AMOUNTS_EATEN),
  sugarGrams: v.number(),
  note: v.nullable(v.string()),
  latApprox: v.nullable(v.number()),
  lonApprox: v.nullable(v.number()),
  cravingId: v.nullable(v.string()),
});

export type FoodEntry = v.InferOutput<typeof foodEntrySchema>;
export type AmountEatenPct = FoodEntry['amountEatenPct'];
export type EntryPhotoPaths = Pick<FoodEntry, 'photoPath' | 'cutoutPath' | 'thumbnailPath'>;
export type EntryFood = Pick<FoodEntry, 'categoryId' | 'customFoodName' | 'sugarPer100g'>;
export type EntryPortion = Pick<FoodEntry, 'portionGrams' | 'portionLabelKey' | 'portionCount'>;

/** What the user enters in the form, apart from the photo. */
export type EntryFields = EntryFood &
  EntryPortion &
  Pick<FoodEntry, 'localDate' | 'localTime' | 'amountEatenPct' | 'note'>;

export function listPhotoPaths({ photoPath, thumbnailPath, cutoutPath }: EntryPhotoPaths): string[] {
  return cutoutPath === null ? [photoPath, thumbnailPath] : [photoPath, thumbnailPath, cutoutPath];
}
