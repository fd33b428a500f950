import { useEffect } from 'react';

import { useCallableQuery } from './useCallable';
import { savePhotoChanges } from './usePhotoUploads';

/**
 * Saves the server's `analysis` of each picked photo in the draft, one photo at a time. Suggestions
 * are optional, so nothing waits for them and a failure is saved as an empty analysis.
 */
export function usePhotoAnalysis({ draftKey, photos }) {
  const { id: photoId, url: photoUrl } =
    photos.find((photo) => photo.uri && photo.url && !photo.analysis) ?? {};
  const { data: analysis, isError } = useCallableQuery(
    'suggestListingDetails',
    { photoUrl },
    { enabled: Boolean(photoUrl) },
  );

  useEffect(() => {
    if (analysis || isError) savePhotoChanges(draftKey, photoId, { analysis: analysis ?? {} });
  }, [analysis, draftKey, isError, photoId]);
}
