import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { buildThreadsQuery, buildUpcomingPickupsQuery, getThreadRef } from '../services/threads';
import { isThreadUnread, projectThread } from '../utils/threads';
import { useLiveDocument, useLiveList } from './useLiveData';
import { useReadMarker, useReadMarkers } from './useReadMarkers';
import { useUserId } from './useSession';

function useProjectedThreads(name, buildQuery) {
  const userId = useUserId();
  const { data: documents, ...query } = useLiveList(name, buildQuery);
  const data = useMemo(
    () => documents?.map((document) => projectThread(document, userId)),
    [documents, userId],
  );
  return { ...query, data };
}

/** The user's threads, most recently updated first. Every thread here is from `projectThread`. */
export function useThreads() {
  return useProjectedThreads('threads', buildThreadsQuery);
}

export function useUpcomingPickups() {
  return useProjectedThreads('upcomingPickups', buildUpcomingPickupsQuery);
}

export function useThread(threadId) {
  const userId = useUserId();
  const { data: document, ...query } = useLiveDocument('thread', getThreadRef, { id: threadId });
  return { ...query, data: document && projectThread(document, userId) };
}

/** Returns the first page of threads, which bounds the reads. */
function useLatestThreads() {
  return useProjectedThreads('latestThreads', buildThreadsQuery).data ?? [];
}

/** Returns the user's pickup address from the latest thread that still holds one, or undefined. */
export function useLatestOwnPickupSpot() {
  return useLatestThreads().find(({ isGiver, pickupSpot }) => isGiver && pickupSpot)?.pickupSpot;
}

export function useUnreadThreadCount() {
  const threads = useLatestThreads();
  const getReadAt = useReadMarkers(threads.map(({ id }) => id));
  return threads.filter((thread) => isThreadUnread(thread, getReadAt(thread.id))).length;
}

/** Marks each change by the other family as read while the screen and the app are in front. */
export function useMarkThreadRead({ id, userId, updatedAt, updatedBy }) {
  const { markRead } = useReadMarker(id);
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldMarkRead = isScreenFocused && isAppFocused && updatedBy !== userId;

  useEffect(() => {
    if (shouldMarkRead) markRead();
  }, [markRead, shouldMarkRead, updatedAt]);
}
