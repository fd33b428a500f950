import { readSnapshot } from '../runtime/documents.js';
import { scanPages } from '../runtime/pagination.js';
import { buildUserThreadsQuery } from '../threads/threadDocuments.js';

const LISTING_FIELDS = ['title', 'description', 'category', 'ageRange', 'condition'];

/**
 * By top-level collection, the field that holds the user's id and the allowlist of exported fields.
 * Blocks and reports are selected by their author, so those against the user are never read.
 */
const OWNED_COLLECTIONS = {
  items: {
    ownerField: 'ownerId',
    fields: [
      ...LISTING_FIELDS,
      'photoUrls',
      'safetyAck',
      'status',
      'neighborhoodName',
      'lat',
      'lng',
      'shareSlug',
      'createdAt',
      'listedAt',
      'givenAt',
      'hiddenAt',
    ],
  },
  requests: {
    ownerField: 'requesterId',
    fields: ['itemId', 'itemTitle', 'note', 'availability', 'status', 'createdAt', 'updatedAt'],
  },
  alerts: {
    ownerField: 'userId',
    fields: [
      'query',
      'category',
      'ageRange',
      'locationName',
      'lat',
      'lng',
      'radiusMi',
      'createdAt',
    ],
  },
  blocks: { ownerField: 'blockerId', fields: ['blockedFirstName', 'createdAt'] },
  reports: {
    ownerField: 'reporterId',
    fields: ['targetType', 'reason', 'comment', 'status', 'createdAt'],
  },
  deviceTokens: { ownerField: 'userId', fields: ['token', 'platform', 'updatedAt'] },
};

/** The allowlist of exported fields, by subcollection of `users/{uid}`. */
const USER_SUBCOLLECTIONS = {
  receivedItems: [...LISTING_FIELDS, 'giverFirstName', 'receivedAt'],
  notifications: ['type', 'itemTitle', 'createdAt'],
  readMarkers: ['readAt'],
};

async function readAllResults(query) {
  const documents = [];
  for await (const snapshots of scanPages(query)) documents.push(...snapshots.map(readSnapshot));
  return documents;
}

function projectAuthUser({
  uid,
  email,
  emailVerified,
  displayName,
  photoURL,
  providerData,
  metadata,
}) {
  return { uid, email, emailVerified, displayName, photoURL, providerData, ...metadata.toJSON() };
}

/** Omits the other participant's messages, and the pickup spot unless `userId` shared it. */
async function readOwnThreadData({ db, userId }, thread) {
  const { id, itemTitle, closed, createdAt, handedOverAt, receivedAt } = thread;
  const isGiver = thread.giverId === userId;
  const messages = await readAllResults(
    db
      .collection(`threads/${id}/messages`)
      .where('senderId', '==', userId)
      .select('text', 'sentAt'),
  );
  return {
    id,
    itemTitle,
    role: isGiver ? 'giver' : 'recipient',
    ...(isGiver && { pickupSpot: thread.pickupSpot, pickupNote: thread.pickupNote }),
    pickupTime: thread.pickupTime?.startsAt ?? null,
    closed,
    createdAt,
    handedOverAt,
    receivedAt,
    messages: messages.sort((left, right) => left.sentAt.toMillis() - right.sentAt.toMillis()),
  };
}

async function readThreads(context) {
  const threads = [];
  for (const thread of await readAllResults(buildUserThreadsQuery(context, context.userId))) {
    threads.push(await readOwnThreadData(context, thread));
  }
  return threads;
}

async function readJourneySteps({ db, userId }) {
  const query = db.collection('journeys').where('userIds', 'array-contains', userId);
  return (await readAllResults(query)).flatMap(({ steps }) =>
    steps.filter((step) => step.userId === userId),
  );
}

/**
 * Returns the stored data of `authUser`, whose uid is `context.userId`, without photo bytes or any
 * other user's private data. `profile` is null for an account that has none.
 */
export async function readAccountData(context, authUser) {
  const { db, now, userId } = context;
  const userRef = db.doc(`users/${userId}`);
  const accountData = {
    exportedAt: now,
    account: projectAuthUser(authUser),
    profile: (await userRef.get()).data() ?? null,
    threads: await readThreads(context),
    journeySteps: await readJourneySteps(context),
  };
  for (const [collectionId, { ownerField, fields }] of Object.entries(OWNED_COLLECTIONS)) {
    const query = db.collection(collectionId).where(ownerField, '==', userId);
    accountData[collectionId] = await readAllResults(query.select(...fields));
  }
  for (const [collectionId, fields] of Object.entries(USER_SUBCOLLECTIONS)) {
    const query = userRef.collection(collectionId);
    accountData[collectionId] = await readAllResults(query.select(...fields));
  }
  return accountData;
}
