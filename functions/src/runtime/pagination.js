import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { PAGE_SIZE } from '../domain/limits.js';
import { readSnapshot } from './documents.js';

export const SCAN_PAGE_SIZE = 100;

/** Matches `<epoch milliseconds>:<document id>`. */
export const pageCursorSchema = z.string().regex(/^\d{1,13}:[A-Za-z0-9][\w-]{0,399}$/);

/**
 * Returns `{ documents, nextCursor }` for one page of `query`, ordered by `timeField` and then by
 * document id. `timeField` must hold whole milliseconds, as `context.now` does.
 */
export async function readPage(query, { timeField, direction, cursor }) {
  let pageQuery = query.orderBy(timeField, direction).orderBy(FieldPath.documentId(), direction);
  if (cursor) {
    const [milliseconds, documentId] = cursor.split(':');
    pageQuery = pageQuery.startAfter(Timestamp.fromMillis(Number(milliseconds)), documentId);
  }
  const { docs } = await pageQuery.limit(PAGE_SIZE + 1).get();
  const documents = docs.slice(0, PAGE_SIZE).map(readSnapshot);
  if (docs.length <= PAGE_SIZE) return { documents, nextCursor: null };

  const lastDocument = documents.at(-1);
  return { documents, nextCursor: `${lastDocument[timeField].toMillis()}:${lastDocument.id}` };
}

/** Yields all results of `query` as non-empty arrays of at most `pageSize` snapshots. */
export async function* scanPages(query, pageSize = SCAN_PAGE_SIZE) {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/**
 * Awaits `visitSnapshot(snapshot)` for each result of `query`. The calls are sequential, for
 * transactions that write the same item or block list.
 */
export async function visitDocuments(query, visitSnapshot) {
  for await (const snapshots of scanPages(query)) {
    for (const snapshot of snapshots) await visitSnapshot(snapshot);
  }
}

/**
 * Like `visitDocuments`, a page at a time, for calls that write no common document. It rejects only
 * after the page has settled, so that no call continues after the response.
 */
export async function visitDocumentsConcurrently(query, visitSnapshot) {
  for await (const snapshots of scanPages(query)) {
    const visits = snapshots.map(visitSnapshot);
    await Promise.allSettled(visits);
    await Promise.all(visits);
  }
}

/** Deletes every result of `query`, each in its own commit: photos could exceed a batch's size. */
export function deleteDocuments(query) {
  return visitDocumentsConcurrently(query.select(), ({ ref }) => ref.delete());
}
