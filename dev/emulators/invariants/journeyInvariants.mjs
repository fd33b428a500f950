import { isActiveStatus } from '@porchling/functions/domain/itemStatus';

/** Returns the items that match `fields` and are neither withdrawn nor hidden. */
function findLinkedItems({ items }, fields) {
  return items.findAll(fields).filter(({ status }) => status === 'given' || isActiveStatus(status));
}

export const JOURNEY_INVARIANTS = {
  users: {
    'has totals equal to the sum over the journeys of its given items': (user, state) => {
      const givenItems = state.items.findAll({ ownerId: user.id, status: 'given' });
      const journeyIds = [...new Set(givenItems.map(({ journeyId }) => journeyId))];
      const weightsKg = journeyIds.map((id) => state.journeys.getById(id)?.estWeightKg);
      return (
        user.givenItemCount === journeyIds.length &&
        user.savedWeightKg === weightsKg.reduce((sum, weightKg) => sum + weightKg, 0)
      );
    },
  },

  journeys: {
    'has no fork': ({ id }, state) => {
      const items = findLinkedItems(state, { journeyId: id });
      return (
        new Set(items.map(({ previousItemId }) => previousItemId)).size === items.length &&
        items.filter(({ status }) => isActiveStatus(status)).length <= 1
      );
    },

    'has steps that each follow the previous one': ({ steps }) =>
      steps.slice(1).every((step, previousIndex) => {
        const { itemId: expectedItemId } = steps[previousIndex];
        // An anonymized step has no ids.
        return !step.itemId || !expectedItemId || step.previousItemId === expectedItemId;
      }),

    'has one step per hand-over and one for an active successor': (journey, state) => {
      const hasActiveSuccessor = findLinkedItems(state, { journeyId: journey.id }).some(
        ({ status, previousItemId }) => previousItemId && isActiveStatus(status),
      );
      const handOverCount = journey.homeCount - 1;
      return journey.steps.length === Math.max(1, handOverCount + Number(hasActiveSuccessor));
    },
  },

  items: {
    'has a journey that lists its owner': ({ journeyId, ownerId }, { journeys }) =>
      journeys.getById(journeyId)?.userIds.includes(ownerId),

    'is the step at journeyStepCount while active or given': (item, state) =>
      findLinkedItems(state, { id: item.id }).length === 0 ||
      state.journeys.getById(item.journeyId)?.steps[item.journeyStepCount - 1]?.itemId === item.id,

    'is recorded for its recipient once given': ({ id, status, recipientId }, state) =>
      status !== 'given' ||
      !state.users.getById(recipientId) ||
      state.receivedItems.findAll({ id, parentId: recipientId }).length === 1,
  },

  receivedItems: {
    'names its active or given successor': (receivedItem, state) => {
      const { itemId, successorItemId, successorStatus } = receivedItem;
      const [successor] = findLinkedItems(state, { previousItemId: itemId });
      if (!successor) return successorItemId === null && successorStatus === null;
      const expectedStatus = successor.status === 'given' ? 'given' : 'listed';
      return successorItemId === successor.id && successorStatus === expectedStatus;
    },

    "copies its journey's homeCount": ({ journeyId, homeCount }, { journeys }) =>
      homeCount === journeys.getById(journeyId)?.homeCount,
  },
};
