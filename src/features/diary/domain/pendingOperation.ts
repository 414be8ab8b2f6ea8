import * as v from 'valibot';
import { cravingSchema } from './craving';
import { listSupersededEntries, type DiaryChange } from './diaryChange';
import type { DiaryMonths } from './diaryMonth';
import { listPhotoPaths, photoPathSchema, type FoodEntry } from './foodEntry';

/** What an unfinished change may have touched. It is stored before the change starts. */
export const pendingOperationSchema = v.object({
  monthKeys: v.array(v.string()),
  photoPaths: v.array(photoPathSchema),
  /** Cravings that count as resolved once an entry links to them. */
  linkedCravings: v.array(cravingSchema),
});

export type PendingOperation = v.InferOutput<typeof pendingOperationSchema>;

/** Describes `change` to `months`, and keeps what an earlier, unreconciled operation listed. */
export function createPendingOperation(
  months: DiaryMonths,
  change: DiaryChange,
  earlierOperation: PendingOperation | null,
): PendingOperation {
  const { entries = [], cravings = [], photoCopies = [] } = change;
  return {
    monthKeys: [...new Set([...(earlierOperation?.monthKeys ?? []), ...Object.keys(months)])],
    photoPaths: [
      ...(earlierOperation?.photoPaths ?? []),
      ...photoCopies.map((copy) => copy.path),
      ...listSupersededEntries(months, change).flatMap(listPhotoPaths),
    ],
    linkedCravings: [
      ...(earlierOperation?.linkedCravings ?? []),
      ...cravings.filter((craving) => entries.some((entry) => entry.cravingId === craving.id)),
    ],
  };
}

function partitionByRecency(entries: readonly FoodEntry[]) {
  const latestById = new Map<string, FoodEntry>();
  for (const entry of entries) {
    const otherCopy = latestById.get(entry.id);
    if (!otherCopy || entry.updatedAt > otherCopy.updatedAt) latestById.set(entry.id, entry);
  }
  return {
    latestEntries: [...latestById.values()],
    outdatedEntries: entries.filter((entry) => latestById.get(entry.id) !== entry),
  };
}

/** The change that completes an interrupted `operation`, and the listed photos that no entry references. */
export function planRepair(operation: PendingOperation, months: DiaryMonths) {
  const storedCravings = Object.values(months).flatMap((month) => month.cravings);
  const { latestEntries, outdatedEntries } = partitionByRecency(
    Object.values(months).flatMap((month) => month.entries),
  );
  const unresolvedCravings = operation.linkedCravings.filter(
    ({ id, updatedAt }) =>
      latestEntries.some((entry) => entry.cravingId === id) &&
      !storedCravings.some((craving) => craving.id === id && craving.updatedAt >= updatedAt),
  );
  const referencedPaths = new Set(latestEntries.flatMap(listPhotoPaths));
  return {
    change: { cravings: unresolvedCravings, removedEntries: outdatedEntries },
    unreferencedPaths: operation.photoPaths.filter((path) => !referencedPaths.has(path)),
  };
}
