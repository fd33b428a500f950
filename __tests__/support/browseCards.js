import * as photoModule from '../../components/common/Photo';

export function buildCard(index, overrides) {
  return {
    id: `item-${index}`,
    title: `Item ${index}`,
    category: 'toys',
    ageRange: '1–3 yrs',
    photoUrls: [`/media/${index}`],
    photoBlurhashes: [],
    ownerFirstName: 'Tom',
    neighborhoodName: 'Woodstock',
    distanceLabel: '1.5 mi',
    journeyStepCount: 1,
    isOwn: false,
    ...overrides,
  };
}

export function buildPage(cardCount, nextCursor = null) {
  return { items: Array.from({ length: cardCount }, (_, index) => buildCard(index)), nextCursor };
}

/** Returns a function that counts the renders of the first card of `buildPage`. */
export function spyOnFirstCardRenders() {
  const photoSpy = jest.spyOn(photoModule, 'Photo');
  return () => photoSpy.mock.calls.filter(([props]) => props.photoUrl === '/media/0').length;
}
