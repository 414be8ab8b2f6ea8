import { getMonthKeys, toMonthKey, type MonthKey } from '../../../shared/date/localDate';
import { upsertRecords } from '../../../shared/records/upsertRecords';
import type { Craving } from './craving';
import { EMPTY_MONTH, type DiaryMonth, type DiaryMonths, type RecordKey } from './diaryMonth';
import type { FoodEntry } from './foodEntry';

export interface PhotoCopy {
  sourceUri: string;
  /** A path that no stored entry references yet. */
  path: string;
}

/** One all-or-nothing change to the diary. */
export interface DiaryChange {
  /** Added, or replacing the record with the same id in the same month. */
  entries?: FoodEntry[];
  cravings?: Craving[];
  /** Deleted entries, and the old location of each entry that moves to another month. */
  removedEntries?: RecordKey[];
  photoCopies?: PhotoCopy[];
}

export interface MonthWrite {
  monthKey: MonthKey;
  previousMonth: DiaryMonth;
  month: DiaryMonth;
}

function listMonthKeys(records: readonly RecordKey[]): MonthKey[] {
  return getMonthKeys(records.map((record) => record.localDate));
}

function filterByMonth<Item extends RecordKey>(records: readonly Item[], monthKey: MonthKey): Item[] {
  return records.filter((record) => toMonthKey(record.localDate) === monthKey);
}

export function listChangedMonthKeys({ entries = [], cravings = [], removedEntries = [] }: DiaryChange) {
  return listMonthKeys([...entries, ...cravings, ...removedEntries]);
}

/** The stored entries that `change` replaces or removes. */
export function listSupersededEntries(months: DiaryMonths, change: DiaryChange): FoodEntry[] {
  const ids = new Set([...(change.entries ?? []), ...(change.removedEntries ?? [])].map((entry) => entry.id));
  return Object.values(months).flatMap((month) => month.entries.filter((entry) => ids.has(entry.id)));
}

/**
 * The writes that carry out `change`, and the resulting months. Entries come first, then cravings, then removals.
 * An interruption therefore leaves at most a duplicate entry or an unresolved craving, which are both repairable.
 */
export function planMonthWrites(storedMonths: DiaryMonths, change: DiaryChange) {
  const { entries = [], cravings = [], removedEntries = [] } = change;
  const months = { ...storedMonths };
  const writes: MonthWrite[] = [];

  function planWrite(monthKey: MonthKey, updateMonth: (month: DiaryMonth) => DiaryMonth) {
    const previousMonth = months[monthKey] ?? EMPTY_MONTH;
    const month = updateMonth(previousMonth);
    months[monthKey] = month;
    writes.push({ monthKey, previousMonth, month });
  }

  for (const monthKey of listMonthKeys([...entries, ...cravings])) {
    planWrite(monthKey, (month) => ({
      entries: upsertRecords(month.entries, filterByMonth(entries, monthKey)),
      cravings: upsertRecords(month.cravings, filterByMonth(cravings, monthKey)),
    }));
  }
  for (const monthKey of listMonthKeys(removedEntries)) {
    const removedIds = new Set(filterByMonth(removedEntries, monthKey).map((entry) => entry.id));
    planWrite(monthKey, (month) => ({
      ...month,
      entries: month.entries.filter((entry) => !removedIds.has(entry.id)),
    }));
  }
  return { writes, months };
}
