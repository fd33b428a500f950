import { useState } from 'react';

import { useIsOnline } from './useAvailability';

/** Remembers that `photoUrl` failed to load, until `photoUrl` or connectivity changes. */
export function usePhotoFailure(photoUrl) {
  const attemptKey = `${photoUrl} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  if (failedAttemptKey && failedAttemptKey !== attemptKey) setFailedAttemptKey(null);

  return {
    hasFailed: failedAttemptKey === attemptKey,
    recordFailure: () => setFailedAttemptKey(attemptKey),
    clearFailure: () => setFailedAttemptKey(null),
  };
}
