// An `import` binding is read-only.
const imagePicker = require('expo-image-picker');

/** Emulates a denied camera permission, which expo-image-picker always grants in a browser. */
export function denyCameraPermission() {
  imagePicker.requestCameraPermissionsAsync = async () => ({
    status: imagePicker.PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });
}
