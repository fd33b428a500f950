import { setUserFields } from '../../emulators/httpBackend.mjs';
import { postItem } from '../../emulators/scenarios.mjs';
import { holdRequests, pressControl } from '../../preview/previewBrowser.mjs';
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
  await page.getByText('Always free').waitFor();
  await captureScreen(page, 'welcome');

  const failRequests = await holdRequests(page, BROWSE_ITEMS_URL);
  await pressControl(page, 'Get started');
  await captureScreen(page, 'loading');

  await failRequests();
  await page.getByText('That didn’t load').waitFor();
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
  await page.getByText('No matches yet').waitFor();
  await captureScreen(page, 'no-match');
  await pressControl(page, 'Clear filters');

  await searchField.fill('stroler');
  await page.getByText(/^Did you mean/).waitFor();
  await captureScreen(page, 'misspelled');
  await pressControl(page, /^Did you mean/);
  await waitForCards(page);
  await pressControl(page, 'Clear filters');
  await waitForCards(page);

  await page.route(BROWSE_ITEMS_URL, (route) => route.abort());
  await page.reload();
  await page.getByText(/^We can’t reach Porchling/).waitFor();
  await captureScreen(page, 'unreachable');

  await page.context().setOffline(true);
  await page.getByText(/^You’re offline/).waitFor();
  await captureScreen(page, 'offline');
}

export async function captureLocation({ openApp, captureScreen }) {
  const page = await openApp({ overrides: { location: { permissionStatus: 'denied' } } });
  const placeField = page.getByRole('textbox', { name: 'ZIP or neighborhood' });
  await page.getByText('Where should we look?').waitFor();
  await captureScreen(page, 'location-denied');

  await pressControl(page, 'Enter a ZIP or neighborhood');
  await pressControl(page, 'Use my location');
  await captureScreen(page, 'location-sheet-denied');

  await placeField.fill('qqqq');
  await page.getByText(/^We don’t know that place/).waitFor();
  await captureScreen(page, 'location-unknown');

  await placeField.fill('springfield');
  await page.getByText('Springfield, IL').waitFor();
  await captureScreen(page, 'location-results');

  await pressControl(page, 'Springfield, IL');
  await page.getByText('Nothing nearby yet.').waitFor();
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
  await page.getByText(/^Your account is suspended/).waitFor();
  await captureScreen(page, 'suspended');
}
