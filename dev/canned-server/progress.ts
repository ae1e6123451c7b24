import {
  type CannedState,
  type CannedUser,
  getRecordData,
  getTimestamp,
  putRecord,
} from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import type { Lesson } from "@/lib/content/types";
import { evaluateRun, type LessonProgress } from "@/lib/progress/lesson-progress";
import { checkAnswer } from "@/lib/tasks/check-answer";

const NO_RESULTS = { firstAttempts: {}, completed: false, scorePct: 0 };

function getLesson(state: CannedState, lessonId: string): Lesson {
  const document = state.documents.find(({ id }) => id === lessonId);
  if (document?.kind !== "lesson") throw new ApiError("unknown_content", `No lesson ${lessonId}`);
  return document;
}

function isAttemptCorrect(lesson: Lesson, { taskId, answer }: ApiSchemas["Attempt"]): boolean {
  const step = lesson.steps.find(({ id }) => id === taskId);
  return step?.kind === "task" && checkAnswer(step.task, answer);
}

/** Stores `progress` with the results of the run `runId`, which need not be its current one. */
function putProgress(user: CannedUser, lesson: Lesson, progress: LessonProgress, runId: string) {
  const firstAttempts: Record<string, boolean> = {};
  for (const { data } of user.attempts) {
    if (data.runId === runId) firstAttempts[data.taskId] ??= isAttemptCorrect(lesson, data);
  }
  const { completed, scorePct } = evaluateRun({ ...progress, firstAttempts }, lesson, "");
  const currentRun = runId === progress.runId && { firstAttempts };
  putRecord(user, "lessonProgress", lesson.id, { ...progress, ...currentRun, completed, scorePct });
}

export function applyAttempt(
  state: CannedState,
  user: CannedUser,
  change: ApiSchemas["AttemptChange"],
): void {
  const { lessonId, taskId, runId, contentVersion, localDate } = change.data;
  const lesson = getLesson(state, lessonId);
  user.attempts.push(change);

  const summary = getRecordData(user, "taskSummary", taskId);
  putRecord(user, "taskSummary", taskId, {
    lastCorrectOn: null,
    lastWrongOn: null,
    ...summary,
    attemptCount: (summary?.attemptCount ?? 0) + 1,
    [isAttemptCorrect(lesson, change.data) ? "lastCorrectOn" : "lastWrongOn"]: localDate,
  });

  const progress = getRecordData(user, "lessonProgress", lessonId) ?? {
    ...NO_RESULTS,
    runId,
    contentVersion,
    lastStepId: taskId,
    finishedOn: null,
    updatedAt: new Date(0).toISOString(),
  };
  putProgress(user, lesson, progress, runId);
}

export function applyLessonProgress(
  state: CannedState,
  user: CannedUser,
  { key, data }: ApiSchemas["LessonProgressChange"],
): void {
  const now = getTimestamp(state);
  const position = { ...data, updatedAt: data.updatedAt < now ? data.updatedAt : now };
  const stored = getRecordData(user, "lessonProgress", key) ?? { ...NO_RESULTS, ...position };
  const merged = { ...stored, ...(position.updatedAt >= stored.updatedAt && position) };
  if (position.runId === stored.runId) merged.finishedOn = stored.finishedOn ?? position.finishedOn;
  putProgress(user, getLesson(state, key), merged, position.runId);
}
