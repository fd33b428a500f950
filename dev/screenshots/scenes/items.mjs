import { setUserFields } from '../../emulators/httpBackend.mjs';
import {
  fileReport,
  handOverItem,
  passOnItem,
  postItem,
  requestItem,
} from '../../emulators/scenarios.mjs';
import { holdRequests, pressControl, PREVIEW_URL } from '../../preview/previewBrowser.mjs';
import { renderPhoto } from '../../seed/renderPhoto.mjs';
import { waitForText, waitForToastToHide } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS, selectNames } from '../sceneData.mjs';

const SEED_BEAR = { id: 'cuddly-bear-3' };
const GALLERY_EMOJIS = ['teddy-bear', 'kite', 'drum', 'bicycle', 'dress', 'locomotive'];
const JOURNEY_STEP_COUNT = 10;

async function getSharePath(member, item) {
  const { slug } = await member.callFunction('createShareLink', { itemId: item.id });
  return `/s/${slug}`;
}

async function openItem(page, member, item) {
  await page.goto(`${PREVIEW_URL}${await getSharePath(member, item)}`);
  await waitForText(page, 'Its journey');
}

/** Passes `firstItem` from `families[0]` through the others. Returns the last family's listing. */
async function passThroughFamilies(firstItem, families, lastListing) {
  let item = firstItem;
  for (const [index, recipient] of families.slice(1).entries()) {
    await handOverItem({ giver: families[index], recipient, item });
    item = await passOnItem(recipient, item, index === families.length - 2 ? lastListing : {});
  }
  return item;
}

export async function captureGuestDetail({ openApp, captureScreen }) {
  const member = await createSceneArea().createMember();
  const path = await getSharePath(member, SEED_BEAR);
  const page = await openApp({ path });
  await waitForText(page, 'Its journey');
  await captureScreen(page, 'guest');
  await captureScreen(page, 'scrolled', { anchorText: 'Check for recalls' });
  await pressControl(page, 'More options');
  await captureScreen(page, 'menu');
  await pressControl(page, 'Close');

  await page.route('**/getItem', () => {});
  await page.goto(`${PREVIEW_URL}${path}`);
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await captureScreen(page, 'loading');
  await page.route('**/getItem', (route) => route.abort());
  await page.goto(`${PREVIEW_URL}${path}`);
  await waitForText(page, 'That didn’t load');
  await captureScreen(page, 'error');
  await page.unroute('**/getItem');
  await page.goto(`${PREVIEW_URL}/s/unknown1`);
  await waitForText(page, 'This item is no longer here');
  await captureScreen(page, 'not-found');
}

export async function captureRequesterDetail({ openApp, captureScreen }) {
  const area = createSceneArea();
  const { giver, item, requests } = await area.createItemWithRequests();
  const member = await area.createMember({ firstName: 'Ana' });
  const page = await openApp({ email: member.email, ...area.appOptions });
  await openItem(page, member, item);
  await pressControl(page, 'Request');
  await page.getByLabel('Your note').fill('Call me on 503-555-0142');
  await pressControl(page, 'Send');
  await captureScreen(page, 'request-sheet-invalid');
  await page
    .getByLabel('Your note')
    .fill('Hi Maya! Our daughter turns two next week and would love him.');
  await pressControl(page, 'Tomorrow', 'checkbox');
  await captureScreen(page, 'request-sheet');
  await page.context().setOffline(true);
  await captureScreen(page, 'request-sheet-offline', { anchorText: /^Send$/ });
  await pressControl(page, 'Close');
  await captureScreen(page, 'offline');
  await page.context().setOffline(false);
  await pressControl(page, 'Request');
  await pressControl(page, 'Send');
  await waitForText(page, 'Your request is in');
  await captureScreen(page, 'pending');
  await pressControl(page, 'Cancel request');
  await captureScreen(page, 'cancel-dialog');
  await pressControl(page, 'Keep waiting');

  const reservation = await giver.callFunction('chooseRecipient', { requestId: requests[0].id });
  await waitForText(page, 'This item went to another family');
  await captureScreen(page, 'declined');
  await giver.callFunction('cancelReservation', reservation);
  const { threadId } = await giver.callFunction('chooseRecipient', {
    requestId: `${item.id}_${member.id}`,
  });
  await waitForText(page, 'Your family was chosen');
  await captureScreen(page, 'chosen');
  await giver.callFunction('markItemHandedOver', { threadId });
  await waitForText(page, 'This one came to your family');
  await captureScreen(page, 'received');
}

export async function captureOwnerDetail({ openApp, captureScreen }) {
  const area = createSceneArea();
  const giver = await area.createMember();
  const item = await postItem(giver);
  const page = await openApp({ email: giver.email, ...area.appOptions });
  await openItem(page, giver, item);
  await captureScreen(page, 'owner');
  await pressControl(page, 'Withdraw');
  await captureScreen(page, 'withdraw-dialog');
  await pressControl(page, 'Withdraw listing');
  await waitForText(page, 'You withdrew this listing');
  await captureScreen(page, 'owner-withdrawn');
  await pressControl(page, 'List again');
  await waitForToastToHide(page, 'It’s back in Browse');
  const failRequests = await holdRequests(page, '**/listItemRequests');
  await pressControl(page, /^Requests/);
  await captureScreen(page, 'requests-loading');
  await failRequests();
  await waitForText(page, 'That didn’t load');
  await captureScreen(page, 'requests-error');
  await page.unroute('**/listItemRequests');
  await pressControl(page, 'Try again');
  await waitForText(page, 'No requests yet');
  await captureScreen(page, 'requests-empty');

  const jordanTexts = {
    firstName: 'Jordan',
    neighborhoodName: 'Woodstock',
    requestNote: 'Hi Maya! Our daughter turns two next week and would love him.',
  };
  for (const texts of [jordanTexts, NON_LATIN_TEXTS, LONGEST_TEXTS]) {
    const requester = await area.createMember(selectNames(texts));
    await requestItem(requester, item, {
      note: texts.requestNote,
      availability: ['tomorrow', 'weekend'],
    });
  }
  await waitForText(page, '3 families asked');
  await captureScreen(page, 'requests');
  await pressControl(page, 'More options for Jordan');
  await captureScreen(page, 'request-menu');
  await pressControl(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'requests-offline');
  await page.context().setOffline(false);
  await captureScreen(page, 'requests-longest', {
    anchorText: `Choose ${LONGEST_TEXTS.firstName}`,
  });
  await pressControl(page, 'Choose Jordan');
  await captureScreen(page, 'choose-dialog');
  await pressControl(page, 'Yes, choose Jordan');
  await page.waitForURL(/Thread/);
  const threadId = new URL(page.url()).searchParams.get('threadId');
  await openItem(page, giver, item);
  await captureScreen(page, 'owner-reserved');
  await giver.callFunction('markItemHandedOver', { threadId });
  await openItem(page, giver, item);
  await captureScreen(page, 'owner-given');
}

export async function captureUnavailableDetail({ openApp, captureScreen }) {
  const area = createSceneArea();
  const { giver, item, threadId } = await area.createReservation();
  const page = await openApp({ path: await getSharePath(giver, item), ...area.appOptions });
  await waitForText(page, 'Promised to a family');
  await captureScreen(page, 'reserved');
  await giver.callFunction('markItemHandedOver', { threadId });
  await openItem(page, giver, item);
  await captureScreen(page, 'found-a-family');
}

export async function captureModeratedDetail({ openApp, captureScreen }) {
  const area = createSceneArea();
  const { giver, item, requests } = await area.createItemWithRequests();
  const [{ id: requestId, requester: moderator }] = requests;
  const carSeat = await postItem(moderator, {
    title: 'Blue booster',
    category: 'car_seat',
    safetyAck: true,
    photoUrls: [
      await moderator.uploadPhoto(await renderPhoto({ drawing: 'car-seat', background: 'peach' })),
    ],
  });
  const page = await openApp({ email: giver.email, ...area.appOptions });
  await openItem(page, giver, item);
  await giver.callFunction('chooseRecipient', { requestId });
  await pressControl(page, /^Requests/);
  await waitForText(page, 'Promised to a family');
  await captureScreen(page, 'requests-reserved');

  const path = await getSharePath(giver, item);
  await setUserFields(moderator, { role: 'moderator' });
  const reportId = await fileReport(moderator, 'item', item);
  await moderator.callFunction('moderateReport', { reportId, action: 'hide' });
  await page.goto(`${PREVIEW_URL}${path}`);
  await waitForText(page, 'A moderator hid this listing');
  await captureScreen(page, 'owner-hidden');
  await setUserFields(giver, { status: 'suspended' });
  await openItem(page, giver, carSeat);
  await captureScreen(page, 'suspended-car-seat');
}

export async function captureLongestDetail({ openApp, captureScreen }) {
  const area = createSceneArea();
  const [firstGiver, ...otherFamilies] = await Promise.all(
    [
      {},
      selectNames(LONGEST_TEXTS),
      selectNames(NON_LATIN_TEXTS),
      { firstName: 'Lena' },
      { firstName: 'Tom' },
    ].map(area.createMember),
  );
  const laterFamilies = Array.from(
    { length: JOURNEY_STEP_COUNT - 1 },
    (_, index) => otherFamilies[index % otherFamilies.length],
  );
  const photoUrls = await Promise.all(
    GALLERY_EMOJIS.map(async (emoji) =>
      laterFamilies.at(-1).uploadPhoto(await renderPhoto({ emoji, background: 'peach' })),
    ),
  );
  const item = await passThroughFamilies(
    await postItem(firstGiver),
    [firstGiver, ...laterFamilies],
    {
      title: LONGEST_TEXTS.title,
      description: NON_LATIN_TEXTS.title,
      photoUrls,
    },
  );

  const page = await openApp({ email: firstGiver.email, ...area.appOptions });
  await page.route(`**${photoUrls[1]}*`, (route) => route.abort());
  await openItem(page, firstGiver, item);
  await captureScreen(page, 'longest');
  await pressControl(page, 'Photo 1 of 6');
  await captureScreen(page, 'viewer');
  await page.mouse.dblclick(195, 400, { delay: 40 });
  await captureScreen(page, 'viewer-zoomed');
  await pressControl(page, 'Close');
  await page.getByRole('button', { name: /^Photo didn’t load/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'failed-photo');
  await captureScreen(page, 'ten-step-journey', { anchorText: 'Your family could be next' });

  await pressControl(page, 'Back');
  await pressControl(page, /^My loop/, 'tab');
  await pressControl(page, /^Updates/);
  const failRequests = await holdRequests(page, '**/getJourney');
  await pressControl(page, /another family|new home/);
  await captureScreen(page, 'journey-loading');
  await failRequests();
  await waitForText(page, 'That didn’t load');
  await captureScreen(page, 'journey-error');
  await page.context().setOffline(true);
  await waitForText(page, 'No connection');
  await captureScreen(page, 'journey-offline');
  await page.unroute('**/getJourney');
  await page.context().setOffline(false);
  await waitForText(page, 'Loved by 10 families');
  await captureScreen(page, 'journey');
}
