import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { convertToJpeg, isRetryableUploadError, uploadJpeg } from '../services/photoUploads';
import { getSavedDraft, saveDraft } from '../stores/listingDraftStore';
import { updatePhoto } from '../utils/listingDraft';
import { useUserId } from './useSession';

const RETRY_DELAYS_MS = [250, 500, 1000];

// Each upload is a query, so it runs once for all callers, pauses offline and resumes on mount.
const UPLOAD_QUERY_OPTIONS = {
  gcTime: 0,
  staleTime: 0,
  retry: (retryCount, error) =>
    retryCount < RETRY_DELAYS_MS.length && isRetryableUploadError(error),
  retryDelay: (retryCount) => RETRY_DELAYS_MS[retryCount],
  refetchOnReconnect: (query) => isRetryableUploadError(query.state.error),
  refetchOnWindowFocus: false,
};

function findSavedPhoto(draftKey, photoId) {
  return getSavedDraft(draftKey)?.photos.find(({ id }) => id === photoId);
}

/** Saves `changes` to a draft's photo. Returns false if the photo or the draft has been removed. */
export function savePhotoChanges(draftKey, photoId, changes) {
  if (!findSavedPhoto(draftKey, photoId)) return false;
  saveDraft(draftKey, updatePhoto(getSavedDraft(draftKey), photoId, changes));
  return true;
}

/** Returns `deleteUpload(photo)`. A failure is only reported, because unused uploads also expire. */
export function useDeleteUpload() {
  const { mediaStore, crashReporter } = useAdapters();
  return function deleteUpload({ uri, url }) {
    if (uri && url) mediaStore.remove(url).catch(crashReporter.captureException);
  };
}

/**
 * Converts and uploads each photo of the draft that has no `url`. Returns `waitForPhotoUrls()`, and
 * `uploads`: the `{ progress, error, isRetryable, retryUpload() }` of each such photo, by its id.
 */
export function usePhotoUploads({ draftKey, photos }) {
  const { mediaStore } = useAdapters();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const deleteUpload = useDeleteUpload();
  const [progressById, setProgressById] = useState({});

  async function uploadPhoto({ id, uri }) {
    const jpegUri = findSavedPhoto(draftKey, id)?.jpegUri ?? (await convertToJpeg(uri));
    if (!savePhotoChanges(draftKey, id, { jpegUri })) return null;

    const url = await uploadJpeg(mediaStore, jpegUri, (progress) =>
      setProgressById((current) => ({ ...current, [id]: progress })),
    );
    if (!savePhotoChanges(draftKey, id, { url })) deleteUpload({ uri, url });
    return url;
  }

  function buildUploadQuery(photo) {
    return {
      ...UPLOAD_QUERY_OPTIONS,
      queryKey: ['photoUpload', photo.id, userId],
      queryFn: () => uploadPhoto(photo),
    };
  }

  /** Resolves to every photo's URL, or to null if an upload fails, which `uploads` then reports. */
  async function waitForPhotoUrls() {
    const latestPhotos = getSavedDraft(draftKey)?.photos ?? photos;
    const results = await Promise.allSettled(
      latestPhotos.map((photo) => photo.url ?? queryClient.query(buildUploadQuery(photo))),
    );
    const photoUrls = results.map((result) => result.value);
    return photoUrls.every(Boolean) ? photoUrls : null;
  }

  const pendingPhotos = photos.filter((photo) => !photo.url);
  const queries = useQueries({ queries: pendingPhotos.map(buildUploadQuery) });
  const uploadEntries = pendingPhotos.map(({ id }, index) => {
    const { error, refetch } = queries[index];
    const isRetryable = isRetryableUploadError(error);
    return [
      id,
      { progress: progressById[id] ?? 0, error, isRetryable, retryUpload: () => refetch() },
    ];
  });

  return { uploads: Object.fromEntries(uploadEntries), waitForPhotoUrls };
}
