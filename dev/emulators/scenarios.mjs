/** A 16 by 16 PNG of one color. */
export const SAMPLE_PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAABAAAAAQCAIAAACQkWg2AAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAFklEQVQoz2M4seM/SYhhVMOohuGrAQB9Xn8fhmGRQwAAAABJRU5ErkJggg==',
  'base64',
);

export function buildProfile(overrides) {
  return {
    firstName: 'Maya',
    neighborhoodName: 'Sellwood',
    lat: 45.46,
    lng: -122.65,
    radiusMi: 5,
    ...overrides,
  };
}

/** Returns a valid `createItem` payload, uploading one photo unless `overrides.photoUrls` is set. */
export async function buildListing(owner, overrides = {}) {
  return {
    itemId: crypto.randomUUID(),
    title: 'Big cuddly bear',
    description: 'Freshly washed and ready for more naps.',
    category: 'toys',
    ageRange: '1–3 yrs',
    condition: 'good',
    safetyAck: false,
    photoUrls: overrides.photoUrls ?? [await owner.uploadPhoto()],
    ...overrides,
  };
}

/** Posts a listing as `owner` and returns its payload with `id`. */
export async function postItem(owner, overrides) {
  const listing = await buildListing(owner, overrides);
  await owner.callFunction('createItem', listing);
  return { id: listing.itemId, ...listing };
}

/** Requests `item` as `requester` and returns `{ id, requester }`. */
export async function requestItem(requester, item, overrides) {
  const { requestId } = await requester.callFunction('createRequest', {
    itemId: item.id,
    note: 'Our daughter would love this.',
    ...overrides,
  });
  return { id: requestId, requester };
}

/** Requests `item` as `recipient`, chooses that request as `giver` and returns the thread id. */
export async function reserveItem({ giver, item, recipient }) {
  const request = await requestItem(recipient, item);
  const { threadId } = await giver.callFunction('chooseRecipient', { requestId: request.id });
  return threadId;
}

/** Takes the available `item` through request and choice, and returns the hand-over's result. */
export async function handOverItem({ giver, item, recipient }) {
  const threadId = await reserveItem({ giver, item, recipient });
  return giver.callFunction('markItemHandedOver', { threadId });
}

/** Passes `previousItem` on as `owner`, and returns the payload with `id`. */
export async function passOnItem(owner, previousItem, overrides) {
  const listing = await buildListing(owner, { previousItemId: previousItem.id, ...overrides });
  await owner.callFunction('passOnItem', listing);
  return { id: listing.itemId, ...listing };
}

/** Like `passOnItem`, with the prefilled listing that the app requests first. */
export async function passOnPrefilledItem(owner, previousItem) {
  const { listing } = await owner.callFunction('preparePassOn', {
    previousItemId: previousItem.id,
  });
  return passOnItem(owner, previousItem, listing);
}

/** Reports `target`, an item, user or message, and returns the report's id. */
export async function fileReport(reporter, targetType, target, overrides) {
  const { reportId } = await reporter.callFunction('createReport', {
    reportId: crypto.randomUUID(),
    targetType,
    targetId: target.id,
    reason: 'other',
    ...overrides,
  });
  return reportId;
}

const REQUESTER_NAMES = ['Jordan', 'Ana', 'Sam'];

/**
 * Returns builders of multi-user states. `createMember(profileOverrides)` decides the transport:
 * in this process or through the Functions emulator. The giver is Maya, and the requesters are
 * Jordan, Ana and Sam. `options.point` locates all of them, and `options.listing` overrides fields.
 */
export function createScenarios(createMember) {
  async function createItemWithRequests({ requestCount = 1, listing, point } = {}) {
    const giver = await createMember({ ...point });
    const item = await postItem(giver, listing);
    const requests = [];
    for (let index = 0; index < requestCount; index += 1) {
      const firstName = REQUESTER_NAMES[index % REQUESTER_NAMES.length];
      const requester = await createMember({ firstName, neighborhoodName: 'Woodstock', ...point });
      requests.push(await requestItem(requester, item));
    }
    return { giver, item, requests };
  }

  async function createReservation(options) {
    const scenario = await createItemWithRequests(options);
    const [request] = scenario.requests;
    const { threadId } = await scenario.giver.callFunction('chooseRecipient', {
      requestId: request.id,
    });
    return { ...scenario, recipient: request.requester, threadId };
  }

  async function createHandOver(options) {
    const scenario = await createReservation(options);
    await scenario.giver.callFunction('markItemHandedOver', { threadId: scenario.threadId });
    return scenario;
  }

  return { createItemWithRequests, createReservation, createHandOver };
}
