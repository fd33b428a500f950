import {
  createListedItem,
  getReceivedItem,
  getStoredItem,
  getStoredJourney,
  getUser,
  listNotifications,
} from '../support/giveawayState.js';
import {
  createHandOver,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  guest,
  handOverItem,
  passOnItem,
  requestItem,
} from '../support/serverBackend.js';

/** Creates a hand-over whose recipient has listed the item again as `successor`. */
async function createSuccessor(listingOverrides) {
  const scenario = await createHandOver();
  const successor = await passOnItem(scenario.recipient, scenario.item, listingOverrides);
  return { ...scenario, successor };
}

/** Creates a journey that has reached three homes. */
async function createSecondHandOver(listingOverrides) {
  const scenario = await createSuccessor(listingOverrides);
  const { addedWeightKg } = await handOverItem({
    giver: scenario.recipient,
    item: scenario.successor,
    recipient: await createMember({ firstName: 'Ana' }),
  });
  return { ...scenario, addedWeightKg };
}

async function getStepItemIds(item) {
  return (await getStoredJourney(item)).steps.map(({ itemId }) => itemId);
}

describe('preparePassOn', () => {
  test('returns the details with photo copies that the recipient can post', async () => {
    const { item, recipient } = await createHandOver({ listing: { title: 'Stacking cups' } });

    const { listing } = await recipient.callFunction('preparePassOn', { previousItemId: item.id });
    const successor = await getStoredItem(await passOnItem(recipient, item, listing));

    expect(successor.title).toBe('Stacking cups');
    expect(successor.photoUrls).not.toEqual(item.photoUrls);
  });

  test('makes new copies when a withdrawn listing uses the earlier ones', async () => {
    const { item, recipient } = await createHandOver();
    const payload = { previousItemId: item.id };
    const earlierResult = await recipient.callFunction('preparePassOn', payload);
    const successor = await passOnItem(recipient, item, earlierResult.listing);
    await recipient.callFunction('withdrawItem', successor);

    const { listing } = await recipient.callFunction('preparePassOn', payload);

    expect(listing.photoUrls).toEqual([expect.not.stringContaining(successor.photoUrls[0])]);
  });

  test('omits safetyAck', async () => {
    const { item, recipient } = await createHandOver({
      listing: { category: 'crib', safetyAck: true },
    });

    const { listing } = await recipient.callFunction('preparePassOn', { previousItemId: item.id });

    expect(listing).not.toHaveProperty('safetyAck');
  });
});

describe('passOnItem', () => {
  test('adds a second step to the same journey', async () => {
    const { item, successor } = await createSuccessor();

    const { journey } = await guest.callFunction('getItem', successor);

    expect(journey).toMatchObject({
      id: (await getStoredItem(item)).journeyId,
      homeCount: 2,
      steps: [{ firstName: 'Maya' }, { firstName: 'Jordan' }],
    });
  });

  test('does not need the previous listing', async () => {
    const { item, recipient } = await createHandOver();
    await db.doc(`items/${item.id}`).delete();

    const successor = await passOnItem(recipient, item);

    expect(await getStepItemIds(successor)).toEqual([item.id, successor.id]);
  });

  test('refuses an item that is reserved but not handed over', async () => {
    const { item, recipient } = await createReservation();

    await expectErrorCode(passOnItem(recipient, item), 'item-not-received');
  });

  test.each([
    ['listed', createSuccessor],
    ['given', createSecondHandOver],
  ])('refuses an item whose successor is %s', async (successorStatus, createScenario) => {
    const { item, recipient } = await createScenario();

    await expectErrorCode(passOnItem(recipient, item), 'item-already-passed-on');
    expect(await getReceivedItem(recipient, item)).toMatchObject({ successorStatus });
  });
});

describe('withdrawing a successor', () => {
  test('removes its step', async () => {
    const { item, recipient, successor } = await createSuccessor();

    await recipient.callFunction('withdrawItem', successor);

    expect(await getStepItemIds(item)).toEqual([item.id]);
  });

  test('removes its step during a reservation', async () => {
    const { giver, item, recipient, successor } = await createSuccessor();
    const request = await requestItem(giver, successor);
    await recipient.callFunction('chooseRecipient', { requestId: request.id });

    await recipient.callFunction('withdrawItem', successor);

    expect(await getStepItemIds(item)).toEqual([item.id]);
  });

  test('is undone by relistItem', async () => {
    const { item, recipient, successor } = await createSuccessor();
    await recipient.callFunction('withdrawItem', successor);

    await recipient.callFunction('relistItem', successor);

    expect(await getStepItemIds(item)).toEqual([item.id, successor.id]);
    expect((await getReceivedItem(recipient, item)).successorItemId).toBe(successor.id);
  });

  test('is final once another successor exists', async () => {
    const { item, recipient, successor } = await createSuccessor();
    await recipient.callFunction('withdrawItem', successor);
    const nextSuccessor = await passOnItem(recipient, item);

    await expectErrorCode(
      recipient.callFunction('relistItem', successor),
      'item-already-passed-on',
    );
    expect(await getStepItemIds(item)).toEqual([item.id, nextSuccessor.id]);
  });
});

describe('a later hand-over', () => {
  test('credits the weight fixed at the first hand-over', async () => {
    const { addedWeightKg } = await createSecondHandOver({ category: 'stroller' });

    expect(addedWeightKg).toBe(1);
  });

  test('notifies only the earlier giver that the journey continued', async () => {
    const { giver, item, recipient } = await createSecondHandOver();
    const { journeyId } = await getStoredItem(item);

    expect(await listNotifications(giver, 'journeyContinued')).toMatchObject([{ journeyId }]);
    expect(await listNotifications(recipient, 'journeyContinued')).toEqual([]);
  });

  test('raises homeCount on the earlier received item', async () => {
    const { item, recipient } = await createSecondHandOver();

    expect((await getReceivedItem(recipient, item)).homeCount).toBe(3);
  });

  test('does not credit a giver twice for one journey', async () => {
    const { giver, recipient, successor } = await createSuccessor();
    await handOverItem({ giver: recipient, item: successor, recipient: giver });

    await handOverItem({ giver, item: await passOnItem(giver, successor), recipient });

    expect(await getUser(giver)).toMatchObject({ givenItemCount: 1, savedWeightKg: 1 });
  });
});

describe('getJourney', () => {
  test('returns the journey to a recipient', async () => {
    const { item, recipient } = await createHandOver();
    const { journeyId } = await getReceivedItem(recipient, item);

    const { journey } = await recipient.callFunction('getJourney', { journeyId });

    expect(journey).toMatchObject({ homeCount: 2, steps: [{ firstName: 'Maya' }] });
  });

  test('refuses a user outside the journey', async () => {
    const { item } = await createListedItem();
    const { journeyId } = await getStoredItem(item);
    const unrelatedMember = await createMember();

    await expectErrorCode(
      unrelatedMember.callFunction('getJourney', { journeyId }),
      'journey-not-found',
    );
  });
});
