import { MAX_PHOTO_COUNT } from '@porchling/functions/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import {
  pickLibraryPhotos,
  recoverPendingPhotos,
  requestCameraAccess,
  takePhoto,
} from '../services/photoPicker';
import {
  getDraftKey,
  getPickerRouteParams,
  setPickerRouteParams,
} from '../stores/listingDraftStore';
import { addPhotos } from '../utils/listingDraft';
import { showToast } from '../utils/toasts';

/** Reopens Give at launch if the app was ended while its camera or library was open. */
export function useInterruptedPickerRecovery() {
  const navigation = useNavigation();
  useEffect(() => {
    const params = getPickerRouteParams();
    if (params) navigation.navigate('Give', params);
  }, [navigation]);
}

/** Returns the actions that add photos to the draft of the Give route with `params`. */
export function usePhotoPicker(params, { draftKey, photos, changeDraft }) {
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  function addPickedPhotos(uris) {
    if (uris.length === 0) return;
    setIsCameraDenied(false);
    const pickedPhotos = uris.map((uri) => ({ id: randomUUID(), uri }));
    changeDraft(addPhotos, pickedPhotos);
    if (uris.length > remainingCount) {
      showToast(`A listing holds ${MAX_PHOTO_COUNT} photos, so we left the rest out.`, 'info');
    }
  }

  const { mutate: runPicker, isPending } = useMutation({
    mutationFn(getPhotoUris) {
      setPickerRouteParams(params);
      return getPhotoUris();
    },
    onSuccess: addPickedPhotos,
    onSettled: () => setPickerRouteParams(null),
  });

  useEffect(() => {
    const interruptedParams = getPickerRouteParams();
    if (interruptedParams && getDraftKey(interruptedParams) === draftKey) {
      runPicker(recoverPendingPhotos);
    }
  }, [draftKey, runPicker]);

  async function takePhotoIfAllowed() {
    const isGranted = await requestCameraAccess();
    setIsCameraDenied(!isGranted);
    return isGranted ? takePhoto() : [];
  }

  return {
    isCameraDenied,
    isOpen: isPending,
    openCamera: () => runPicker(takePhotoIfAllowed),
    openLibrary: () => runPicker(() => pickLibraryPhotos(remainingCount)),
  };
}
