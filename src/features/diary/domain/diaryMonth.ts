import * as v from 'valibot';
import type { LocalDate, MonthKey } from '../../../shared/date/localDate';
import { cravingSchema } from './craving';
import { foodEntrySchema } from './foodEntry';

export const diaryMonthSchema = v.object({
  entries: v.array(foodEntrySchema),
  cravings: v.array(cravingSchema),
});

export type DiaryMonth = v.InferOutput<typeof diaryMonthSchema>;
export type DiaryMonths = Record<MonthKey, DiaryMonth>;

/** Locates an entry or a craving: `localDate` names the month that holds it. */
export interface RecordKey {
  id: string;
  localDate: LocalDate;
}

export const EMPTY_MONTH: DiaryMonth = { entries: [], cravings: [] };
