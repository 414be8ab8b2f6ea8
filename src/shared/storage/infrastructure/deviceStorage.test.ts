import AsyncStorage from '@react-native-async-storage/async-storage';
import { StorageFullError } from '../storageErrors';
import { deviceStorage } from './deviceStorage';

test('reads back a written value', async () => {
  await deviceStorage.setItem('key', 'value');

  expect(await deviceStorage.getItem('key')).toBe('value');
});

test.each(['database or disk is full (code 13 SQLITE_FULL)', 'Failed to write value.'])(
  'rejects with StorageFullError for %j',
  async (message) => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error(message));

    await expect(deviceStorage.setItem('key', 'value')).rejects.toBeInstanceOf(StorageFullError);
  },
);

test('passes another write error through', async () => {
  const error = new Error('Database Error');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error);

  await expect(deviceStorage.setItem('key', 'value')).rejects.toBe(error);
});
