import { renderErrorPage, SERVER_ERROR_PAGE } from '../../../functions/src/web/errorPages.js';
import { renderSignInEmail } from '../../../functions/src/web/signInEmail.js';
import { SERVER_SETTINGS } from '../../emulators/emulatorSettings.mjs';
import { createSceneArea, LONGEST_TEXTS } from '../sceneData.mjs';

const STATIC_PAGE_PATHS = {
  'sign-in-link': '/sign-in?email=maya%40example.com&code=48210937',
  terms: '/terms',
  privacy: '/privacy',
  support: '/support',
  credits: '/credits',
  'delete-account': '/delete-account',
  'not-found': '/s/00000000',
};

function openPage(browser) {
  return browser.newPage({ deviceScaleFactor: 2 });
}

export async function captureSharePages({ browser, captureScreen }) {
  const { giver, item, requests } = await createSceneArea().createItemWithRequests({
    listing: { title: LONGEST_TEXTS.title },
  });
  const { url } = await giver.callFunction('createShareLink', { itemId: item.id });
  const page = await openPage(browser);
  await page.goto(url);
  await captureScreen(page, 'share-available');

  const { threadId } = await giver.callFunction('chooseRecipient', { requestId: requests[0].id });
  await page.reload();
  await captureScreen(page, 'share-reserved');

  await giver.callFunction('markItemHandedOver', { threadId });
  await page.reload();
  await captureScreen(page, 'share-given');
}

export async function captureStaticPages({ browser, captureScreen }) {
  const page = await openPage(browser);
  for (const [name, path] of Object.entries(STATIC_PAGE_PATHS)) {
    await page.goto(`${SERVER_SETTINGS.publicBaseUrl}${path}`);
    await captureScreen(page, name);
  }
}

export async function captureSignInEmail({ browser, captureScreen }) {
  const { html } = renderSignInEmail({
    settings: SERVER_SETTINGS,
    email: 'maya@example.com',
    code: '48210937',
  });
  const page = await openPage(browser);
  await page.setContent(html);
  await captureScreen(page, 'sign-in-email');
}

export async function captureServerError({ browser, captureScreen }) {
  const page = await openPage(browser);
  await page.setContent(renderErrorPage(SERVER_SETTINGS, SERVER_ERROR_PAGE));
  await captureScreen(page, 'server-error');
}
