const REQUESTER_QUERIES = ['getItem', 'browseItems'];
const GIVER_QUERIES = ['getItem', 'listOwnItems', 'listItemRequests'];

/** The appearance of each stored notification type, and the callable queries that it outdates. */
export const UPDATE_TYPES = {
  requestReceived: { icon: 'hand-left', tone: 'accent', invalidatedQueries: GIVER_QUERIES },
  requestChosen: { icon: 'gift', tone: 'success', invalidatedQueries: REQUESTER_QUERIES },
  requestDeclined: { icon: 'heart', tone: 'accent', invalidatedQueries: REQUESTER_QUERIES },
  requestReopened: { icon: 'refresh', tone: 'success', invalidatedQueries: REQUESTER_QUERIES },
  requestClosed: { icon: 'archive', tone: 'neutral', invalidatedQueries: REQUESTER_QUERIES },
  pickupCancelled: {
    icon: 'close-circle',
    tone: 'danger',
    invalidatedQueries: [...GIVER_QUERIES, 'browseItems'],
  },
  pickupSpotShared: { icon: 'location', tone: 'accent', invalidatedQueries: [] },
  pickupTimeProposed: { icon: 'time', tone: 'warning', invalidatedQueries: [] },
  pickupTimeAccepted: { icon: 'calendar', tone: 'success', invalidatedQueries: [] },
  itemHandedOver: { icon: 'home', tone: 'success', invalidatedQueries: ['getItem', 'getJourney'] },
  itemReceived: { icon: 'checkmark-circle', tone: 'success', invalidatedQueries: [] },
  alertMatched: { icon: 'sparkles', tone: 'warning', invalidatedQueries: ['browseItems'] },
  journeyContinued: {
    icon: 'leaf',
    tone: 'success',
    invalidatedQueries: ['getItem', 'getJourney'],
  },
};
