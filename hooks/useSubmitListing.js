import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useAdapters } from '../contexts/AdaptersContext';
import { postListing, updateListing } from '../services/listings';
import { deleteDraft } from '../stores/listingDraftStore';
import { getErrorCode } from '../utils/errors';
import { setSubmissionError } from '../utils/formErrors';
import { resetUploads } from '../utils/listingDraft';
import { showErrorToast, showToast } from '../utils/toasts';
import { invalidateCallableQueries } from './useCallable';
import { ITEM_QUERIES, useUpdateCachedItem } from './useItems';

/**
 * Returns `{ submitForm(), isPending }`. A submission validates `form`, waits for the uploads, saves
 * the listing and leaves the screen. Leaving during the uploads cancels it and keeps the draft.
 */
export function useSubmitListing({ params, draft, form, waitForPhotoUrls }) {
  const { editItemId, previousItemId } = params;
  const { functions } = useAdapters().firebase;
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const updateCachedItem = useUpdateCachedItem();
  const mutationKey = ['submitListing', useRoute().key];

  /** Resolves to the saved listing, or to null if an upload failed or the user left. */
  async function saveListing(details) {
    const photoUrls = await waitForPhotoUrls();
    if (!photoUrls || !navigation.isFocused()) return null;
    const listing = { ...details, itemId: draft.itemId, photoUrls, previousItemId };
    await (editItemId ? updateListing : postListing)(functions, listing);
    return listing;
  }

  /** The server deletes unused uploads after a week, and a draft can be older than that. */
  async function saveWithUnexpiredPhotos(details) {
    try {
      return await saveListing(details);
    } catch (error) {
      if (getErrorCode(error) !== 'photo-not-found') throw error;
      draft.changeDraft(resetUploads);
      return saveListing(details);
    }
  }

  function finishSubmission(listing) {
    if (!listing) {
      const message = editItemId ? 'Changes not saved' : 'Not posted yet. Your draft is saved.';
      showToast(message, 'info');
      return;
    }
    deleteDraft(draft.draftKey);
    if (editItemId) {
      updateCachedItem(
        ({ item }) => item.id === editItemId,
        ({ item }) => ({ item: { ...item, ...listing } }),
      );
      showToast('Changes saved');
      if (navigation.isFocused()) navigation.goBack();
    } else if (navigation.isFocused()) {
      navigation.replace('Posted', { listing });
    } else {
      showToast(`${listing.title} is posted`);
    }
  }

  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: saveWithUnexpiredPhotos,
    meta: { hasInlineError: true },
    onSuccess: finishSubmission,
    onError: (error) =>
      navigation.isFocused() ? setSubmissionError(form, error) : showErrorToast(error),
    onSettled: () => invalidateCallableQueries(queryClient, ITEM_QUERIES),
  });

  const submitForm = form.handleSubmit((details) => {
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    Keyboard.dismiss();
    mutate(details);
  });

  return { submitForm, isPending };
}
