async function seedHiddenItem({ setTimeAgo, maya, robin }) {
  const reportId = 'mystery-box-report';
  setTimeAgo({ days: 9 });
  await maya.callFunction('createReport', {
    reportId,
    targetType: 'item',
    targetId: 'mystery-box',
    reason: 'spam',
    comment: 'This is an ad for a page, not a giveaway.',
    shouldBlock: true,
  });
  await robin.callFunction('moderateReport', { reportId, action: 'hide' });
}

async function seedItemReport({ setTimeAgo, priya }) {
  setTimeAgo({ hours: 20 });
  await priya.callFunction('createReport', {
    reportId: 'light-up-wand-report',
    targetType: 'item',
    targetId: 'light-up-wand',
    reason: 'unsafe_item',
    comment: 'We had this wand. That cover is all that keeps a toddler from the button batteries.',
  });
}

async function seedMessageReport({ setTimeAgo, casey, tom }) {
  setTimeAgo({ hours: 9 });
  const requestId = await tom.requestItem('race-car', 'Our son would race this all day long.');
  const threadId = await casey.chooseRecipient(requestId);
  await tom.sendMessage(threadId, 'Thank you! When could we come by?');
  const messageId = await casey.sendMessage(
    threadId,
    'Lots of people want it. Venmo me $20 today and I’ll hold it for you.',
  );
  await tom.callFunction('createReport', {
    reportId: 'race-car-message-report',
    targetType: 'message',
    targetId: messageId,
    threadId,
    reason: 'selling',
    comment: 'I thought everything here was free.',
  });
}

async function seedUserReport({ setTimeAgo, casey, marcus }) {
  setTimeAgo({ hours: 3 });
  await casey.requestItem('rocket', 'It looks like junk, so you should deliver it to me tonight.');
  await marcus.callFunction('createReport', {
    reportId: 'casey-report',
    targetType: 'user',
    targetId: casey.id,
    reason: 'unkind',
  });
}

export const REPORT_SCENARIOS = [seedHiddenItem, seedItemReport, seedMessageReport, seedUserReport];
