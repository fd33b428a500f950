import { chromium } from 'playwright-core';

import { LOOPBACK_HOST, PORTS } from '../emulators/emulatorSettings.mjs';
import { getChromiumPath } from '../scripts/preconditions.mjs';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.metro}`;

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

/** Starts a headless Chromium that can reach only the loopback host. */
export function launchBrowser() {
  return chromium.launch({
    executablePath: getChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-quic',
      // After a transport error, the Firestore SDK probes www.google.com.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  });
}

/** Gives `page` the viewport and safe-area insets of `phone`. */
export async function emulatePhone(page, { viewport, insets }) {
  await page.setViewportSize(viewport);
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Sets the text size of a `page` that was opened with `overrides.isFontScalable`. */
export function setFontScale(page, fontScale) {
  return page.evaluate((scale) => {
    globalThis.previewFontScale = scale;
    globalThis.visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
}

function initializePage({ overrides, hasSeenWelcome, isAlwaysOnline }) {
  // Chromium reports a machine with only a loopback interface as offline.
  if (isAlwaysOnline) Object.defineProperty(globalThis.navigator, 'onLine', { value: true });
  globalThis.previewOverrides = overrides;
  globalThis.localStorage['porchling.session'] ??= JSON.stringify({
    state: { hasSeenWelcome },
    version: 1,
  });
}

/**
 * Opens the browser preview as a new installation. Returns `{ page, loggedProblems }`, the second
 * collecting console warnings, console errors and uncaught exceptions.
 * `overrides` is `{ account?, location?, push? }`, for the fakes in dev/index.js, and the flags
 * `isFontScalable` and `isCameraDenied`.
 */
export async function openPreview(
  browser,
  {
    phone = PHONES.regular,
    colorScheme = 'light',
    hasSeenWelcome = true,
    isAlwaysOnline = false,
    path = '/',
    overrides = {},
  } = {},
) {
  const context = await browser.newContext({
    viewport: phone.viewport,
    deviceScaleFactor: 2,
    colorScheme,
  });
  const page = await context.newPage();
  const loggedProblems = [];
  page.on('pageerror', (error) => loggedProblems.push(error.stack));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) loggedProblems.push(message.text());
  });

  await emulatePhone(page, phone);
  // Keeps Metro from reloading the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.addInitScript(initializePage, { overrides, hasSeenWelcome, isAlwaysOnline });
  // A navigation waits for Metro to build the bundle.
  page.setDefaultNavigationTimeout(300_000);
  await page.goto(`${PREVIEW_URL}${path}`);
  return { page, loggedProblems };
}

/** Presses the visible control with `role` whose accessible name is `name` (a string or RegExp). */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Leaves requests to `urlPattern` pending. The returned function aborts them and all later ones. */
export async function holdRequests(page, urlPattern) {
  const pendingRoutes = [];
  await page.route(urlPattern, (route) => pendingRoutes.push(route));
  return async function failRequests() {
    await page.route(urlPattern, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}

/** Presses "Library" and picks the JPEG `buffers` in the file chooser. */
export async function pickPhotos(page, buffers) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Library'),
  ]);
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Like `openPreview`, then signs in as `email` from the Profile tab and stays there. */
export async function openSignedInPreview(browser, email, options = {}) {
  const preview = await openPreview(browser, {
    ...options,
    overrides: { ...options.overrides, account: { email } },
  });
  await pressControl(preview.page, 'Profile', 'tab');
  await pressControl(preview.page, 'Sign in');
  await pressControl(preview.page, 'Continue with Google');
  await preview.page.getByRole('button', { name: 'Sign out' }).waitFor();
  return preview;
}
