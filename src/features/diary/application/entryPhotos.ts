import type { AppThunk } from '../../../app/store/storeTypes';
import type { PhotoCopy } from '../domain/diaryChange';
import type { DraftPhoto } from '../domain/entryDraft';
import { PHOTO_DIRECTORY, type EntryPhotoPaths } from '../domain/foodEntry';

const PHOTO_EDGE_PIXELS = 1280;
const THUMBNAIL_EDGE_PIXELS = 320;

/** Re-encodes a captured or imported image at once, so that its metadata goes no further and saving only copies. */
export function importPhoto(sourceUri: string): AppThunk<Promise<DraftPhoto>> {
  return async (_dispatch, _getState, { photoStorage }) => ({
    photoUri: await photoStorage.encodePhoto(sourceUri, { maxEdgePixels: PHOTO_EDGE_PIXELS, format: 'jpg' }),
    cutoutUri: null,
  });
}

/** New file names for `photo` and its thumbnail, and the copies that fill them. */
export function preparePhotoFiles({
  photoUri,
  cutoutUri,
}: DraftPhoto): AppThunk<Promise<{ paths: EntryPhotoPaths; photoCopies: PhotoCopy[] }>> {
  return async (_dispatch, _getState, { photoStorage, system }) => {
    const basePath = `${PHOTO_DIRECTORY}/${system.createId()}`;
    const format = cutoutUri === null ? 'jpg' : 'png';
    const thumbnailUri = await photoStorage.encodePhoto(cutoutUri ?? photoUri, {
      maxEdgePixels: THUMBNAIL_EDGE_PIXELS,
      format,
    });
    const photo = { sourceUri: photoUri, path: `${basePath}.jpg` };
    const thumbnail = { sourceUri: thumbnailUri, path: `${basePath}-thumbnail.${format}` };
    const cutout = cutoutUri === null ? null : { sourceUri: cutoutUri, path: `${basePath}-cutout.png` };
    return {
      paths: { photoPath: photo.path, thumbnailPath: thumbnail.path, cutoutPath: cutout?.path ?? null },
      photoCopies: cutout ? [photo, thumbnail, cutout] : [photo, thumbnail],
    };
  };
}

/** Queues behind a running save, which may still be copying from the cache. */
export function clearPhotoCache(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { photoStorage, writeQueue }) =>
    // Files that remain are removed by the next call, at the latest at launch.
    writeQueue.runExclusive(() => photoStorage.clearCache()).catch(() => undefined);
}
