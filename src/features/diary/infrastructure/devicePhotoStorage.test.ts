import { ImageManipulator } from 'expo-image-manipulator';
import { excludeFromBackup } from '../../../../modules/backup-exclusion';
import { StorageFullError } from '../../../shared/storage/storageErrors';
import { devicePhotoStorage } from './devicePhotoStorage';

const mockFileUris = new Set<string>();
const mockPaths = { document: 'file:///documents', cache: 'file:///cache' };
const mockCopy = jest.fn();

jest.mock('../../../../modules/backup-exclusion');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
// As in the library, delete throws for a missing item and removes a directory with its content.
jest.mock('expo-file-system', () => {
  class Item {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockFileUris].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    async copy(destination: Item) {
      await mockCopy();
      mockFileUris.add(destination.uri);
    }
    delete() {
      if (!this.exists) throw new Error('Unable to delete file or directory: does not exist');
      this.listUris().forEach((uri) => mockFileUris.delete(uri));
    }
  }
  return {
    File: Item,
    Directory: Item,
    get Paths() {
      return mockPaths;
    },
  };
});

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///out' }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn().mockResolvedValue(image) };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

const PHOTO_OPTIONS = { maxEdgePixels: 1280, format: 'jpg' } as const;

beforeEach(() => {
  mockFileUris.clear();
  mockPaths.document = 'file:///documents';
});

test.each([
  [8064, 6048, [[{ width: 1280 }]]],
  [6048, 8064, [[{ height: 1280 }]]],
  [800, 600, []],
])('limits the long edge of a %s × %s image and never enlarges', async (width, height, expectedCalls) => {
  const { context } = mockImage(width, height);

  await devicePhotoStorage.encodePhoto('file:///photo.heic', PHOTO_OPTIONS);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('re-encodes even a small image as JPEG, which drops its metadata', async () => {
  const { image } = mockImage(800, 600);

  await devicePhotoStorage.encodePhoto('file:///photo.heic', PHOTO_OPTIONS);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the bitmap when saving fails', async () => {
  const { image } = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('Writing image has failed'));

  await expect(devicePhotoStorage.encodePhoto('file:///photo.heic', PHOTO_OPTIONS)).rejects.toThrow();

  expect(image.release).toHaveBeenCalled();
});

test('excludes the photo directory from iCloud backup', async () => {
  await devicePhotoStorage.copyPhoto('file:///cache/a.jpg', 'photos/a.jpg');

  expect(excludeFromBackup).toHaveBeenCalledWith('file:///documents/photos');
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'couldn’t be copied because there isn’t enough space.',
])('rejects with StorageFullError for %j', async (message) => {
  mockCopy.mockRejectedValueOnce(new Error(message));

  await expect(devicePhotoStorage.copyPhoto('file:///a.jpg', 'photos/a.jpg')).rejects.toBeInstanceOf(
    StorageFullError,
  );
});

test('resolves a path against the current documents directory', () => {
  mockPaths.document = 'file:///moved';

  expect(devicePhotoStorage.getUri('photos/a.jpg')).toBe('file:///moved/photos/a.jpg');
});

test('deletes a missing photo without an error', async () => {
  await expect(devicePhotoStorage.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
});

test('clears the photo caches and nothing else', async () => {
  const keptUris = ['file:///cache/ExponentAsset-font.ttf', 'file:///documents/photos/a.jpg'];
  const cachedUris = ['Camera', 'ImagePicker', 'ImageManipulator'].map(
    (name) => `file:///cache/${name}/a.jpg`,
  );
  [...keptUris, ...cachedUris].forEach((uri) => mockFileUris.add(uri));

  await devicePhotoStorage.clearCache();

  expect([...mockFileUris]).toEqual(keptUris);
});
