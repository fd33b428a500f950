import { NOTIFICATION_TYPES } from '@porchling/functions/domain/notificationTypes';

import { UPDATE_TYPES } from '../../constants/updateTypes';
import { filterVisibleUpdates, getOutdatedQueryNames, getUpdateRoute } from '../../utils/updates';

test('UPDATE_TYPES has an entry for each stored notification type', () => {
  const storedTypes = Object.keys(NOTIFICATION_TYPES).filter(
    (type) => !NOTIFICATION_TYPES[type].isPushOnly,
  );

  expect(Object.keys(UPDATE_TYPES).sort()).toEqual(storedTypes.sort());
});

test.each([
  [{ type: 'requestReceived' }, 'Requests', { itemId: 'item-1' }],
  [{ type: 'requestDeclined' }, 'MyLoop', { segment: 'requests' }],
  [{ type: 'requestClosed' }, 'MyLoop', { segment: 'requests' }],
  [{ type: 'requestReopened' }, 'ItemDetail', { itemId: 'item-1' }],
  [{ type: 'alertMatched' }, 'ItemDetail', { itemId: 'item-1' }],
  [{ type: 'message', threadId: 'thread-1' }, 'Thread', { threadId: 'thread-1' }],
  [{ threadId: 'thread-1' }, 'Thread', { threadId: 'thread-1' }],
  [{ type: 'journeyContinued', journeyId: 'journey-1' }, 'Journey', { journeyId: 'journey-1' }],
])('getUpdateRoute maps %j to %s', (data, name, params) => {
  expect(getUpdateRoute({ itemId: 'item-1', ...data })).toEqual({ name, params });
});

test('getUpdateRoute returns null for data without a target', () => {
  expect(getUpdateRoute({})).toBeNull();
});

test.each([
  ['an expired update', { type: 'alertMatched', expiresAt: 1000 }],
  ['an unknown type', { type: 'unknownType', expiresAt: 2000 }],
])('filterVisibleUpdates omits %s', (_description, omittedUpdate) => {
  const visibleUpdate = { type: 'alertMatched', expiresAt: 2000 };

  expect(filterVisibleUpdates([omittedUpdate, visibleUpdate], 1000)).toEqual([visibleUpdate]);
});

test('getOutdatedQueryNames ignores updates that were already known', () => {
  const knownUpdate = { id: 'update-1', type: 'requestReceived' };
  const newUpdate = { id: 'update-2', type: 'alertMatched' };

  expect(getOutdatedQueryNames([newUpdate, knownUpdate], [knownUpdate])).toEqual(['browseItems']);
});
