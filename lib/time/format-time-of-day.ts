import dayjs from "dayjs";
import { getCalendars } from "expo-localization";

/** Follows the device's 24-hour setting, as its time picker does and `toLocaleTimeString` does not. */
export function formatTimeOfDay(time: Date): string {
  return dayjs(time).format(getCalendars()[0].uses24hourClock ? "HH:mm" : "h:mm A");
}
