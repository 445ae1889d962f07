import type { Locator, Reading } from '@fdm/agent';
import { MINUTE_MS, SECOND_MS } from '@fdm/contract';
import * as Location from 'expo-location';

/** Phones hold this name across updates, so it cannot change. */
export const MOVEMENT_TASK = 'fdm.movement';

const CACHED_FIX_MAX_AGE_MS = 10 * SECOND_MS;

export function toReading({ coords, timestamp, mocked }: Location.LocationObject): Reading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
    mocked: mocked === true,
  };
}

export const locator: Locator = {
  async current(accuracy) {
    const position = await Location.getCurrentPositionAsync({
      accuracy: accuracy === 'high' ? Location.Accuracy.High : Location.Accuracy.Balanced,
      timeInterval: CACHED_FIX_MAX_AGE_MS,
      // With no screen in front, Expo rejects when it cannot show this dialog.
      mayShowUserSettingsDialog: false,
    });
    return toReading(position);
  },

  async lastKnown(maxAgeMs) {
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position && toReading(position);
  },

  // Time and distance must both be met, so this covers movement only; the tick covers time. Expo's own
  // foreground service cannot start from the background, so the Kotlin module runs one instead.
  watchMovement: (distanceM) =>
    Location.startLocationUpdatesAsync(MOVEMENT_TASK, {
      accuracy: Location.Accuracy.Balanced,
      distanceInterval: distanceM,
      timeInterval: MINUTE_MS,
    }),

  async stopWatching() {
    if (await Location.hasStartedLocationUpdatesAsync(MOVEMENT_TASK)) {
      await Location.stopLocationUpdatesAsync(MOVEMENT_TASK);
    }
  },
};
