import { SECOND_MS } from '../../functions/src/domain/durations.js';
import { recordMessage } from '../../functions/src/threads/recordMessage.js';
import { getThread } from '../support/giveawayState.js';
import { backend, createReservation, db } from '../support/serverBackend.js';

/** Creates a reservation in which the recipient sends messages and the giver receives pushes. */
async function createChat() {
  const { giver, recipient, threadId } = await createReservation();
  const token = `token-${giver.id}`;
  await giver.callFunction('registerDeviceToken', { token, platform: 'android' });
  const startTime = Date.now();
  return {
    giver,
    recipient,
    threadId,
    storeMessage: (messageId, offsetMs = 0) =>
      db.doc(`threads/${threadId}/messages/${messageId}`).set({
        threadId,
        senderId: recipient.id,
        text: 'See you soon',
        sentAt: new Date(startTime + offsetMs),
      }),
    deliverEvent: (messageId) => recordMessage(backend.createContext(), { threadId, messageId }),
    listPushes: () => backend.sentPushes.filter((push) => push.token === token),
  };
}

test('a message becomes the preview of its thread', async () => {
  const { recipient, threadId, storeMessage, deliverEvent } = await createChat();
  await storeMessage('first');

  await deliverEvent('first');

  expect(await getThread(threadId)).toMatchObject({
    lastMessage: { id: 'first', text: 'See you soon', senderId: recipient.id },
    updatedBy: recipient.id,
  });
});

test('a repeated event sends one push', async () => {
  const { threadId, storeMessage, deliverEvent, listPushes } = await createChat();
  await storeMessage('first');

  await deliverEvent('first');
  await deliverEvent('first');

  expect(listPushes()).toMatchObject([{ data: { type: 'message', threadId } }]);
});

test('a late event does not replace a newer preview', async () => {
  const { threadId, storeMessage, deliverEvent } = await createChat();
  await storeMessage('older');
  await storeMessage('newer', SECOND_MS);

  await deliverEvent('newer');
  await deliverEvent('older');

  expect((await getThread(threadId)).lastMessage.id).toBe('newer');
});

test('a late event does not replace the updatedBy of a later action', async () => {
  const { giver, threadId, storeMessage, deliverEvent } = await createChat();
  await storeMessage('first', -SECOND_MS);
  await giver.callFunction('sharePickupSpot', { threadId, address: '12 Elm St' });

  await deliverEvent('first');

  expect((await getThread(threadId)).updatedBy).toBe(giver.id);
});

test('an event for a closed thread sends no push', async () => {
  const { giver, threadId, storeMessage, deliverEvent, listPushes } = await createChat();
  await storeMessage('first');
  await giver.callFunction('cancelReservation', { threadId });

  await deliverEvent('first');

  expect(listPushes()).toEqual([]);
});

test('an event for a deleted message has no effect', async () => {
  const { threadId, deliverEvent } = await createChat();

  await deliverEvent('deleted');

  expect((await getThread(threadId)).lastMessage).toBeNull();
});

test('an event for a deleted thread does not recreate it', async () => {
  const { threadId, storeMessage, deliverEvent } = await createChat();
  await storeMessage('first');
  await db.doc(`threads/${threadId}`).delete();

  await deliverEvent('first');

  expect(await getThread(threadId)).toBeNull();
});
