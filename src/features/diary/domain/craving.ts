import * as v from 'valibot';
import { localDateSchema, localTimeSchema, timestampSchema } from '../../../shared/date/dateSchemas';
import { createLaterTimestamp } from '../../../shared/date/timestamp';

export const REASON_IDS = [
  'hunger',
  'stress',
  'boredom',
  'tiredness',
  'habit',
  'social',
  'reward',
  'low-mood',
  'sensory-cue',
  'thirst',
] as const;
export const INTENSITIES = [1, 2, 3, 4, 5] as const;
export const OUTCOMES = ['usual', 'smaller', 'alternative', 'none'] as const;

export const cravingSchema = v.object({
  id: v.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  localDate: localDateSchema,
  localTime: localTimeSchema,
  reasonId: v.picklist(REASON_IDS),
  intensity: v.picklist(INTENSITIES),
  suggestedSkillIds: v.array(v.string()),
  outcome: v.nullable(v.picklist(OUTCOMES)),
  state: v.picklist(['open', 'resolved', 'abandoned']),
});

export type Craving = v.InferOutput<typeof cravingSchema>;
export type ReasonId = Craving['reasonId'];
export type Intensity = Craving['intensity'];
export type Outcome = (typeof OUTCOMES)[number];

export function resolveCraving(craving: Craving, outcome: Outcome): Craving {
  return { ...craving, outcome, state: 'resolved', updatedAt: createLaterTimestamp(craving.updatedAt) };
}
