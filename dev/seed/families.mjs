// The dev app imports this module, so it must not import Node APIs.

/** Sellwood in Portland, Oregon. */
export const SEED_CENTER = { lat: 45.46, lng: -122.65 };

/** The fake device location. It resolves to Portland, whereas `SEED_CENTER` resolves to Milwaukie. */
export const DEVICE_POINT = { lat: 45.47, lng: -122.66 };

export const MODERATOR_EMAIL = 'moderator@example.com';

export const SEED_ACCOUNTS = [
  {
    email: 'maya@example.com',
    firstName: 'Maya',
    neighborhoodName: 'Sellwood',
    ...SEED_CENTER,
    summary: 'Start here: listings, requests, chats, an alert and things to pass on',
  },
  {
    email: 'jordan@example.com',
    firstName: 'Jordan',
    neighborhoodName: 'Woodstock',
    lat: 45.48,
    lng: -122.62,
    summary: 'Picks up Maya’s stroller tomorrow',
  },
  {
    email: 'ana@example.com',
    firstName: 'Ana',
    neighborhoodName: 'Brooklyn',
    lat: 45.49,
    lng: -122.65,
    summary: 'Has proposed a pickup time to Maya',
  },
  {
    email: 'sam@example.com',
    firstName: 'Sam',
    neighborhoodName: 'Richmond',
    lat: 45.5,
    lng: -122.63,
    summary: 'Missed yesterday’s pickup at Maya’s',
  },
  {
    email: 'lena@example.com',
    firstName: 'Lena',
    neighborhoodName: 'Sunnyside',
    lat: 45.51,
    lng: -122.62,
    summary: 'Gave Maya the bear that is now in its third home',
  },
  {
    email: 'tom@example.com',
    firstName: 'Tom',
    neighborhoodName: 'Eastmoreland',
    lat: 45.47,
    lng: -122.63,
    summary: 'Has two families asking for a bike',
  },
  {
    email: 'priya@example.com',
    firstName: 'Priya',
    neighborhoodName: 'Westmoreland',
    lat: 45.47,
    lng: -122.65,
    summary: 'Is passing on a train that came from Maya',
  },
  {
    email: 'marcus@example.com',
    firstName: 'Marcus',
    neighborhoodName: 'Alberta',
    lat: 45.56,
    lng: -122.64,
    summary: 'Lives 7 miles away, outside the default radius',
  },
  {
    email: 'casey@example.com',
    firstName: 'Casey',
    neighborhoodName: 'Montavilla',
    lat: 45.52,
    lng: -122.57,
    summary: 'Has been reported, has a hidden listing and is blocked by Maya',
  },
  {
    email: MODERATOR_EMAIL,
    firstName: 'Robin',
    neighborhoodName: 'Hillsdale',
    lat: 45.48,
    lng: -122.69,
    summary: 'Moderator: reviews reports',
  },
];
