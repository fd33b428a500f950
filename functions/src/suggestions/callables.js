import { z } from 'zod';

import { suggestListingDetails } from './suggestListingDetails.js';

export const suggestionCallables = {
  suggestListingDetails: {
    // `readPhotoBytes` validates the form of the URL.
    schema: z.object({ photoUrl: z.string() }),
    handler: suggestListingDetails,
    // An instance has one OCR worker, which occupies a whole CPU while it reads a photo.
    runtimeOptions: { memory: '1GiB', cpu: 1, concurrency: 1, timeoutSeconds: 30 },
  },
};
