/** Text lengths, in UTF-16 code units. */
export const TEXT_LIMITS = {
  title: { min: 3, max: 60 },
  description: { min: 0, max: 1000 },
  ageRange: { min: 1, max: 40 },
  requestNote: { min: 10, max: 300 },
  firstName: { min: 1, max: 30 },
  neighborhoodName: { min: 2, max: 50 },
  locationName: { min: 1, max: 120 },
  message: { min: 1, max: 2000 },
  pickupAddress: { min: 3, max: 200 },
  pickupNote: { min: 0, max: 300 },
  reportComment: { min: 0, max: 1000 },
  searchQuery: { min: 0, max: 80 },
};

/** Maximum uses of each quota in a 24-hour window. */
export const DAILY_QUOTAS = {
  photos: 300,
  suggestions: 300,
  listings: 60,
  requests: 40,
  reports: 20,
  signInEmails: 10,
  signInEmailsPerClient: 100,
};

export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 60_000_000;
export const MAX_ALERT_COUNT = 10;
export const PAGE_SIZE = 24;

/** How long a report's photo copies are kept after it is resolved. */
export const EVIDENCE_PHOTO_TTL_DAYS = 30;
