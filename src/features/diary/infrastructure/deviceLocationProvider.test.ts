import * as Location from 'expo-location';
import { deviceLocationProvider } from './deviceLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const getLastPosition = Location.getLastKnownPositionAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;
const position = { coords: { latitude: 52.520008, longitude: -13.404954, altitude: 34 } };

beforeEach(() => {
  getPermission.mockResolvedValue({ granted: true });
  getLastPosition.mockResolvedValue(null);
  getCurrentPosition.mockResolvedValue(position);
});

test('returns only coordinates rounded to 2 decimals', async () => {
  expect(await deviceLocationProvider.getApproximateCoordinates()).toEqual({
    latitude: 52.52,
    longitude: -13.4,
  });
});

test('prefers a recent known position', async () => {
  getLastPosition.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await deviceLocationProvider.getApproximateCoordinates()).toEqual({ latitude: 1, longitude: 2 });
});

test('returns null without permission', async () => {
  getPermission.mockResolvedValue({ granted: false });

  expect(await deviceLocationProvider.getApproximateCoordinates()).toBeNull();
});

test('returns null when location services are off', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await deviceLocationProvider.getApproximateCoordinates()).toBeNull();
});

test('returns null after 5 seconds without a fix', async () => {
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));

  const coordinates = deviceLocationProvider.getApproximateCoordinates();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await coordinates).toBeNull();
});
