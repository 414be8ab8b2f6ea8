import type { AppThunk } from '../../src/app/store/storeTypes';

export function seedBadges(): AppThunk<Promise<void>> {
  return () => Promise.resolve();
}
