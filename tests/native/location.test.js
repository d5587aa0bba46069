import * as Location from 'expo-location';

import { location } from '../../src/native/location';

jest.mock('expo-location');

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 18.6, longitude: 73.8 },
  });
});

test('returns the fix', async () => {
  expect(await location.getCoordinates()).toEqual({ lat: 18.6, lng: 73.8 });
});

test.each([
  ['denied', true],
  ['blocked', false],
])('returns null if permission is %s', async (_name, canAskAgain) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await location.getCoordinates()).toBeNull();
});

test('returns null if location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCoordinates()).toBeNull();
});

test('returns null after 10 s without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const coordinatesPromise = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await coordinatesPromise).toBeNull();
});
