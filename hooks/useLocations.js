import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { locateDevice, resolvePlace } from '../services/deviceLocation';
import { useBrowseStore } from '../stores/browseStore';
import { setDevicePlace, setDevicePoint, useDevicePlaceStore } from '../stores/devicePlaceStore';
import { getErrorCode } from '../utils/errors';
import { useCallableQuery } from './useCallable';

const DEVICE_POINT_STALE_MS = 15 * MINUTE_MS;

export function isLocationDenied(error) {
  return getErrorCode(error) === 'location-denied';
}

export function useLocationSearch(query) {
  return useCallableQuery(
    'searchLocations',
    { query },
    { staleTime: Infinity, placeholderData: keepPreviousData, networkMode: 'always' },
  );
}

/** Returns a mutation that asks for permission and resolves to the device's `{ name, lat, lng }`. */
export function useLocateDevice() {
  const { locationProvider, firebase } = useAdapters();
  return useMutation({
    async mutationFn() {
      const point = await locateDevice(locationProvider, { isUserInitiated: true });
      return resolvePlace(firebase.functions, point);
    },
    meta: { hasInlineError: true },
  });
}

/** Names the stored device point in a request of its own, so that Browse does not wait for it. */
function useDevicePlaceLookup() {
  const { functions } = useAdapters().firebase;
  const devicePlace = useDevicePlaceStore((state) => state.devicePlace);
  const { data: namedPlace } = useQuery({
    queryKey: ['findNearestLocation', devicePlace],
    queryFn: () => resolvePlace(functions, devicePlace),
    enabled: devicePlace?.name === null,
  });

  useEffect(() => {
    if (namedPlace) setDevicePlace(namedPlace);
  }, [namedPlace]);
}

/**
 * Updates the stored device place while it is the Browse origin and the calling screen is focused.
 * A failed attempt is repeated when the app returns to the foreground, as it does from Settings.
 */
export function useDevicePlaceSync() {
  const { locationProvider } = useAdapters();
  const isFocused = useIsFocused();
  const isDeviceOrigin = useBrowseStore((state) => state.originSource === 'device');
  const {
    data: point,
    error,
    refetch,
  } = useQuery({
    queryKey: ['devicePoint'],
    queryFn: () => locateDevice(locationProvider),
    enabled: isFocused && isDeviceOrigin,
    staleTime: DEVICE_POINT_STALE_MS,
    networkMode: 'always',
  });
  const isDenied = isLocationDenied(error);

  useEffect(() => {
    if (isDenied) setDevicePlace(null);
    else if (point) setDevicePoint(point);
  }, [isDenied, point]);
  useDevicePlaceLookup();

  return { error, refetch };
}
