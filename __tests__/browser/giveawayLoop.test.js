import { MINUTE_MS } from '@porchling/functions/domain/durations';
import sharp from 'sharp';

import { readOutbox } from '../../dev/emulators/outbox.cjs';
import {
  fillField,
  launchBrowser,
  openPreview,
  pickPhotos,
  pressControl,
} from '../../dev/preview/previewBrowser.mjs';
import { spawnDevCommand } from '../support/devCommand';

const ITEM_TITLE = 'Wooden stacking blocks';
const ITEM_NAME_PATTERN = new RegExp(`^${ITEM_TITLE}`);
const PICKUP_ADDRESS = '123 Example Street';

let browser;
let devCommand;

beforeAll(async () => {
  browser = await launchBrowser();
  devCommand = spawnDevCommand();
  await devCommand.readyPromise;
}, 6 * MINUTE_MS);

afterAll(async () => {
  await browser?.close();
  await devCommand?.stopCommand();
});

/** Opens a new installation and signs up by emailed code. */
async function signUp(firstName) {
  const email = `${firstName.toLowerCase()}@example.com`;
  const preview = await openPreview(browser, { hasSeenWelcome: false, isAlwaysOnline: true });
  const { page } = preview;
  await pressControl(page, 'Get started');
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign in');
  await fillField(page, 'Email', email);
  await pressControl(page, 'Email me a sign-in link');
  await page.getByText('Check your email').waitFor();
  await fillField(
    page,
    'Sign-in code',
    readOutbox('emails').findLast(({ to }) => to === email).code,
  );
  await fillField(page, 'First name', firstName);
  await fillField(page, 'Neighborhood name', 'Sellwood');
  await pressControl(page, 'Join Porchling');
  await pressControl(page, 'Browse', 'tab');
  return preview;
}

async function submitListing(page) {
  await pressControl(page, 'Post for free');
  await page.getByText('It’s posted').waitFor();
  await pressControl(page, ITEM_NAME_PATTERN);
}

async function postItem(page) {
  const create = { width: 800, height: 600, channels: 3, background: 'orange' };
  await pressControl(page, 'Give');
  await pickPhotos(page, [await sharp({ create }).jpeg().toBuffer()]);
  await fillField(page, 'Title', ITEM_TITLE);
  await submitListing(page);
}

async function requestItem(page) {
  await pressControl(page, ITEM_NAME_PATTERN);
  await pressControl(page, 'Request');
  await fillField(page, 'Your note', 'Our son would love these.');
  await pressControl(page, 'Send');
  await pressControl(page, 'Back');
}

async function chooseRecipient(page, firstName) {
  await pressControl(page, /^Requests/);
  await pressControl(page, `Choose ${firstName}`);
  await pressControl(page, `Yes, choose ${firstName}`);
  await pressControl(page, 'Share pickup spot');
  await fillField(page, 'Address', PICKUP_ADDRESS);
  await pressControl(page, `Share with ${firstName}`);
}

async function replyToPickupSpot(page, giverFirstName, text) {
  await pressControl(page, /^Chats/, 'tab');
  await pressControl(page, new RegExp(`^${giverFirstName}`));
  await page.getByText(PICKUP_ADDRESS).waitFor();
  await fillField(page, 'Message', text);
  await pressControl(page, 'Send');
  await pressControl(page, 'Back');
}

async function markHandedOver(page) {
  await pressControl(page, 'Mark handed over');
  await pressControl(page, 'Yes, it’s handed over');
  await pressControl(page, 'Done');
}

async function passItemOn(page) {
  await pressControl(page, /^My loop/, 'tab');
  await pressControl(page, /^Received/, 'radio');
  await pressControl(page, /^Pass it on/);
  await submitListing(page);
}

test(
  'two new users take an item from photo to hand-over and pass it on, with no logged problem',
  async () => {
    const giver = await signUp('Nora');
    await postItem(giver.page);
    const recipient = await signUp('Theo');
    await requestItem(recipient.page);
    await chooseRecipient(giver.page, 'Theo');
    await replyToPickupSpot(recipient.page, 'Nora', 'We can come at five.');
    await giver.page.getByText('We can come at five.').waitFor();
    await markHandedOver(giver.page);
    await passItemOn(recipient.page);

    const journeySteps = recipient.page.getByText(/^\w+ in Sellwood$/);
    await journeySteps.first().waitFor();
    expect(await journeySteps.allTextContents()).toEqual(['Nora in Sellwood', 'Theo in Sellwood']);
    expect([...giver.loggedProblems, ...recipient.loggedProblems]).toEqual([]);
  },
  6 * MINUTE_MS,
);

test(
  'a tap right after a dialog opens does not press its button',
  async () => {
    const { page } = await signUp('Iris');
    await pressControl(page, 'Profile', 'tab');
    const signOutButton = page.getByRole('button', { name: 'Sign out', exact: true });
    await signOutButton.waitFor();
    await page.clock.pauseAt(Date.now() + MINUTE_MS);
    await signOutButton.dispatchEvent('click');
    const confirmButton = page.getByRole('button', { name: 'Yes, sign out' });

    await confirmButton.click({ force: true });

    expect(await confirmButton.isVisible()).toBe(true);
  },
  3 * MINUTE_MS,
);
