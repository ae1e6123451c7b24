import type { RecordsByType } from "@/lib/sync/record-store";
import type { RecordEdit } from "@/lib/sync/record-types";

/** The edits that count `date` towards the streak: none if it already counts. */
export function buildActivityEdits(records: RecordsByType, date: string): RecordEdit[] {
  return date in records.activityDay ? [] : [{ type: "activityDay", key: date, data: { date } }];
}
