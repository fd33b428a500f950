const mockStores = [];

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return {
    ...zustand,
    create(createState) {
      const store = zustand.create(createState);
      mockStores.push(store);
      return store;
    },
  };
});

/** Returns each store that is not persisted to its initial state. A launch rehydrates the others. */
export function resetMemoryStores() {
  for (const store of mockStores.filter(({ persist }) => !persist)) {
    store.setState(store.getInitialState(), true);
  }
}
