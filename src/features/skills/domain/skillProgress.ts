import * as v from 'valibot';
import { timestampSchema } from '../../../shared/date/dateSchemas';

/** The progress of each practised skill, keyed by its `skillId`. */
export const skillProgressSchema = v.record(
  v.string(),
  v.object({
    practisedCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
    firstPractisedAt: timestampSchema,
  }),
);

export type SkillProgress = v.InferOutput<typeof skillProgressSchema>;
