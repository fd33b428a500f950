import {
  collection,
  doc,
  getDocFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

function getMessageCollection(db, threadId) {
  return collection(db, 'threads', threadId, 'messages');
}

export function buildMessagesQuery({ db, id: threadId }) {
  return query(getMessageCollection(db, threadId), orderBy('sentAt', 'desc'));
}

/** Stores a message once per `id`. The promise stays pending while the device is offline. */
export async function writeMessage(db, { id, threadId, senderId, text }) {
  const messageRef = doc(getMessageCollection(db, threadId), id);
  try {
    await setDoc(messageRef, { threadId, senderId, text, sentAt: serverTimestamp() });
  } catch (error) {
    // Messages are create-only, so the rules also deny the repeat of a write that succeeded.
    const snapshot = await getDocFromServer(messageRef);
    if (!snapshot.exists()) throw error;
  }
}
