import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import NetInfo from '@react-native-community/netinfo';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import { createMember, postItem } from '../support/appScenarios';
import { buildCard, buildPage, spyOnFirstCardRenders } from '../support/browseCards';
import { spyOnCallable } from '../support/callableInterception';
import { renderApp, restartApp } from '../support/renderApp';
import { expectText, openTab } from '../support/userActions';

function getGrid() {
  return screen.UNSAFE_getByType(FlashList);
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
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
