/** Returns the ids of the items that `viewer` sees within 1 mile of `point`. */
export async function browseItemIds(viewer, point) {
  const { items } = await viewer.callFunction('browseItems', { ...point, radiusMi: 1 });
  return items.map(({ id }) => id);
}
