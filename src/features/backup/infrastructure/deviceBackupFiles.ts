import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { rethrowWriteError } from '../../../shared/storage/storageErrors';
import type {
  BackupDirectory,
  BackupFile,
  BackupFileService,
  DirectoryListing,
} from '../application/services';

/** `PhotoStorage.clearCache` empties this subdirectory of the cache. */
const EXPORT_DIRECTORY_NAME = 'Export';
/** The codes of a closed picker on Android and on iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** URIs that end in the file's name. Other Android document providers use opaque ids. */
const PATH_BASED_URI = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

/** Most of expo-file-system is synchronous. Starting from a timer lets presses and renders run between calls. */
async function runAfterYield<Result>(operation: () => Result): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  return operation();
}

function wrapFile(file: File): BackupFile {
  return {
    uri: file.uri,
    getByteCount: () => file.size,
    readText: () => file.text(),
  };
}

function listChildren(directory: Directory): DirectoryListing {
  const children = directory.list();
  // `name` is the URI's last segment. Only `info` has display names, in listing order, and it walks the whole subtree.
  const names = PATH_BASED_URI.test(directory.uri)
    ? children.map((child) => child.name)
    : (directory.info().files ?? []);
  const listing: DirectoryListing = { files: new Map(), directories: new Map() };
  for (const [childIndex, child] of children.entries()) {
    const name = names[childIndex] ?? '';
    if (child instanceof Directory) listing.directories.set(name, wrapDirectory(child));
    else listing.files.set(name, wrapFile(child));
  }
  return listing;
}

/**
 * `File.copy` into an Android document tree queries every existing child, which is quadratic per directory.
 * The MIME type must match the extension, or the document provider appends another extension.
 */
async function writePhoto(directory: Directory, name: string, sourceUri: string): Promise<void> {
  const bytes = await new File(sourceUri).bytes();
  directory.createFile(name, name.endsWith('.png') ? 'image/png' : 'image/jpeg').write(bytes);
}

async function deleteRecursively(directory: Directory): Promise<void> {
  for (const child of directory.list()) await runAfterYield(() => child.delete());
  directory.delete();
}

function wrapDirectory(directory: Directory): BackupDirectory {
  return {
    listChildren: () => runAfterYield(() => listChildren(directory)),
    createDirectory: (name) =>
      runAfterYield(() => wrapDirectory(directory.createDirectory(name))).catch(rethrowWriteError),
    writeJson: (name, text) =>
      runAfterYield(() => directory.createFile(name, 'application/json').write(text)).catch(
        rethrowWriteError,
      ),
    writePhoto: (name, sourceUri) => writePhoto(directory, name, sourceUri).catch(rethrowWriteError),
    deleteRecursively: () => deleteRecursively(directory),
  };
}

/** On iOS the picker keeps security-scoped access to the directory and its children until the process ends. */
async function pickDirectory(): Promise<BackupDirectory | null> {
  try {
    return wrapDirectory(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

async function shareCsv(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  // Bytes, because a native string conversion may drop the byte-order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const deviceBackupFiles: BackupFileService = {
  pickDirectory,
  shareCsv: (fileName, text) => shareCsv(fileName, text).catch(rethrowWriteError),
};
