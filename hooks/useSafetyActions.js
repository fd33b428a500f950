export function useSafetyActions() {
  return [];
}
