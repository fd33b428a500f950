import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { setDevicePlace } from '../../stores/devicePlaceStore';
import { launchAtItem } from '../support/appLinks';
import {
  createHandOver,
  createItemWithRequests,
  createMember,
  createReservation,
  getTestPoint,
  postItem,
} from '../support/appScenarios';
import { interceptCallable, spyOnCallable } from '../support/callableInterception';
import { renderApp } from '../support/renderApp';
import { expectText, pressControl } from '../support/userActions';

/** Holds each request to the callable `name` until the returned function is called. */
function delayCallable(name) {
  let releaseResponse;
  const responseDelay = new Promise((resolve) => {
    releaseResponse = resolve;
  });
  interceptCallable(name, (sendRequest) => responseDelay.then(sendRequest));
  return releaseResponse;
}

test('an item opened from Browse shows its card’s content before getItem responds', async () => {
  const item = await postItem(await createMember());
  const releaseResponse = delayCallable('getItem');
  await renderApp();

  await pressControl(/^Big cuddly bear/);

  await expectText(item.description);
  expect(screen.queryByText('Its journey')).not.toBeOnTheScreen();
  releaseResponse();
  await expectText('Maya in Sellwood');
});

test('a member who already asked is not offered Request before getItem responds', async () => {
  const { item, requests } = await createItemWithRequests();
  const releaseResponse = delayCallable('getItem');
  await renderApp({ member: requests[0].requester });

  await pressControl(/^Big cuddly bear/);

  await expectText(item.description);
  expect(screen.queryByText('Request')).not.toBeOnTheScreen();
  releaseResponse();
  await expectText('Your request is in');
});

test('Request stays offered while the item is fetched again for a new origin', async () => {
  const item = await postItem(await createMember());
  await launchAtItem(item, { member: await createMember() });
  await expectText(/<1 mi/);
  const getItem = spyOnCallable('getItem', () => new Promise(() => {}));

  setDevicePlace({ name: 'Northfield', ...getTestPoint(3) });

  await waitFor(() => expect(getItem).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Request' })).toBeEnabled();
});

test('the reminder of a car seat links to NHTSA recalls', async () => {
  const listing = { title: 'Blue booster', category: 'car_seat', safetyAck: true };
  await launchAtItem(await postItem(await createMember(), listing));
  Linking.openURL.mockResolvedValueOnce(true);
  await expectText(/Check the expiry date/);

  await pressControl(/recalls/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.nhtsa.gov/recalls');
});

test('the viewer opens at the pressed photo', async () => {
  const giver = await createMember();
  const photoUrls = [await giver.uploadPhoto(), await giver.uploadPhoto()];
  await launchAtItem(await postItem(giver, { photoUrls }));

  await pressControl('Photo 2 of 2');

  await expectText('2 of 2');
});

test('the owner can withdraw a listing and list it again', async () => {
  const giver = await createMember();
  await launchAtItem(await postItem(giver), { member: giver });

  await pressControl('Withdraw');
  await pressControl('Withdraw listing');
  await pressControl('List again');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeEnabled();
});

test('Requests offers Share link when nobody has asked', async () => {
  const giver = await createMember();
  await launchAtItem(await postItem(giver), { member: giver });

  await pressControl('Requests');

  await expectText('No requests yet');
  expect(screen.getByRole('button', { name: 'Share link' })).toBeEnabled();
});

test('Requests appends its second page at the end of the list', async () => {
  const { giver, item } = await createItemWithRequests({ requestCount: 2 });
  const page = await giver.callFunction('listItemRequests', { itemId: item.id });
  spyOnCallable('listItemRequests', ({ cursor }) =>
    cursor === 'second'
      ? { ...page, requests: [page.requests[1]] }
      : { ...page, requests: [page.requests[0]], nextCursor: 'second' },
  );
  await launchAtItem(item, { member: giver });
  await pressControl(/^Requests/);
  await expectText('Choose Jordan');

  fireEvent(screen.UNSAFE_getAllByType(FlashList).at(-1), 'endReached');

  await expectText('Choose Ana');
  expect(screen.getByText('Choose Jordan')).toBeOnTheScreen();
});

test('the chosen family opens the chat from the item', async () => {
  const { item, recipient } = await createReservation();
  await launchAtItem(item, { member: recipient });

  await pressControl('Open chat');

  expect(await screen.findByRole('button', { name: 'Confirm received' })).toBeOnTheScreen();
});

test('blocking a requester from their card removes the request', async () => {
  const { giver, item } = await createItemWithRequests();
  await launchAtItem(item, { member: giver });
  await pressControl(/^Requests/);

  await pressControl('More options for Jordan');
  await pressControl('Block Jordan');
  await pressControl('Block');

  await expectText('No requests yet');
});

test('a tapped journey push shows the journey up to its latest recipient', async () => {
  const { giver, item } = await createHandOver();
  const { journey } = await giver.callFunction('getItem', { itemId: item.id });
  const { pushService } = await launchAtItem(item, { member: giver });
  await expectText('You gave this to a family');

  const data = { type: 'journeyContinued', itemId: item.id, journeyId: journey.id };
  pushService.emitMessage({ data, wasTapped: true });

  await expectText('Loved by 2 families');
  await expectText('Now loved in a new home');
});

test('a requester can read their pending note', async () => {
  const { item, requests } = await createItemWithRequests();

  await launchAtItem(item, { member: requests[0].requester });

  await expectText('You wrote: “Our daughter would love this.”');
});

test('the giver can read the chosen family’s note', async () => {
  const { item, giver } = await createReservation();
  await launchAtItem(item, { member: giver });

  await pressControl('Their note');

  await expectText('Our daughter would love this.');
});

test.each([
  ['withdrawn', ({ giver, item }) => giver.callFunction('withdrawItem', { itemId: item.id })],
  [
    'hidden by a block',
    ({ giver, member }) => giver.callFunction('blockUser', { userId: member.id }),
  ],
])('a card leaves Browse once its item turns out to be %s', async (_, removeItem) => {
  const { giver, item } = await createItemWithRequests({ requestCount: 0 });
  const member = await createMember();
  await renderApp({ member });
  await expectText(item.title);
  await removeItem({ giver, item, member });

  await pressControl(/^Big cuddly bear/);
  await pressControl('See what’s nearby');

  await expectText(/^Nothing nearby yet/);
});

describe('a gallery photo', () => {
  /** Opens a new item and fails the photo variant whose URL ends with `queryString`. */
  async function failPhotoVariant(queryString) {
    const item = await postItem(await createMember());
    await launchAtItem(item);
    const photo = await screen.findByRole('button', { name: 'Photo 1 of 1' });
    const variant = photo
      .findAllByType(Image)
      .find(({ props }) => props.source.uri.endsWith(`${item.photoUrls[0]}${queryString}`));
    fireEvent(variant, 'error');
  }

  test('loads again from its failure message', async () => {
    await failPhotoVariant('?size=thumbnail');

    await pressControl('Photo didn’t load. Try again');

    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('keeps its thumbnail when only the large variant fails', async () => {
    await failPhotoVariant('');

    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});
