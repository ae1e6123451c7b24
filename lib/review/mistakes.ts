import type { LessonSummary } from "@/lib/content/types";
import type { ItemReference } from "@/lib/review/session-items";
import {
  createReviewResult,
  isMistake,
  mergeReviewResults,
  type ReviewResult,
} from "@/lib/review/review-results";
import type { RecordsByType } from "@/lib/sync/record-store";

type AnswerRecords = Pick<RecordsByType, "attempt" | "reviewResult" | "taskSummary">;

export interface Mistake extends ItemReference {
  /** False on the day of the wrong answer, when a correct one does not clear it yet. */
  isDue: boolean;
}

/** Combines answers given in Review with lesson attempts, synced or not, by item ID. */
function collectResults({ attempt, reviewResult, taskSummary }: AnswerRecords) {
  const results: Record<string, ReviewResult> = { ...reviewResult };
  for (const [taskId, summary] of Object.entries(taskSummary)) {
    results[taskId] = mergeReviewResults(results[taskId], summary);
  }
  for (const { taskId, isCorrect, localDate } of Object.values(attempt)) {
    results[taskId] = mergeReviewResults(results[taskId], createReviewResult(isCorrect, localDate));
  }
  return results;
}

/** The tasks and questions of `openLessons` that are still mistakes, in course order. */
export function listMistakes(
  openLessons: LessonSummary[],
  records: AnswerRecords,
  today: string,
): Mistake[] {
  const results = collectResults(records);
  return openLessons.flatMap((lesson) =>
    [...lesson.stepIds, ...lesson.questionIds].flatMap((itemId) => {
      const result = results[itemId];
      if (!result?.lastWrongOn || !isMistake(result)) return [];
      return { lessonId: lesson.id, itemId, isDue: result.lastWrongOn < today };
    }),
  );
}
