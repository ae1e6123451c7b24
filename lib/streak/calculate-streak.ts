import { addDays, getDayNumber } from "@/lib/time/local-date";

/**
 * Counts the consecutive dates with activity that end on `today`, or on the day before it while
 * `today` has none yet. Dates are `YYYY-MM-DD`, in any order; those after `today` are ignored.
 */
export function calculateStreak(activityDates: readonly string[], today: string): number {
  const lastDate = [today, addDays(today, -1)].find((date) => activityDates.includes(date));
  if (!lastDate) return 0;

  const activeDayNumbers = new Set(activityDates.map(getDayNumber));
  const lastDayNumber = getDayNumber(lastDate);
  let dayCount = 1;
  while (activeDayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  return dayCount;
}
