import { roundPoint } from '@porchling/functions/domain/distance';
import { DAY_MS } from '@porchling/functions/domain/durations';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

// With location services off, Android would show its settings dialog at each return to the app.
const POSITION_OPTIONS = { accuracy: Accuracy.Low, mayShowUserSettingsDialog: false };

function convertToRoundedPoint({ coords }) {
  return roundPoint({ lat: coords.latitude, lng: coords.longitude });
}

/** Returns the location provider. Exact coordinates never leave this module. */
export function createDeviceLocationProvider() {
  return {
    async getPermissionStatus() {
      const { status } = await getForegroundPermissionsAsync();
      return status;
    },

    async requestPermission() {
      const { status } = await requestForegroundPermissionsAsync();
      return status;
    },

    /** May never settle without a signal, so the caller applies a timeout. */
    async getCurrentPoint() {
      return convertToRoundedPoint(await getCurrentPositionAsync(POSITION_OPTIONS));
    },

    async getLastKnownPoint() {
      const position = await getLastKnownPositionAsync({ maxAge: DAY_MS });
      return position ? convertToRoundedPoint(position) : null;
    },
  };
}
