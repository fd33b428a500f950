import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { createSharedSubscription } from '../services/sharedSubscription';
import { subscribeToDocument, subscribeToPages } from '../services/subscriptions';
import { useUserId } from './useSession';

const subscriptionsByQueryClient = new WeakMap();

const skipObserver = () => () => {};

/** Returns the one subscription that writes the cache entry `queryKey`. */
function getSubscription(queryClient, queryKey, subscribe) {
  if (!subscriptionsByQueryClient.has(queryClient)) subscriptionsByQueryClient.set(queryClient, {});
  const subscriptionsByHash = subscriptionsByQueryClient.get(queryClient);
  const queryHash = hashKey(queryKey);
  subscriptionsByHash[queryHash] ??= createSharedSubscription({
    name: queryKey[0],
    subscribe,
    onData: (data) => queryClient.setQueryData(queryKey, data),
  });
  return subscriptionsByHash[queryHash];
}

/** Returns the query key of the live document or list `name`. */
export function useLiveQueryKey(name, id = null) {
  return [name, id, useUserId()];
}

/** Keeps a query cache entry equal to a Firestore listener's data. */
function useSubscription(subscribe, name, buildSource, options = {}) {
  const { id, isEnabled = true, isPersisted = false } = options;
  const { db } = useAdapters().firebase;
  const userId = useUserId();
  const queryKey = useLiveQueryKey(name, id);
  const { data } = useQuery({ queryKey, queryFn: skipToken, meta: { isPersisted } });
  const { addObserver, getError, restartListener, fetchNextPage } = getSubscription(
    useQueryClient(),
    queryKey,
    (onData, onError) => subscribe(buildSource({ db, userId, id }), onData, onError),
  );
  const error = useSyncExternalStore(userId && isEnabled ? addObserver : skipObserver, getError);
  return { data, error, refetch: restartListener, fetchNextPage };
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
