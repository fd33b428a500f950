/** Reports `point`. A permission request changes an "undetermined" status to `requestResult`. */
export function createFakeLocationProvider({
  point,
  permissionStatus = 'granted',
  requestResult = 'granted',
}) {
  let currentStatus = permissionStatus;
  return {
    getPermissionStatus: async () => currentStatus,
    async requestPermission() {
      if (currentStatus === 'undetermined') currentStatus = requestResult;
      return currentStatus;
    },
    getCurrentPoint: async () => point,
    getLastKnownPoint: async () => null,
  };
}
