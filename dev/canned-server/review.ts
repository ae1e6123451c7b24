import { randomUUID } from "node:crypto";

import { type CannedUser, getRecordData, putRecord } from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";
import { isNewBest } from "@/lib/drills/scores";
import { mergeReviewResults } from "@/lib/review/review-results";

export function applyCardState(
  user: CannedUser,
  { key, data }: ApiSchemas["CardStateChange"],
): void {
  const stored = getRecordData(user, "cardState", key);
  if (!stored || data.updatedAt >= stored.updatedAt) putRecord(user, "cardState", key, data);
}

export function applyReviewResult(
  user: CannedUser,
  { key, data }: ApiSchemas["ReviewResultChange"],
): void {
  const stored = getRecordData(user, "reviewResult", key);
  putRecord(user, "reviewResult", key, mergeReviewResults(stored, data));
}

export function applyDrillBest(
  user: CannedUser,
  { key, data }: ApiSchemas["DrillBestChange"],
): void {
  if (isNewBest(data, getRecordData(user, "drillBest", key)))
    putRecord(user, "drillBest", key, data);
}

/** Unlike the real server, this resolves a conflict by order of arrival. */
export function applyNote(user: CannedUser, { key, data }: ApiSchemas["NoteChange"]): void {
  const { baseVersion, ...content } = data;
  const stored = getRecordData(user, "note", key);
  const isConflict = stored && stored.version !== baseVersion && stored.draftId !== data.draftId;
  if (isConflict && !stored.deleted) putRecord(user, "note", randomUUID(), stored);
  putRecord(user, "note", key, { ...content, version: (stored?.version ?? 0) + 1 });
}
