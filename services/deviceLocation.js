import { roundPoint } from '@porchling/functions/domain/distance';
import { SECOND_MS } from '@porchling/functions/domain/durations';
import pTimeout from 'p-timeout';

import { createCodedError } from '../utils/errors';
import { callFunction } from './callables';

export const LOCATION_TIMEOUT_MS = 8 * SECOND_MS;

/** Rejects if `locationProvider.getCurrentPoint` has not settled after `LOCATION_TIMEOUT_MS`. */
function readCurrentPoint(locationProvider) {
  const message = `getCurrentPoint timed out after ${LOCATION_TIMEOUT_MS} ms`;
  return pTimeout(locationProvider.getCurrentPoint(), {
    milliseconds: LOCATION_TIMEOUT_MS,
    message,
  });
}

/**
 * Returns the device's rounded point, or its last known one. Rejects with `location-denied` or
 * `location-unavailable`. After a denial, the system prompt is repeated only if `isUserInitiated`.
 */
export async function locateDevice(locationProvider, { isUserInitiated = false } = {}) {
  let status = await locationProvider.getPermissionStatus();
  if (status === 'undetermined' || isUserInitiated) {
    status = await locationProvider.requestPermission();
  }
  if (status !== 'granted') {
    throw createCodedError('location-denied', `location permission has status "${status}"`);
  }

  try {
    return roundPoint(await readCurrentPoint(locationProvider));
  } catch (error) {
    const lastKnownPoint = await locationProvider.getLastKnownPoint();
    if (!lastKnownPoint) throw createCodedError('location-unavailable', error.message);
    return roundPoint(lastKnownPoint);
  }
}

/** Returns `{ name, lat, lng }` for a point. `name` is empty where no place is known. */
export async function resolvePlace(functions, { lat, lng }) {
  const { location } = await callFunction(functions, 'findNearestLocation', { lat, lng });
  return { name: location?.name ?? '', lat, lng };
}
