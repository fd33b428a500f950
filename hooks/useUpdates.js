import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { buildUpdatesQuery } from '../services/updates';
import { filterVisibleUpdates, getOutdatedQueryNames, getUpdateRoute } from '../utils/updates';
import { invalidateCallableQueries } from './useCallable';
import { useLiveList } from './useLiveData';
import { useReadMarker } from './useReadMarkers';

const READ_MARKER_ID = 'notifications';

function useUpdateList(name, options) {
  const query = useLiveList(name, buildUpdatesQuery, options);
  const data = useMemo(() => query.data && filterVisibleUpdates(query.data), [query.data]);
  return { ...query, data };
}

/** Returns the first page. It has its own cache entry, so it never truncates the paged list. */
function useLatestUpdates() {
  return useUpdateList('latestUpdates', { isPersisted: true }).data;
}

export function useUnreadUpdates() {
  const updates = useLatestUpdates() ?? [];
  const { readAt = Infinity } = useReadMarker(READ_MARKER_ID);
  return updates.filter((update) => update.createdAt > readAt);
}

export function useUnreadUpdateCount() {
  return useUnreadUpdates().length;
}

/**
 * Returns the paged `query` of updates and marks them read while the screen is focused.
 * `initialReadAt` is the read marker from before the screen opened.
 */
export function useUpdateFeed() {
  const pagedQuery = useUpdateList('updates');
  const latestUpdates = useLatestUpdates();
  const query = { ...pagedQuery, data: pagedQuery.data ?? latestUpdates };
  const isFocused = useIsFocused();
  const { readAt, markRead } = useReadMarker(READ_MARKER_ID);
  const [initialReadAt, setInitialReadAt] = useState(readAt);
  if (initialReadAt === undefined && readAt !== undefined) setInitialReadAt(readAt);

  const newestCreatedAt = query.data?.[0]?.createdAt;
  // A refused write reverts `readAt`, so a comparison with it would repeat the write forever.
  const hasUnreadUpdate = newestCreatedAt > initialReadAt;
  useEffect(() => {
    if (isFocused && hasUnreadUpdate) markRead();
  }, [hasUnreadUpdate, isFocused, markRead, newestCreatedAt]);

  return { query, initialReadAt };
}

/** Invalidates the callable queries that each arriving update outdates. */
export function useUpdateInvalidation() {
  const queryClient = useQueryClient();
  const updates = useLatestUpdates();
  const previousUpdatesRef = useRef(updates);

  useEffect(() => {
    const previousUpdates = previousUpdatesRef.current;
    previousUpdatesRef.current = updates;
    if (!updates || !previousUpdates) return;
    invalidateCallableQueries(queryClient, getOutdatedQueryNames(updates, previousUpdates));
  }, [queryClient, updates]);
}

function isCurrentRoute(navigation, { name, params }) {
  const currentRoute = navigation.getState()?.routes.at(-1);
  return (
    currentRoute?.name === name &&
    Object.entries(params).every(([key, value]) => currentRoute.params[key] === value)
  );
}

/** Returns a stable `openUpdate(update)`, which also accepts the data of a push or a reminder. */
export function useOpenUpdate() {
  const navigation = useNavigation();
  return useCallback(
    (update) => {
      const route = getUpdateRoute(update);
      if (!route || isCurrentRoute(navigation, route)) return;
      const { name, params } = route;
      // `navigate` would reuse the current screen, with its state, for another chat or item.
      navigation.dispatch(
        name === 'MyLoop'
          ? StackActions.popTo('Tabs', { screen: name, params })
          : StackActions.push(name, params),
      );
    },
    [navigation],
  );
}
