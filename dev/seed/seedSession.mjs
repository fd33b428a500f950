import { addMinutes } from 'date-fns/addMinutes';
import { sub } from 'date-fns/sub';

import { recordMessage } from '../../functions/src/threads/recordMessage.js';

const ACTION_INTERVAL_MINUTES = 2;

/** Returns the actions of `userId`. Each runs the server's logic at the time of `advanceClock()`. */
function createMemberActions(backend, userId, advanceClock) {
  const client = backend.createClient(userId);
  const callFunction = (name, payload) =>
    client.callFunction(name, payload, { now: advanceClock() });

  return {
    id: userId,
    callFunction,

    uploadPhoto: (imageBytes) => client.uploadPhoto(imageBytes, { now: advanceClock() }),

    async requestItem(itemId, note, availability = []) {
      const { requestId } = await callFunction('createRequest', { itemId, note, availability });
      return requestId;
    },

    async chooseRecipient(requestId) {
      const { threadId } = await callFunction('chooseRecipient', { requestId });
      return threadId;
    },

    async passOnItem(previousItemId, itemId) {
      const { listing } = await callFunction('preparePassOn', { previousItemId });
      await callFunction('passOnItem', { ...listing, previousItemId, itemId });
    },

    /** Writes the document that the app writes, and then runs the logic of its trigger. */
    async sendMessage(threadId, text) {
      const sentAt = advanceClock();
      const { id: messageId } = await backend.db
        .collection(`threads/${threadId}/messages`)
        .add({ threadId, senderId: userId, text, sentAt });
      await recordMessage(backend.createContext({ now: sentAt }), { threadId, messageId });
      return messageId;
    },

    /** `markerId` is a thread id or "notifications". */
    async writeReadMarker(markerId) {
      await backend.db
        .doc(`users/${userId}/readMarkers/${markerId}`)
        .set({ readAt: advanceClock() });
    },
  };
}

/**
 * Returns `{ now, setTimeAgo, maya, jordan, ... }`: the actions of each of `members`, by lowercase
 * first name, on one clock. `setTimeAgo(duration)` sets the clock to a date-fns duration before
 * `now`, and each action advances it.
 */
export function createSeedSession({ backend, members, now }) {
  let clockTime = now;

  function advanceClock() {
    clockTime = addMinutes(clockTime, ACTION_INTERVAL_MINUTES);
    return clockTime;
  }

  function setTimeAgo(duration) {
    clockTime = sub(now, duration);
  }

  const actionEntries = members.map(({ id, firstName }) => [
    firstName.toLowerCase(),
    createMemberActions(backend, id, advanceClock),
  ]);
  return { now, setTimeAgo, ...Object.fromEntries(actionEntries) };
}
