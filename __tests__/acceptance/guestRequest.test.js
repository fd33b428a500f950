import { disableNetwork } from 'firebase/firestore';

import { openLink } from '../support/appLinks';
import { createMember, postItem } from '../support/appScenarios';
import { expectBrowseTab } from '../support/browseActions';
import { dropRequests } from '../support/callableInterception';
import { renderApp, restartApp } from '../support/renderApp';
import {
  buildEmail,
  completeProfileSetup,
  readSignInEmail,
  requestSignInCode,
} from '../support/signInActions';
import { expectText, pressControl, typeText } from '../support/userActions';

const REQUEST_SHEET_TITLE = 'Say hello to Maya';

/** Opens Maya's item as a guest and presses Request. Takes the options of `renderApp`. */
async function requestAsGuest(options) {
  await postItem(await createMember());
  const adapters = await renderApp(options);
  await pressControl(/^Big cuddly bear/);
  await pressControl('Request');
  return adapters;
}

describe('acceptance check 2: a guest who taps Request signs in and gets the Request sheet', () => {
  test('after Google, with only Browse under the item', async () => {
    await requestAsGuest({ account: await createMember({ firstName: 'Jordan' }) });
    await expectText('Sign in to request Big cuddly bear');

    await pressControl('Continue with Google');

    await expectText(REQUEST_SHEET_TITLE);
    await pressControl('Close');
    await pressControl('Back');
    await expectBrowseTab();
  });

  test('after a restart during Profile setup', async () => {
    await requestAsGuest({ account: { email: buildEmail() } });
    await pressControl('Continue with Google');
    await expectText('Set up your profile');

    await restartApp();
    await completeProfileSetup();

    await expectText(REQUEST_SHEET_TITLE);
  });

  test('after a Profile setup during which the profile listener emits nothing', async () => {
    const { firebase } = await requestAsGuest({ account: { email: buildEmail() } });
    await pressControl('Continue with Google');
    await expectText('Set up your profile');
    await disableNetwork(firebase.db);

    await completeProfileSetup();

    await expectText(REQUEST_SHEET_TITLE);
  });

  test('after an email typed in capitals and a code pasted with spaces', async () => {
    const { email } = await createMember({ firstName: 'Jordan' });
    await requestAsGuest();
    await requestSignInCode(` ${email.toUpperCase()} `);
    const { code } = readSignInEmail(email);

    await typeText('Sign-in code', ` ${code.slice(0, 4)} ${code.slice(4)} `);

    await expectText(REQUEST_SHEET_TITLE);
  });

  test('after a network failure and a retry', async () => {
    const { email } = await createMember({ firstName: 'Jordan' });
    await requestAsGuest();
    const endInterception = dropRequests('sendSignInCode');
    await typeText('Email', email);
    await pressControl('Email me a sign-in link');
    await expectText(/We couldn’t reach Porchling/);
    endInterception();

    await pressControl('Email me a sign-in link');
    await expectText('Check your email');
    await typeText('Sign-in code', readSignInEmail(email).code);

    await expectText(REQUEST_SHEET_TITLE);
  });

  test('after an emailed code and "Keep editing" in Profile setup', async () => {
    const email = buildEmail();
    await requestAsGuest();
    await requestSignInCode(email);
    await typeText('Sign-in code', readSignInEmail(email).code);
    await typeText('First name', 'N');

    await pressControl('Close');
    await pressControl('Keep editing');
    await completeProfileSetup();

    await expectText(REQUEST_SHEET_TITLE);
  });

  test('after a restart on the code screen and a tap on the emailed link', async () => {
    const { email } = await createMember({ firstName: 'Jordan' });
    await requestAsGuest();
    await requestSignInCode(email);

    await restartApp();
    await expectText('Check your email');
    openLink(readSignInEmail(email).url);

    await expectText(REQUEST_SHEET_TITLE);
  });

  test('unless the guest closes Sign in, which drops the target', async () => {
    const { email } = await createMember({ firstName: 'Jordan' });
    await requestAsGuest();
    await requestSignInCode(email);
    await pressControl('Use a different address');
    await pressControl('Close');
    await pressControl('Back');

    openLink(readSignInEmail(email).url);

    await expectText(`Signed in as ${email}`);
    await expectBrowseTab();
  });
});
