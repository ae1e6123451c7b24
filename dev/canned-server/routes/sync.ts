import { applyExamAnswers } from "@/dev/canned-server/exams";
import { applyAttempt, applyLessonProgress } from "@/dev/canned-server/progress";
import {
  applyCardState,
  applyDrillBest,
  applyNote,
  applyReviewResult,
} from "@/dev/canned-server/review";
import { defineRoute } from "@/dev/canned-server/route";
import {
  type CannedState,
  type CannedUser,
  getRecordData,
  getTimestamp,
  putRecord,
} from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import { getLocalDate } from "@/lib/time/local-date";

const DAY_MS = 24 * 60 * 60 * 1000;

type SyncChange = ApiSchemas["SyncChange"];

function applyActivityDay(state: CannedState, user: CannedUser, date: string): void {
  const tomorrow = getLocalDate({
    getTime: () => state.getTime() + DAY_MS,
    getTimeZone: () => user.account.timezone,
  });
  if (date > tomorrow) {
    throw new ApiError("future_date", `date must be ${tomorrow} or earlier, got ${date}`);
  }
  putRecord(user, "activityDay", date, { date });
}

function applyChange(state: CannedState, user: CannedUser, change: SyncChange): void {
  switch (change.type) {
    case "activityDay":
      return applyActivityDay(state, user, change.data.date);
    case "attempt":
      return applyAttempt(state, user, change);
    case "lessonProgress":
      return applyLessonProgress(state, user, change);
    case "cardState":
      return applyCardState(user, change);
    case "reviewResult":
      return applyReviewResult(user, change);
    case "examAnswers":
      return applyExamAnswers(state, user, change.key, change.data);
    case "drillBest":
      return applyDrillBest(user, change);
    case "gameResult":
      if (getRecordData(user, "gameResult", change.key)) return;
      return putRecord(user, "gameResult", change.key, change.data);
    case "note":
      return applyNote(user, change);
    case "problemReport":
      return void user.problemReports.push(change.data);
  }
}

function applyChangeOnce(
  state: CannedState,
  user: CannedUser,
  change: SyncChange,
): ApiSchemas["ChangeResult"] {
  const { changeId } = change;
  try {
    if (!user.appliedChangeIds.has(changeId)) applyChange(state, user, change);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { changeId, status: "rejected", error: { code: error.code, message: error.message } };
  }
  user.appliedChangeIds.add(changeId);
  return { changeId, status: "accepted", error: null };
}

export const SYNC_ROUTES = [
  defineRoute("post", "/v1/sync/push", ({ state, body, authenticate }) => {
    const user = authenticate();
    const previousVersion = user.version;
    const results = body.changes.map((change) => applyChangeOnce(state, user, change));
    const changedIds = new Set(body.changes.map(({ type, key }) => `${type}/${key}`));
    const records = [...user.records]
      .filter(([id, record]) => changedIds.has(id) || record.version > previousVersion)
      .map(([, record]) => record);
    return { results, records, serverTime: getTimestamp(state) };
  }),

  defineRoute("get", "/v1/sync/pull", ({ state, params, authenticate }) => {
    const user = authenticate();
    const cursorVersion = Number(params.cursor ?? 0);
    const isReset = !(cursorVersion <= user.version);
    const newRecords = [...user.records.values()]
      .filter((record) => isReset || record.version > cursorVersion)
      .sort((first, second) => first.version - second.version);
    const records = newRecords.slice(0, state.pullPageSize);
    const hasMore = newRecords.length > state.pullPageSize;
    const cursor = String(hasMore ? records.at(-1)?.version : user.version);
    return { records, cursor, hasMore, isReset, serverTime: getTimestamp(state) };
  }),
];
