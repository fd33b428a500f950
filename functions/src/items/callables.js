import { z } from 'zod';

import { documentIdSchema, latitudeSchema, longitudeSchema } from '../domain/commonSchemas.js';
import { ITEM_STATUS_GROUPS } from '../domain/itemStatus.js';
import { listingSchema, passOnListingSchema } from '../domain/listingSchema.js';
import { getJourney } from '../journeys/getJourney.js';
import { preparePassOn } from '../journeys/preparePassOn.js';
import { pageCursorSchema } from '../runtime/pagination.js';
import { createItem } from './createItem.js';
import { getItem } from './getItem.js';
import { relistItem, renewItem, withdrawItem } from './listingAvailability.js';
import { listOwnItems } from './listOwnItems.js';
import { updateItem } from './updateItem.js';

const itemIdSchema = z.object({ itemId: documentIdSchema });

const itemLookupSchema = z
  .object({
    itemId: documentIdSchema.nullish(),
    slug: documentIdSchema.nullish(),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
  })
  .refine(({ itemId, slug }) => itemId || slug, 'expected itemId or slug');

const ownItemsSchema = z.object({
  group: z.enum(Object.keys(ITEM_STATUS_GROUPS)),
  cursor: pageCursorSchema.nullish(),
});

export const itemCallables = {
  createItem: { schema: listingSchema, handler: createItem },
  passOnItem: { schema: passOnListingSchema, handler: createItem },
  preparePassOn: { schema: z.object({ previousItemId: documentIdSchema }), handler: preparePassOn },
  updateItem: { schema: listingSchema, handler: updateItem },
  withdrawItem: { schema: itemIdSchema, handler: withdrawItem },
  relistItem: { schema: itemIdSchema, handler: relistItem },
  renewItem: { schema: itemIdSchema, handler: renewItem },
  getItem: { schema: itemLookupSchema, handler: getItem, allowsGuests: true },
  getJourney: { schema: z.object({ journeyId: documentIdSchema }), handler: getJourney },
  listOwnItems: { schema: ownItemsSchema, handler: listOwnItems },
};
