import { postItem } from '../../emulators/scenarios.mjs';
import { pressControl } from '../../preview/previewBrowser.mjs';
import { waitForText, waitForToastToHide } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS } from '../sceneData.mjs';

const OTHER_ALERTS = [
  { query: LONGEST_TEXTS.title, locationName: LONGEST_TEXTS.neighborhoodName, radiusMi: 50 },
  { query: NON_LATIN_TEXTS.title, locationName: NON_LATIN_TEXTS.neighborhoodName, radiusMi: 1 },
  { category: 'toys', ageRange: '2 yrs', locationName: 'Sellwood', radiusMi: 5 },
];

export async function captureAlerts({ openApp, captureScreen }) {
  const { point, createMember } = createSceneArea();
  const member = await createMember();
  const page = await openApp({
    email: member.email,
    overrides: { location: { point }, push: { permissionStatus: 'denied' } },
  });
  await pressControl(page, 'Browse', 'tab');
  await page.getByRole('textbox', { name: 'Search' }).fill('rain boots');
  await pressControl(page, 'Tell me when one is listed');
  await waitForText(page, /^Alert is on/);
  await captureScreen(page, 'saved');

  await pressControl(page, /^Alert is on/);
  await pressControl(page, /^Remove alert/);
  await captureScreen(page, 'remove-dialog');
  await pressControl(page, 'Remove');
  await waitForToastToHide(page, 'Alert removed');
  await captureScreen(page, 'empty');

  for (const alert of OTHER_ALERTS)
    await member.callFunction('createAlert', { ...point, ...alert });
  await postItem(await createMember({ firstName: 'Tom' }));
  await waitForText(page, /^Matched/);
  await captureScreen(page, 'list');

  await page.context().setOffline(true);
  await waitForText(page, /Reconnect to change your alerts/);
  await captureScreen(page, 'offline');
}
