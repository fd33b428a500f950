import { createMember, db, getDocument, postItem } from './serverBackend.js';

export const getStoredItem = (item) => getDocument(`items/${item.id}`);
export const getRequest = (request) => getDocument(`requests/${request.id}`);
export const getThread = (threadId) => getDocument(`threads/${threadId}`);
export const getUser = (user) => getDocument(`users/${user.id}`);

export function getReceivedItem(user, item) {
  return getDocument(`users/${user.id}/receivedItems/${item.id}`);
}

export async function getStoredJourney(item) {
  return getDocument(`journeys/${(await getStoredItem(item)).journeyId}`);
}

export async function getQuotaUseCount(user, quotaName) {
  return (await getDocument(`rateLimits/${quotaName}_${user.id}`))?.count ?? 0;
}

/** Returns the stored notifications of `user`, only those of `type` if it is given. */
export async function listNotifications(user, type) {
  const collection = db.collection(`users/${user.id}/notifications`);
  const { docs } = await (type ? collection.where('type', '==', type) : collection).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Sets the status alone, which is the state at the start of a suspension or deletion. */
export function setUserStatus(user, status) {
  return db.doc(`users/${user.id}`).update({ status });
}

/** Stores both block lists alone, which is the state at the start of a block. */
export function storeBlockLists(firstUser, secondUser) {
  return Promise.all([
    db.doc(`blockLists/${firstUser.id}`).set({ userIds: [secondUser.id] }),
    db.doc(`blockLists/${secondUser.id}`).set({ userIds: [firstUser.id] }),
  ]);
}

export function setItemHidden(item) {
  return db.doc(`items/${item.id}`).update({ status: 'hidden', hiddenAt: new Date() });
}

export async function createListedItem(listingOverrides) {
  const giver = await createMember();
  return { giver, item: await postItem(giver, listingOverrides) };
}
