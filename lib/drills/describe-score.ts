import type { TFunction } from "i18next";

import { ROUND_SIZE } from "@/lib/drills/round";
import type { DrillScore } from "@/lib/drills/scores";
import { formatDuration } from "@/lib/time/format-duration";

export function describeScore(t: TFunction<"drills">, score: DrillScore): string {
  const duration = formatDuration(score.durationSeconds);
  return t("score", { correctCount: score.correctCount, total: ROUND_SIZE, duration });
}
