import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeLocationProvider } from '../../dev/adapters/fakeLocationProvider';
import { createMember, getTestPoint } from '../support/appScenarios';
import { dragRadius, postNearbyItems } from '../support/browseActions';
import { buildCard, buildPage, spyOnFirstCardRenders } from '../support/browseCards';
import { spyOnCallable } from '../support/callableInterception';
import { renderApp } from '../support/renderApp';
import { expectText, expectTextRemoved, pressControl, typeText } from '../support/userActions';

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
