import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { callFunction } from '../services/callables';
import { useUserId } from './useSession';

/** Returns a stable `sendCall(name, payload)`. */
export function useCallFunction() {
  const { functions } = useAdapters().firebase;
  return useCallback((name, payload) => callFunction(functions, name, payload), [functions]);
}

/** Queries the callable `name` under the key `[name, payload, userId]`. */
export function useCallableQuery(name, payload, options) {
  const sendCall = useCallFunction();
  return useQuery({
    queryKey: [name, payload, useUserId()],
    queryFn: () => sendCall(name, payload),
    ...options,
  });
}

/** Like `useCallableQuery`, for a callable that takes `cursor` and returns `nextCursor`. */
export function usePagedCallableQuery(name, payload, options) {
  const sendCall = useCallFunction();
  return useInfiniteQuery({
    queryKey: [name, payload, useUserId()],
    queryFn: ({ pageParam }) => sendCall(name, { ...payload, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}

/** Starts a refresh of every query of the callables `names`, and does not wait for it. */
export function invalidateCallableQueries(queryClient, names) {
  for (const name of names) queryClient.invalidateQueries({ queryKey: [name] });
}

/**
 * Returns a mutation that calls `name` with its variables as the payload. A failure shows a toast
 * unless `meta.hasInlineError` is set. The queries named in `invalidatedQueries` are refreshed
 * after a failure too, because a refusal usually means that they are out of date.
 */
export function useCallableMutation(name, { invalidatedQueries = [], ...options } = {}) {
  const sendCall = useCallFunction();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (payload) => sendCall(name, payload),
    onSettled: () => invalidateCallableQueries(queryClient, invalidatedQueries),
    ...options,
  });
}
