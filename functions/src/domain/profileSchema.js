import { z } from 'zod';

import { latitudeSchema, longitudeSchema, radiusSchema } from './commonSchemas.js';
import { createPublicTextSchema } from './publicTextSchema.js';

/** Payload of `saveProfile`. */
export const profileSchema = z.object({
  firstName: createPublicTextSchema('firstName'),
  neighborhoodName: createPublicTextSchema('neighborhoodName'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusMi: radiusSchema,
});
