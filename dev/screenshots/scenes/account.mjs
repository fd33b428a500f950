import { setUserFields } from '../../emulators/httpBackend.mjs';
import { postItem } from '../../emulators/scenarios.mjs';
import { fillField, pressControl, PREVIEW_URL } from '../../preview/previewBrowser.mjs';
import { waitForText } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS } from '../sceneData.mjs';

function buildEmail() {
  return `maximiliana.wilhelmina.${Date.now()}@example.com`;
}

export async function captureSignIn({ openApp, captureScreen }) {
  const page = await openApp();
  await pressControl(page, 'Profile', 'tab');
  await captureScreen(page, 'profile-guest');
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in');

  await fillField(page, 'Email', buildEmail());
  await page.route('**/sendSignInCode', (route) => route.abort(), { times: 1 });
  await pressControl(page, 'Email me a sign-in link');
  await waitForText(page, /couldn’t reach/);
  await captureScreen(page, 'sign-in-unreachable');

  await pressControl(page, 'Email me a sign-in link');
  await fillField(page, 'Sign-in code', '4821');
  await captureScreen(page, 'code');
  await fillField(page, 'Sign-in code', '4821 0937');
  await waitForText(page, /That code isn’t right/);
  await captureScreen(page, 'code-incorrect');
}

export async function captureProfileSetup({ openApp, captureScreen }) {
  const { appOptions, createMember } = createSceneArea();
  await postItem(await createMember(), { title: LONGEST_TEXTS.title });
  const account = { email: buildEmail(), firstName: NON_LATIN_TEXTS.firstName };
  const page = await openApp({ overrides: { ...appOptions.overrides, account } });

  await pressControl(page, /^Wooden Montessori/);
  await pressControl(page, 'Request');
  await captureScreen(page, 'sign-in-to-request');
  await pressControl(page, 'Continue with Apple');
  await waitForText(page, 'Set up your profile');
  await captureScreen(page, 'profile-setup');

  await fillField(page, 'First name', '');
  await fillField(page, 'Neighborhood name', '1420 Elm Street');
  await pressControl(page, 'Join Porchling');
  await captureScreen(page, 'profile-setup-errors');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard changes');
  await pressControl(page, 'Back');
  await pressControl(page, 'Profile', 'tab');
  await captureScreen(page, 'profile-unfinished');
}

export async function captureSettings({ openApp, captureScreen }) {
  const { appOptions, createMember } = createSceneArea();
  const { email } = await createMember({ email: buildEmail() });
  const page = await openApp({ email, ...appOptions });
  await captureScreen(page, 'profile');

  await pressControl(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');
  await fillField(page, 'First name', 'May');
  await pressControl(page, 'Back');
  await captureScreen(page, 'edit-profile-discard');
  await pressControl(page, 'Discard changes');

  await pressControl(page, 'Journeys', 'switch');
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'sign-out');
  await pressControl(page, 'Not now');
  await captureScreen(page, 'profile-end', { anchorText: 'Delete account' });
  await pressControl(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await page.route('**/deleteAccount', (route) => route.abort());
  await pressControl(page, 'Delete my account');
  await captureScreen(page, 'delete-account-dialog');
  await pressControl(page, 'Yes, delete it');
  await captureScreen(page, 'delete-account-failed');

  await page.goto(`${PREVIEW_URL}/sign-in?email=jordan%40example.com&code=12345678`);
  await waitForText(page, 'This link is for another account');
  await captureScreen(page, 'link-for-another-account');
}

export async function captureAccountStates({ openApp, captureScreen }) {
  const { appOptions, createMember } = createSceneArea();
  const { firstName, neighborhoodName } = LONGEST_TEXTS;
  const member = await createMember({ firstName, neighborhoodName });
  await setUserFields(member, { role: 'moderator' });
  const page = await openApp({
    email: member.email,
    overrides: { ...appOptions.overrides, push: { permissionStatus: 'denied' } },
  });
  await captureScreen(page, 'profile-moderator', { anchorText: 'Blocked families' });
  await captureScreen(page, 'profile-push-denied', { anchorText: 'Open Settings' });

  await setUserFields(member, { role: 'member', status: 'suspended' });
  await captureScreen(page, 'profile-suspended', { anchorText: /^Your account is suspended/ });
  await setUserFields(member, { status: 'deleting' });
  await captureScreen(page, 'profile-deleting');
  await pressControl(page, 'Finish deleting');
  await page.context().setOffline(true);
  await captureScreen(page, 'delete-account-offline');
}

export async function capturePolicies({ openApp, captureScreen }) {
  const page = await openApp();
  await pressControl(page, 'Profile', 'tab');
  for (const label of ['Community terms', 'Privacy policy', 'Help and support', 'Credits']) {
    await pressControl(page, label);
    await captureScreen(page, label.toLowerCase().replaceAll(' ', '-'));
    await pressControl(page, 'Back');
  }
}

export async function captureCrash({ openApp, captureScreen }) {
  const { appOptions, createMember } = createSceneArea();
  await postItem(await createMember());
  const page = await openApp(appOptions);
  // An item without fields makes Item detail throw while rendering.
  await page.route('**/getItem', (route) => route.fulfill({ json: { result: { item: {} } } }));
  await pressControl(page, /^Big cuddly bear/);
  await waitForText(page, 'Porchling took a tumble');
  await captureScreen(page, 'crash');
}
