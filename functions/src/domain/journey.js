import { CATEGORIES } from './categories.js';

const ANONYMOUS_STEP_FIELDS = {
  itemId: null,
  previousItemId: null,
  userId: null,
  firstName: null,
  neighborhoodName: null,
};

function buildWeightFields(category) {
  return { category, estWeightKg: CATEGORIES[category].weightKg };
}

function appendUnique(values, value) {
  return values.includes(value) ? values : [...values, value];
}

/** Returns the step that `owner` adds by listing `item` at `now`. The month is in UTC. */
export function buildJourneyStep({ item, owner, now }) {
  return {
    itemId: item.id,
    previousItemId: item.previousItemId,
    userId: owner.id,
    firstName: owner.firstName,
    neighborhoodName: owner.neighborhoodName,
    month: now.toISOString().slice(0, 'YYYY-MM'.length),
  };
}

/** Returns the fields of a journey that has no step and no hand-over yet. */
export function buildEmptyJourney({ ownerId, category, now }) {
  return {
    createdAt: now,
    ...buildWeightFields(category),
    homeCount: 1,
    steps: [],
    userIds: [ownerId],
    creditedUserIds: [],
  };
}

export function removeJourneyStep(steps, itemId) {
  return steps.filter((step) => step.itemId !== itemId);
}

/** Returns `steps` ending with `step`, which replaces any earlier step of the same item. */
export function appendJourneyStep(steps, step) {
  return [...removeJourneyStep(steps, step.itemId), step];
}

/**
 * Returns the effect of handing `item` to `item.recipientId`. The first hand-over fixes the
 * journey's category and weight, and a giver is credited once per journey.
 */
export function computeHandOver(journey, item) {
  const { category, estWeightKg } =
    journey.homeCount === 1 ? buildWeightFields(item.category) : journey;
  const isGiverCredited = journey.creditedUserIds.includes(item.ownerId);
  return {
    addedItemCount: isGiverCredited ? 0 : 1,
    addedWeightKg: isGiverCredited ? 0 : estWeightKg,
    earlierGiverIds: journey.creditedUserIds.filter(
      (userId) => userId !== item.ownerId && userId !== item.recipientId,
    ),
    journeyChanges: {
      category,
      estWeightKg,
      homeCount: journey.homeCount + 1,
      userIds: appendUnique(journey.userIds, item.recipientId),
      creditedUserIds: appendUnique(journey.creditedUserIds, item.ownerId),
    },
  };
}

/** Returns the changes that remove `userId` from `journey`. The user's steps keep their month. */
export function removeJourneyUser({ steps, userIds, creditedUserIds }, userId) {
  return {
    steps: steps.map((step) =>
      step.userId === userId ? { ...ANONYMOUS_STEP_FIELDS, month: step.month } : step,
    ),
    userIds: userIds.filter((id) => id !== userId),
    creditedUserIds: creditedUserIds.filter((id) => id !== userId),
  };
}

/** Returns the fields of `journey` that any viewer of its item may see. */
export function projectJourney({ id, homeCount, steps }) {
  return {
    id,
    homeCount,
    steps: steps.map(({ firstName, neighborhoodName, month }) => ({
      firstName,
      neighborhoodName,
      month,
    })),
  };
}
