import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../support/appScenarios';
import { dragRadius, postNearbyItems } from '../support/browseActions';
import { spyOnCallable } from '../support/callableInterception';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { expectText, expectTextRemoved, pressControl, typeText } from '../support/userActions';

const OFFLINE_BANNER = /^You’re offline\. Showing items from .*\d+:\d\d [AP]M\.$/;

describe('acceptance check 1: guest radius filter', () => {
  test('an item 3 mi away disappears at 2 mi and reappears at 5 mi', async () => {
    await postNearbyItems([{ title: 'Toy drum' }], 3);
    await renderApp();
    await expectText('Toy drum');

    await dragRadius(2);
    await expectText('Nothing nearby yet. Widen your radius.');
    await expectTextRemoved('Toy drum');

    await dragRadius(5);
    await expectText('Toy drum');
  });
});

describe('acceptance check 3: radius limits in the filter sheet', () => {
  test.each([
    ['0', 1],
    ['60', 50],
  ])('the typed radius %s clamps to %d', async (typedText, expectedRadiusMi) => {
    const browseItems = spyOnCallable('browseItems');
    await renderApp({ member: await createMember() });
    await pressControl(/^Change distance/);

    await typeText('Distance in miles', typedText);
    fireEvent(screen.getByLabelText('Distance in miles'), 'blur', { nativeEvent: {} });

    expect(screen.getByLabelText('Distance in miles')).toHaveDisplayValue(String(expectedRadiusMi));
    await waitFor(() =>
      expect(browseItems).toHaveBeenLastCalledWith(
        expect.objectContaining({ radiusMi: expectedRadiusMi }),
      ),
    );
  });
});

describe('acceptance check 12: offline browsing', () => {
  test('a launch in airplane mode shows the cached items under the offline banner', async () => {
    await renderApp({ member: await postNearbyItems([{ title: 'Toy drum' }]) });
    await expectText('Toy drum');

    await restartApp({ isOnline: false });

    await expectText(OFFLINE_BANNER);
    await expectText('Toy drum');
  });

  test('the Give button is disabled in airplane mode', async () => {
    await renderApp();
    expect(await screen.findByRole('button', { name: 'Give' })).toBeEnabled();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Give' })).toBeDisabled();
  });

  test('a filtered result is cached, and its filters can be cleared offline', async () => {
    await postNearbyItems([{ title: 'Toy drum' }, { title: 'Bedtime stories', category: 'books' }]);
    await renderApp();
    await expectText('Toy drum');
    await pressControl('Books', 'radio');
    await expectTextRemoved('Toy drum');

    await restartApp({ isOnline: false });
    await expectText(OFFLINE_BANNER);
    await expectText('Bedtime stories');

    await pressControl('Clear filters');
    await expectText('Toy drum');
  });
});
