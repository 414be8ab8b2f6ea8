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

function listChangedPhotoPaths(months: DiaryMonths, change: DiaryChange): string[] {
  const copiedPaths = (change.photoCopies ?? []).map((copy) => copy.path);
  return [...copiedPaths, ...listSupersededEntries(months, change).flatMap(listPhotoPaths)];
}

function listLinkedCravingIds(entries: readonly FoodEntry[]): Set<string | null> {
  return new Set(entries.map((entry) => entry.cravingId));
}

/** One operation that lists all that `operations` list, or null if there are none. */
export function mergeOperations(operations: readonly PendingOperation[]): PendingOperation | null {
  if (operations.length === 0) return null;
  return {
    monthKeys: [...new Set(operations.flatMap((operation) => operation.monthKeys))],
    photoPaths: [...new Set(operations.flatMap((operation) => operation.photoPaths))],
    linkedCravings: operations.flatMap((operation) => operation.linkedCravings),
  };
}

/** Describes `change` to `months`, and keeps what an earlier, unreconciled operation listed. */
function createPendingOperation(
  months: DiaryMonths,
  change: DiaryChange,
  earlierOperation: PendingOperation | null,
): PendingOperation {
  const { entries = [], cravings = [] } = change;
  const linkedIds = listLinkedCravingIds(entries);
  return {
    monthKeys: [...new Set([...(earlierOperation?.monthKeys ?? []), ...Object.keys(months)])],
    photoPaths: [
      ...new Set([...(earlierOperation?.photoPaths ?? []), ...listChangedPhotoPaths(months, change)]),
    ],
    linkedCravings: [
      ...(earlierOperation?.linkedCravings ?? []),
      ...cravings.filter((craving) => linkedIds.has(craving.id)),
    ],
  };
}

/**
 * `earlierOperations` and the operation for `change`. Operations that share a photo concern the same entry and are
 * merged, so that a repair sees every month that can hold it. The others stay separate, so that an operation with an
 * unreadable month blocks no other repair.
 */
export function addPendingOperation(
  earlierOperations: readonly PendingOperation[],
  months: DiaryMonths,
  change: DiaryChange,
): PendingOperation[] {
  const changedPaths = new Set(listChangedPhotoPaths(months, change));
  const isRelated = ({ photoPaths }: PendingOperation) => photoPaths.some((path) => changedPaths.has(path));
  return [
    ...earlierOperations.filter((operation) => !isRelated(operation)),
    createPendingOperation(months, change, mergeOperations(earlierOperations.filter(isRelated))),
  ];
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
  const resolvedCravings = Object.values(months)
    .flatMap((month) => month.cravings)
    .filter((craving) => craving.state === 'resolved');
  const { latestEntries, outdatedEntries } = partitionByRecency(
    Object.values(months).flatMap((month) => month.entries),
  );
  const linkedIds = listLinkedCravingIds(latestEntries);
  const unresolvedCravings = operation.linkedCravings.filter(
    ({ id, updatedAt }) =>
      linkedIds.has(id) &&
      !resolvedCravings.some((craving) => craving.id === id && craving.updatedAt >= updatedAt),
  );
  const referencedPaths = new Set(latestEntries.flatMap(listPhotoPaths));
  return {
    change: { cravings: unresolvedCravings, removedEntries: outdatedEntries },
    unreferencedPaths: operation.photoPaths.filter((path) => !referencedPaths.has(path)),
  };
}
