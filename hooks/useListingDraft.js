import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { requestConfirmation } from '../stores/dialogStore';
import {
  deleteDraft,
  getDraftKey,
  getSavedDraft,
  saveDraft,
  useSavedDraft,
} from '../stores/listingDraftStore';
import { createDraft, createDraftFromListing, resolveDraft } from '../utils/listingDraft';
import { useCallableQuery } from './useCallable';
import { useDeleteUpload } from './usePhotoUploads';

const DISCARD_DIALOG = { cancelLabel: 'Keep editing', icon: 'trash-outline', isDestructive: true };

const DISCARD_DRAFT_DIALOG = {
  ...DISCARD_DIALOG,
  title: 'Discard this draft?',
  message: 'The photos and details that you added will be removed.',
  confirmLabel: 'Yes, discard it',
};

const DISCARD_CHANGES_DIALOG = {
  ...DISCARD_DIALOG,
  title: 'Discard your changes?',
  message: 'Your listing will stay as it was.',
  confirmLabel: 'Discard changes',
};

/** Queries `{ listing }`, the values for passing a received item on. Disabled without the id. */
export function usePassOnListing(previousItemId) {
  return useCallableQuery(
    'preparePassOn',
    { previousItemId },
    // The photo copies in a result belong to one listing, so it is not reused by a later visit.
    { enabled: Boolean(previousItemId), staleTime: Infinity, gcTime: 0 },
  );
}

/**
 * Returns the draft that the Give route's `params` select, with the fields of `resolveDraft`. It
 * starts from `sourceListing`, if any, and is saved on the device from its first change.
 * Leaving a changed edit asks for confirmation; other drafts are kept for the next visit.
 */
export function useListingDraft(params, sourceListing) {
  const navigation = useNavigation();
  const deleteUpload = useDeleteUpload();
  const draftKey = getDraftKey(params);
  const [initialDraft] = useState(() =>
    sourceListing
      ? createDraftFromListing(params.editItemId ?? randomUUID(), sourceListing)
      : createDraft(randomUUID(), params.defaults),
  );
  const savedDraft = useSavedDraft(draftKey);
  const draft = savedDraft ?? initialDraft;
  const resolvedDraft = useMemo(() => resolveDraft(draft), [draft]);

  /** Saves `applyChange(draft, ...changeArguments)`, for a function of utils/listingDraft.js. */
  function changeDraft(applyChange, ...changeArguments) {
    saveDraft(draftKey, applyChange(getSavedDraft(draftKey) ?? initialDraft, ...changeArguments));
  }

  async function confirmDiscard(dialog) {
    if (!(await requestConfirmation(dialog))) return false;
    getSavedDraft(draftKey)?.photos.forEach(deleteUpload);
    deleteDraft(draftKey);
    return true;
  }

  async function discardDraft() {
    if (await confirmDiscard(DISCARD_DRAFT_DIALOG)) navigation.goBack();
  }

  usePreventRemove(Boolean(params.editItemId && savedDraft), async ({ data }) => {
    // A save deletes the draft and leaves before this hook renders again.
    const canLeave = !getSavedDraft(draftKey) || (await confirmDiscard(DISCARD_CHANGES_DIALOG));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    ...draft,
    ...resolvedDraft,
    draftKey,
    isSaved: Boolean(savedDraft),
    changeDraft,
    discardDraft,
  };
}
