// The loading, error and offline states of screens that have no data yet.
import { PORTS } from '../../emulators/emulatorSettings.mjs';
import { setUserFields } from '../../emulators/httpBackend.mjs';
import { holdRequests, pressControl } from '../../preview/previewBrowser.mjs';
import { waitForText } from '../sceneActions.mjs';
import { createSceneArea } from '../sceneData.mjs';

function stallFirestore(page) {
  return page.route(new RegExp(`:${PORTS.firestore}/`), () => {});
}

/** Waits for the current screen's timeout, then captures its error and offline states. */
async function captureFailures(page, captureScreen, name) {
  await page.getByRole('button', { name: 'Try again' }).waitFor({ timeout: 60_000 });
  await captureScreen(page, `${name}-error`);
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

export async function captureWithoutProfile({ openApp, captureScreen }) {
  const { email } = await createSceneArea().createMember();
  const page = await openApp({ overrides: { account: { email } } });
  await stallFirestore(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign in');
  await pressControl(page, 'Continue with Google');
  await waitForText(page, 'Signing you in…');
  await captureScreen(page, 'sign-in-loading');
  await captureFailures(page, captureScreen, 'sign-in');

  await pressControl(page, 'Close');
  await captureFailures(page, captureScreen, 'profile');
  await pressControl(page, 'Try again');
  await captureScreen(page, 'profile-loading');

  await pressControl(page, 'Chats', 'tab');
  await captureScreen(page, 'chats-loading');
  await captureFailures(page, captureScreen, 'chats');

  await pressControl(page, 'My loop', 'tab');
  await pressControl(page, 'Updates');
  await captureScreen(page, 'updates-loading');
  await captureFailures(page, captureScreen, 'updates');
}

export async function captureAlertList({ openApp, captureScreen }) {
  const { email } = await createSceneArea().createMember();
  const page = await openApp({ email });
  await stallFirestore(page);
  await pressControl(page, 'Alerts');
  await captureScreen(page, 'alerts-loading');
  await captureFailures(page, captureScreen, 'alerts');
}

export async function captureSafetyLists({ openApp, captureScreen }) {
  const moderator = await createSceneArea().createMember();
  await setUserFields(moderator, { role: 'moderator' });
  const page = await openApp({ email: moderator.email });
  await stallFirestore(page);
  await pressControl(page, 'Blocked families');
  await captureScreen(page, 'blocked-families-loading');
  await captureFailures(page, captureScreen, 'blocked-families');
  await pressControl(page, 'Back');

  const failRequests = await holdRequests(page, '**/listReports');
  await pressControl(page, 'Reports');
  await captureScreen(page, 'reports-loading');
  await failRequests();
  await captureFailures(page, captureScreen, 'reports');
}
