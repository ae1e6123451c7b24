import dayjs from "dayjs";

import { ISO_DATE_FORMAT } from "@/lib/time/local-date";

/** Returns the dates of the last `weekCount` weeks, each from Monday. The last ends at `today`. */
export function listCalendarWeeks(today: string, weekCount: number): string[][] {
  const daysSinceMonday = (dayjs(today).day() + 6) % 7;
  const firstMonday = dayjs(today).subtract(daysSinceMonday + (weekCount - 1) * 7, "day");
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) =>
      firstMonday.add(weekIndex * 7 + dayIndex, "day").format(ISO_DATE_FORMAT),
    ).filter((date) => date <= today),
  );
}
