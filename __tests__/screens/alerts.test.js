import { screen } from '@testing-library/react-native';

import { createMember, getTestPoint, postItem } from '../support/appScenarios';
import { postNearbyItems } from '../support/browseActions';
import { renderApp } from '../support/renderApp';
import { expectText, openTab, pressControl, typeText } from '../support/userActions';

async function createMemberWithAlert(alertOverrides) {
  const member = await createMember();
  await member.callFunction('createAlert', {
    ...getTestPoint(),
    locationName: 'Northfield',
    radiusMi: member.radiusMi,
    ...alertOverrides,
  });
  return member;
}

async function openAlerts() {
  await openTab('Profile');
  await pressControl('Alerts');
}

async function saveSearch(query) {
  await typeText('Search', query);
  await pressControl('Tell me when one is listed');
}

test('a guest’s search becomes an alert after sign-in', async () => {
  await renderApp({ account: await createMember() });

  await saveSearch('rain boots');
  await pressControl('Continue with Google');

  await expectText('1 of 10 saved');
  await expectText('“rain boots”');
});

test('saving another spelling of a saved search shows its alert as on', async () => {
  await renderApp({ member: await createMemberWithAlert({ query: 'stroller' }) });

  await saveSearch('Prams');

  await expectText(/^Alert is on/);
});

test('a removed alert leaves the list', async () => {
  await renderApp({ member: await createMemberWithAlert({ query: 'rain boots' }) });
  await openAlerts();

  await pressControl('Remove alert for “rain boots”');
  await pressControl('Remove');

  await expectText('Be the first to know');
});

test('an alert opens Browse with its own area, radius and filters', async () => {
  await postNearbyItems([{ title: 'Toy drum' }], 30);
  const member = await createMemberWithAlert({
    ...getTestPoint(20),
    radiusMi: 15,
    query: 'drum',
    category: 'toys',
  });
  await renderApp({ member });
  await openAlerts();

  await pressControl(/^“drum” · Toys/);

  await expectText('Toy drum');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('drum');
  expect(screen.getByRole('radio', { name: 'Toys' })).toBeChecked();
});

test('an alert match appears in Updates and opens the item', async () => {
  const member = await createMemberWithAlert({ query: 'rain boots' });
  await postItem(await createMember(), { title: 'Yellow rain boots' });
  await renderApp({ member });
  await openTab('My loop');
  await pressControl('Updates, 1 unread');

  await pressControl(/^Just listed near you.*Yellow rain boots/);

  expect(await screen.findByRole('button', { name: 'Request' })).toBeEnabled();
  expect(screen.getByRole('heading', { name: 'Yellow rain boots' })).toBeOnTheScreen();
});
