import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_FORMAT_VERSION = 1;

const persistedStores = [];

/** Creates a zustand store that is saved to AsyncStorage at each change. */
export function createPersistedStore(name, initialState) {
  const store = create(
    persist(() => initialState, {
      name: `porchling.${name}`,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => ({ ...initialState, ...storedState }),
    }),
  );
  persistedStores.push(store);
  return store;
}

/** Replaces the state of every persisted store with its saved state. */
export async function hydrateStores() {
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
