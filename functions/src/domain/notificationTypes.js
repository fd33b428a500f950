import { ANONYMOUS_NAME } from './anonymousName.js';

export const DEFAULT_NOTIFICATION_SETTINGS = {
  requests: true,
  messages: true,
  pickups: true,
  alerts: true,
  journeys: true,
};

/** How long an in-app record is kept. */
export const NOTIFICATION_TTL_DAYS = 30;

/** The app creates this channel, and the server addresses each Android push to it. */
export const ANDROID_CHANNEL_ID = 'default';

/**
 * The toggle and the wording of each notification type. `formatBody` must start its sentence with
 * `actorName` if it uses it, because `ANONYMOUS_NAME` is capitalized.
 * A type with `isPushOnly` has no in-app record.
 */
export const NOTIFICATION_TYPES = {
  requestReceived: {
    settingName: 'requests',
    title: 'New request',
    formatBody: ({ actorName, itemName }) => `${actorName} asked for ${itemName}.`,
  },
  requestChosen: {
    settingName: 'requests',
    title: 'You were chosen!',
    formatBody: ({ itemName }) => `${itemName} is yours. Say hello and arrange the pickup.`,
  },
  requestDeclined: {
    settingName: 'requests',
    title: 'This item went to another family',
    formatBody: ({ itemName }) => `Thank you for asking about ${itemName}.`,
  },
  requestReopened: {
    settingName: 'requests',
    title: 'Available again',
    formatBody: ({ itemName }) => `${itemName} is back, and your request is open again.`,
  },
  requestClosed: {
    settingName: 'requests',
    title: 'No longer available',
    formatBody: ({ itemName }) => `${itemName} is no longer listed. Thank you for asking.`,
  },
  pickupCancelled: {
    settingName: 'pickups',
    title: 'Pickup cancelled',
    formatBody: ({ itemName }) => `The pickup for ${itemName} was cancelled.`,
  },
  pickupSpotShared: {
    settingName: 'pickups',
    title: 'Pickup spot shared',
    formatBody: ({ actorName, itemName }) => `${actorName} shared where to pick up ${itemName}.`,
  },
  pickupTimeProposed: {
    settingName: 'pickups',
    title: 'Does this time work?',
    formatBody: ({ actorName, itemName }) =>
      `${actorName} suggested a pickup time for ${itemName}.`,
  },
  pickupTimeAccepted: {
    settingName: 'pickups',
    title: 'Pickup time agreed',
    formatBody: ({ actorName, itemName }) => `${actorName} agreed to your time for ${itemName}.`,
  },
  itemHandedOver: {
    settingName: 'pickups',
    title: 'Handed over',
    formatBody: ({ actorName, itemName }) => `${actorName} handed over ${itemName}. Enjoy!`,
  },
  itemReceived: {
    settingName: 'pickups',
    title: 'Picked up',
    formatBody: ({ actorName, itemName }) => `${actorName} picked up ${itemName}.`,
  },
  message: {
    settingName: 'messages',
    isPushOnly: true,
    title: 'New message',
    formatBody: ({ actorName, itemName }) => `${actorName} wrote to you about ${itemName}.`,
  },
  alertMatched: {
    settingName: 'alerts',
    title: 'Just listed near you',
    formatBody: ({ itemName }) => `${itemName} matches your alert.`,
  },
  journeyContinued: {
    settingName: 'journeys',
    title: 'The journey continues',
    formatBody: ({ itemName }) => `${itemName} has moved on to another family.`,
  },
};

/** Returns the `{ title, body }` of a push or of an in-app record. */
export function describeNotification({ type, itemTitle, actorFirstName }) {
  const { title, formatBody } = NOTIFICATION_TYPES[type];
  const body = formatBody({
    actorName: actorFirstName ?? ANONYMOUS_NAME,
    itemName: `“${itemTitle}”`,
  });
  return { title, body };
}
