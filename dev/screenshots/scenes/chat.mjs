import { DAY_MS } from '@porchling/functions/domain/durations';
import { addDays } from 'date-fns/addDays';

import { PORTS } from '../../emulators/emulatorSettings.mjs';
import { deleteDocument, setUserFields } from '../../emulators/httpBackend.mjs';
import { postItem, reserveItem } from '../../emulators/scenarios.mjs';
import { pressControl } from '../../preview/previewBrowser.mjs';
import { waitForText } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS } from '../sceneData.mjs';

const LONG_PRESS_MS = 1000;
const PICKUP_SPOT = { address: '123 Example Street', note: 'In the blue bin by the steps' };
const PICKUP_TIME = addDays(Date.now(), 1).setHours(17, 30, 0, 0);

async function openChat(openApp, member, otherMember) {
  const page = await openApp({ email: member.email });
  await pressControl(page, /^Chats/, 'tab');
  await pressControl(page, new RegExp(`^${otherMember.firstName},`));
  return page;
}

export async function captureList({ openApp, captureScreen }) {
  const guestPage = await openApp();
  await pressControl(guestPage, 'Chats', 'tab');
  await captureScreen(guestPage, 'list-guest');

  const newMember = await createSceneArea().createMember();
  const emptyPage = await openApp({ email: newMember.email });
  await pressControl(emptyPage, 'Chats', 'tab');
  await waitForText(emptyPage, 'No chats yet');
  await captureScreen(emptyPage, 'list-empty');

  const page = await openApp({ email: 'maya@example.com' });
  await pressControl(page, /^Chats/, 'tab');
  await waitForText(page, 'Reserved');
  await captureScreen(page, 'list');

  await page.route(new RegExp(`:${PORTS.firestore}/`), () => {});
  await pressControl(page, /^Jordan,.*Reserved/);
  await captureScreen(page, 'loading');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'error');
  await page.context().setOffline(true);
  await captureScreen(page, 'offline-without-messages');
  await pressControl(page, 'Back');
  await captureScreen(page, 'list-offline');
}

export async function captureGiver({ openApp, captureScreen }) {
  const { giver } = await createSceneArea().createItemWithRequests();
  const page = await openApp({ email: giver.email });
  await pressControl(page, /^My loop/, 'tab');
  await pressControl(page, /^Big cuddly bear/);
  await pressControl(page, /^Requests/);
  await pressControl(page, 'Choose Jordan');
  await pressControl(page, 'Yes, choose Jordan');
  await waitForText(page, 'It’s going to Jordan!');
  await captureScreen(page, 'chosen');

  await pressControl(page, 'Share pickup spot');
  await pressControl(page, 'Share with Jordan');
  await captureScreen(page, 'spot-sheet-invalid');
  await page.getByLabel('Address').fill(PICKUP_SPOT.address);
  await page.getByLabel('How to find it').fill(PICKUP_SPOT.note);
  await pressControl(page, 'Share with Jordan');
  await pressControl(page, 'Change pickup spot');
  await captureScreen(page, 'spot-sheet');
  await pressControl(page, 'Remove pickup spot');
  await captureScreen(page, 'remove-spot-dialog');
  await pressControl(page, 'Keep it');
  await pressControl(page, 'Close');

  await pressControl(page, 'Suggest a time');
  await pressControl(page, 'Tomorrow', 'radio');
  await pressControl(page, '5:30 PM', 'radio');
  await captureScreen(page, 'time-sheet');
  await pressControl(page, 'Suggest Tomorrow, 5:30 PM');
  await pressControl(page, 'Pickup details');
  await captureScreen(page, 'details-sheet');
  await pressControl(page, 'Close');

  await pressControl(page, 'More options');
  await captureScreen(page, 'menu');
  await pressControl(page, 'Cancel pickup');
  await captureScreen(page, 'cancel-dialog');
  await pressControl(page, 'Keep pickup');

  await pressControl(page, 'Mark handed over');
  await captureScreen(page, 'hand-over-dialog');
  await pressControl(page, 'Yes, it’s handed over');
  await waitForText(page, 'Handed over!');
  await captureScreen(page, 'handed-over');
}

export async function captureConversation({ openApp, captureScreen }) {
  const area = createSceneArea();
  const { giver, recipient, threadId } = await area.createReservation({ requestCount: 2 });
  await recipient.sendMessage(threadId, 'Thank you so much! Would tomorrow after work be okay?');
  await giver.sendMessage(threadId, 'Perfect. I’ll leave him out for you.');
  await giver.callFunction('sharePickupSpot', { threadId, ...PICKUP_SPOT });
  await giver.callFunction('proposePickupTime', { threadId, startsAt: PICKUP_TIME });
  await recipient.callFunction('acceptPickupTime', { threadId, startsAt: PICKUP_TIME });
  await recipient.sendMessage(threadId, 'See you then!');
  const page = await openChat(openApp, giver, recipient);
  await waitForText(page, PICKUP_SPOT.address);
  await captureScreen(page, 'conversation');

  await page.clock.setSystemTime(PICKUP_TIME + DAY_MS);
  // A return to the foreground makes useCurrentTime read the clock.
  await page.dispatchEvent('body', 'visibilitychange');
  await pressControl(page, 'Back');
  await waitForText(page, 'How did the pickup go?');
  await captureScreen(page, 'list-overdue');
  await pressControl(page, /^Jordan,/);
  await waitForText(page, 'Pick a new time');
  await captureScreen(page, 'overdue');

  await recipient.callFunction('confirmItemReceived', { threadId });
  await waitForText(page, 'count it as kept out of landfill');
  await captureScreen(page, 'received-first');

  await page.getByLabel('Message', { exact: true }).fill('Did you find the blue bin?');
  await recipient.callFunction('cancelReservation', { threadId });
  await waitForText(page, 'Choose another family');
  await captureScreen(page, 'cancelled');
}

export async function captureRecipient({ openApp, captureScreen }) {
  const { title, firstName, neighborhoodName, requestNote } = LONGEST_TEXTS;
  const area = createSceneArea({ emoji: 'ladder' });
  const { giver, requests } = await area.createItemWithRequests({ listing: { title } });
  const [{ id: requestId, requester: recipient }] = requests;
  const profile = { ...area.point, firstName, neighborhoodName, radiusMi: giver.radiusMi };
  await giver.callFunction('saveProfile', profile);
  const { threadId } = await giver.callFunction('chooseRecipient', { requestId });
  const page = await openChat(openApp, recipient, profile);
  await waitForText(page, 'Say hello');
  await captureScreen(page, 'longest-empty');

  await recipient.sendMessage(threadId, NON_LATIN_TEXTS.requestNote);
  await giver.sendMessage(threadId, 'Could you Venmo me $15 for delivery?');
  await waitForText(page, 'never send money');
  await captureScreen(page, 'scam-notice');
  await page.getByRole('article').click({ delay: LONG_PRESS_MS });
  await captureScreen(page, 'message-menu');
  await pressControl(page, 'Report this message');
  await captureScreen(page, 'report-message');
  await pressControl(page, 'Close');

  await giver.callFunction('sharePickupSpot', { threadId, ...PICKUP_SPOT, note: requestNote });
  await giver.callFunction('proposePickupTime', { threadId, startsAt: PICKUP_TIME });
  await waitForText(page, 'Accept this time');
  await captureScreen(page, 'proposal');

  await giver.callFunction('markItemHandedOver', { threadId });
  await pressControl(page, 'Confirm received');
  await captureScreen(page, 'receipt-dialog');
  await pressControl(page, 'Yes, I have it');
  await waitForText(page, 'See it in My loop');
  await captureScreen(page, 'received');

  await giver.callFunction('deleteAccount');
  await waitForText(page, 'Go to My loop');
  await captureScreen(page, 'deleted-family');
}

export async function captureDisabledComposer({ openApp, captureScreen }) {
  const { giver, recipient, threadId } = await createSceneArea().createReservation();
  await giver.sendMessage(threadId, 'He’s all yours! When can you come by?');
  const page = await openChat(openApp, recipient, giver);
  const messageField = page.getByLabel('Message', { exact: true });
  await messageField.fill(LONGEST_TEXTS.requestNote.repeat(7));
  await captureScreen(page, 'too-long');

  await messageField.fill('We could come at five');
  await setUserFields(recipient, { status: 'suspended' });
  await waitForText(page, 'is suspended');
  await captureScreen(page, 'suspended');
  await setUserFields(recipient, { status: 'active' });

  await page.route(/Firestore\/Write/, () => {});
  await pressControl(page, 'Send');
  await page.context().setOffline(true);
  await waitForText(page, 'Reconnect to send');
  await captureScreen(page, 'offline');
}

export async function captureMissingChat({ openApp, captureScreen }) {
  const { recipient, threadId } = await createSceneArea().createReservation();
  await deleteDocument(`threads/${threadId}`);
  const page = await openApp({ email: recipient.email });
  await pressControl(page, /^My loop/, 'tab');
  await pressControl(page, /^Updates/);
  await pressControl(page, /^You were chosen/);
  await waitForText(page, 'This chat is no longer here');
  await captureScreen(page, 'missing');
}

export async function captureReusedSpot({ openApp, captureScreen }) {
  const { createMember, createReservation } = createSceneArea();
  const { giver, threadId } = await createReservation();
  await giver.callFunction('sharePickupSpot', { threadId, ...PICKUP_SPOT });
  const recipient = await createMember({ firstName: 'Ana' });
  await reserveItem({ giver, recipient, item: await postItem(giver) });
  const page = await openChat(openApp, giver, recipient);
  await pressControl(page, 'Share pickup spot');
  await captureScreen(page, 'spot-sheet-reuse');
}
