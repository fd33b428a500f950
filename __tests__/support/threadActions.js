import { recordMessage } from '../../functions/src/threads/recordMessage.js';
import { backend, createReservation, db } from './serverBackend.js';

export const PICKUP_SPOT = { address: '9182 Quillwort Lane', note: 'Behind the zinnia planter' };

export async function createReservationWithSpot(options) {
  const scenario = await createReservation(options);
  const { giver, threadId } = scenario;
  await giver.callFunction('sharePickupSpot', { threadId, ...PICKUP_SPOT });
  return scenario;
}

/** Stores a message, runs its trigger's logic and returns `{ id }`. */
export async function sendMessage(sender, threadId, text) {
  const { id } = await db
    .collection(`threads/${threadId}/messages`)
    .add({ threadId, senderId: sender.id, text, sentAt: new Date() });
  await recordMessage(backend.createContext(), { threadId, messageId: id });
  return { id };
}
