import dayjs from "dayjs";
import { z } from "zod/mini";

import { i18n } from "@/lib/i18n";
import { CARDS_URL } from "@/lib/links/deep-links";
import type { DayForecast } from "@/lib/streak/forecast-days";
import type { WidgetLesson } from "@/lib/widgets/snapshot";

/** Reminders stop after this many days without a launch. iOS keeps at most 64 per app. */
const REMINDER_DAY_COUNT = 14;

export const TIME_FORMAT = "HH:mm";

export const reminderSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** The local time as `HH:mm`. */
  time: z.string(),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = { isEnabled: false, time: "19:00" };

export interface Reminder {
  /** `YYYY-MM-DDTHH:mm` in the device's time zone. */
  localDateTime: string;
  title: string;
  body: string;
  url: string;
}

export interface ReminderScheduler {
  isPermissionGranted(): Promise<boolean>;
  /** Shows the system's prompt, unless the system no longer allows it. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Cancels all scheduled reminders, then schedules those of `reminders` that are in the future. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

const t = i18n.getFixedT(null, "reminders", "notification");

/** One reminder per date without activity. A repeating notification could not skip a date. */
export function buildReminders(
  time: string,
  lesson: WidgetLesson,
  days: DayForecast[],
): Reminder[] {
  return days
    .slice(0, REMINDER_DAY_COUNT)
    .filter((day) => !day.hasActivity)
    .map(({ date, streakDays, dueCardCount }) => ({
      localDateTime: `${date}T${time}`,
      title: streakDays > 0 ? t("streakTitle", { count: streakDays }) : t("title"),
      ...(dueCardCount > 0
        ? { body: t("cards", { count: dueCardCount }), url: CARDS_URL }
        : { body: t("lesson", { ...lesson }), url: lesson.url }),
    }));
}

/** Converts `HH:mm` to a `Date`. The date is fixed, so that no clock change can shift the time. */
export function parseTime(time: string): Date {
  return dayjs(`2001-01-15T${time}`).toDate();
}
