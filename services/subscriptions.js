import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import { endAt, limit, onSnapshot, query, startAfter, Timestamp } from 'firebase/firestore';

// Metadata changes report when the server confirms an empty result or a pending write.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, fieldValue]) => [key, convertTimestamps(fieldValue)]),
  );
}

/** Returns the data of `snapshot` with `id`, `hasPendingWrites`, and times in epoch milliseconds. */
function convertSnapshot(snapshot) {
  return {
    ...convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })),
    id: snapshot.id,
    hasPendingWrites: snapshot.metadata.hasPendingWrites,
  };
}

/**
 * Calls `onData` with the document, or with null once the server confirms that it does not exist.
 * Returns `{ unsubscribe }`.
 */
export function subscribeToDocument(documentRef, onData, onError) {
  function handleSnapshot(snapshot) {
    if (snapshot.exists()) onData(convertSnapshot(snapshot));
    else if (!snapshot.metadata.fromCache) onData(null);
  }
  return { unsubscribe: onSnapshot(documentRef, LISTEN_OPTIONS, handleSnapshot, onError) };
}

/**
 * Listens to `orderedQuery` one page at a time and calls `onData({ documents, hasNextPage })`.
 * Returns `{ fetchNextPage, unsubscribe }`.
 *
 * Only the last page has a limit. Earlier pages end at a fixed cursor, so an insert leaves no gap
 * between pages, and loading a page does not read all earlier ones again.
 */
export function subscribeToPages(orderedQuery, onData, onError) {
  const pages = [];

  function isLastPageFull() {
    return pages.at(-1).snapshots.length === PAGE_SIZE;
  }

  function emitDocuments() {
    // A document that moves between pages is in both until each listener has reported.
    const snapshotsById = new Map(
      pages.flatMap((page) => page.snapshots).map((snapshot) => [snapshot.id, snapshot]),
    );
    onData({
      documents: [...snapshotsById.values()].map(convertSnapshot),
      hasNextPage: !pages.at(-1).isLoaded || isLastPageFull(),
    });
  }

  function listenToPage(page, endConstraint) {
    function handleSnapshot(querySnapshot) {
      if (querySnapshot.empty && querySnapshot.metadata.fromCache) return;
      page.snapshots = querySnapshot.docs;
      page.isLoaded = true;
      emitDocuments();
    }
    const pageQuery = query(page.startQuery, endConstraint);
    const unsubscribePrevious = page.unsubscribe;
    page.unsubscribe = onSnapshot(pageQuery, LISTEN_OPTIONS, handleSnapshot, onError);
    unsubscribePrevious?.();
  }

  function addPage(startQuery) {
    const page = { startQuery, snapshots: [], isLoaded: false };
    pages.push(page);
    listenToPage(page, limit(PAGE_SIZE));
  }

  function fetchNextPage() {
    if (!isLastPageFull()) return;
    const lastPage = pages.at(-1);
    const cursor = lastPage.snapshots.at(-1);
    listenToPage(lastPage, endAt(cursor));
    addPage(query(orderedQuery, startAfter(cursor)));
  }

  addPage(orderedQuery);
  return { fetchNextPage, unsubscribe: () => pages.forEach((page) => page.unsubscribe()) };
}
