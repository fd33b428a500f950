import { setUserFields } from '../../emulators/httpBackend.mjs';
import { postItem } from '../../emulators/scenarios.mjs';
import { holdRequests, pressControl } from '../../preview/previewBrowser.mjs';
import { waitForText } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS } from '../sceneData.mjs';

const BROWSE_ITEMS_URL = '**/browseItems';

async function waitForCards(page) {
  await page
    .getByRole('button', { name: / · .* · / })
    .first()
    .waitFor();
  await page.getByLabel('Updating').waitFor({ state: 'hidden' });
}

export async function captureFirstLaunch({ openApp, captureScreen }) {
  const page = await openApp({ hasSeenWelcome: false });
  await waitForText(page, 'Always free');
  await captureScreen(page, 'welcome');

  const failRequests = await holdRequests(page, BROWSE_ITEMS_URL);
  await pressControl(page, 'Get started');
  await captureScreen(page, 'loading');

  await failRequests();
  await waitForText(page, 'That didn’t load');
  await captureScreen(page, 'error');
}

export async function captureGrid({ openApp, captureScreen }) {
  const page = await openApp();
  const searchField = page.getByRole('textbox', { name: 'Search' });
  await waitForCards(page);
  await captureScreen(page, 'grid');

  await pressControl(page, /^Change distance/);
  await page.getByRole('combobox', { name: 'Category' }).selectOption('Bike');
  await page.getByRole('combobox', { name: 'Age' }).selectOption('4–6 yrs');
  await captureScreen(page, 'filter-sheet');
  await pressControl(page, 'Show items');
  await waitForCards(page);
  await captureScreen(page, 'filtered');

  await searchField.fill('unicycle');
  await waitForText(page, 'No matches yet');
  await captureScreen(page, 'no-match');
  await pressControl(page, 'Show all items');

  await searchField.fill('stroler');
  await waitForText(page, /^Did you mean/);
  await captureScreen(page, 'misspelled');
  await pressControl(page, /^Did you mean/);
  await waitForCards(page);
  await pressControl(page, 'Clear filters');
  await waitForCards(page);

  await page.route(BROWSE_ITEMS_URL, (route) => route.abort());
  await page.reload();
  await waitForText(page, /^We can’t reach Porchling/);
  await captureScreen(page, 'unreachable');

  await page.context().setOffline(true);
  await waitForText(page, /^You’re offline/);
  await captureScreen(page, 'offline');
}

export async function captureLocation({ openApp, captureScreen }) {
  const page = await openApp({ overrides: { location: { permissionStatus: 'denied' } } });
  const placeField = page.getByRole('textbox', { name: 'ZIP or neighborhood' });
  await waitForText(page, 'Where should we look?');
  await captureScreen(page, 'location-denied');

  await pressControl(page, 'Enter a ZIP or neighborhood');
  await pressControl(page, 'Use my location');
  await captureScreen(page, 'location-sheet-denied');

  await placeField.fill('qqqq');
  await waitForText(page, /^We don’t know that place/);
  await captureScreen(page, 'location-unknown');

  await placeField.fill('springfield');
  await waitForText(page, 'Springfield, IL');
  await captureScreen(page, 'location-results');

  await pressControl(page, 'Springfield, IL');
  await waitForText(page, 'Nothing nearby yet.');
  await captureScreen(page, 'empty');
}

export async function captureLongTexts({ openApp, captureScreen }) {
  const { createMember, appOptions } = createSceneArea();
  const owners = [];
  for (const { firstName, neighborhoodName, title } of [NON_LATIN_TEXTS, LONGEST_TEXTS]) {
    const owner = await createMember({ firstName, neighborhoodName });
    owners.push({ ...owner, item: await postItem(owner, { title }) });
  }
  const [neighbor, member] = owners;

  const page = await openApp({ email: member.email, ...appOptions });
  await page.route(`**${neighbor.item.photoUrls[0]}*`, (route) => route.abort());
  await page.goto(new URL(page.url()).origin);
  await waitForCards(page);
  await captureScreen(page, 'long-texts');

  await pressControl(page, /^Change area/);
  await captureScreen(page, 'location-sheet');
  await pressControl(page, 'Close');

  await setUserFields(member, { status: 'suspended' });
  await waitForText(page, /^Your account is suspended/);
  await captureScreen(page, 'suspended');
}
