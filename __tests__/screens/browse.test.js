import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import NetInfo from '@react-native-community/netinfo';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, RefreshControl } from 'react-native';

import * as photoModule from '../../components/common/Photo';
import { createFakeLocationProvider } from '../../dev/adapters/fakeLocationProvider';
import { createMember, getTestPoint, postItem } from '../support/appScenarios';
import { dragRadius, postNearbyItems } from '../support/browseActions';
import { spyOnCallable } from '../support/callableInterception';
import { renderApp, restartApp } from '../support/renderApp';
import {
  expectText,
  expectTextRemoved,
  openTab,
  pressControl,
  typeText,
} from '../support/userActions';

function buildCard(index, overrides) {
  return {
    id: `item-${index}`,
    title: `Item ${index}`,
    category: 'toys',
    ageRange: '1–3 yrs',
    photoUrls: [`/media/${index}`],
    photoBlurhashes: [],
    ownerFirstName: 'Tom',
    neighborhoodName: 'Woodstock',
    distanceLabel: '1.5 mi',
    journeyStepCount: 1,
    isOwn: false,
    ...overrides,
  };
}

function buildPage(cardCount, nextCursor = null) {
  return { items: Array.from({ length: cardCount }, (_, index) => buildCard(index)), nextCursor };
}

function getGrid() {
  return screen.UNSAFE_getByType(FlashList);
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

/** Returns a function that counts the renders of the first card of `buildPage`. */
function spyOnFirstCardRenders() {
  const photoSpy = jest.spyOn(photoModule, 'Photo');
  return () => photoSpy.mock.calls.filter(([props]) => props.photoUrl === '/media/0').length;
}

describe('the grid', () => {
  test('a card shows category, age, giver, neighborhood, distance and home count', async () => {
    spyOnCallable('browseItems', () => ({ items: [buildCard(0, { journeyStepCount: 3 })] }));
    await renderApp();

    const card = await screen.findByRole('button', { name: /^Item 0/ });

    for (const text of ['Toys · 1–3 yrs', 'Tom · Woodstock', '1.5 mi', '3rd home']) {
      expect(within(card).getByText(text)).toBeOnTheScreen();
    }
  });

  test('short and empty pages with a cursor continue without scrolling', async () => {
    const pages = {
      first: buildPage(0, 'second'),
      second: buildPage(1, 'third'),
      third: buildPage(0, 'fourth'),
      fourth: { items: [buildCard(1)], nextCursor: null },
    };
    const browseItems = spyOnCallable('browseItems', ({ cursor }) => pages[cursor ?? 'first']);

    await renderApp();

    await expectText('Item 1');
    expect(browseItems).toHaveBeenCalledTimes(4);
  });

  test('loading the next page does not render existing cards again', async () => {
    const getRenderCount = spyOnFirstCardRenders();
    spyOnCallable('browseItems', ({ cursor }) =>
      cursor ? { items: [buildCard(PAGE_SIZE)] } : buildPage(PAGE_SIZE, 'second'),
    );
    await renderApp();
    await expectText('Item 0');
    const initialRenderCount = getRenderCount();

    fireEvent(getGrid(), 'endReached');

    await waitFor(() => expect(getGrid().props.data).toHaveLength(PAGE_SIZE + 1));
    expect(initialRenderCount).toBeGreaterThan(0);
    expect(getRenderCount()).toBe(initialRenderCount);
  });

  test('pressing the Browse tab again scrolls to the top', async () => {
    spyOnCallable('browseItems', () => buildPage(1));
    await renderApp();
    await expectText('Item 0');
    const scrollToTop = jest.spyOn(getGrid().props.ref.current, 'scrollToTop');

    await openTab('Browse');

    await waitFor(() => expect(scrollToTop).toHaveBeenCalledTimes(1));
  });

  test('a cell that a refresh recycles discards the previous item’s photo', async () => {
    const browseItems = spyOnCallable('browseItems', () => buildPage(1));
    await renderApp();
    const card = await screen.findByRole('button', { name: /^Item 0/ });
    const image = within(card).UNSAFE_getByType(Image);

    browseItems.mockReturnValue({ items: [buildCard(1)] });
    pullToRefresh();

    await expectText('Item 1');
    expect(image.props.recyclingKey).toContain('/media/1');
  });
});

describe('search and filters', () => {
  test('"2t coats" finds a winter coat listed as 2T, and none in another size', async () => {
    await postNearbyItems([
      { title: 'Winter coat', category: 'clothes', ageRange: '2T' },
      { title: 'Wool coat', category: 'clothes', ageRange: '5T' },
    ]);
    await renderApp();
    await expectText('Wool coat');

    await typeText('Search', '2t coats');

    await expectTextRemoved('Wool coat');
    expect(screen.getByText('Winter coat')).toBeOnTheScreen();
  });

  test('typing sends one request', async () => {
    const browseItems = spyOnCallable('browseItems', ({ query }) => buildPage(query ? 2 : 1));
    await renderApp();
    await expectText('Item 0');

    for (const text of ['c', 'co', 'coa', 'coat ']) {
      fireEvent.changeText(screen.getByLabelText('Search'), text);
    }

    await expectText('Item 1');
    expect(browseItems.mock.calls.map(([{ query }]) => query)).toEqual([null, 'coat']);
  });

  test('the old cards stay during a search without rendering again', async () => {
    const getRenderCount = spyOnFirstCardRenders();
    const browseItems = spyOnCallable('browseItems', ({ query }) =>
      query ? new Promise(() => {}) : buildPage(1),
    );
    await renderApp();
    await expectText('Item 0');
    const initialRenderCount = getRenderCount();

    await typeText('Search', 'coat');

    await waitFor(() => expect(browseItems).toHaveBeenCalledTimes(2));
    expect(screen.getByText('Item 0')).toBeOnTheScreen();
    expect(getRenderCount()).toBe(initialRenderCount);
  });

  test('dragging the radius sends one request', async () => {
    const browseItems = spyOnCallable('browseItems', ({ radiusMi }) => ({
      items: [buildCard(radiusMi)],
    }));
    await renderApp();
    await expectText('Item 5');

    await dragRadius(6, 9, 14, 12);

    await expectText('Item 12');
    expect(browseItems.mock.calls.map(([{ radiusMi }]) => radiusMi)).toEqual([5, 12]);
  });

  test('dragging the radius does not render the existing cards again', async () => {
    const getRenderCount = spyOnFirstCardRenders();
    const browseItems = spyOnCallable('browseItems', ({ radiusMi }) =>
      radiusMi === 12 ? new Promise(() => {}) : buildPage(1),
    );
    await renderApp();
    await expectText('Item 0');
    const initialRenderCount = getRenderCount();

    await dragRadius(6, 9, 14, 12);

    await waitFor(() => expect(browseItems).toHaveBeenCalledTimes(2));
    expect(getRenderCount()).toBe(initialRenderCount);
  });

  test('a screen reader’s slider adjustment, which has no drag, changes the radius', async () => {
    spyOnCallable('browseItems', () => buildPage(0));
    await renderApp();

    fireEvent(await screen.findByLabelText('Distance'), 'valueChange', 8);

    expect(await screen.findByLabelText('Change distance: 8 mi')).toBeOnTheScreen();
  });

  test('the pickers filter by category and age', async () => {
    await postNearbyItems([{ title: 'Toy drum', ageRange: '1–3 yrs' }]);
    await renderApp();
    await pressControl(/^Age filter/);

    fireEvent(await screen.findByLabelText('Category'), 'valueChange', 'toys');
    fireEvent(screen.getByLabelText('Age'), 'valueChange', '7–9 yrs');
    await pressControl('Show items');

    await expectText('Nothing within 5 mi right now for Toys · 7–9 yrs.');
  });
});

describe('slow and missing connections', () => {
  test('null reachability is not offline', async () => {
    spyOnCallable('browseItems', () => buildPage(1));
    NetInfo.emitState({ isConnected: null, isInternetReachable: null });

    await renderApp();

    await expectText('Item 0');
    expect(screen.queryByText(/offline/)).not.toBeOnTheScreen();
  });

  test('a launch shows the last result before the location or any response', async () => {
    const browseItems = spyOnCallable('browseItems', () => buildPage(1));
    await renderApp();
    await expectText('Item 0');

    browseItems.mockReturnValue(new Promise(() => {}));
    await restartApp({
      adapters: { locationProvider: { getPermissionStatus: () => new Promise(() => {}) } },
    });

    await expectText('Item 0');
  });

  test('an unreachable server leaves the last result under a banner with its time', async () => {
    const browseItems = spyOnCallable('browseItems', () => buildPage(1));
    await renderApp();
    await expectText('Item 0');

    browseItems.mockRejectedValue(new TypeError('Network request failed'));
    await restartApp();

    await expectText(/^We can’t reach Porchling\. Showing items from /);
    expect(screen.getByText('Item 0')).toBeOnTheScreen();
  });
});

describe('the origin', () => {
  test('location permission is requested only after Welcome', async () => {
    const locationProvider = createFakeLocationProvider({
      point: getTestPoint(),
      permissionStatus: 'undetermined',
    });
    await renderApp({ hasSeenWelcome: false, adapters: { locationProvider } });
    await expectText('Always free');
    expect(await locationProvider.getPermissionStatus()).toBe('undetermined');

    await pressControl('Get started');

    await expectText(/^Nothing nearby yet/);
    expect(await locationProvider.getPermissionStatus()).toBe('granted');
  });

  test('with location denied, Browse uses the center of a typed ZIP', async () => {
    const browseItems = spyOnCallable('browseItems', () => buildPage(1));
    await renderApp({ location: { permissionStatus: 'denied' } });

    await pressControl('Enter a ZIP or neighborhood');
    await typeText('ZIP or neighborhood', ' 02134-1234 ');
    await pressControl('Allston, MA 02134');

    await expectText('Item 0');
    expect(screen.getByText('Allston')).toBeOnTheScreen();
    expect(browseItems).toHaveBeenCalledWith(
      expect.objectContaining({ lat: expect.closeTo(42.36, 1), lng: expect.closeTo(-71.13, 1) }),
    );
  });

  test('with location denied, "Open Settings" opens the system settings', async () => {
    await renderApp({ location: { permissionStatus: 'denied' } });

    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a member without location browses from the profile’s neighborhood and radius', async () => {
    await postNearbyItems([{ title: 'Toy drum' }], 10);
    const member = await createMember({ neighborhoodName: 'Elm Park', radiusMi: 12 });

    await renderApp({ member, location: { permissionStatus: 'denied' } });

    await expectText('Toy drum');
    expect(screen.getByText('Elm Park')).toBeOnTheScreen();
  });
});

test('pressing the Browse tab refreshes a result that is over a minute old', async () => {
  await renderApp();
  await expectText(/^Nothing nearby yet/);
  const item = await postItem(await createMember());
  await openTab('Profile');

  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE_MS);
  fireEvent.press(screen.getByRole('tab', { name: 'Browse' }));
  dateSpy.mockRestore();

  await expectText(item.title);
});
