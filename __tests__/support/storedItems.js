import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { buildBrowseFields } from '../../functions/src/browse/browseFields.js';

/** Returns an available item with its browse fields. `overrides` must include `lat` and `lng`. */
export function buildStoredItem({ listedAtMs = 1000, ...overrides }) {
  const item = {
    id: randomUUID(),
    title: 'Wooden train',
    description: '',
    category: 'toys',
    ageRange: 'Any age',
    condition: 'good',
    status: 'available',
    photoUrls: [`/media/${'a'.repeat(32)}`],
    photoBlurhashes: ['00TI:j'],
    ownerId: 'owner',
    ownerFirstName: 'Maya',
    neighborhoodName: 'Sellwood',
    isOwnerActive: true,
    journeyStepCount: 1,
    listedAt: Timestamp.fromMillis(listedAtMs),
    ...overrides,
  };
  return { ...item, ...buildBrowseFields(item) };
}
