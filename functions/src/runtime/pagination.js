import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { PAGE_SIZE } from '../domain/limits.js';
import { readSnapshot } from './documents.js';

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
