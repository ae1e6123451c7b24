import dayjs from "dayjs";

import { ISO_DATE_FORMAT } from "@/lib/time/local-date";

function getPreviousDate(date: string): string {
  return dayjs(date).subtract(1, "day").format(ISO_DATE_FORMAT);
}

/**
 * Counts the consecutive dates with activity that end on `today`, or on the day before it while
 * `today` has none yet. Dates are `YYYY-MM-DD`, in any order; those after `today` are ignored.
 */
export function calculateStreak(activityDates: readonly string[], today: string): number {
  const activeDates = new Set(activityDates);
  let date = activeDates.has(today) ? today : getPreviousDate(today);
  let dayCount = 0;
  while (activeDates.has(date)) {
    dayCount += 1;
    date = getPreviousDate(date);
  }
  return dayCount;
}
