import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

const MAYA_PICKUP_SPOT = {
  address: '1420 SE Example Street, Portland',
  note: 'Yellow house with a porch swing. The gate sticks, so give it a push.',
};

/** Returns a local time of day, `dayOffset` days after `now`, in epoch milliseconds. */
function getPickupTime(now, { dayOffset, hours, minutes = 0 }) {
  return set(startOfDay(addDays(now, dayOffset)), { hours, minutes }).getTime();
}

async function seedAgreedPickup({ now, setTimeAgo, maya, jordan, priya }) {
  const itemId = 'city-stroller';
  setTimeAgo({ days: 3 });
  const requestId = await jordan.requestItem(
    itemId,
    'Ours lost a wheel last week, and we walk everywhere.',
    ['weekend'],
  );
  await priya.requestItem(itemId, 'My sister is visiting with her baby for a month.');

  setTimeAgo({ hours: 4 });
  const threadId = await maya.chooseRecipient(requestId);
  await maya.sendMessage(threadId, 'Hi Jordan! The stroller is yours if you still need it.');
  await jordan.sendMessage(threadId, 'Yes please! I could come by after work tomorrow.');
  const startsAt = getPickupTime(now, { dayOffset: 1, hours: 17, minutes: 30 });
  await jordan.callFunction('proposePickupTime', { threadId, startsAt });
  await maya.callFunction('acceptPickupTime', { threadId, startsAt });
  await maya.callFunction('sharePickupSpot', { threadId, ...MAYA_PICKUP_SPOT });
  await maya.sendMessage(threadId, 'Perfect. Ring the bell and I’ll show you how it folds.');

  setTimeAgo({ minutes: 12 });
  await jordan.sendMessage(threadId, 'Wonderful, see you then. Thank you so much!');
}

async function seedProposedPickup({ now, setTimeAgo, maya, ana }) {
  setTimeAgo({ days: 2 });
  const requestId = await ana.requestItem(
    'snow-boots',
    'He grows faster than we can keep up. This would cover next winter.',
    ['weekend'],
  );
  setTimeAgo({ hours: 6 });
  const threadId = await maya.chooseRecipient(requestId);
  await maya.sendMessage(threadId, 'Hi again, Ana! When would you like to get the boots?');

  setTimeAgo({ minutes: 50 });
  const startsAt = getPickupTime(now, { dayOffset: 2, hours: 10 });
  await ana.callFunction('proposePickupTime', { threadId, startsAt });
  await ana.sendMessage(threadId, 'Would 10 work? That’s right between naps.');
}

async function seedMissedPickup({ now, setTimeAgo, maya, sam, lena }) {
  const itemId = 'toy-drum';
  setTimeAgo({ days: 5 });
  const requestId = await sam.requestItem(
    itemId,
    'The twins are using our saucepans, so it can’t get louder.',
    ['tomorrow'],
  );
  await lena.requestItem(itemId, 'We have a basement and forgiving neighbors.', ['weekend']);

  setTimeAgo({ days: 3 });
  const threadId = await maya.chooseRecipient(requestId);
  await maya.sendMessage(threadId, 'You are very brave. How about an afternoon pickup?');
  const startsAt = getPickupTime(now, { dayOffset: -1, hours: 16 });
  await maya.callFunction('proposePickupTime', { threadId, startsAt });
  await maya.callFunction('sharePickupSpot', { threadId, ...MAYA_PICKUP_SPOT });
  await sam.callFunction('acceptPickupTime', { threadId, startsAt });
  await sam.sendMessage(threadId, 'That should work, naps permitting!');
  await maya.writeReadMarker(threadId);
}

async function seedCancelledPickup({ setTimeAgo, maya, marcus }) {
  setTimeAgo({ days: 8 });
  const requestId = await marcus.requestItem(
    'high-chair',
    'We could use a second one for Grandma’s house.',
    ['weekend'],
  );
  const threadId = await maya.chooseRecipient(requestId);
  await maya.sendMessage(threadId, 'Happy to hold it for you, Marcus.');

  setTimeAgo({ days: 7 });
  await marcus.sendMessage(
    threadId,
    'Grandma found one in her attic! Sorry, and thank you anyway.',
  );
  await marcus.callFunction('cancelReservation', { threadId });
  await maya.writeReadMarker(threadId);
}

/** Leaves "Confirm received" and "Pass it on" for Maya to tap. */
async function seedUnconfirmedHandOver({ setTimeAgo, maya, tom }) {
  setTimeAgo({ days: 4 });
  const requestId = await maya.requestItem(
    'kick-scooter',
    'The walk to preschool would go so much faster with this.',
    ['today', 'tomorrow'],
  );
  setTimeAgo({ days: 2 });
  const threadId = await tom.chooseRecipient(requestId);
  await tom.callFunction('sharePickupSpot', {
    threadId,
    address: '3350 SE Sample Avenue, Portland',
    note: 'Brick house on the corner. Look behind the big fern.',
  });
  await tom.sendMessage(threadId, 'Hi Maya, would a porch pickup be all right?');
  await maya.sendMessage(threadId, 'That’s ideal. Just tell me when it’s out.');

  setTimeAgo({ hours: 26 });
  await tom.callFunction('markItemHandedOver', { threadId });
  await tom.sendMessage(threadId, 'It’s on the porch now. Happy scooting!');
  await maya.writeReadMarker(threadId);
}

export const PICKUP_SCENARIOS = [
  seedAgreedPickup,
  seedProposedPickup,
  seedMissedPickup,
  seedCancelledPickup,
  seedUnconfirmedHandOver,
];
