import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { buildReadMarkersQuery, writeReadMarker } from '../services/readMarkers';
import { useLiveList } from './useLiveData';
import { useUserId } from './useSession';

/**
 * `markerId` is a thread id or "notifications". `readAt` is in epoch milliseconds, 0 if there is no
 * marker, and undefined while loading. `markRead` is a stable function.
 */
export function useReadMarker(markerId) {
  const { db } = useAdapters().firebase;
  const userId = useUserId();
  const getReadAt = useReadMarkers([markerId]);
  const { mutate: markRead } = useMutation({
    mutationFn: () => writeReadMarker({ db, userId, id: markerId }),
  });
  return { readAt: getReadAt(markerId), markRead };
}

/** Like `useReadMarker`, for at most one page of `markerIds`. Returns `getReadAt(markerId)`. */
export function useReadMarkers(markerIds) {
  const { data: markers } = useLiveList('readMarkers', buildReadMarkersQuery, {
    // Sorting keeps the same listener when only the order of `markerIds` changes.
    id: [...markerIds].sort().join(','),
    isEnabled: markerIds.length > 0,
  });
  return (markerId) => markers && (markers.find(({ id }) => id === markerId)?.readAt ?? 0);
}
