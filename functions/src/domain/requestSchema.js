import { z } from 'zod';

import { documentIdSchema } from './commonSchemas.js';
import { createPublicTextSchema } from './publicTextSchema.js';

export const AVAILABILITY_LABELS = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  weekend: 'This weekend',
};

const AVAILABILITY_IDS = Object.keys(AVAILABILITY_LABELS);

/** Payload of `createRequest`. `availability` parses to distinct ids in display order. */
export const requestSchema = z.object({
  itemId: documentIdSchema,
  note: createPublicTextSchema('requestNote'),
  availability: z
    .array(z.enum(AVAILABILITY_IDS))
    .max(AVAILABILITY_IDS.length)
    .nullish()
    .transform((selectedIds) => AVAILABILITY_IDS.filter((id) => selectedIds?.includes(id))),
});
