import * as ImagePicker from 'expo-image-picker';

import { createNativeError } from '../utils/errors';

async function readPickedUris(resultPromise, failureCode) {
  try {
    const result = await resultPromise;
    return result?.assets?.map((asset) => asset.uri) ?? [];
  } catch (error) {
    throw createNativeError(failureCode, `image picker failed: ${error.message}`);
  }
}

/** Resolves to true if the app may use the camera. */
export async function requestCameraAccess() {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/** Like the functions below, resolves to an array of file URIs, which is empty after a cancel. */
export function takePhoto() {
  return readPickedUris(ImagePicker.launchCameraAsync(), 'camera-unavailable');
}

/** The system picker needs no media library permission. */
export function pickLibraryPhotos(selectionLimit) {
  const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit };
  return readPickedUris(ImagePicker.launchImageLibraryAsync(options), 'photo-unreadable');
}

/** Reads the result that Android kept after ending the app while the picker was open. */
export function recoverPendingPhotos() {
  return readPickedUris(ImagePicker.getPendingResultAsync(), 'photo-unreadable');
}
