import { screen } from '@testing-library/react-native';

import { readOutbox } from '../../dev/emulators/outbox.cjs';
import { openTab, pressControl, typeText } from './userActions';

export function buildEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

/** Returns the `{ code, url }` of the latest email that the SMTP server received for `email`. */
export function readSignInEmail(email) {
  const { code, text } = readOutbox('emails').findLast((message) => message.to === email);
  return { code, url: /^http\S+$/m.exec(text)[0] };
}

export async function openSignIn() {
  await openTab('Profile');
  await pressControl('Sign in');
}

export async function signOutFromProfile() {
  await openTab('Profile');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}

/** Submits `emailText` on Sign in and waits for the code screen. */
export async function requestSignInCode(emailText) {
  await typeText('Email', emailText);
  await pressControl('Email me a sign-in link');
  await screen.findByLabelText('Sign-in code');
}

export async function chooseBoston() {
  await pressControl(/^Where you live/);
  await typeText('ZIP or neighborhood', '02108');
  await pressControl(/^Boston, MA/);
}

export async function completeProfileSetup() {
  await typeText('First name', 'Noor');
  await chooseBoston();
  await pressControl('Join Porchling');
}
