import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { excludeFromBackup } from '../../../../modules/backup-exclusion';
import { rethrowWriteError } from '../../../shared/storage/storageErrors';
import type { EncodeOptions, PhotoStorage } from '../application/services';
import { PHOTO_DIRECTORY } from '../domain/foodEntry';

const JPEG_QUALITY = 0.8;
const CACHE_SUBDIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'BackgroundRemover', 'Export'];

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY);
}

function getPhotoFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** expo-file-system deletes synchronously. This turns what it throws into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

async function encodePhoto(sourceUri: string, { maxEdgePixels, format }: EncodeOptions): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const resized = await context.renderAsync();
  try {
    const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await resized.saveAsync({ format: saveFormat, compress: JPEG_QUALITY })).uri;
  } finally {
    // A 48-megapixel bitmap takes 190 MB, too much to leave to the garbage collector.
    for (const nativeObject of [context, original, resized]) nativeObject.release();
  }
}

async function copyPhoto(sourceUri: string, path: string): Promise<void> {
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  // File operations can reset the flag, so it is set with every write.
  excludeFromBackup(directory.uri);
  await new File(sourceUri).copy(getPhotoFile(path), { overwrite: true });
}

export const devicePhotoStorage: PhotoStorage = {
  getUri: (path) => getPhotoFile(path).uri,
  hasPhoto: (path) => getPhotoFile(path).exists,
  encodePhoto: (sourceUri, options) => encodePhoto(sourceUri, options).catch(rethrowWriteError),
  copyPhoto: (sourceUri, path) => copyPhoto(sourceUri, path).catch(rethrowWriteError),
  deletePhoto: (path) => runAsync(() => deleteIfPresent(getPhotoFile(path))),
  deleteAllPhotos: () => runAsync(() => deleteIfPresent(getPhotoDirectory())),
  clearCache: () =>
    runAsync(() => CACHE_SUBDIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)))),
  getUsedBytes: () =>
    runAsync(() => {
      const directory = getPhotoDirectory();
      return directory.exists ? (directory.size ?? 0) : 0;
    }),
};
