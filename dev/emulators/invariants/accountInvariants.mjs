import { parsePhotoId, VARIANT_NAMES } from '../../../functions/src/media/photoDocuments.js';

/** Returns the invariant that each non-null id in `fieldNames` belongs to an existing user. */
function requireExistingUsers(...fieldNames) {
  return {
    'belongs to no deleted user': (document, { users }) =>
      fieldNames.flatMap((name) => document[name]).every((id) => id === null || users.getById(id)),
  };
}

function isNameConsistent({ users }, userId, firstName) {
  return Boolean(firstName) === Boolean(users.getById(userId));
}

function listVariantIds(photoUrls) {
  return photoUrls.flatMap((url) => VARIANT_NAMES.map((name) => `${parsePhotoId(url)}_${name}`));
}

export const ACCOUNT_INVARIANTS = {
  alerts: requireExistingUsers('userId'),
  deviceTokens: requireExistingUsers('userId'),
  messages: requireExistingUsers('senderId'),

  blocks: {
    ...requireExistingUsers('blockerId', 'blockedId'),
    'is in both block lists': ({ blockerId, blockedId }, { blockLists }) =>
      blockLists.getById(blockerId)?.userIds.includes(blockedId) &&
      blockLists.getById(blockedId)?.userIds.includes(blockerId),
  },

  blockLists: {
    ...requireExistingUsers('id'),
    'has a block for each entry': ({ id, userIds }, { blocks }) =>
      userIds.every(
        (otherId) => blocks.getById(`${id}_${otherId}`) || blocks.getById(`${otherId}_${id}`),
      ),
  },

  items: {
    ...requireExistingUsers('ownerId'),
    'has permanent photos that are hidden with it': (item, { media }) =>
      listVariantIds(item.photoUrls).every((variantId) => {
        const variant = media.getById(variantId);
        const isPermanent = variant?.itemId === item.id && variant.expiresAt === null;
        return isPermanent && variant.isHidden === Boolean(item.hiddenAt);
      }),
  },

  media: {
    ...requireExistingUsers('ownerId'),
    'expires unless an item or an open report uses it': (variant, { items, reports }) => {
      if (variant.expiresAt) return true;
      const photoUrls = variant.itemId
        ? (items.getById(variant.itemId)?.photoUrls ?? [])
        : reports.findAll({ status: 'open' }).flatMap(({ content }) => content.photoUrls);
      return listVariantIds(photoUrls).includes(variant.id);
    },
  },

  shareLinks: {
    'is the slug of its item': ({ id, itemId }, { items }) =>
      items.getById(itemId)?.shareSlug === id,
  },

  journeys: {
    ...requireExistingUsers('userIds', 'creditedUserIds'),
    'names exactly the users that exist': ({ steps }, state) =>
      steps.every(({ userId, firstName }) => isNameConsistent(state, userId, firstName)),
  },

  receivedItems: {
    ...requireExistingUsers('parentId'),
    'names exactly the users that exist': ({ giverId, giverFirstName }, state) =>
      isNameConsistent(state, giverId, giverFirstName),
  },

  requests: {
    ...requireExistingUsers('requesterId'),
    'names exactly the users that exist': ({ ownerId, ownerFirstName }, state) =>
      isNameConsistent(state, ownerId, ownerFirstName),
  },

  threads: {
    'names exactly the users that exist': (thread, state) =>
      isNameConsistent(state, thread.giverId, thread.giver.firstName) &&
      isNameConsistent(state, thread.recipientId, thread.recipient.firstName),
    'previews only a stored message': ({ id, lastMessage }, { messages }) =>
      !lastMessage || messages.findAll({ id: lastMessage.id, parentId: id }).length === 1,
  },
};
