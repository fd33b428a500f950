import { z } from 'zod';

import { photoUrlSchema } from '../domain/commonSchemas.js';
import { suggestListingDetails } from './suggestListingDetails.js';

export const suggestionCallables = {
  suggestListingDetails: {
    schema: z.object({ photoUrl: photoUrlSchema }),
    handler: suggestListingDetails,
    // An instance has one OCR worker, which occupies a whole CPU while it reads a photo.
    runtimeOptions: { memory: '1GiB', cpu: 1, concurrency: 1, timeoutSeconds: 30 },
  },
};
