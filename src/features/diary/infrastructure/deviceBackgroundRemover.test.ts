import { Directory, Paths } from 'expo-file-system';

import { getBackgroundRemoverModule } from '../../../../modules/background-remover';
import { deviceBackgroundRemover } from './deviceBackgroundRemover';

jest.mock('../../../../modules/background-remover');
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const PHOTO_URI = 'file:///cache/Camera/photo.jpg';

function installNativeModule(isSupported = true) {
  const nativeModule = {
    isSupported: () => isSupported,
    removeBackground: jest.fn().mockResolvedValue(undefined),
  };
  jest.mocked(getBackgroundRemoverModule).mockReturnValue(nativeModule);
  return nativeModule;
}

beforeEach(() => jest.mocked(getBackgroundRemoverModule).mockReturnValue(null));

test.each([true, false])('isSupported returns %s as the native module does', (isSupported) => {
  installNativeModule(isSupported);

  expect(deviceBackgroundRemover.isSupported()).toBe(isSupported);
});

test('isSupported returns false without the native module', () => {
  expect(deviceBackgroundRemover.isSupported()).toBe(false);
});

test('removeBackground rejects without the native module', async () => {
  await expect(deviceBackgroundRemover.removeBackground(PHOTO_URI)).rejects.toThrow('not part of this build');
});

test('removeBackground writes a PNG into the BackgroundRemover cache directory', async () => {
  const nativeModule = installNativeModule();

  const outputUri = await deviceBackgroundRemover.removeBackground(PHOTO_URI);

  expect(outputUri).toMatch(/\/BackgroundRemover\/[\w-]+\.png$/);
  expect(new Directory(Paths.cache, 'BackgroundRemover').exists).toBe(true);
  expect(nativeModule.removeBackground).toHaveBeenCalledWith(PHOTO_URI, outputUri);
});

test('removeBackground uses a new file name for each call', async () => {
  installNativeModule();

  const firstUri = await deviceBackgroundRemover.removeBackground(PHOTO_URI);

  expect(await deviceBackgroundRemover.removeBackground(PHOTO_URI)).not.toBe(firstUri);
});

test('removeBackground rejects when Vision finds no foreground', async () => {
  installNativeModule().removeBackground.mockRejectedValue(new Error('Vision found no foreground instance'));

  await expect(deviceBackgroundRemover.removeBackground(PHOTO_URI)).rejects.toThrow('no foreground');
});
