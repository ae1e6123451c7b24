import dayjs from "dayjs";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "@/lib/i18n";
import type { Reminder, ReminderScheduler } from "@/lib/reminders/reminders";
import { createSerialQueue } from "@/lib/storage/serial-queue";

const ANDROID_CHANNEL_ID = "daily-reminder";

const enqueue = createSerialQueue();

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("reminders:title"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isPermissionGranted(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function replaceAll(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0 || !(await isPermissionGranted())) return;
  await createChannel();
  for (const { localDateTime, title, body, url } of reminders) {
    const date = dayjs(localDateTime).toDate();
    // iOS rejects a date in the past.
    if (date.getTime() <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { url } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

export const deviceReminderScheduler: ReminderScheduler = {
  isPermissionGranted,
  async requestPermission() {
    // Android 13 shows the prompt only after a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: Linking.openSettings,
  replaceAll: (reminders) => enqueue(() => replaceAll(reminders)),
};
