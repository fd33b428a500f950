import { z } from 'zod';

import { parseAgeRange } from '../domain/ageRange.js';
import { CATEGORY_IDS } from '../domain/categories.js';
import { latitudeSchema, longitudeSchema, radiusSchema } from '../domain/commonSchemas.js';
import { createTextSchema } from '../domain/textSchemas.js';

const ageFilterSchema = createTextSchema('ageRange').pipe(
  z.string().refine((label) => parseAgeRange(label, null), 'Please choose a size or age.'),
);

/** The area and filters that `browseItems` runs and `createAlert` saves. */
export const searchSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusMi: radiusSchema,
  category: z.enum(CATEGORY_IDS).nullable().default(null),
  ageRange: ageFilterSchema.nullable().default(null),
  query: createTextSchema('searchQuery').transform((query) => query || null),
});
