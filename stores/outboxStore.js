import { createAccountStore } from './sessionStore';

/** Messages that the server has not answered. Firestore's own write queue is lost at a restart. */
const useOutboxStore = createAccountStore('outbox', { messages: [] });

export function getOutboxMessages() {
  return useOutboxStore.getState().messages;
}

export function addOutboxMessage(message) {
  useOutboxStore.setState({ messages: [...getOutboxMessages(), message] });
}

export function removeOutboxMessage(messageId) {
  useOutboxStore.setState({ messages: getOutboxMessages().filter(({ id }) => id !== messageId) });
}
