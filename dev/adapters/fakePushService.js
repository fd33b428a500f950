/** A PushService whose `emitMessage({ data, wasTapped })` stands for an arriving or tapped push. */
export function createFakePushService({ permissionStatus = 'undetermined' } = {}) {
  const token = `fake-device-token-${Math.random().toString(36).slice(2)}`;
  const messageHandlers = new Set();
  let currentStatus = permissionStatus;

  return {
    platform: 'android',
    token,
    getPermissionStatus: async () => currentStatus,
    async register() {
      if (currentStatus === 'denied') return null;
      currentStatus = 'granted';
      return token;
    },
    async unregister() {},
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    emitMessage: (message) => messageHandlers.forEach((handler) => handler(message)),
  };
}
