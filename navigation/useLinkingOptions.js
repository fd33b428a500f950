export function useLinkingOptions() {
  return undefined;
}
