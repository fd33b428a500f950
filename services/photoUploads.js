import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import { createCodedError, createNativeError, getErrorCode } from '../utils/errors';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

const enqueueConversion = pLimit(1);

async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The picker may report a size of 0, so the decoded image decides.
    image = await context.renderAsync();
    const longerSide = image.width >= image.height ? 'width' : 'height';
    if (image[longerSide] > MAX_SIDE_PX) {
      const originalImage = image;
      image = await context.resize({ [longerSide]: MAX_SIDE_PX }).renderAsync();
      originalImage.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch (error) {
    throw createNativeError('photo-unreadable', `JPEG conversion failed: ${error.message}`);
  } finally {
    image?.release();
    context.release();
  }
}

/**
 * Resolves to the URI of a JPEG copy of the image at `uri`, at most `MAX_SIDE_PX` on a side.
 * Conversions run one at a time, because a decoded 48-megapixel photo takes 192 MB.
 */
export function convertToJpeg(uri) {
  return enqueueConversion(encodeJpeg, uri);
}

/** Makes one attempt and resolves to the photo's URL. Any failure but a refusal is `upload-failed`. */
export async function uploadJpeg(mediaStore, jpegUri, onProgress) {
  try {
    return (await mediaStore.upload(jpegUri, { onProgress })).url;
  } catch (error) {
    throw getErrorCode(error) ? error : createCodedError('upload-failed', error.message);
  }
}

export function isRetryableUploadError(error) {
  return getErrorCode(error) === 'upload-failed';
}
