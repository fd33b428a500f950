import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { buildMessagesQuery, writeMessage } from '../services/messages';
import { addOutboxMessage, getOutboxMessages, removeOutboxMessage } from '../stores/outboxStore';
import { getTextDraft, saveTextDraft, useTextDraft } from '../stores/textDraftStore';
import { useLiveList } from './useLiveData';
import { useUserId } from './useSession';

function getDraftKey(threadId) {
  return `message.${threadId}`;
}

function appendToDraft({ threadId, text }) {
  const draftKey = getDraftKey(threadId);
  saveTextDraft(draftKey, [getTextDraft(draftKey), text].filter(Boolean).join('\n'));
}

/** Returns a stable `deliverMessage(message)`. A refused message returns to its thread's draft. */
function useDeliverMessage() {
  const { db } = useAdapters().firebase;
  return useMutation({
    mutationFn: (message) => writeMessage(db, message),
    onError: (error, message) => appendToDraft(message),
    onSettled: (result, error, message) => removeOutboxMessage(message.id),
  }).mutate;
}

/** The messages of a thread, newest first. An unconfirmed one has `hasPendingWrites`. */
export function useMessages(threadId) {
  return useLiveList('messages', buildMessagesQuery, { id: threadId });
}

/** `takeText()` clears the draft and returns its text, so a second call returns "". */
export function useMessageDraft(threadId) {
  const draftKey = getDraftKey(threadId);

  function takeText() {
    const text = getTextDraft(draftKey);
    saveTextDraft(draftKey, '');
    return text;
  }

  return {
    text: useTextDraft(draftKey),
    setText: (text) => saveTextDraft(draftKey, text),
    takeText,
  };
}

/** Returns `sendMessage(text)`, which does not wait for the server. */
export function useSendMessage(threadId) {
  const senderId = useUserId();
  const deliverMessage = useDeliverMessage();

  return function sendMessage(text) {
    const message = { id: randomUUID(), threadId, senderId, text };
    addOutboxMessage(message);
    deliverMessage(message);
  };
}

/** Sends the messages that were unconfirmed when the app last ended. */
export function useOutboxRecovery() {
  const deliverMessage = useDeliverMessage();
  useEffect(() => {
    for (const message of getOutboxMessages()) deliverMessage(message);
  }, [deliverMessage]);
}
