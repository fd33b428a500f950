import { startPageServer } from '../support/pageServer.js';
import {
  backend,
  createHandOver,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  guest,
  postItem,
} from '../support/serverBackend.js';

const BASE_URL = backend.settings.publicBaseUrl;
const fetchPage = startPageServer(backend.createContext);

const INVISIBLE_ITEM_CASES = [
  ['is hidden', ({ itemRef }) => itemRef.update({ status: 'hidden', hiddenAt: new Date() })],
  [
    'was hidden and withdrawn',
    ({ itemRef }) => itemRef.update({ status: 'withdrawn', hiddenAt: new Date() }),
  ],
  ['is deleted', ({ itemRef }) => itemRef.delete()],
  ['has a suspended owner', ({ ownerRef }) => ownerRef.update({ status: 'suspended' })],
  ['has an owner being deleted', ({ ownerRef }) => ownerRef.update({ status: 'deleting' })],
];

function shareItem(item, client = guest) {
  return client.callFunction('createShareLink', { itemId: item.id });
}

async function createSharedItem(listing) {
  const owner = await createMember();
  const item = await postItem(owner, listing);
  const { slug } = await shareItem(item);
  return {
    owner,
    item,
    slug,
    itemRef: db.doc(`items/${item.id}`),
    ownerRef: db.doc(`users/${owner.id}`),
  };
}

describe('createShareLink', () => {
  test('returns a URL with an 8-character slug to a guest', async () => {
    const { slug, url } = await shareItem(await postItem(await createMember()));

    expect(slug).toMatch(/^[A-Za-z0-9]{8}$/);
    expect(url).toBe(`${BASE_URL}/s/${slug}`);
  });

  test('returns the same slug to concurrent callers', async () => {
    const owner = await createMember();
    const item = await postItem(owner);

    const [guestLink, ownerLink] = await Promise.all([shareItem(item), shareItem(item, owner)]);

    expect(guestLink).toEqual(ownerLink);
  });

  test('returns a slug that getItem resolves', async () => {
    const { item, slug } = await createSharedItem();

    expect(await guest.callFunction('getItem', { slug })).toMatchObject({ item: { id: item.id } });
  });

  test('refuses a member whose block list holds the owner', async () => {
    const { owner, item } = await createSharedItem();
    const blockedMember = await createMember();
    await db.doc(`blockLists/${blockedMember.id}`).set({ userIds: [owner.id] });

    await expectErrorCode(shareItem(item, blockedMember), 'item-not-found');
  });

  test.each(INVISIBLE_ITEM_CASES)('refuses an item that %s', async (_state, applyChange) => {
    const scenario = await createSharedItem();
    await applyChange(scenario);

    await expectErrorCode(shareItem(scenario.item), 'item-not-found');
  });
});

describe('the share page', () => {
  test('shows the title, photo, size and neighborhood', async () => {
    const { item, slug } = await createSharedItem();

    const { status, body } = await fetchPage(`/s/${slug}`);

    expect(status).toBe(200);
    expect(body).toContain('>Big cuddly bear</h1>');
    expect(body).toContain(`src="${BASE_URL}${item.photoUrls[0]}"`);
    expect(body).toContain('>1–3 yrs<');
    expect(body).toContain('>Sellwood<');
  });

  test('has Open Graph tags with absolute URLs', async () => {
    const { item, slug } = await createSharedItem();

    const { body } = await fetchPage(`/s/${slug}`);

    expect(body).toContain('"og:title" content="Big cuddly bear"');
    expect(body).toContain('"og:description" content="Free in Sellwood · Toys · 1–3 yrs');
    expect(body).toContain(`"og:image" content="${BASE_URL}${item.photoUrls[0]}"`);
    expect(body).toContain(`"og:url" content="${BASE_URL}/s/${slug}"`);
  });

  test('links to the app and to both stores', async () => {
    const { slug } = await createSharedItem();

    const { body } = await fetchPage(`/s/${slug}`);

    expect(body).toContain(`href="porchling://s/${slug}">Open in Porchling<`);
    expect(body).toContain(`href="${backend.settings.appStoreUrl}"`);
    expect(body).toContain('href="https://play.google.com/store/apps/details?id=app.porchling"');
  });

  test('is excluded from search indexes', async () => {
    const { slug } = await createSharedItem();

    expect((await fetchPage(`/s/${slug}`)).body).toContain('name="robots" content="noindex"');
  });

  test("omits the owner's name, email, id and coordinates", async () => {
    const { owner, slug } = await createSharedItem();

    const { body } = await fetchPage(`/s/${slug}`);

    const privateValues = [owner.firstName, owner.email, owner.id, owner.lat, owner.lng];
    expect(privateValues.filter((value) => body.includes(value))).toEqual([]);
  });

  test.each(['title', 'ageRange', 'neighborhoodName'])('escapes markup in %s', async (field) => {
    const { itemRef, slug } = await createSharedItem();
    await itemRef.update({ [field]: '"><script>alert(1)</script>' });

    const { body } = await fetchPage(`/s/${slug}`);

    expect(body).not.toContain('<script');
    expect(body).toContain('&quot;&gt;&lt;script&gt;alert(1)');
  });

  test('says that a reserved item is promised', async () => {
    const { slug } = await shareItem((await createReservation()).item);

    expect((await fetchPage(`/s/${slug}`)).body).toContain('>Promised to a family<');
  });

  test('says that a given item has found a family', async () => {
    const { slug } = await shareItem((await createHandOver()).item);

    expect((await fetchPage(`/s/${slug}`)).body).toContain('>This item has found a family<');
  });

  test('says that a withdrawn item has found a family', async () => {
    const { owner, item, slug } = await createSharedItem();
    await owner.callFunction('withdrawItem', { itemId: item.id });

    expect((await fetchPage(`/s/${slug}`)).body).toContain('>This item has found a family<');
  });

  test.each(INVISIBLE_ITEM_CASES)(
    'of an item that %s equals that of an unknown slug',
    async (_state, applyChange) => {
      const scenario = await createSharedItem();
      await applyChange(scenario);

      const { status, body } = await fetchPage(`/s/${scenario.slug}`);

      expect(status).toBe(404);
      expect(body).toBe((await fetchPage('/s/Unknown1')).body);
    },
  );
});
