import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { TEXT_LIMITS } from '../../functions/src/domain/limits.js';
import { createGuest, createThread, createUser } from './rulesEnvironment.js';

const MESSAGE_ID = 'message-1';
const MAX_MESSAGE_LENGTH = TEXT_LIMITS.message.max;

const NON_PARTICIPANTS = [
  ['guest', createGuest],
  ['third member', createUser],
  ['moderator', () => createUser({ role: 'moderator' })],
];

function getMessageRef(client, threadId, messageId = MESSAGE_ID) {
  return doc(client.db, 'threads', threadId, 'messages', messageId);
}

function sendMessage(sender, threadId, { messageId, ...overrides } = {}) {
  return setDoc(getMessageRef(sender, threadId, messageId), {
    threadId,
    senderId: sender.id,
    text: 'It is on the porch.',
    sentAt: serverTimestamp(),
    ...overrides,
  });
}

function listThreads(client, participantId, constraint = orderBy('updatedAt', 'desc')) {
  const participantFilter = where('participantIds', 'array-contains', participantId);
  return getDocs(query(collection(client.db, 'threads'), participantFilter, constraint));
}

function listMessages(client, threadId) {
  return getDocs(query(collection(client.db, 'threads', threadId, 'messages'), orderBy('sentAt')));
}

describe('threads', () => {
  test.each(['giver', 'recipient'])('the %s can get and list the thread', async (role) => {
    const { threadId, [role]: participant } = await createThread();

    await assertSucceeds(getDoc(doc(participant.db, 'threads', threadId)));
    expect((await listThreads(participant, participant.id)).size).toBe(1);
  });

  test('a participant can list threads by pickup time', async () => {
    const { giver } = await createThread();

    const threads = await listThreads(
      giver,
      giver.id,
      where('pickupTime.startsAt', '>', new Date(0)),
    );

    expect(threads.size).toBe(1);
  });

  test.each(NON_PARTICIPANTS)('a %s cannot get or list the thread', async (_, createClient) => {
    const [{ threadId, giver }, client] = await Promise.all([createThread(), createClient()]);

    await assertFails(getDoc(doc(client.db, 'threads', threadId)));
    await assertFails(listThreads(client, giver.id));
  });

  test('a participant cannot list threads without the participant filter', async () => {
    const { giver } = await createThread();

    await assertFails(getDocs(collection(giver.db, 'threads')));
  });

  test('a participant cannot create, update or delete a thread', async () => {
    const { threadId, giver } = await createThread({ closed: true });

    await assertFails(setDoc(doc(giver.db, 'threads/new'), { participantIds: [giver.id] }));
    await assertFails(updateDoc(doc(giver.db, 'threads', threadId), { closed: false }));
    await assertFails(deleteDoc(doc(giver.db, 'threads', threadId)));
  });
});

describe('message reads', () => {
  test("a participant can get and list the other participant's message", async () => {
    const { threadId, giver, recipient } = await createThread();
    await sendMessage(giver, threadId);

    await assertSucceeds(getDoc(getMessageRef(recipient, threadId)));
    expect((await listMessages(recipient, threadId)).size).toBe(1);
  });

  test('a suspended participant can list the messages of a closed thread', async () => {
    const { threadId, giver } = await createThread({ giverStatus: 'suspended', closed: true });

    await assertSucceeds(listMessages(giver, threadId));
  });

  test.each(NON_PARTICIPANTS)('a %s cannot get or list messages', async (_, createClient) => {
    const [{ threadId, giver }, client] = await Promise.all([createThread(), createClient()]);
    await sendMessage(giver, threadId);

    await assertFails(getDoc(getMessageRef(client, threadId)));
    await assertFails(listMessages(client, threadId));
  });

  test('a collection group query on messages is denied', async () => {
    const { giver } = await createThread();

    await assertFails(getDocs(collectionGroup(giver.db, 'messages')));
  });
});

describe('message writes', () => {
  test.each(['giver', 'recipient'])('the %s can send a message', async (role) => {
    const { threadId, [role]: participant } = await createThread();

    await assertSucceeds(sendMessage(participant, threadId));
  });

  test.each([
    ['one emoji', '👍'],
    ['several lines', 'Hi!\n\nSee you at 5.'],
    ['the maximum length in ASCII', 'a'.repeat(MAX_MESSAGE_LENGTH)],
    ['the maximum length in multibyte characters', '好'.repeat(MAX_MESSAGE_LENGTH)],
    ['the maximum length in surrogate pairs', '🧸'.repeat(MAX_MESSAGE_LENGTH / 2)],
  ])('text of %s is allowed', async (_, text) => {
    const { threadId, giver } = await createThread();

    await assertSucceeds(sendMessage(giver, threadId, { text }));
  });

  test.each([
    ['empty text', { text: '' }],
    ['only ASCII whitespace', { text: ' \n\t\r ' }],
    ['only Unicode whitespace', { text: '\u00a0\u200b\u3000\ufeff' }],
    ['text over the maximum length', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['surrogate pairs over the maximum length', { text: '🧸'.repeat(MAX_MESSAGE_LENGTH / 2 + 1) }],
    ['non-string text', { text: ['Hello'] }],
    ['a client timestamp', { sentAt: new Date(1000) }],
    ['a different threadId', { threadId: 'other-thread' }],
    ['an extra field', { system: true }],
    ['an id that documentIdSchema rejects', { messageId: 'message 1' }],
  ])('a message with %s is denied', async (_, overrides) => {
    const { threadId, giver } = await createThread();

    await assertFails(sendMessage(giver, threadId, overrides));
  });

  test('a message with a missing field is denied', async () => {
    const { threadId, giver } = await createThread();

    await assertFails(
      setDoc(getMessageRef(giver, threadId), { threadId, senderId: giver.id, text: 'Hi' }),
    );
  });

  test('a forged senderId is denied', async () => {
    const { threadId, giver, recipient } = await createThread();

    await assertFails(sendMessage(giver, threadId, { senderId: recipient.id }));
  });

  test('a message to a closed thread is denied', async () => {
    const { threadId, giver } = await createThread({ closed: true });

    await assertFails(sendMessage(giver, threadId));
  });

  test('a message to an unknown thread is denied', async () => {
    await assertFails(sendMessage(await createUser(), 'unknown-thread'));
  });

  test.each(NON_PARTICIPANTS)('a %s cannot send a message', async (_, createClient) => {
    const [{ threadId, giver }, client] = await Promise.all([createThread(), createClient()]);

    await assertFails(sendMessage(client, threadId, { senderId: client.id ?? giver.id }));
  });

  test.each(['suspended', 'deleting', 'deleted'])(
    'a participant with status %s cannot send a message',
    async (giverStatus) => {
      const { threadId, giver } = await createThread({ giverStatus });

      await assertFails(sendMessage(giver, threadId));
    },
  );

  test('the sender cannot overwrite or delete a message', async () => {
    const { threadId, giver } = await createThread();
    await sendMessage(giver, threadId);

    await assertFails(sendMessage(giver, threadId, { text: 'Edited' }));
    await assertFails(deleteDoc(getMessageRef(giver, threadId)));
  });
});
