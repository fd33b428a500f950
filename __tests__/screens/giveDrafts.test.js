import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { signOut } from 'firebase/auth';

import { createMember, postItem } from '../support/appScenarios';
import { dropRequests } from '../support/callableInterception';
import { fillValidDraft, postDraft, renderGiveScreen } from '../support/giveActions';
import { buildPickerResult } from '../support/imageMocks';
import { renderApp, restartApp } from '../support/renderApp';
import { expectText, pressControl, typeText } from '../support/userActions';

function createPendingPromise() {
  return new Promise(() => {});
}

describe('drafts', () => {
  test('a draft survives a restart and resumes its unfinished upload', async () => {
    const { member, mediaStore } = await renderGiveScreen();
    const upload = jest.spyOn(mediaStore, 'upload').mockImplementation(createPendingPromise);
    await fillValidDraft();
    await waitFor(() => expect(upload).toHaveBeenCalled());

    await restartApp();
    await pressControl('Give');

    expect(await postDraft(member)).toMatchObject([{ title: 'Wooden puzzle' }]);
  });

  test('an app that was ended behind the camera reopens the draft with the taken photo', async () => {
    ImagePicker.launchCameraAsync.mockImplementation(createPendingPromise);
    await renderGiveScreen();
    await fillValidDraft();
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

    ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult('camera.jpg'));
    await restartApp();

    expect(await screen.findByLabelText('Photo 1, cover')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wooden puzzle');
  });

  test('signing out clears the draft', async () => {
    const { firebase } = await renderGiveScreen();
    await typeText('Title', 'Wooden puzzle');
    await pressControl('Close');
    expect(await AsyncStorage.getItem('porchling.listingDrafts')).toContain('Wooden puzzle');

    await signOut(firebase.auth);

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('porchling.listingDrafts')).not.toContain('Wooden puzzle'),
    );
  });

  test('discarding a draft removes its text and uploads', async () => {
    const { mediaStore } = await renderGiveScreen();
    await fillValidDraft();
    await screen.findByLabelText('Photo 1, cover');

    await pressControl('Discard draft');
    await pressControl('Yes, discard it');
    await pressControl('Give');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
    expect(mediaStore.files.size).toBe(0);
  });
});

describe('editing', () => {
  async function renderOwnerApp() {
    const member = await createMember();
    await postItem(member);
    await renderApp({ member });
  }

  async function editTitle(title) {
    await pressControl(/^Big cuddly bear/);
    await pressControl('Edit');
    await typeText('Title', title);
  }

  test('a saved edit appears on the item', async () => {
    await renderOwnerApp();
    await editTitle('Huge cuddly bear');

    await pressControl('Save changes');

    await expectText('Huge cuddly bear');
  });

  test('saving an edit keeps an unrelated draft', async () => {
    await renderOwnerApp();
    await pressControl('Give');
    await typeText('Title', 'Wooden puzzle');
    await pressControl('Close');

    await editTitle('Huge cuddly bear');
    await pressControl('Save changes');
    await expectText('Huge cuddly bear');

    await pressControl('Back');
    await pressControl('Give');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Wooden puzzle');
  });

  test('a second edit starts from the saved values even if the item cannot be refetched', async () => {
    await renderOwnerApp();
    await editTitle('Huge cuddly bear');
    dropRequests('getItem');

    await pressControl('Save changes');
    await pressControl('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Huge cuddly bear');
  });

  test('leaving a changed edit discards it only after confirmation', async () => {
    await renderOwnerApp();
    await editTitle('Huge cuddly bear');

    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Huge cuddly bear');

    await pressControl('Close');
    await pressControl('Discard changes');
    await pressControl('Edit');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Big cuddly bear');
  });
});
