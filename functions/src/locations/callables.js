import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../domain/commonSchemas.js';
import { TEXT_LIMITS } from '../domain/limits.js';
import { findNearestLocation } from './findNearestLocation.js';
import { searchLocations } from './searchLocations.js';

export const locationCallables = {
  searchLocations: {
    schema: z.object({ query: z.string().trim().max(TEXT_LIMITS.searchQuery.max) }),
    handler: searchLocations,
    allowsGuests: true,
  },
  findNearestLocation: {
    schema: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
    handler: findNearestLocation,
    allowsGuests: true,
  },
};
