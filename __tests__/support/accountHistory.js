import { randomUUID } from 'node:crypto';

import { parsePhotoId } from '../../functions/src/media/photoDocuments.js';
import { moderateTarget } from './moderationActions.js';
import {
  createMember,
  fileReport,
  getDocument,
  passOnItem,
  postItem,
  requestItem,
  reserveItem,
} from './serverBackend.js';
import { sendMessage } from './threadActions.js';

/** Creates an item of `user` in each status, and returns the URL of each photo and photo copy. */
async function createGiverHistory({ user, neighbor, privateText }) {
  const items = {};
  for (const status of ['available', 'reserved', 'given', 'withdrawn', 'hidden']) {
    items[status] = await postItem(user);
  }
  await requestItem(neighbor, items.available);
  await user.callFunction('createShareLink', items.available);
  await user.callFunction('withdrawItem', items.withdrawn);
  const { reportId } = await moderateTarget('item', items.hidden, 'hide');

  for (const item of [items.reserved, items.given]) {
    const threadId = await reserveItem({ giver: user, item, recipient: neighbor });
    await user.callFunction('sharePickupSpot', { threadId, address: privateText });
    await sendMessage(user, threadId, privateText);
    if (item === items.given) await user.callFunction('markItemHandedOver', { threadId });
  }
  const passOn = await neighbor.callFunction('preparePassOn', { previousItemId: items.given.id });
  const { content } = await getDocument(`reports/${reportId}`);
  return [...Object.values(items), passOn.listing, content].flatMap(({ photoUrls }) => photoUrls);
}

/** Gives `user` a pending request, a reservation, and a received item that is listed again. */
async function createRecipientHistory({ user, neighbor, privateText: note }) {
  const parties = { giver: neighbor, recipient: user };
  const items = {};
  for (const status of ['available', 'reserved', 'given']) {
    items[status] = await postItem(neighbor);
    // `reserveItem` keeps this pending request, with its note.
    await requestItem(user, items[status], { note });
  }
  await reserveItem({ ...parties, item: items.reserved });
  const threadId = await reserveItem({ ...parties, item: items.given });
  await neighbor.callFunction('markItemHandedOver', { threadId });
  await passOnItem(user, items.given);
}

async function createAccountRecords({ user, neighbor, privateText, token }) {
  const { lat, lng, neighborhoodName: locationName } = user;
  await user.callFunction('registerDeviceToken', { token, platform: 'ios' });
  await user.callFunction('createAlert', { lat, lng, locationName, radiusMi: 5 });

  const { moderator } = await moderateTarget('user', user, 'dismiss');
  const reportId = await fileReport(user, 'user', neighbor, { comment: privateText });
  await moderator.callFunction('moderateReport', { reportId, action: 'dismiss' });
  await user.callFunction('blockUser', { userId: moderator.id });
  await moderator.callFunction('blockUser', { userId: user.id });
}

/**
 * Creates a member with data in every collection. Returns `{ user, personalValues }`: strings that
 * occur only in that member's data, provided that no other member shares a field of `profile`.
 */
export async function createMemberWithHistory(profile) {
  const user = await createMember(profile);
  const neighbor = await createMember();
  const privateText = `Written privately by ${profile.firstName.toUpperCase()}`;
  const fixture = { user, neighbor, privateText, token: randomUUID() };

  const photoUrls = [await user.uploadPhoto(), ...(await createGiverHistory(fixture))];
  await createRecipientHistory(fixture);
  await createAccountRecords(fixture);
  const personalValues = [
    ...Object.values(profile).map(String),
    ...photoUrls.map(parsePhotoId),
    user.email,
    privateText,
    fixture.token,
  ];
  return { user, personalValues };
}
