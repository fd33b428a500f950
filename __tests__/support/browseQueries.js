let pointCount = 0;

/** Returns a point 7 miles from the previous one, so that a 1 mile search finds one test's items. */
export function createIsolatedPoint() {
  pointCount += 1;
  return { lat: 30 + pointCount / 10, lng: -100 };
}

export async function browseItemIds(viewer, point) {
  const { items } = await viewer.callFunction('browseItems', { ...point, radiusMi: 1 });
  return items.map(({ id }) => id);
}
