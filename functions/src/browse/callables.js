import { z } from 'zod';

import { SORT_KEY_PATTERN } from './browseFields.js';
import { browseItems } from './browseItems.js';
import { searchSchema } from './searchSchema.js';

export const browseCallables = {
  browseItems: {
    schema: searchSchema.extend({ cursor: z.string().regex(SORT_KEY_PATTERN).nullish() }),
    handler: browseItems,
    allowsGuests: true,
  },
};
