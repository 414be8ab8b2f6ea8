import { listPhotoPaths } from '../../diary/domain/foodEntry';
import {
  DIRECTORY_PREFIX,
  MANIFEST_FILE_NAME,
  MAX_JSON_BYTES,
  PROFILE_FILE_NAME,
  RECORDS_FILE_NAME,
  toPhotoFileName,
  type ManifestMonth,
} from '../domain/backupFormat';
import { BackupRefusal } from '../domain/BackupRefusal';
import { parseJson, validateData, validateManifest, validateMonth } from '../domain/parseBackupFile';
import type { BackupSummary } from './exportBackup';
import { profileSchema } from './profile';
import type { BackupDirectory, BackupFile, DirectoryListing } from './services';
import { reportProgress, type TaskControl } from './taskControl';

export interface ValidatedBackup extends BackupSummary {
  root: DirectoryListing;
}

function throwUnreadable(): never {
  throw new BackupRefusal('unreadable');
}

function listDirectory(directory: BackupDirectory): Promise<DirectoryListing> {
  return directory.listChildren().catch(throwUnreadable);
}

async function readJson(file: BackupFile | undefined, path: string): Promise<unknown> {
  if (!file) throw new BackupRefusal('missingFile', path);
  if (file.getByteCount() > MAX_JSON_BYTES) throw new BackupRefusal('oversizedFile', path);
  return parseJson(await file.readText().catch(throwUnreadable), path);
}

/** The picked directory if it is a finished backup, or else the newest finished backup directly inside it. */
async function findBackupRoot(pickedDirectory: BackupDirectory): Promise<DirectoryListing> {
  const listing = await listDirectory(pickedDirectory);
  if (listing.files.has(MANIFEST_FILE_NAME)) return listing;

  const candidates = [...listing.directories]
    .filter(([name]) => name.startsWith(DIRECTORY_PREFIX))
    .sort(([firstName], [secondName]) => (firstName < secondName ? 1 : -1));
  for (const [, directory] of candidates) {
    const candidateListing = await listDirectory(directory);
    if (candidateListing.files.has(MANIFEST_FILE_NAME)) return candidateListing;
  }
  const isUnfinished = candidates.length > 0 || listing.files.has(PROFILE_FILE_NAME);
  throw new BackupRefusal(isUnfinished ? 'unfinished' : 'notBackup');
}

/** Reads and validates one month. Photos are looked up in its listing, so no path can leave the backup. */
export async function readBackupMonth(root: DirectoryListing, manifestMonth: ManifestMonth) {
  const directory = root.directories.get(manifestMonth.monthKey);
  if (!directory) throw new BackupRefusal('missingFile', manifestMonth.monthKey);
  const { files } = await listDirectory(directory);
  const path = `${manifestMonth.monthKey}/${RECORDS_FILE_NAME}`;
  return {
    month: validateMonth(await readJson(files.get(RECORDS_FILE_NAME), path), manifestMonth, path),
    findPhotoUri: (photoPath: string) => files.get(toPhotoFileName(photoPath))?.uri,
  };
}

/** Validates every record file, one month at a time, and writes nothing. Rejects with a `BackupRefusal`. */
export async function validateBackup(
  pickedDirectory: BackupDirectory,
  control: TaskControl,
): Promise<ValidatedBackup> {
  const root = await findBackupRoot(pickedDirectory);
  const readRootJson = (name: string) => readJson(root.files.get(name), name);
  const manifest = validateManifest(await readRootJson(MANIFEST_FILE_NAME));
  const profile = validateData(profileSchema, await readRootJson(PROFILE_FILE_NAME), PROFILE_FILE_NAME);

  let missingPhotoCount = 0;
  for (const [monthIndex, manifestMonth] of manifest.months.entries()) {
    reportProgress(control, monthIndex / manifest.months.length);
    const { month, findPhotoUri } = await readBackupMonth(root, manifestMonth);
    missingPhotoCount += month.entries.filter((entry) => !listPhotoPaths(entry).every(findPhotoUri)).length;
  }
  return { root, manifest, profile, missingPhotoCount };
}
