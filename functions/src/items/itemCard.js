import { computeDistanceMi, formatDistance } from '../domain/distance.js';

const PUBLIC_FIELDS = [
  'title',
  'category',
  'ageRange',
  'condition',
  'description',
  'status',
  'photoUrls',
  'photoBlurhashes',
  'ownerId',
  'ownerFirstName',
  'neighborhoodName',
  'journeyStepCount',
];

/** The stored fields that `projectItemCard` reads, for `Query.select`. */
export const ITEM_CARD_SOURCE_FIELDS = [...PUBLIC_FIELDS, 'lat', 'lng', 'listedAt'];

/**
 * Returns the allowlisted projection of `item`, which holds no coordinates.
 * `viewerId` is null for a guest. `distanceLabel` is null when `origin` is null.
 */
export function projectItemCard(item, { viewerId, origin }) {
  return {
    id: item.id,
    ...Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, item[field]])),
    distanceLabel: origin ? formatDistance(computeDistanceMi(origin, item)) : null,
    listedAt: item.listedAt.toMillis(),
    isOwn: item.ownerId === viewerId,
  };
}
