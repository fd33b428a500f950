import { getItemVariantName } from '../../utils/itemVariant';
import { getAvailabilityLabels } from '../../utils/requestAvailability';

describe('getItemVariantName', () => {
  test.each([
    ['available', null, 'requestable'],
    ['available', 'pending', 'pending'],
    ['available', 'cancelled', 'requestable'],
    ['available', 'declined', 'requestable'],
    ['reserved', null, 'reserved'],
    ['reserved', 'chosen', 'chosen'],
    ['reserved', 'declined', 'declined'],
    ['reserved', 'cancelled', 'reserved'],
    ['given', null, 'unavailable'],
    ['given', 'chosen', 'received'],
    ['given', 'declined', 'declined'],
    ['withdrawn', null, 'unavailable'],
    ['withdrawn', 'declined', 'unavailable'],
    ['hidden', null, 'hidden'],
  ])('item status %s with request status %s is "%s"', (status, requestStatus, expectedName) => {
    const ownRequest = requestStatus && { status: requestStatus };

    expect(getItemVariantName({ item: { status, isOwn: false }, ownRequest })).toBe(expectedName);
  });

  test.each([
    ['available', false, 'ownAvailable'],
    ['reserved', false, 'ownReserved'],
    ['given', false, 'ownGiven'],
    ['withdrawn', false, 'ownWithdrawn'],
    ['withdrawn', true, 'ownHidden'],
    ['hidden', true, 'ownHidden'],
  ])('own item status %s with isHidden %s is "%s"', (status, isHidden, expectedName) => {
    expect(getItemVariantName({ item: { status, isHidden, isOwn: true } })).toBe(expectedName);
  });
});

describe('getAvailabilityLabels for a request sent on Friday night', () => {
  const request = {
    availability: ['today', 'tomorrow', 'weekend'],
    createdAt: new Date(2027, 0, 8, 23).getTime(),
  };

  test.each([
    ['Friday', new Date(2027, 0, 8, 23, 30), ['Today', 'Tomorrow', 'This weekend']],
    ['Saturday', new Date(2027, 0, 9, 1), ['Today', 'This weekend']],
    ['Sunday', new Date(2027, 0, 10, 12), ['This weekend']],
    ['Monday', new Date(2027, 0, 11, 8), []],
  ])('returns the days that remain on %s', (dayName, now, expectedLabels) => {
    expect(getAvailabilityLabels(request, now)).toEqual(expectedLabels);
  });
});
