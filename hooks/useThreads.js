export function useUnreadThreadCount() {
  return 0;
}
