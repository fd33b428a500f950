import { DAY_MS } from '@porchling/functions/domain/durations';
import { PAGE_SIZE } from '@porchling/functions/domain/limits';

import { setDocumentTimes, setUserFields } from '../../emulators/httpBackend.mjs';
import {
  handOverItem,
  passOnPrefilledItem,
  postItem,
  requestItem,
  reserveItem,
} from '../../emulators/scenarios.mjs';
import { holdRequests, pressControl } from '../../preview/previewBrowser.mjs';
import { renderPhoto } from '../../seed/renderPhoto.mjs';
import { SCROLL_WAIT_MS, waitForText } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS } from '../sceneData.mjs';

const SCROLL_STEP_PX = 800;

async function postItemWithPhoto(owner, title, emoji, background) {
  const photoUrl = await owner.uploadPhoto(await renderPhoto({ emoji, background }));
  return postItem(owner, { title, photoUrls: [photoUrl] });
}

/** Returns a member with a listing, a request and a received item in each state. */
async function createMemberWithHistory({ createMember }) {
  const member = await createMember({ firstName: LONGEST_TEXTS.firstName });
  const tom = await createMember({ firstName: 'Tom' });
  const sakura = await createMember({ firstName: NON_LATIN_TEXTS.firstName });

  const drum = await postItemWithPhoto(tom, 'Toy drum', 'drum', 'pink');
  await handOverItem({ giver: tom, recipient: member, item: drum });
  await handOverItem({
    giver: member,
    recipient: sakura,
    item: await passOnPrefilledItem(member, drum),
  });
  const blocks = await postItemWithPhoto(sakura, NON_LATIN_TEXTS.title, 'abacus', 'yellow');
  await handOverItem({ giver: sakura, recipient: member, item: blocks });
  await reserveItem({
    giver: member,
    recipient: tom,
    item: await passOnPrefilledItem(member, blocks),
  });
  await handOverItem({
    giver: tom,
    recipient: member,
    item: await postItemWithPhoto(tom, LONGEST_TEXTS.title, 'kite', 'blue'),
  });

  const tent = await postItemWithPhoto(tom, 'Play tent', 'circus-tent', 'green');
  await requestItem(member, tent);
  await reserveItem({ giver: tom, recipient: sakura, item: tent });
  await reserveItem({
    giver: tom,
    recipient: member,
    item: await postItemWithPhoto(tom, 'Rocket', 'rocket', 'lavender'),
  });
  await requestItem(member, await postItemWithPhoto(sakura, 'Bath duck', 'duck', 'blue'));

  const staleItem = await postItem(member, { title: LONGEST_TEXTS.title });
  await setDocumentTimes(`items/${staleItem.id}`, { listedAt: new Date(Date.now() - 19 * DAY_MS) });
  const paintSet = await postItemWithPhoto(member, 'Paint set', 'artist-palette', 'peach');
  await member.callFunction('withdrawItem', { itemId: paintSet.id });
  return member;
}

async function captureSegments(page, captureScreen, nameSuffix) {
  for (const label of ['Giving', 'Requests', 'Received']) {
    await pressControl(page, new RegExp(`^${label}`), 'radio');
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await captureScreen(page, `${label.toLowerCase()}${nameSuffix}`);
  }
}

export async function captureSeededLoop({ openApp, captureScreen }) {
  const page = await openApp({ email: 'maya@example.com' });
  await pressControl(page, /^My loop/, 'tab');
  await captureSegments(page, captureScreen, '');
}

export async function captureRowStates({ openApp, captureScreen }) {
  const area = createSceneArea();
  const member = await createMemberWithHistory(area);
  const page = await openApp({ email: member.email, ...area.appOptions });
  await pressControl(page, /^My loop/, 'tab');
  await captureSegments(page, captureScreen, '-long-texts');
  await pressControl(page, /^Requests/, 'radio');
  await captureScreen(page, 'past-requests', { anchorText: LONGEST_TEXTS.title });
  await pressControl(page, /^Received/, 'radio');

  await pressControl(page, /^Updates/);
  await waitForText(page, 'You were chosen!');
  await captureScreen(page, 'updates');
  await pressControl(page, 'Back');

  await setUserFields(member, { status: 'suspended' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'suspended');
  await setUserFields(member, { status: 'active' });

  await pressControl(page, /^Giving/, 'radio');
  await captureScreen(page, 'past-listings', { anchorText: 'Past listings' });
}

/** Scrolls to the row "Bear 1", which is the oldest and so is on the second page. */
async function scrollToOldestRow(page) {
  const oldestRow = page.getByRole('button', { name: /^Bear 1,/ });
  await page
    .getByRole('button', { name: /^Bear / })
    .first()
    .hover();
  for (let stepIndex = 0; stepIndex < PAGE_SIZE && !(await oldestRow.count()); stepIndex += 1) {
    await page.mouse.wheel(0, SCROLL_STEP_PX);
    await page.waitForTimeout(SCROLL_WAIT_MS);
  }
  await oldestRow.evaluate((row) => row.scrollIntoView());
}

export async function captureSecondPages({ openApp, captureScreen }) {
  const { createMember } = createSceneArea();
  const giver = await createMember();
  const requester = await createMember({ firstName: 'Jordan' });
  for (let number = 1; number <= PAGE_SIZE + 2; number += 1) {
    await requestItem(requester, await postItem(giver, { title: `Bear ${number}` }));
  }

  for (const [label, { email }] of Object.entries({ Giving: giver, Requests: requester })) {
    const page = await openApp({ email });
    await pressControl(page, /^My loop/, 'tab');
    await pressControl(page, new RegExp(`^${label}`), 'radio');
    await scrollToOldestRow(page);
    await captureScreen(page, `${label.toLowerCase()}-second-page`);
  }
}

export async function captureEmptyStates({ openApp, captureScreen }) {
  const area = createSceneArea();
  const { email } = await area.createMember();
  const page = await openApp({ overrides: { ...area.appOptions.overrides, account: { email } } });
  await pressControl(page, 'My loop', 'tab');
  await captureScreen(page, 'guest');

  const failRequests = await holdRequests(page, '**/listOwnItems');
  await pressControl(page, 'Sign in');
  await pressControl(page, 'Continue with Google');
  await page.getByRole('radio', { name: 'Giving' }).waitFor();
  await captureScreen(page, 'loading');

  await failRequests();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'error');

  await page.unroute('**/listOwnItems');
  await pressControl(page, 'Try again');
  await captureSegments(page, captureScreen, '-empty');
  await pressControl(page, 'Updates');
  await captureScreen(page, 'updates-empty');
  await pressControl(page, 'Back');

  await pressControl(page, 'Giving', 'radio');
  await page.context().setOffline(true);
  await captureScreen(page, 'offline');
}
