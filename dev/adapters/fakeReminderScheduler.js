/** A reminder scheduler that keeps the current list in `scheduledReminders`. */
export function createFakeReminderScheduler() {
  const scheduler = {
    scheduledReminders: [],
    async replaceReminders(reminders) {
      scheduler.scheduledReminders = reminders;
    },
  };
  return scheduler;
}
