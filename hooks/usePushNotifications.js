export function usePushNotifications() {}
export function useEnablePush() {
  return () => {};
}
