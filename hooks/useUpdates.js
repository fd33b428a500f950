export function useUnreadUpdateCount() {
  return 0;
}
