import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { useUserId } from './useSession';

/** Returns HTTP headers with the signed-in user's bearer token, or undefined while loading. */
export function useAuthorizationHeaders() {
  const { auth } = useAdapters().firebase;
  return useQuery({
    queryKey: ['authorizationHeaders', useUserId()],
    queryFn: async () => ({ Authorization: `Bearer ${await auth.currentUser.getIdToken()}` }),
    // `getIdToken` makes a request only when its cached token is about to expire.
    refetchInterval: MINUTE_MS,
  }).data;
}
