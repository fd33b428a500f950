import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { PAGE_SIZE } from '../domain/limits.js';
import { readSnapshot } from './documents.js';

const SCAN_PAGE_SIZE = 100;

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
 * Awaits `visitSnapshot(snapshot)` for each result of `query`. The calls are sequential, because
 * their transactions often lock the same item or block list.
 */
export async function visitDocuments(query, visitSnapshot) {
  for await (const snapshots of scanPages(query)) {
    for (const snapshot of snapshots) await visitSnapshot(snapshot);
  }
}

/** Deletes every result of `query`, each in its own commit: photos could exceed a batch's size. */
export async function deleteDocuments(query) {
  for await (const snapshots of scanPages(query.select())) {
    await Promise.all(snapshots.map(({ ref }) => ref.delete()));
  }
}
