import { useMemo } from "react";

import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { calculateStreak } from "@/lib/streak/calculate-streak";

/** The local dates with activity on any device, oldest first. */
export function useActivityDates(): string[] {
  const activityDays = useRecords("activityDay");
  return useMemo(() => Object.keys(activityDays).sort(), [activityDays]);
}

/** The streak in days. */
export function useStreak(): number {
  const activityDates = useActivityDates();
  const today = useToday();
  return useMemo(() => calculateStreak(activityDates, today), [activityDates, today]);
}
