import { z } from 'zod';

import { photoUrlSchema } from '../domain/commonSchemas.js';
import { suggestListingDetails } from './suggestListingDetails.js';

export const suggestionCallables = {
  suggestListingDetails: {
    schema: z.object({ photoUrl: photoUrlSchema }),
    handler: suggestListingDetails,
  },
};
