import { z } from 'zod';

import { documentIdSchema } from '../domain/commonSchemas.js';
import { createShareLink } from './shareLinks.js';

export const sharingCallables = {
  createShareLink: {
    schema: z.object({ itemId: documentIdSchema }),
    handler: createShareLink,
    allowsGuests: true,
  },
};
