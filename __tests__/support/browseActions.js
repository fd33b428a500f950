import { fireEvent, screen } from '@testing-library/react-native';

import { createMember, getTestPoint, postItem } from './appScenarios';
import { pressControl } from './userActions';

/** Posts each of `listings` as a new member who lives `milesNorth` of the device. */
export async function postNearbyItems(listings, milesNorth = 0) {
  const giver = await createMember(getTestPoint(milesNorth));
  for (const listing of listings) await postItem(giver, listing);
  return giver;
}

/** Drags the filter sheet's slider through `radiiMi`, releases it at the last one and closes the sheet. */
export async function dragRadius(...radiiMi) {
  await pressControl(/^Change distance/);
  const slider = await screen.findByLabelText('Distance');
  fireEvent(slider, 'slidingStart');
  for (const radiusMi of radiiMi) fireEvent(slider, 'valueChange', radiusMi);
  fireEvent(slider, 'slidingComplete', radiiMi.at(-1));
  await pressControl('Show items');
}

export async function expectBrowseTab() {
  expect(await screen.findByRole('tab', { name: 'Browse', selected: true })).toBeOnTheScreen();
}
