import { calculateStreak } from "@/lib/streak/calculate-streak";

const FIVE_DAYS = ["2026-01-01", "2026-01-02", "2026-01-03", "2026-01-04", "2026-01-05"];

test.each([
  ["no activity", [], "2026-01-05", 0],
  ["consecutive days that end today", FIVE_DAYS, "2026-01-05", 5],
  ["consecutive days that end yesterday", FIVE_DAYS, "2026-01-06", 5],
  ["a missed day", FIVE_DAYS, "2026-01-07", 0],
  ["activity after a missed day", [...FIVE_DAYS, "2026-01-07"], "2026-01-07", 1],
  ["unsorted and repeated dates", ["2026-01-05", "2026-01-04", "2026-01-05"], "2026-01-05", 2],
  ["a date after today", ["2026-01-05", "2026-01-06"], "2026-01-05", 1],
  ["a new year", ["2025-12-31", "2026-01-01"], "2026-01-01", 2],
  ["a leap day", ["2028-02-28", "2028-02-29", "2028-03-01"], "2028-03-01", 3],
])("counts the streak for %s", (_name, activityDates, today, expected) => {
  expect(calculateStreak(activityDates, today)).toBe(expected);
});
