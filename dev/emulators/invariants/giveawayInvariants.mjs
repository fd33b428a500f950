import { isDeepStrictEqual } from 'node:util';

import { isActiveStatus } from '@porchling/functions/domain/itemStatus';

import { buildBrowseFields } from '../../../functions/src/browse/browseFields.js';
import { buildOwnerFields } from '../../../functions/src/items/itemDocuments.js';
import { buildItemSummary } from '../../../functions/src/items/itemSummary.js';

const NO_PICKUP_DETAILS = { pickupSpot: null, pickupNote: null, pickupTime: null };
const OPEN_RESERVATION = { closed: false, handedOverAt: null };

function hasFields(document, expectedFields) {
  return Object.entries(expectedFields).every(([name, value]) =>
    isDeepStrictEqual(document?.[name], value),
  );
}

function canUsersInteract([firstId, secondId], { users, blocks }) {
  return (
    [firstId, secondId].every((id) => users.getById(id)?.status === 'active') &&
    !blocks.getById(`${firstId}_${secondId}`) &&
    !blocks.getById(`${secondId}_${firstId}`)
  );
}

function hasCurrentItemSummary(document, { items }) {
  const item = items.getById(document.itemId);
  return hasFields(document, item ? buildItemSummary(item) : { itemPhotoUrl: null });
}

export const GIVEAWAY_INVARIANTS = {
  items: {
    'has at most one chosen request': ({ id }, { requests }) =>
      requests.findAll({ itemId: id, status: 'chosen' }).length <= 1,

    'has at most one open reservation': ({ id }, { threads }) =>
      threads.findAll({ itemId: id, ...OPEN_RESERVATION }).length <= 1,

    'is in Browse exactly while it is available and its owner is active': (item, { users }) =>
      Boolean(item.tileId) ===
      (item.status === 'available' && users.getById(item.ownerId)?.status === 'active'),

    'has hiddenAt if hidden, and not if active': ({ status, hiddenAt }) =>
      hiddenAt ? !isActiveStatus(status) : status !== 'hidden',

    'counts its pending requests': ({ id, pendingRequestCount }, { requests }) =>
      pendingRequestCount === requests.findAll({ itemId: id, status: 'pending' }).length,

    'links to a thread and a chosen request exactly if reserved or given': (item, state) => {
      const { id: itemId, status, recipientId, threadId } = item;
      if (status !== 'reserved' && status !== 'given') return !recipientId && !threadId;
      const request = state.requests.getById(`${itemId}_${recipientId}`);
      const isRecipientDeleted = !state.users.getById(recipientId);
      const threadFields = status === 'given' ? { handedOverAt: item.givenAt } : OPEN_RESERVATION;
      return (
        (isRecipientDeleted || hasFields(request, { status: 'chosen', threadId })) &&
        hasFields(state.threads.getById(threadId), { itemId, recipientId, ...threadFields })
      );
    },

    'has current browse fields': (item) => hasFields(item, buildBrowseFields(item)),

    "copies its owner's profile while active": (item, { users }) => {
      const owner = users.getById(item.ownerId);
      return !owner || !isActiveStatus(item.status) || hasFields(item, buildOwnerFields(owner));
    },
  },

  requests: {
    'is pending only for an available item, between active, unblocked users': (request, state) =>
      request.status !== 'pending' ||
      (state.items.getById(request.itemId)?.status === 'available' &&
        canUsersInteract([request.ownerId, request.requesterId], state)),

    'is chosen only with an open or handed-over thread': ({ id, status, threadId }, state) => {
      const thread = state.threads.getById(threadId);
      if (status !== 'chosen') return true;
      return thread?.requestId === id && (!thread.closed || Boolean(thread.handedOverAt));
    },

    'has a closeReason exactly if declined or cancelled': ({ status, closeReason }) =>
      Boolean(closeReason) === ['declined', 'cancelled'].includes(status),

    "copies its item's title and photo": hasCurrentItemSummary,
  },

  threads: {
    'has no pickup details once closed': (thread) =>
      !thread.closed || hasFields(thread, NO_PICKUP_DETAILS),

    'has no pickup details once both users have confirmed': (thread) =>
      !(thread.handedOverAt && thread.receivedAt) || hasFields(thread, NO_PICKUP_DETAILS),

    'is open only between active, unblocked users': ({ closed, participantIds }, state) =>
      closed || canUsersInteract(participantIds, state),

    'is open only while its item links to it': ({ id, closed, itemId }, { items }) =>
      closed || items.getById(itemId)?.threadId === id,

    "copies its item's title and photo": hasCurrentItemSummary,
  },
};
