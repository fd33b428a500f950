import { buildProfile } from '../../dev/emulators/scenarios.mjs';
import { DAY_MS } from '../../functions/src/domain/durations.js';
import { isTransitionAllowed } from '../../functions/src/domain/itemStatus.js';
import { isRenewalDue } from '../../functions/src/domain/renewal.js';

export const FIRST_NAMES = ['Maya', 'Jordan', 'Ana', 'Sam'];

const SEARCH_AREA = { lat: 45.46, lng: -122.65, radiusMi: 5, locationName: 'Sellwood' };

const hasStatus = (expectedStatus) => (document) => document.status === expectedStatus;
const isOpenThread = ({ closed, handedOverAt, receivedAt }) =>
  !closed && !(handedOverAt && receivedAt);
const isReservation = ({ closed, handedOverAt }) => !closed && !handedOverAt;
const hasNoSuccessor = ({ successorItemId }) => !successorItemId;
const isMember = ({ role }) => role === 'member';

const buildItemCall = ({ id, ownerId }) => [ownerId, { itemId: id }];
const buildGiverCall = ({ id, giverId }) => [giverId, { threadId: id, address: '12 Elm St' }];
const buildTokenCall = ({ id }, step) => [id, { token: step.select(['a', 'b']), platform: 'ios' }];

/**
 * The commands that call the function of the same name. A command acts on one document of
 * `collectionId` that satisfies `isApplicable(document, step)`, and `buildCall(document, step)`
 * returns `[callerId, payload]`. The weights favor the calls that advance a journey.
 */
export const CALLABLE_COMMANDS = {
  createItem: {
    weight: 5,
    collectionId: 'users',
    buildCall: async ({ id }, step) => [id, await step.buildListing(id)],
  },
  updateItem: {
    weight: 2,
    collectionId: 'items',
    isApplicable: hasStatus('available'),
    buildCall: async ({ id, ownerId }, step) => [
      ownerId,
      await step.buildListing(ownerId, { itemId: id }),
    ],
  },
  withdrawItem: {
    weight: 2,
    collectionId: 'items',
    isApplicable: ({ status }) => isTransitionAllowed(status, 'withdraw'),
    buildCall: buildItemCall,
  },
  relistItem: {
    weight: 4,
    collectionId: 'items',
    isApplicable: hasStatus('withdrawn'),
    buildCall: buildItemCall,
  },
  renewItem: {
    weight: 2,
    collectionId: 'items',
    isApplicable: ({ status, listedAt }, { now }) =>
      isRenewalDue({ status, listedAt: listedAt.toMillis() }, now),
    buildCall: buildItemCall,
  },
  createShareLink: { weight: 1, collectionId: 'items', buildCall: buildItemCall },
  createRequest: {
    weight: 22,
    collectionId: 'items',
    isApplicable: hasStatus('available'),
    buildCall: ({ id, ownerId }, step) => [
      step.selectOtherUserId(ownerId),
      { itemId: id, note: 'We would love it.' },
    ],
  },
  cancelRequest: {
    weight: 2,
    collectionId: 'requests',
    isApplicable: hasStatus('pending'),
    buildCall: ({ id, requesterId }) => [requesterId, { requestId: id }],
  },
  chooseRecipient: {
    weight: 18,
    collectionId: 'requests',
    isApplicable: hasStatus('pending'),
    buildCall: ({ id, ownerId }) => [ownerId, { requestId: id }],
  },
  sharePickupSpot: {
    weight: 5,
    collectionId: 'threads',
    isApplicable: isOpenThread,
    buildCall: buildGiverCall,
  },
  removePickupSpot: { weight: 1, collectionId: 'threads', buildCall: buildGiverCall },
  proposePickupTime: {
    weight: 3,
    collectionId: 'threads',
    isApplicable: isOpenThread,
    buildCall: ({ id, participantIds }, step) => [
      step.select(participantIds),
      { threadId: id, startsAt: step.now.getTime() + 30 * DAY_MS },
    ],
  },
  acceptPickupTime: {
    weight: 4,
    collectionId: 'threads',
    isApplicable: ({ pickupTime }) => pickupTime?.isAccepted === false,
    buildCall: ({ id, participantIds, pickupTime }) => [
      participantIds.find((userId) => userId !== pickupTime?.proposedBy),
      { threadId: id, startsAt: pickupTime?.startsAt.toMillis() ?? 0 },
    ],
  },
  cancelReservation: {
    weight: 4,
    collectionId: 'threads',
    isApplicable: isReservation,
    buildCall: ({ id, participantIds }, step) => [step.select(participantIds), { threadId: id }],
  },
  markItemHandedOver: {
    weight: 14,
    collectionId: 'threads',
    isApplicable: isReservation,
    buildCall: buildGiverCall,
  },
  confirmItemReceived: {
    weight: 3,
    collectionId: 'threads',
    isApplicable: isOpenThread,
    buildCall: ({ id, recipientId }) => [recipientId, { threadId: id }],
  },
  preparePassOn: {
    weight: 6,
    collectionId: 'receivedItems',
    isApplicable: hasNoSuccessor,
    buildCall: ({ id, parentId }) => [parentId, { previousItemId: id }],
  },
  passOnItem: {
    weight: 16,
    collectionId: 'receivedItems',
    isApplicable: hasNoSuccessor,
    async buildCall({ id, parentId, copiedPhotoUrls }, step) {
      const usesCopies = copiedPhotoUrls?.length > 0 && step.select([true, false]);
      const fields = { previousItemId: id, ...(usesCopies && { photoUrls: copiedPhotoUrls }) };
      return [parentId, await step.buildListing(parentId, fields)];
    },
  },
  saveProfile: {
    weight: 3,
    collectionId: 'users',
    buildCall: ({ id }, step) => [
      id,
      buildProfile({ firstName: step.select(FIRST_NAMES), lat: step.select([45.46, 45.5, 47.6]) }),
    ],
  },
  deleteAccount: {
    weight: 1,
    collectionId: 'users',
    isApplicable: isMember,
    buildCall: ({ id }) => [id, {}],
  },
  blockUser: {
    weight: 2,
    collectionId: 'users',
    buildCall: ({ id }, step) => [id, { userId: step.selectOtherUserId(id) }],
  },
  unblockUser: {
    weight: 4,
    collectionId: 'blocks',
    buildCall: ({ blockerId, blockedId }) => [blockerId, { userId: blockedId }],
  },
  moderateReport: {
    weight: 2,
    collectionId: 'reports',
    buildCall: ({ id }, step) => [
      step.moderatorId,
      { reportId: id, action: step.select(['hide', 'unhide', 'suspend', 'unsuspend', 'dismiss']) },
    ],
  },
  createAlert: { weight: 1, collectionId: 'users', buildCall: ({ id }) => [id, SEARCH_AREA] },
  deleteAlert: {
    weight: 1,
    collectionId: 'alerts',
    buildCall: ({ id, userId }) => [userId, { alertId: id }],
  },
  registerDeviceToken: { weight: 1, collectionId: 'users', buildCall: buildTokenCall },
  unregisterDeviceToken: { weight: 1, collectionId: 'users', buildCall: buildTokenCall },
};

function createReportCommand(targetType, authorField) {
  return {
    weight: 1,
    collectionId: `${targetType}s`,
    runOnTarget: (target, step) =>
      step.fileReport(step.selectOtherUserId(target[authorField]), {
        targetType,
        targetId: target.id,
        threadId: targetType === 'message' ? target.threadId : null,
        shouldBlock: step.select([true, false, false]),
      }),
  };
}

function createModerationCommand(targetType, action, options) {
  return {
    ...options,
    collectionId: `${targetType}s`,
    async runOnTarget({ id: targetId }, step) {
      const { reportId } = await step.fileReport(step.moderatorId, { targetType, targetId });
      await step.callFunction(step.moderatorId, 'moderateReport', { reportId, action });
    },
  };
}

/** Like `CALLABLE_COMMANDS`, with `runOnTarget(document, step)` in place of `buildCall`. */
export const COMPOUND_COMMANDS = {
  signIn: {
    weight: 3,
    collectionId: 'users',
    runOnTarget: (_user, step) => step.signIn(step.select(FIRST_NAMES)),
  },
  sendMessage: {
    weight: 2,
    collectionId: 'threads',
    isApplicable: isOpenThread,
    runOnTarget: (thread, step) => step.sendMessage(thread, step.select(thread.participantIds)),
  },
  reportItem: createReportCommand('item', 'ownerId'),
  reportUser: createReportCommand('user', 'id'),
  reportMessage: createReportCommand('message', 'senderId'),
  hideItem: createModerationCommand('item', 'hide', { weight: 2 }),
  unhideItem: createModerationCommand('item', 'unhide', {
    weight: 4,
    isApplicable: ({ hiddenAt }) => hiddenAt,
  }),
  suspendUser: createModerationCommand('user', 'suspend', { weight: 1, isApplicable: isMember }),
  unsuspendUser: createModerationCommand('user', 'unsuspend', {
    weight: 6,
    isApplicable: hasStatus('suspended'),
  }),
};
