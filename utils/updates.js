import { UPDATE_TYPES } from '../constants/updateTypes';

/**
 * Omits expired updates, which Firestore's TTL policy deletes late, and types that a newer server
 * has added.
 */
export function filterVisibleUpdates(updates, now = Date.now()) {
  return updates.filter((update) => update.expiresAt > now && update.type in UPDATE_TYPES);
}

/** Returns the names of the queries outdated by those `updates` that are not in `previousUpdates`. */
export function getOutdatedQueryNames(updates, previousUpdates) {
  const previousIds = new Set(previousUpdates.map((update) => update.id));
  const newUpdates = updates.filter((update) => !previousIds.has(update.id));
  return [...new Set(newUpdates.flatMap(({ type }) => UPDATE_TYPES[type].invalidatedQueries))];
}

/**
 * Returns the route `{ name, params }` for a stored update, or for the data of a push or a pickup
 * reminder. Returns null if the data has no target.
 */
export function getUpdateRoute({ type, itemId, itemTitle, threadId, journeyId }) {
  if (threadId) return { name: 'Thread', params: { threadId } };
  if (journeyId) return { name: 'Journey', params: { journeyId, title: itemTitle } };
  if (!itemId) return null;
  if (type === 'requestReceived') return { name: 'Requests', params: { itemId } };
  if (type === 'requestDeclined' || type === 'requestClosed') {
    return { name: 'MyLoop', params: { segment: 'requests' } };
  }
  return { name: 'ItemDetail', params: { itemId } };
}
