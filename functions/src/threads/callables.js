import { z } from 'zod';

import { documentIdSchema } from '../domain/commonSchemas.js';
import { pickupSpotSchema } from '../domain/pickupSchema.js';
import { cancelReservation } from './cancelReservation.js';
import { confirmItemReceived, markItemHandedOver } from './handOver.js';
import { removePickupSpot, sharePickupSpot } from './pickupSpot.js';
import { acceptPickupTime, proposePickupTime } from './pickupTime.js';

const threadIdSchema = z.object({ threadId: documentIdSchema });
const pickupTimeSchema = threadIdSchema.extend({ startsAt: z.int() });

export const threadCallables = {
  sharePickupSpot: { schema: pickupSpotSchema, handler: sharePickupSpot },
  removePickupSpot: { schema: threadIdSchema, handler: removePickupSpot },
  proposePickupTime: { schema: pickupTimeSchema, handler: proposePickupTime },
  acceptPickupTime: { schema: pickupTimeSchema, handler: acceptPickupTime },
  cancelReservation: { schema: threadIdSchema, handler: cancelReservation },
  markItemHandedOver: { schema: threadIdSchema, handler: markItemHandedOver },
  confirmItemReceived: { schema: threadIdSchema, handler: confirmItemReceived },
};
