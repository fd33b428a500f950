export function usePickupReminders() {}
