import { DEFAULT_RADIUS_MI } from '@porchling/functions/domain/distance';
import { useMemo } from 'react';

import { setRadiusOverride, useBrowseStore } from '../stores/browseStore';
import { useBrowseOrigin } from './useBrowseOrigin';
import { useProfile } from './useProfile';

/** Returns `{ radiusMi, setRadius }`. A new default in the profile replaces a radius set here. */
export function useBrowseRadius() {
  const defaultRadiusMi = useProfile().data?.radiusMi ?? DEFAULT_RADIUS_MI;
  const override = useBrowseStore((state) => state.radiusOverride);
  return {
    radiusMi: override?.defaultRadiusMi === defaultRadiusMi ? override.radiusMi : defaultRadiusMi,
    setRadius: (radiusMi) => setRadiusOverride({ radiusMi, defaultRadiusMi }),
  };
}

/** Returns the `browseItems` payload for the current filters, or null while there is no origin. */
export function useBrowseSearch() {
  const { lat, lng } = useBrowseOrigin() ?? {};
  const { radiusMi } = useBrowseRadius();
  const { queryText, category, ageRange } = useBrowseStore();
  const query = queryText.trim() || null;
  return useMemo(
    () => (lat === undefined ? null : { lat, lng, radiusMi, query, category, ageRange }),
    [lat, lng, radiusMi, query, category, ageRange],
  );
}
