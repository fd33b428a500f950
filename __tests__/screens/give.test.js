import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Share } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createCodedError } from '../../utils/errors';
import { createShareLink } from '../support/appLinks';
import { dropResponses, interceptCallable, spyOnCallable } from '../support/callableInterception';
import {
  fillValidDraft,
  listActiveItems,
  pickLibraryFiles,
  postDraft,
  renderGiveScreen,
} from '../support/giveActions';
import { setOnline } from '../support/renderApp';
import { expectText, pressControl, typeText } from '../support/userActions';

describe('photos', () => {
  /** Opens Give with a title and two uploaded photos. Returns the URLs of both too. */
  async function renderDraftWithPhotos() {
    const { member, mediaStore } = await renderGiveScreen();
    await fillValidDraft();
    await screen.findByLabelText('Photo 1, cover');
    await pickLibraryFiles('box.webp');
    await screen.findByLabelText('Photo 2');
    const [firstUrl, secondUrl] = mediaStore.files.keys();
    return { member, mediaStore, firstUrl, secondUrl };
  }

  test('a photo is uploaded as a resized JPEG', async () => {
    const { mediaStore } = await renderGiveScreen();

    await pickLibraryFiles('front.heic');

    await screen.findByLabelText('Photo 1, cover');
    expect([...mediaStore.files.values()]).toEqual(['file:///front.heic.1200x1600.jpeg']);
  });

  test('the chosen cover is posted first', async () => {
    const { member, firstUrl, secondUrl } = await renderDraftWithPhotos();

    await pressControl('Photo 2');
    await pressControl('Make it the cover');

    expect(await postDraft(member)).toMatchObject([{ photoUrls: [secondUrl, firstUrl] }]);
  });

  test('a removed photo is neither posted nor left in the media store', async () => {
    const { member, mediaStore, firstUrl } = await renderDraftWithPhotos();

    await pressControl('Photo 2');
    await pressControl('Remove photo');

    expect(await postDraft(member)).toMatchObject([{ photoUrls: [firstUrl] }]);
    expect([...mediaStore.files.keys()]).toEqual([firstUrl]);
  });

  test('a file that is no image gets an error and is not uploaded', async () => {
    const { mediaStore } = await renderGiveScreen();

    await pickLibraryFiles('notes.txt');

    await expectText(/^We couldn’t read that photo/);
    expect(mediaStore.attemptCount).toBe(0);
  });

  test('a network failure is retried 3 times, and then by "Try again"', async () => {
    const { mediaStore } = await renderGiveScreen();
    mediaStore.failNextUploads(4);

    await pressControl('Camera');
    await expectText('Upload failed, try again');
    expect(mediaStore.attemptCount).toBe(4);

    await pressControl('Try again');
    expect(await screen.findByLabelText('Photo 1, cover')).toBeOnTheScreen();
  });

  test('a refused upload is explained and not retried', async () => {
    const { mediaStore } = await renderGiveScreen();
    const refusal = createCodedError('photo-too-large', 'media POST returned status 400');
    const upload = jest.spyOn(mediaStore, 'upload').mockRejectedValue(refusal);

    await pressControl('Camera');

    await expectText(/^That photo is too large/);
    expect(upload).toHaveBeenCalledTimes(1);
  });

  test('a denied camera offers Settings and the library', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderGiveScreen();

    await pressControl('Camera');
    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Use library' })).toBeOnTheScreen();
  });

  test('the analysis of a photo fills in marked suggestions', async () => {
    const suggestions = { title: 'Winter coat', category: 'clothes', ageRange: '3T' };
    spyOnCallable('suggestListingDetails', () => suggestions);
    await renderGiveScreen();

    await pressControl('Camera');

    expect(await screen.findByDisplayValue('Winter coat')).toBeOnTheScreen();
    expect(screen.getAllByText('Suggested')).toHaveLength(3);
  });

  test('a dark photo gets a warning', async () => {
    spyOnCallable('suggestListingDetails', () => ({ isDark: true }));
    await renderGiveScreen();

    await pressControl('Camera');

    await expectText(/^This photo looks dark/);
  });

  test('the next photo is analyzed after an analysis fails', async () => {
    const error = { status: 'NOT_FOUND', details: { errorCode: 'photo-not-found' } };
    const responseBodies = [{ error }, { result: { title: 'Winter coat' } }];
    interceptCallable('suggestListingDetails', async () => Response.json(responseBodies.shift()));
    await renderGiveScreen();

    await pickLibraryFiles('front.jpg', 'tag.jpg');

    expect(await screen.findByDisplayValue('Winter coat')).toBeOnTheScreen();
  });
});

test('the size sheet shows only its field and button while the keyboard is open', async () => {
  await renderGiveScreen();

  await useKeyboardState.withImplementation(
    (selectState) => selectState({ isVisible: true }),
    async () => {
      await pressControl(/^Age,/);

      await expectText('Use this size');
      expect(screen.queryByLabelText('Common sizes')).not.toBeOnTheScreen();
    },
  );
});

describe('posting', () => {
  test('a double tap during an upload waits for it and posts one item', async () => {
    const { member, mediaStore } = await renderGiveScreen();
    let finishUpload;
    jest.spyOn(mediaStore, 'upload').mockImplementation((uri, { onProgress }) => {
      onProgress(0.4);
      return new Promise((resolve) => (finishUpload = resolve));
    });
    await fillValidDraft();
    await screen.findByLabelText('Photo 1, cover, uploading 40%');

    const postButton = screen.getByRole('button', { name: 'Post for free' });
    fireEvent.press(postButton);
    fireEvent.press(postButton);
    await expectText('Finishing your photos…');
    const url = await member.uploadPhoto();
    finishUpload({ url });

    await expectText('It’s posted');
    expect(await listActiveItems(member)).toMatchObject([{ photoUrls: [url] }]);
  });

  test('a missing field shows its error until it is filled in', async () => {
    await renderGiveScreen();
    await pressControl('Camera');
    await typeText('Title', 'Something lovely');

    await pressControl('Post for free');
    const errorText = await screen.findByText('Please choose a category.');
    await pressControl('Toys', 'radio');

    await waitFor(() => expect(errorText).not.toBeOnTheScreen());
  });

  test('posting asks for the push permission', async () => {
    const { member, pushService } = await renderGiveScreen();
    await fillValidDraft();
    expect(await pushService.getPermissionStatus()).toBe('undetermined');

    await postDraft(member);

    await waitFor(async () => expect(await pushService.getPermissionStatus()).toBe('granted'));
  });

  test('"Share link" after posting shares the URL of the new item', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const { member } = await renderGiveScreen();
    await fillValidDraft();
    const [item] = await postDraft(member);

    await pressControl('Share link');

    await waitFor(() => expect(shareSpy).toHaveBeenCalled());
    const { url } = await createShareLink(item);
    expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(url) });
  });

  test('text changed after a lost response is saved to the same item', async () => {
    const { member } = await renderGiveScreen();
    const endInterception = dropResponses('createItem');
    await fillValidDraft();
    await pressControl('Post for free');
    await expectText(/^We couldn’t reach Porchling/);
    endInterception();

    await typeText('Title', 'Farm puzzle');

    expect(await postDraft(member)).toMatchObject([{ title: 'Farm puzzle' }]);
  });

  test('a photo whose upload has expired is uploaded again', async () => {
    const { member, mediaStore } = await renderGiveScreen();
    jest.spyOn(mediaStore, 'upload').mockResolvedValueOnce({ url: `/media/${'0'.repeat(32)}` });
    await fillValidDraft();

    const [{ photoUrls }] = await postDraft(member);

    expect(photoUrls).toEqual([...mediaStore.files.keys()]);
  });

  test('posting is disabled offline, with the reason', async () => {
    await renderGiveScreen();
    await setOnline(false);

    await fillValidDraft();
    await screen.findByLabelText(/^Photo 1/);

    await expectText('You’re offline. Reconnect to continue.');
    expect(screen.getByRole('button', { name: 'Post for free' })).toBeDisabled();
  });
});
