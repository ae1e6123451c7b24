import dayjs from "dayjs";

import type { Clock } from "@/lib/services/services";

export const ISO_DATE_FORMAT = "YYYY-MM-DD";

const DAY_MS = 24 * 60 * 60 * 1000;

/** The days from 1970-01-01 to `date`. `Date.parse` reads `YYYY-MM-DD` as UTC, so it is whole. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, "day").format(ISO_DATE_FORMAT);
}

/** Returns the current calendar date in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(clock: Clock): string {
  const parts = new Intl.DateTimeFormat("en-US", {
    timeZone: clock.getTimeZone(),
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  }).formatToParts(clock.getTime());
  const getPart = (type: string) => parts.find((part) => part.type === type)?.value;
  return `${getPart("year")}-${getPart("month")}-${getPart("day")}`;
}
