import AsyncStorage from '@react-native-async-storage/async-storage';

import { readPlayTrialRecord, writePlayTrialRecord } from './playTrialRecord';

beforeEach(() => AsyncStorage.clear());

test('stores the record under a key that survives Delete all data', async () => {
  await writePlayTrialRecord(AsyncStorage, { purchaseToken: 'yearly-token', dayCount: 3 });

  expect(await AsyncStorage.getAllKeys()).toEqual(['billing:playTrial']);
});

test.each(['{"version":', '{"version":2,"purchaseToken":"a","dayCount":3}'])(
  'returns null for the stored value %s',
  async (storedValue) => {
    await AsyncStorage.setItem('billing:playTrial', storedValue);

    expect(await readPlayTrialRecord(AsyncStorage)).toBeNull();
  },
);
