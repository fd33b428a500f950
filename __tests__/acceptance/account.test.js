import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doc, getDocFromServer, waitForPendingWrites } from 'firebase/firestore';
import { Linking } from 'react-native';

import { createFakeAppleProvider } from '../../dev/adapters/fakeCredentialProviders';
import { saveTextDraft } from '../../stores/textDraftStore';
import { createMember, setUserFields } from '../support/appScenarios';
import { dropResponses, spyOnCallable } from '../support/callableInterception';
import { renderApp } from '../support/renderApp';
import { chooseBoston, openSignIn, signOutFromProfile } from '../support/signInActions';
import { expectText, openTab, pressControl, typeText } from '../support/userActions';

const RADIUS_LABEL = 'Browsing distance in miles';
const DELETED_MESSAGE = 'Your account has been deleted.';

/** Opens the Profile tab as a new member whose document has `userFields`. */
async function renderProfileTab({ userFields, ...options } = {}) {
  const member = await createMember();
  if (userFields) await setUserFields(member, userFields);
  const { firebase } = await renderApp({ member, ...options });
  await openTab('Profile');
  await expectText(/^A neighbor since/);

  async function readStoredProfile() {
    await waitForPendingWrites(firebase.db);
    return (await getDocFromServer(doc(firebase.db, 'users', member.id))).data();
  }

  return { member, readStoredProfile };
}

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Yes, delete it');
}

describe('acceptance check 3: the radius on Edit profile clamps to its limits', () => {
  test.each([
    ['0', 1],
    ['60', 50],
  ])('%s is shown and saved as %i', async (typedText, expectedRadiusMi) => {
    await renderProfileTab();
    await pressControl('Edit profile');

    await typeText(RADIUS_LABEL, typedText);
    fireEvent(screen.getByLabelText(RADIUS_LABEL), 'blur');

    expect(screen.getByLabelText(RADIUS_LABEL)).toHaveDisplayValue(String(expectedRadiusMi));
    await pressControl('Save');
    await expectText(`Browsing within ${expectedRadiusMi} mi`);
  });
});

describe('Edit profile', () => {
  test('saves a chosen location under an edited name', async () => {
    const { readStoredProfile } = await renderProfileTab();
    await pressControl('Edit profile');

    await chooseBoston();
    await typeText('Neighborhood name', ' Beacon Hill ');
    await pressControl('Save');

    await expectText('Beacon Hill');
    expect(await readStoredProfile()).toMatchObject({
      approxLat: expect.closeTo(42.36, 1),
      approxLng: expect.closeTo(-71.07, 1),
    });
  });

  test('keeps a refused name as typed', async () => {
    await renderProfileTab();
    await pressControl('Edit profile');
    await typeText('First name', 'Maya 503-555-0142');

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/phone number/);
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya 503-555-0142');
  });

  test('discards an edit only after confirmation', async () => {
    await renderProfileTab();
    await pressControl('Edit profile');
    await typeText('First name', 'Mia');

    await pressControl('Back');
    await pressControl('Keep editing');
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Mia');

    await pressControl('Back');
    await pressControl('Discard changes');
    await expectText('Maya');
  });
});

describe('the Profile tab', () => {
  test.each(['active', 'suspended'])('saves a notification toggle while %s', async (status) => {
    const { readStoredProfile } = await renderProfileTab({ userFields: { status } });

    await pressControl('Messages', 'switch');

    await screen.findByRole('switch', { name: 'Messages', checked: false });
    const { notificationSettings } = await readStoredProfile();
    expect(notificationSettings).toMatchObject({ messages: false, requests: true });
  });

  test('opens the system settings when notifications are denied', async () => {
    await renderProfileTab({ push: { permissionStatus: 'denied' } });

    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('shows Reports only to a moderator', async () => {
    const { member } = await renderProfileTab();
    expect(screen.queryByText('Reports')).not.toBeOnTheScreen();

    await setUserFields(member, { role: 'moderator' });

    await expectText('Reports');
  });

  test('gives a guest the support address when no mail app opens', async () => {
    const { settings } = await renderApp();
    Linking.openURL.mockRejectedValueOnce(new Error('no handler for "mailto"'));
    await openTab('Profile');
    await pressControl('Help and support');

    await pressControl('Email us');

    await expectText(`We couldn’t open a mail app. Please write to ${settings.supportEmail}.`);
  });

  test('removes the account’s cached data and drafts at sign-out', async () => {
    const { member } = await renderProfileTab();
    saveTextDraft('message.thread', 'Unsent text');

    await signOutFromProfile();

    await expectText('Join your neighbors');
    await waitFor(async () => expect(await readDeviceStorage()).not.toContain(member.id));
    expect(await readDeviceStorage()).not.toContain('Unsent text');
  });
});

describe('Delete account', () => {
  async function openAsAppleUser(revokeAccess) {
    const member = await createMember();
    const appleCredentialProvider = { ...createFakeAppleProvider(() => member), revokeAccess };
    await renderApp({ adapters: { appleCredentialProvider } });
    await openSignIn();
    await pressControl('Continue with Apple');
    await pressControl('Delete account');
  }

  test('finishes a deletion that was interrupted, and signs out', async () => {
    await renderProfileTab({ userFields: { status: 'deleting' } });
    await pressControl('Finish deleting');

    await confirmDeletion();

    await expectText(DELETED_MESSAGE);
    await expectText('Join your neighbors');
  });

  test('calls deleteAccount only once the Apple sign-in is revoked', async () => {
    const revokeAccess = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    const deleteAccount = spyOnCallable('deleteAccount');
    await openAsAppleUser(revokeAccess);

    await confirmDeletion();
    await waitFor(() => expect(revokeAccess).toHaveBeenCalledTimes(1));
    await confirmDeletion();

    await expectText(DELETED_MESSAGE);
    expect(revokeAccess).toHaveBeenCalledTimes(2);
    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });

  test('succeeds after a lost response without revoking again', async () => {
    const revokeAccess = jest.fn(async () => true);
    await openAsAppleUser(revokeAccess);
    const endInterception = dropResponses('deleteAccount');
    await confirmDeletion();
    await expectText(/We couldn’t reach Porchling/);
    endInterception();

    await confirmDeletion();

    await expectText(DELETED_MESSAGE);
    expect(revokeAccess).toHaveBeenCalledTimes(1);
  });
});
