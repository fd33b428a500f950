import sharp from 'sharp';

import { setUserFields } from '../../emulators/httpBackend.mjs';
import {
  fillField,
  holdRequests,
  pickPhotos,
  pressControl,
} from '../../preview/previewBrowser.mjs';
import { renderPhoto } from '../../seed/renderPhoto.mjs';
import { waitForText } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS } from '../sceneData.mjs';

const TOY_PHOTO_OPTIONS = [
  { emoji: 'teddy-bear', background: 'peach' },
  { emoji: 'locomotive', background: 'green' },
  { emoji: 'kite', background: 'blue' },
  { emoji: 'drum', background: 'pink' },
  { emoji: 'puzzle-piece', background: 'yellow' },
  { emoji: 'yo-yo', background: 'lavender' },
];

async function openGive(openApp, overrides) {
  const { appOptions, createMember } = createSceneArea();
  const member = await createMember();
  const page = await openApp({
    email: member.email,
    overrides: { ...appOptions.overrides, ...overrides },
  });
  await pressControl(page, 'Give');
  return { page, member };
}

export async function capturePosting({ openApp, captureScreen }) {
  const { page } = await openGive(openApp);
  await captureScreen(page, 'empty');

  await pickPhotos(page, [await renderPhoto({ drawing: 'car-seat', background: 'blue' })]);
  await fillField(page, 'Title', 'Blue booster car seat');
  await pressControl(page, /^Age,/);
  await captureScreen(page, 'age-sheet');

  await pressControl(page, '4–12 yrs', 'radio');
  await pressControl(page, /crash/, 'checkbox');
  await pressControl(page, /expiry/, 'checkbox');
  await captureScreen(page, 'checklist', { anchorText: /crash/ });

  await pressControl(page, /^Discard/);
  await captureScreen(page, 'discard-draft');
  await pressControl(page, /^Keep/);

  await pressControl(page, /manual/, 'checkbox');
  await pressControl(page, /recalls/, 'checkbox');
  await page.route('**/createItem', (route) => route.abort(), { times: 1 });
  await pressControl(page, 'Post for free');
  await waitForText(page, /^We couldn’t reach/);
  await captureScreen(page, 'post-failed', { anchorText: /^Description/ });

  await pressControl(page, 'Post for free');
  await waitForText(page, 'It’s posted');
  await captureScreen(page, 'posted');
  await pressControl(page, 'List another');
  await captureScreen(page, 'list-another');
}

export async function capturePhotosAndErrors({ openApp, captureScreen }) {
  const { page } = await openGive(openApp, { isCameraDenied: true });
  await pressControl(page, 'Camera');
  await waitForText(page, 'Open Settings');
  await captureScreen(page, 'camera-denied');

  const photos = await Promise.all(TOY_PHOTO_OPTIONS.map(renderPhoto));
  await pickPhotos(page, [Buffer.from('not an image')]);
  await waitForText(page, /^We couldn’t read/);
  await captureScreen(page, 'unreadable');
  await pressControl(page, 'Remove photo');

  const failRequests = await holdRequests(page, '**/media');
  await pickPhotos(page, [photos[0]]);
  await pressControl(page, 'Toys', 'radio');
  await captureScreen(page, 'uploading');

  await pressControl(page, 'Stuffed animal');
  await pressControl(page, 'Post for free');
  await captureScreen(page, 'waiting-for-upload');

  await failRequests();
  await waitForText(page, 'Upload failed, try again');
  await captureScreen(page, 'upload-failed');

  await page.unroute('**/media');
  await pressControl(page, 'Try again');
  const darkPhoto = await sharp(photos[1]).linear(0.12).toBuffer();
  await pickPhotos(page, [darkPhoto, ...photos.slice(2)]);
  await fillField(page, 'Title', LONGEST_TEXTS.title);
  await waitForText(page, /looks dark/);
  await page
    .getByRole('button', { name: /uploading/ })
    .first()
    .waitFor({ state: 'hidden' });
  await captureScreen(page, 'six-photos');

  await pressControl(page, 'Photo 3');
  await captureScreen(page, 'photo-sheet');
  await pressControl(page, 'Make it the cover');

  await fillField(page, 'Title', 'Rock n Play, 0-6 months');
  await fillField(page, 'Description', `${NON_LATIN_TEXTS.title} for only $10`);
  await waitForText(page, /^Everything here is free/);
  await captureScreen(page, 'title-error', { anchorText: /^Title$/ });
  await captureScreen(page, 'description-error', { anchorText: /^Everything here is free/ });
}

export async function capturePassOnAndEdit({ openApp, captureScreen }) {
  const { appOptions, createHandOver } = createSceneArea();
  const { recipient } = await createHandOver();
  const page = await openApp({ email: recipient.email, ...appOptions });
  await pressControl(page, /^My loop/, 'tab');
  await pressControl(page, /^Received/, 'radio');

  const failRequests = await holdRequests(page, '**/preparePassOn');
  await pressControl(page, /^Pass it on/);
  await captureScreen(page, 'loading');

  await failRequests();
  await waitForText(page, 'That didn’t load');
  await captureScreen(page, 'load-failed');

  await page.unroute('**/preparePassOn');
  await pressControl(page, 'Try again');
  await waitForText(page, /^Add a fresh photo/);
  await captureScreen(page, 'pass-on');

  await pressControl(page, 'Post for free');
  await waitForText(page, 'It’s posted');
  await pressControl(page, /^Big cuddly bear/);
  await pressControl(page, 'Edit');
  await fillField(page, 'Title', NON_LATIN_TEXTS.title);
  await pressControl(page, 'Close');
  await captureScreen(page, 'discard-changes');
  await pressControl(page, 'Keep editing');

  await page.context().setOffline(true);
  await waitForText(page, /^You’re offline/);
  await captureScreen(page, 'edit-offline');
  await page.context().setOffline(false);

  await setUserFields(recipient, { status: 'suspended' });
  await waitForText(page, /^Your account is suspended/);
  await captureScreen(page, 'suspended');
}
