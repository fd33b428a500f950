/** Takes `itemId` from a request to a confirmed hand-over, and leaves its thread read. */
async function completeHandOver({ giver, recipient, itemId, note, reply, thanks }) {
  const threadId = await giver.chooseRecipient(
    await recipient.requestItem(itemId, note, ['today']),
  );
  await giver.sendMessage(threadId, reply);
  await giver.callFunction('markItemHandedOver', { threadId });
  await recipient.callFunction('confirmItemReceived', { threadId });
  await recipient.sendMessage(threadId, thanks);
  await giver.writeReadMarker(threadId);
}

async function seedThreeStepJourney({ setTimeAgo, tom, lena, maya }) {
  setTimeAgo({ days: 658 });
  await completeHandOver({
    giver: tom,
    recipient: lena,
    itemId: 'cuddly-bear',
    note: 'Our son hugs every bear he meets. This one would be very busy.',
    reply: 'He is waiting on the porch bench.',
    thanks: 'They are already napping together. Thank you, Tom!',
  });

  setTimeAgo({ days: 420 });
  await lena.passOnItem('cuddly-bear', 'cuddly-bear-2');
  await completeHandOver({
    giver: lena,
    recipient: maya,
    itemId: 'cuddly-bear-2',
    note: 'My youngest is moving to her own room and could use a roommate.',
    reply: 'He would be honored. Come by any time today.',
    thanks: 'She named him Toast. Thank you so much!',
  });

  setTimeAgo({ hours: 2, minutes: 20 });
  await maya.passOnItem('cuddly-bear-2', 'cuddly-bear-3');
}

async function seedRelistedJourney({ setTimeAgo, maya, priya }) {
  setTimeAgo({ days: 238 });
  await completeHandOver({
    giver: maya,
    recipient: priya,
    itemId: 'push-along-train',
    note: 'We stop for every train that crosses the neighborhood.',
    reply: 'All aboard! It is in a paper bag by the door.',
    thanks: 'It has been around the kitchen forty times. Thank you!',
  });

  setTimeAgo({ hours: 5 });
  await priya.passOnItem('push-along-train', 'push-along-train-2');
}

/** Ends with a recent hand-over, which notifies Maya as an earlier giver. */
async function seedContinuedJourney({ setTimeAgo, maya, ana, marcus }) {
  setTimeAgo({ days: 317 });
  await completeHandOver({
    giver: maya,
    recipient: ana,
    itemId: 'board-books',
    note: 'We have read our three books a thousand times. New ones would save us.',
    reply: 'I remember those days. They are all yours!',
    thanks: 'Bedtime just got much more interesting. Thanks, Maya!',
  });

  setTimeAgo({ days: 2 });
  await ana.passOnItem('board-books', 'board-books-2');
  setTimeAgo({ hours: 8 });
  await completeHandOver({
    giver: ana,
    recipient: marcus,
    itemId: 'board-books-2',
    note: 'Baby number three arrives next month, and the first two ate our library.',
    reply: 'Congratulations! The box is on the top step.',
    thanks: 'Got them. The big kids are already practicing reading aloud.',
  });
}

async function seedCribHandOver({ setTimeAgo, maya, marcus }) {
  setTimeAgo({ days: 127 });
  await completeHandOver({
    giver: maya,
    recipient: marcus,
    itemId: 'mini-crib',
    note: 'We gave our crib away a little too confidently. This would be perfect.',
    reply: 'Ha! It is taken apart and will fit in any trunk.',
    thanks: 'All set up, with no screws left over. Thank you!',
  });
}

export const JOURNEY_SCENARIOS = [
  seedThreeStepJourney,
  seedRelistedJourney,
  seedContinuedJourney,
  seedCribHandOver,
];
