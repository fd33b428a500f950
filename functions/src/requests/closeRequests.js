import { writeItem } from '../items/itemDocuments.js';
import { updateRequests } from './requestDocuments.js';

/**
 * Cancels the pending `requests` of `item` with `closeReason`, and stores `item` with the lower
 * `pendingRequestCount`. Writes only, and notifies nobody.
 */
export function closeRequests(transaction, context, { item, requests, closeReason }) {
  updateRequests(transaction, context, requests, { status: 'cancelled', closeReason });
  writeItem(transaction, context, {
    ...item,
    pendingRequestCount: item.pendingRequestCount - requests.length,
  });
}
