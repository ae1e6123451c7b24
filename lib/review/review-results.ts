import type { ApiSchemas } from "@/lib/api/api-client";

/** The last local dates on which a task or question was answered correctly and wrongly. */
export type ReviewResult = ApiSchemas["ReviewResult"];

function getLaterDate(first: string | null, second: string | null): string | null {
  return first !== null && (second === null || first > second) ? first : second;
}

export function createReviewResult(isCorrect: boolean, date: string): ReviewResult {
  return { lastCorrectOn: isCorrect ? date : null, lastWrongOn: isCorrect ? null : date };
}

export function mergeReviewResults(
  first: ReviewResult | undefined,
  second: ReviewResult,
): ReviewResult {
  return {
    lastCorrectOn: getLaterDate(first?.lastCorrectOn ?? null, second.lastCorrectOn),
    lastWrongOn: getLaterDate(first?.lastWrongOn ?? null, second.lastWrongOn),
  };
}

/** A wrong answer stands until a correct one on a later day. */
export function isMistake({ lastCorrectOn, lastWrongOn }: ReviewResult): boolean {
  return lastWrongOn !== null && (lastCorrectOn === null || lastCorrectOn <= lastWrongOn);
}
