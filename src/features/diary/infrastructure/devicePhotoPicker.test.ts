import { launchImageLibraryAsync } from 'expo-image-picker';
import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchLibrary = launchImageLibraryAsync as jest.Mock;

test.each([
  [
    { canceled: false, assets: [{ uri: 'file:///a.heic' }] },
    { status: 'picked', uri: 'file:///a.heic' },
  ],
  [{ canceled: true, assets: null }, { status: 'cancelled' }],
])('maps %j to %j', async (libraryResult, expected) => {
  launchLibrary.mockResolvedValue(libraryResult);

  expect(await devicePhotoPicker.pickPhoto()).toEqual(expected);
});

test.each(['User rejected permissions', 'Missing photo library permission'])(
  'reports %j as denied',
  async (message) => {
    launchLibrary.mockRejectedValue(new Error(message));

    expect(await devicePhotoPicker.pickPhoto()).toEqual({ status: 'denied' });
  },
);

test('passes another error through', async () => {
  launchLibrary.mockRejectedValue(new Error('Failed to read picked image'));

  await expect(devicePhotoPicker.pickPhoto()).rejects.toThrow('Failed to read');
});
