import { screen } from '@testing-library/react-native';

import { createMember, getTestPoint } from '../support/appScenarios';
import { postNearbyItems } from '../support/browseActions';
import { renderApp } from '../support/renderApp';
import { expectText, pressControl, typeText } from '../support/userActions';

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

test('a removed alert leaves the list', async () => {
  await renderApp({ member: await createMember() });
  await saveSearch('rain boots');
  await pressControl(/^Alert is on/);

  await pressControl('Remove alert for “rain boots”');
  await pressControl('Remove');

  await expectText('Be the first to know');
});

test('an alert opens Browse with its own area, radius and filters', async () => {
  await postNearbyItems([{ title: 'Toy drum' }], 30);
  const member = await createMember();
  await member.callFunction('createAlert', {
    ...getTestPoint(20),
    locationName: 'Northfield',
    radiusMi: 15,
    query: 'drum',
    category: 'toys',
  });
  await renderApp({ member });
  await saveSearch('rain boots');
  await pressControl(/^Alert is on/);

  await pressControl(/^“drum” · Toys/);

  await expectText('Toy drum');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('drum');
  expect(screen.getByRole('radio', { name: 'Toys' })).toBeChecked();
});
