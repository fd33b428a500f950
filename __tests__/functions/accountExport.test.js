import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { exportAccount } from '../../functions/src/accountExport/exportAccount.js';
import { readPhotoBytes } from '../../functions/src/media/listingPhotos.js';
import { createMemberWithHistory } from '../support/accountHistory.js';
import { findOccurrences } from '../support/databaseScan.js';
import { createListedItem } from '../support/giveawayState.js';
import { moderateTarget } from '../support/moderationActions.js';
import { registerOutputPaths } from '../support/outputPaths.js';
import {
  backend,
  createAccount,
  createMember,
  createReservation,
  db,
  fileReport,
} from '../support/serverBackend.js';
import { createReservationWithSpot, PICKUP_SPOT, sendMessage } from '../support/threadActions.js';

const createOutputPath = registerOutputPaths();

/** Exports the account of `user`, and returns the parsed `account.json`. */
async function exportUser(user, outputDirectory = createOutputPath()) {
  const authUser = await backend.auth.getUser(user.id);
  await exportAccount(backend.createContext(), { authUser, outputDirectory });
  return JSON.parse(await readFile(path.join(outputDirectory, 'account.json'), 'utf8'));
}

describe("the user's own data", () => {
  test('has the records of every collection', async () => {
    const { user } = await createMemberWithHistory({ firstName: 'Wren' });
    await db.doc(`users/${user.id}/readMarkers/notifications`).set({ readAt: new Date(0) });
    const privateText = 'Written privately by WREN';
    const containRecord = (fields) => expect.arrayContaining([expect.objectContaining(fields)]);

    expect(await exportUser(user)).toMatchObject({
      account: { uid: user.id, email: user.email },
      profile: { firstName: 'Wren', approxLat: user.lat },
      items: containRecord({ status: 'given', title: 'Big cuddly bear' }),
      requests: containRecord({ note: privateText }),
      threads: containRecord({
        pickupSpot: privateText,
        messages: containRecord({ text: privateText }),
      }),
      journeySteps: containRecord({ firstName: 'Wren' }),
      alerts: [{ locationName: user.neighborhoodName }],
      blocks: [{ blockedFirstName: 'Robin' }],
      reports: [{ comment: privateText }],
      deviceTokens: [{ platform: 'ios' }],
      receivedItems: [{ giverFirstName: 'Maya' }],
      notifications: containRecord({ type: 'requestChosen' }),
      readMarkers: [{ readAt: '1970-01-01T00:00:00.000Z' }],
    });
  });

  test('has several pages of messages in time order', async () => {
    const { giver, threadId } = await createReservation();
    const expectedTexts = Array.from({ length: 120 }, (_, index) => `Message ${index}`);
    const batch = db.batch();
    for (const [index, text] of expectedTexts.entries()) {
      const messageRef = db.collection(`threads/${threadId}/messages`).doc();
      batch.create(messageRef, { senderId: giver.id, text, sentAt: new Date(index) });
    }
    await batch.commit();

    const { threads } = await exportUser(giver);

    expect(threads[0].messages.map(({ text }) => text)).toEqual(expectedTexts);
  });

  test('has the large variant of a photo at the path of its URL', async () => {
    const { giver, item } = await createListedItem();
    const [photoUrl] = item.photoUrls;
    const outputDirectory = createOutputPath();

    await exportUser(giver, outputDirectory);

    expect(await readFile(path.join(outputDirectory, `${photoUrl}.jpg`))).toEqual(
      await readPhotoBytes(backend.createContext({ userId: giver.id }), photoUrl),
    );
  });

  test('has no photo that a moderator hid', async () => {
    const { giver, item } = await createListedItem();
    await moderateTarget('item', item, 'hide');
    const outputDirectory = createOutputPath();

    await exportUser(giver, outputDirectory);

    expect(await readdir(path.join(outputDirectory, 'media'))).toHaveLength(0);
  });

  test('has the Auth record of an account without a profile', async () => {
    const account = await createAccount();

    expect(await exportUser(account)).toMatchObject({
      account: { email: account.email },
      profile: null,
    });
  });
});

describe("other users' data", () => {
  test("a recipient's export omits the giver's email, point, pickup spot and messages", async () => {
    const point = { lat: 44.31, lng: -121.57 };
    const { giver, recipient, threadId } = await createReservationWithSpot({ point });
    await db.doc(`users/${recipient.id}`).update({ approxLng: 0 });
    const messageText = 'We are away until Friday';
    const message = await sendMessage(giver, threadId, messageText);
    await fileReport(recipient, 'message', message, { threadId });

    const accountData = await exportUser(recipient);

    const privateValues = [giver.email, point.lng, messageText, ...Object.values(PICKUP_SPOT)];
    expect(accountData.threads).toMatchObject([{ id: threadId, role: 'recipient' }]);
    expect(findOccurrences(accountData, privateValues)).toEqual([]);
  });

  test('being blocked and reported does not change the export', async () => {
    const [user, reporter] = await Promise.all([createMember(), createMember()]);
    const expectedData = { ...(await exportUser(user)), exportedAt: expect.any(String) };

    await fileReport(reporter, 'user', user, { shouldBlock: true });

    expect(await exportUser(user)).toEqual(expectedData);
  });
});

test('an existing output directory is refused', async () => {
  const outputDirectory = createOutputPath();
  await exportUser(await createMember(), outputDirectory);

  await expect(exportUser(await createMember(), outputDirectory)).rejects.toMatchObject({
    code: 'EEXIST',
  });
});
