import { z } from 'zod';

import { CATEGORY_IDS, CONDITION_IDS } from './categories.js';
import { documentIdSchema, photoUrlSchema } from './commonSchemas.js';
import { MAX_PHOTO_COUNT } from './limits.js';
import { findPriceMention } from './priceCheck.js';
import { findBannedProduct } from './productSafety.js';
import { createPublicTextSchema } from './publicTextSchema.js';
import { getRequiredChecklist } from './safetyGuidance.js';

const PHOTO_REQUIRED_MESSAGE = 'Please add at least one photo.';
const CHECKLIST_INPUT_FIELDS = ['category', 'title', 'description'];

const LISTING_TEXT_CHECKS = [
  {
    findMatch: findBannedProduct,
    formatMessage: ({ matchedText, reason }) =>
      `Sorry, we can’t list “${matchedText}”. ${reason} Please don’t pass it on.`,
  },
  {
    findMatch: findPriceMention,
    formatMessage: ({ matchedText }) => `Everything here is free. Please remove “${matchedText}”.`,
  },
];

const photoUrlsSchema = z
  .array(z.unknown(), PHOTO_REQUIRED_MESSAGE)
  .min(1, PHOTO_REQUIRED_MESSAGE)
  .max(MAX_PHOTO_COUNT, `You can add up to ${MAX_PHOTO_COUNT} photos.`)
  .pipe(
    z
      .array(photoUrlSchema)
      .refine((urls) => new Set(urls).size === urls.length, 'Please add each photo only once.'),
  );

function hasValidChecklistInput({ issues }) {
  return issues.every(({ path }) => path?.length && !CHECKLIST_INPUT_FIELDS.includes(path[0]));
}

/** The fields of the Give form, which it validates while the photos are still uploading. */
export const listingDetailsSchema = z
  .object({
    title: createPublicTextSchema('title', { checks: LISTING_TEXT_CHECKS }),
    description: createPublicTextSchema('description', { checks: LISTING_TEXT_CHECKS }),
    category: z.enum(CATEGORY_IDS, 'Please choose a category.'),
    ageRange: createPublicTextSchema('ageRange', { checks: LISTING_TEXT_CHECKS }),
    condition: z.enum(CONDITION_IDS, 'Please choose a condition.'),
    safetyAck: z.boolean().nullish().transform(Boolean),
  })
  .refine((listing) => listing.safetyAck || getRequiredChecklist(listing) === null, {
    path: ['safetyAck'],
    error: 'Please tick every safety check before you post.',
    when: hasValidChecklistInput,
  });

/** Payload of `createItem` and `updateItem`. */
export const listingSchema = listingDetailsSchema.safeExtend({
  itemId: documentIdSchema,
  photoUrls: photoUrlsSchema,
});

/** Payload of `passOnItem`. */
export const passOnListingSchema = listingSchema.safeExtend({ previousItemId: documentIdSchema });
