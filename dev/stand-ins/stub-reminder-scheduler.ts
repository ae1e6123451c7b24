import type { Reminder, ReminderScheduler } from "@/lib/reminders/reminders";

export interface StubReminderScheduler extends ReminderScheduler {
  /** The reminders of the last `replaceAll`, past ones included. */
  reminders: Reminder[];
  isPermitted: boolean;
}

/** Shows no notification. Opening the settings grants the permission. */
export function createStubReminderScheduler(): StubReminderScheduler {
  const scheduler: StubReminderScheduler = {
    reminders: [],
    isPermitted: true,
    isPermissionGranted: async () => scheduler.isPermitted,
    requestPermission: async () => {},
    async openSettings() {
      scheduler.isPermitted = true;
    },
    async replaceAll(reminders) {
      scheduler.reminders = reminders;
    },
  };
  return scheduler;
}
