import * as Location from 'expo-location';

import { createDeviceLocationProvider } from '../../../api/deviceLocationProvider';

jest.mock('expo-location');

const EXACT_POSITION = { coords: { latitude: 45.523064, longitude: -122.676483 } };
const ROUNDED_POINT = { lat: 45.52, lng: -122.68 };

const locationProvider = createDeviceLocationProvider();

test('getPermissionStatus reads the status without prompting', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await locationProvider.getPermissionStatus()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission returns the status that the user chose', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await locationProvider.requestPermission()).toBe('denied');
});

test('getCurrentPoint rounds the position to 0.01 degrees', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(EXACT_POSITION);

  expect(await locationProvider.getCurrentPoint()).toEqual(ROUNDED_POINT);
});

test('getCurrentPoint requests low accuracy without Android’s settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(EXACT_POSITION);

  await locationProvider.getCurrentPoint();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test('getLastKnownPoint rounds the position to 0.01 degrees', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(EXACT_POSITION);

  expect(await locationProvider.getLastKnownPoint()).toEqual(ROUNDED_POINT);
});

test('getLastKnownPoint returns null when the device has no position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await locationProvider.getLastKnownPoint()).toBeNull();
});
