import { SECOND_MS } from '@porchling/functions/domain/durations';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { subscribeToDocument, subscribeToPages } from '../services/subscriptions';
import { createCodedError } from '../utils/errors';
import { useUserId } from './useSession';

export const LISTENER_TIMEOUT_MS = 15 * SECOND_MS;

/** Keeps the query cache entry `[name, id, userId]` equal to a Firestore listener's data. */
function useSubscription(subscribe, name, buildSource, options = {}) {
  const { id = null, isEnabled = true, isPersisted = false } = options;
  const { db } = useAdapters().firebase;
  const userId = useUserId();
  const queryClient = useQueryClient();
  const subscriptionRef = useRef(null);
  const [error, setError] = useState(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const queryKey = useMemo(() => [name, id, userId], [name, id, userId]);
  const { data } = useQuery({ queryKey, queryFn: skipToken, meta: { isPersisted } });

  useEffect(() => {
    if (!userId || !isEnabled) return undefined;
    const timeoutId = setTimeout(() => {
      const message = `listener "${name}" emitted nothing in ${LISTENER_TIMEOUT_MS} ms`;
      setError(createCodedError('listener-timeout', message));
    }, LISTENER_TIMEOUT_MS);

    function settleAttempt(listenerError) {
      clearTimeout(timeoutId);
      setError(listenerError);
    }

    function handleData(nextData) {
      settleAttempt(null);
      queryClient.setQueryData(queryKey, nextData);
    }

    const subscription = subscribe(buildSource({ db, userId, id }), handleData, settleAttempt);
    subscriptionRef.current = subscription;
    return () => {
      settleAttempt(null);
      subscription.unsubscribe();
    };
  }, [
    attemptIndex,
    buildSource,
    db,
    id,
    isEnabled,
    name,
    queryClient,
    queryKey,
    subscribe,
    userId,
  ]);

  const refetch = useCallback(() => setAttemptIndex((index) => index + 1), []);
  const fetchNextPage = useCallback(() => subscriptionRef.current?.fetchNextPage(), []);
  return { data, error, refetch, fetchNextPage };
}

/**
 * Listens to the document `getRef({ db, userId, id })` while a user is signed in. `getRef` must be
 * a stable function. `data` is undefined until loaded, and null for a missing document.
 */
export function useLiveDocument(name, getRef, options) {
  const { data, error, refetch } = useSubscription(subscribeToDocument, name, getRef, options);
  return { data, error, refetch };
}

/** Like `useLiveDocument`, for the pages of an ordered query that has no limit. `data` is an array. */
export function useLiveList(name, buildQuery, options) {
  const { data, ...subscription } = useSubscription(subscribeToPages, name, buildQuery, options);
  return { ...subscription, data: data?.documents, hasNextPage: data?.hasNextPage ?? false };
}
