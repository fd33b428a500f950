import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../domain/commonSchemas.js';
import { createTextSchema } from '../domain/textSchemas.js';
import { findNearestLocation } from './findNearestLocation.js';
import { searchLocations } from './searchLocations.js';

export const locationCallables = {
  searchLocations: {
    schema: z.object({ query: createTextSchema('searchQuery') }),
    handler: searchLocations,
    allowsGuests: true,
  },
  findNearestLocation: {
    schema: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
    handler: findNearestLocation,
    allowsGuests: true,
  },
};
