import { useMemo } from 'react';

import { useBrowseStore } from '../stores/browseStore';
import { useDevicePlaceStore } from '../stores/devicePlaceStore';
import { selectOrigin } from '../utils/browseOrigin';
import { useProfile } from './useProfile';

/** Returns the `{ name, lat, lng }` that distances are measured from, or null. Never prompts. */
export function useBrowseOrigin() {
  const originSource = useBrowseStore((state) => state.originSource);
  const chosenPlace = useBrowseStore((state) => state.chosenPlace);
  const devicePlace = useDevicePlaceStore((state) => state.devicePlace);
  const { data: profile } = useProfile();
  return useMemo(
    () => selectOrigin({ originSource, chosenPlace, devicePlace, profile }),
    [originSource, chosenPlace, devicePlace, profile],
  );
}
