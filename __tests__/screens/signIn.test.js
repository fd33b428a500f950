import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createHttpClient } from '../../dev/emulators/httpBackend.mjs';
import { launchWithLink, openLink } from '../support/appLinks';
import { createMember, signInOverHttp } from '../support/appScenarios';
import { renderApp, restartApp } from '../support/renderApp';
import {
  buildEmail,
  openSignIn,
  readSignInEmail,
  requestSignInCode,
} from '../support/signInActions';
import { expectText, openTab, pressControl, typeText } from '../support/userActions';

async function createSignInLink(email) {
  await createHttpClient().callFunction('sendSignInCode', { email });
  return readSignInEmail(email).url;
}

describe('Sign in', () => {
  test('offers Apple on iOS only', async () => {
    await renderApp();
    await openSignIn();

    const appleButtons = screen.queryAllByRole('button', { name: 'Continue with Apple' });
    expect(appleButtons).toHaveLength(Platform.select({ ios: 1, android: 0 }));
  });

  test('shows no error when the provider’s sheet is cancelled', async () => {
    const getCredential = jest.fn(async () => null);
    await renderApp({ adapters: { googleCredentialProvider: { getCredential } } });
    await openSignIn();

    await pressControl('Continue with Google');
    await screen.findByRole('button', { name: 'Continue with Google', disabled: false });

    expect(getCredential).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('shows a retry message when Firebase Auth is unreachable', async () => {
    await renderApp({ account: { email: buildEmail() } });
    await openSignIn();
    // After a rejected fetch, the Auth SDK's request timer would keep the process alive.
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('Bad Gateway', { status: 502 }));

    await pressControl('Continue with Google');
    await expectText(/We couldn’t reach Porchling/).finally(() => fetch.mockRestore());
    await pressControl('Continue with Google');

    await expectText('Set up your profile');
  });

  test('keeps the session across a restart', async () => {
    const account = await createMember();
    await renderApp({ account });
    await openSignIn();
    await pressControl('Continue with Google');
    await expectText('Edit profile');

    await restartApp();
    await openTab('Profile');

    await expectText(account.email);
  });
});

describe('the code screen', () => {
  test('accepts the correct code after an incorrect one', async () => {
    const { email } = await createMember();
    await renderApp();
    await openSignIn();
    await requestSignInCode(email);
    const { code } = readSignInEmail(email);

    await typeText(
      'Sign-in code',
      code.replace(/^\d/, (digit) => 9 - digit),
    );
    await expectText(/That code isn’t right/);
    await typeText('Sign-in code', code);

    await expectText('Edit profile');
  });

  test('sends a new code for an expired link, then counts down', async () => {
    const email = buildEmail();
    await launchWithLink(`porchling://sign-in?email=${email}&code=12345678`);
    await expectText(/That code has expired/);

    await pressControl('Send a new code');

    await expectText(/^You can ask for a new code in \d+ s/);
    await typeText('Sign-in code', readSignInEmail(email).code);
    await expectText('Set up your profile');
  });

  test('signs in from a link that starts a new installation', async () => {
    const { email } = await createMember({ firstName: 'Jordan' });

    await launchWithLink(await createSignInLink(email), { hasSeenWelcome: false });

    await openTab('Profile');
    await expectText('Jordan');
  });

  test('switches to a link’s account only when the signed-in user agrees', async () => {
    const member = await createMember();
    const url = await createSignInLink((await createMember({ firstName: 'Jordan' })).email);
    await launchWithLink(url, { member });

    await pressControl('Stay signed in');
    await openTab('Profile');
    await expectText(member.email);

    openLink(url);
    await pressControl('Switch accounts');
    await expectText('Jordan');
  });

  test('closes the previous account’s screens when switching accounts', async () => {
    const url = await createSignInLink((await createMember({ firstName: 'Jordan' })).email);
    await renderApp({ member: await createMember() });
    await openTab('Profile');
    await pressControl('Delete account');

    openLink(url);
    await pressControl('Switch accounts');

    await expectText('Jordan');
    expect(screen.queryByText('Delete my account')).not.toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  async function openProfileSetup(options) {
    await renderApp({ member: await signInOverHttp(), ...options });
    await openTab('Profile');
    await pressControl('Finish your profile');
  }

  test('prefills the provider’s first name, also after a restart', async () => {
    await renderApp({ account: { email: buildEmail(), firstName: 'Sakura' } });
    await openSignIn();
    await pressControl('Continue with Google');
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Sakura');

    await restartApp();
    await openTab('Profile');
    await pressControl('Finish your profile');

    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Sakura');
  });

  test('prefills the neighborhood from the Browse origin', async () => {
    const marfaPoint = { lat: 30.31, lng: -104.02 };
    await renderApp({ member: await signInOverHttp(), location: { point: marfaPoint } });
    await expectText('Marfa');

    await openTab('Profile');
    await pressControl('Finish your profile');

    expect(await screen.findByLabelText('Neighborhood name')).toHaveDisplayValue('Marfa');
  });

  test('requires a location when the device has none', async () => {
    await openProfileSetup({ location: { permissionStatus: 'denied' } });

    await typeText('First name', 'Noor');
    await typeText('Neighborhood name', 'Beacon Hill');
    await pressControl('Join Porchling');

    await expectText('Choose where you live.');
  });

  test('lets the user sign in with a different account', async () => {
    await openProfileSetup();

    await pressControl('Use a different account');

    await expectText('Continue with Google');
  });
});
