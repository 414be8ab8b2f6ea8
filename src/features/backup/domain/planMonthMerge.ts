import { toMonthKey } from '../../../shared/date/localDate';
import type { Craving } from '../../diary/domain/craving';
import type { DiaryChange, PhotoCopy } from '../../diary/domain/diaryChange';
import type { DiaryMonth } from '../../diary/domain/diaryMonth';
import { listPhotoPaths, PHOTO_DIRECTORY, type FoodEntry } from '../../diary/domain/foodEntry';

interface MergeContext {
  /** The stored records that share an id with the backup's month, whichever month holds them. */
  storedEntries: ReadonlyMap<string, FoodEntry>;
  storedCravings: ReadonlyMap<string, Craving>;
  /** Every photo path that a stored entry references. */
  referencedPaths: ReadonlySet<string>;
  hasStoredPhoto: (path: string) => boolean;
  findBackupPhotoUri: (path: string) => string | undefined;
  createId: () => string;
}

/** On equal timestamps the stored record stays, which makes a restore idempotent. */
export function isNewerRecord(record: { updatedAt: string }, storedRecord?: { updatedAt: string }): boolean {
  return storedRecord === undefined || record.updatedAt > storedRecord.updatedAt;
}

/** The newer copy of an entry. If the backup lacks that copy's photo, the stored photo stays. */
function pickLatestEntry(backupEntry: FoodEntry, storedEntry: FoodEntry | undefined, context: MergeContext) {
  if (storedEntry === undefined) return backupEntry;
  if (!isNewerRecord(backupEntry, storedEntry)) return storedEntry;
  const { photoPath, thumbnailPath, cutoutPath } = storedEntry;
  const keepsStoredPhoto =
    context.findBackupPhotoUri(backupEntry.photoPath) === undefined && context.hasStoredPhoto(photoPath);
  return keepsStoredPhoto ? { ...backupEntry, photoPath, thumbnailPath, cutoutPath } : backupEntry;
}

/** The copies that supply the photos of `entry`, and the entry with the paths that they fill. */
function planPhotos(entry: FoodEntry, storedEntry: FoodEntry | undefined, context: MergeContext) {
  const ownPaths = storedEntry ? listPhotoPaths(storedEntry) : [];
  const copies: PhotoCopy[] = [];

  function planPhoto(path: string): string {
    const sourceUri = context.findBackupPhotoUri(path);
    if (ownPaths.includes(path) && (sourceUri === undefined || context.hasStoredPhoto(path))) return path;
    // An interrupted copy is cleaned up only at a path that no stored entry references.
    const targetPath = context.referencedPaths.has(path)
      ? `${PHOTO_DIRECTORY}/${context.createId()}${path.slice(path.lastIndexOf('.'))}`
      : path;
    if (sourceUri !== undefined) copies.push({ sourceUri, path: targetPath });
    return targetPath;
  }

  const paths = {
    photoPath: planPhoto(entry.photoPath),
    thumbnailPath: planPhoto(entry.thumbnailPath),
    cutoutPath: entry.cutoutPath && planPhoto(entry.cutoutPath),
  };
  return { entry: { ...entry, ...paths }, copies };
}

/** A change cannot move a craving between months, so a stored craving keeps its date. */
function planCravings(cravings: readonly Craving[], { storedCravings }: MergeContext): Craving[] {
  return cravings
    .filter((craving) => isNewerRecord(craving, storedCravings.get(craving.id)))
    .map((craving) => ({ ...craving, localDate: (storedCravings.get(craving.id) ?? craving).localDate }));
}

/** The change that merges one month of a backup into the diary, or null if the diary is up to date. */
export function planMonthMerge(month: DiaryMonth, context: MergeContext): Required<DiaryChange> | null {
  const change: Required<DiaryChange> = {
    entries: [],
    cravings: planCravings(month.cravings, context),
    removedEntries: [],
    photoCopies: [],
  };
  for (const backupEntry of month.entries) {
    const storedEntry = context.storedEntries.get(backupEntry.id);
    const latestEntry = pickLatestEntry(backupEntry, storedEntry, context);
    const { entry, copies } = planPhotos(latestEntry, storedEntry, context);
    if (latestEntry === storedEntry && copies.length === 0) continue;
    change.entries.push(entry);
    change.photoCopies.push(...copies);
    if (storedEntry && toMonthKey(storedEntry.localDate) !== toMonthKey(entry.localDate)) {
      change.removedEntries.push(storedEntry);
    }
  }
  return change.entries.length + change.cravings.length > 0 ? change : null;
}
