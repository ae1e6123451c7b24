import type { ApiSchemas } from "@/lib/api/api-client";
import type { Lesson } from "@/lib/content/types";
import { calculateScorePct } from "@/lib/tasks/score";

export type LessonProgress = ApiSchemas["LessonProgress"];

/** A finished run can be followed by a scored one from the next local day. */
export function canRetakeLesson(progress: LessonProgress | undefined, today: string): boolean {
  return progress?.finishedOn != null && progress.finishedOn < today;
}

/** Marks the current run as finished on `today` if each task of `lesson` has an attempt in it. */
export function evaluateRun(
  progress: LessonProgress,
  lesson: Lesson,
  today: string,
): LessonProgress {
  const results = lesson.steps
    .filter((step) => step.kind === "task")
    .map((step) => progress.firstAttempts[step.id]);
  if (results.includes(undefined)) return progress;
  const runScorePct = calculateScorePct(results.filter(Boolean).length, results.length);
  return {
    ...progress,
    finishedOn: progress.finishedOn ?? today,
    completed: true,
    scorePct: Math.max(progress.scorePct, runScorePct),
  };
}

/** The position is the pending edit's. Completion and the best score never fall below either's. */
export function mergeLessonProgress(
  server: LessonProgress,
  pending: LessonProgress,
): LessonProgress {
  const isSameRun = server.runId === pending.runId;
  const isServerLater = Date.parse(server.updatedAt) > Date.parse(pending.updatedAt);
  return {
    ...pending,
    ...(isSameRun && {
      // The server's first attempts arrived earlier, so they are the ones that it scores.
      firstAttempts: { ...pending.firstAttempts, ...server.firstAttempts },
      finishedOn: server.finishedOn ?? pending.finishedOn,
    }),
    updatedAt: isServerLater ? server.updatedAt : pending.updatedAt,
    completed: server.completed || pending.completed,
    scorePct: Math.max(server.scorePct, pending.scorePct),
  };
}

export function toProgressChangeData(progress: LessonProgress): ApiSchemas["LessonPosition"] {
  const { runId, contentVersion, lastStepId, finishedOn, updatedAt } = progress;
  return { runId, contentVersion, lastStepId, finishedOn, updatedAt };
}
