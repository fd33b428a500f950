import { useEffect } from 'react';

import { announceMessage } from '../utils/accessibility';

/** Announces `message` to screen readers each time it changes to a non-empty string. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
