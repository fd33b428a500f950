import { projectThread } from '../../utils/threads';

/** Returns a thread between the users "giver" (Maya) and "recipient" (Jordan), as `viewerId` sees it. */
export function buildThread(overrides, viewerId = 'giver') {
  const document = {
    id: 'thread',
    itemId: 'item',
    itemTitle: 'Big cuddly bear',
    giverId: 'giver',
    recipientId: 'recipient',
    giver: { firstName: 'Maya' },
    recipient: { firstName: 'Jordan' },
    closed: false,
    createdAt: 100,
    updatedAt: 100,
    updatedBy: 'giver',
    ...overrides,
  };
  return projectThread(document, viewerId);
}
