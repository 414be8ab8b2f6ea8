import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import pTimeout from 'p-timeout';
import type { LocationProvider } from '../application/services';
import { roundCoordinates } from '../domain/coordinates';

const LOCATION_TIMEOUT_MS = 5000;
const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

async function hasPermission(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

async function readPosition(): Promise<LocationObject | null> {
  if (!(await hasPermission())) return null;
  return (
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false })
  );
}

export const deviceLocationProvider: LocationProvider = {
  hasPermission,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getApproximateCoordinates() {
    const position = await pTimeout(readPosition(), { milliseconds: LOCATION_TIMEOUT_MS }).catch(() => null);
    return position && roundCoordinates(position.coords);
  },
};
