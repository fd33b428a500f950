import { createAccountStore } from './sessionStore';

/** Unsent text by key, such as `request.{itemId}` or `message.{threadId}`. */
const useTextDraftStore = createAccountStore('textDrafts', { drafts: {} });

export function getTextDraft(draftKey) {
  return useTextDraftStore.getState().drafts[draftKey] ?? '';
}

export function useTextDraft(draftKey) {
  return useTextDraftStore((state) => state.drafts[draftKey] ?? '');
}

/** Saves `text` under `draftKey`. An empty `text` deletes the draft. */
export function saveTextDraft(draftKey, text) {
  const drafts = { ...useTextDraftStore.getState().drafts, [draftKey]: text };
  if (!text) delete drafts[draftKey];
  useTextDraftStore.setState({ drafts });
}
