import { createPersistedStore } from './persistedStores';

/** `devicePlace` is the device's last `{ name, lat, lng }`. `name` is null until it is looked up. */
export const useDevicePlaceStore = createPersistedStore('devicePlace', { devicePlace: null });

export function setDevicePlace(devicePlace) {
  useDevicePlaceStore.setState({ devicePlace });
}

/** Stores a point without a name, unless it is the stored point. */
export function setDevicePoint({ lat, lng }) {
  const { devicePlace } = useDevicePlaceStore.getState();
  if (devicePlace?.lat !== lat || devicePlace.lng !== lng) setDevicePlace({ name: null, lat, lng });
}
