import * as v from 'valibot';
import { timestampSchema } from '../../../shared/date/dateSchemas';
import { portionGramsSchema } from './portionGrams';

export const sugarPer100gSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

export const customFoodSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  kind: v.picklist(['food', 'drink']),
  sugarPer100g: sugarPer100gSchema,
  /** The usual portion. */
  portionGrams: portionGramsSchema,
  isArchived: v.boolean(),
  updatedAt: timestampSchema,
});

export type CustomFood = v.InferOutput<typeof customFoodSchema>;
