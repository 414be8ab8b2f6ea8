import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { devicePhotoPicker } from '../../src/features/diary/infrastructure/devicePhotoPicker';
import type { FakeServices } from '../createFakeServices';

/** Makes the fakes work on real images: the picker opens files, and each photo is a resized data URL. */
export function enableBrowserPhotos({ photoStorage, photoPicker }: FakeServices): void {
  photoStorage.getUri = (path) => photoStorage.photoFiles.get(path) ?? `data:,${path}`;

  photoStorage.encodePhoto = async (sourceUri, { maxEdgePixels }) => {
    const { width, height } = await ImageManipulator.manipulate(sourceUri).renderAsync();
    const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
    const image = await ImageManipulator.manipulate(sourceUri)
      .resize({ width: Math.round(width * scale) })
      .renderAsync();
    const { base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    return `data:image/jpeg;base64,${base64}`;
  };

  photoPicker.pickPhoto = () =>
    photoPicker.result.status === 'denied'
      ? Promise.resolve(photoPicker.result)
      : devicePhotoPicker.pickPhoto();
}
