import type { ApiSchemas } from "@/lib/api/api-client";

export type DrillScore = ApiSchemas["DrillScore"];

/** More correct answers win, then less time. */
export function isNewBest(score: DrillScore, best: DrillScore | undefined): boolean {
  if (!best) return true;
  if (score.correctCount !== best.correctCount) return score.correctCount > best.correctCount;
  return score.durationSeconds < best.durationSeconds;
}

export function selectBestScore(best: DrillScore, score: DrillScore): DrillScore {
  return isNewBest(score, best) ? score : best;
}
