async function seedRequestsToMaya({ setTimeAgo, jordan, ana, sam }) {
  const itemId = 'cuddly-bear-3';
  setTimeAgo({ minutes: 100 });
  await jordan.requestItem(
    itemId,
    'Hi Maya! Our daughter turns two next week and would love him.',
    ['tomorrow'],
  );
  setTimeAgo({ minutes: 65 });
  await ana.requestItem(
    itemId,
    'Our son left his bear on the bus and still asks for it. Thank you for offering!',
    ['weekend'],
  );
  setTimeAgo({ minutes: 20 });
  await sam.requestItem(itemId, 'Our twins keep asking for one.', ['today', 'tomorrow']);
}

async function seedPendingRequestByMaya({ setTimeAgo, maya, lena }) {
  const itemId = 'red-bike';
  setTimeAgo({ minutes: 150 });
  await maya.requestItem(
    itemId,
    'My oldest just turned five and is ready for pedals. Red is his favorite color!',
    ['tomorrow', 'weekend'],
  );
  setTimeAgo({ minutes: 45 });
  await lena.requestItem(
    itemId,
    'This would get us to school on two wheels. Thanks for considering us.',
    ['weekend'],
  );
}

async function seedDeclinedRequestByMaya({ setTimeAgo, maya, lena, priya }) {
  const itemId = 'play-tent';
  setTimeAgo({ days: 6 });
  const requestId = await priya.requestItem(
    itemId,
    'It would finally free up our dining table and blankets.',
    ['weekend'],
  );
  await maya.requestItem(itemId, 'We would love a reading nook for rainy days.');
  setTimeAgo({ days: 2 });
  const threadId = await lena.chooseRecipient(requestId);
  await lena.sendMessage(threadId, 'Hi Priya, the tent is yours. Which day suits you?');
}

export const REQUEST_SCENARIOS = [
  seedRequestsToMaya,
  seedPendingRequestByMaya,
  seedDeclinedRequestByMaya,
];
