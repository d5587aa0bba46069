import * as Location from 'expo-location';

import type { LocationProvider } from '../types/device';

// expo-location has no timeout of its own.
const FIX_TIMEOUT_MS = 10_000;

export const location: LocationProvider = {
  async getCoordinates() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return null;
      const position = await Promise.race([
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        new Promise<null>((resolve) => {
          timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
        }),
      ]);
      return position && { lat: position.coords.latitude, lng: position.coords.longitude };
    } catch {
      // The request rejects when location services are switched off.
      return null;
    } finally {
      clearTimeout(timer);
    }
  },
};
