import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createShareLink, launchAtItem, launchWithLink, openLink } from '../support/appLinks';
import { createHandOver, createMember, postItem } from '../support/appScenarios';
import { renderApp } from '../support/renderApp';
import { expectText, pressControl } from '../support/userActions';

async function expectHeading(name) {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

async function expectBrowseTab() {
  expect(await screen.findByRole('tab', { name: 'Browse', selected: true })).toBeOnTheScreen();
}

describe('acceptance check 11: shared link to a given item', () => {
  test('the link shows that the item has found a family', async () => {
    const { item } = await createHandOver();

    await launchAtItem(item);

    await expectText('This item has found a family');
    expect(screen.queryByRole('button', { name: 'Request' })).not.toBeOnTheScreen();
  });
});

test('Share link opens the share sheet with the URL in the message', async () => {
  const item = await postItem(await createMember());
  const { url } = await createShareLink(item);
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launchWithLink(url);

  await pressControl('Share link');

  await waitFor(() =>
    expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(url) }),
  );
});

test('a link at first launch bypasses Welcome, and Back opens Browse', async () => {
  const item = await postItem(await createMember());
  await launchAtItem(item, { hasSeenWelcome: false });
  await expectHeading(item.title);

  await pressControl('Back');

  await expectBrowseTab();
});

test('a URL scheme link replaces Welcome in a running app', async () => {
  const item = await postItem(await createMember());
  const { slug } = await createShareLink(item);
  await renderApp({ hasSeenWelcome: false });
  await screen.findAllByRole('button');

  openLink(`porchling://s/${slug}`);
  await expectHeading(item.title);
  await pressControl('Back');

  await expectBrowseTab();
});

test('a second link shows its own item, whatever its query string holds', async () => {
  const giver = await createMember();
  const firstItem = await postItem(giver);
  const { url } = await createShareLink(await postItem(giver, { title: 'Wooden train' }));
  await launchAtItem(firstItem);
  await expectHeading(firstItem.title);

  openLink(`${url}?fbclid=abc&itemId=${firstItem.id}`);

  await expectHeading('Wooden train');
});

test('an unknown slug offers a way to Browse', async () => {
  await launchWithLink('porchling://s/unknown1');
  await expectText('This item is no longer here');

  await pressControl('See what’s nearby');

  await expectBrowseTab();
});

test('bare, unknown and malformed links leave the app on Browse', async () => {
  await launchWithLink('porchling://');
  await expectBrowseTab();

  for (const path of [
    's',
    's/%E0%A4%A',
    's/a%2Fb',
    's/a/b',
    'sign-in',
    'sign-in?email=%',
    'DeleteAccount',
  ]) {
    openLink(`porchling://${path}`);
    await expectBrowseTab();
  }
});

test('a sign-in link opens the code screen for its decoded address', async () => {
  await launchWithLink('porchling://sign-in?email=ana%2Bkids%40example.com');

  await expectText(/ana\+kids@example\.com/);
});
