import { z } from 'zod';

import { MAX_RADIUS_MI, MIN_RADIUS_MI, roundCoordinate } from './distance.js';

/** Matches one Firestore path segment. A leading underscore is excluded: `__id__` is reserved. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** Captures the photo id. */
export const PHOTO_URL_PATTERN = /^\/media\/([0-9a-f]{32})$/;

export const photoUrlSchema = z
  .string()
  .regex(PHOTO_URL_PATTERN, 'A photo didn’t upload. Please add it again.');

export const latitudeSchema = z.number().min(-90).max(90).transform(roundCoordinate);

export const longitudeSchema = z.number().min(-180).max(180).transform(roundCoordinate);

export const radiusSchema = z.int().min(MIN_RADIUS_MI).max(MAX_RADIUS_MI);
