import { z } from 'zod';

import { documentIdSchema } from './commonSchemas.js';
import { createTextSchema } from './textSchemas.js';

/** Payload of `sharePickupSpot`. Only the chosen family reads it, so contact details are allowed. */
export const pickupSpotSchema = z.object({
  threadId: documentIdSchema,
  address: createTextSchema('pickupAddress'),
  note: createTextSchema('pickupNote'),
});
