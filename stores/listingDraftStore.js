import { createAccountStore } from './sessionStore';

/**
 * `drafts` holds each changed draft by key. `pickerRouteParams` holds the Give route's params while
 * the camera or library is open, and is otherwise null.
 */
const useListingDraftStore = createAccountStore('listingDrafts', {
  drafts: {},
  pickerRouteParams: null,
});

/** Returns the key of the draft that the Give route's params select. */
export function getDraftKey({ editItemId, previousItemId }) {
  if (editItemId) return `edit.${editItemId}`;
  return previousItemId ? `passOn.${previousItemId}` : 'new';
}

export function useSavedDraft(draftKey) {
  return useListingDraftStore((state) => state.drafts[draftKey]);
}

export function getSavedDraft(draftKey) {
  return useListingDraftStore.getState().drafts[draftKey];
}

export function saveDraft(draftKey, draft) {
  useListingDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}

export function deleteDraft(draftKey) {
  saveDraft(draftKey, undefined);
}

export function getPickerRouteParams() {
  return useListingDraftStore.getState().pickerRouteParams;
}

export function setPickerRouteParams(pickerRouteParams) {
  useListingDraftStore.setState({ pickerRouteParams });
}
