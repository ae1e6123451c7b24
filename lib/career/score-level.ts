const MIN_STRONG_SCORE_PCT = 75;
const MIN_FAIR_SCORE_PCT = 45;

export function getScoreLevel(scorePct: number): "strong" | "fair" | "weak" {
  if (scorePct >= MIN_STRONG_SCORE_PCT) return "strong";
  return scorePct >= MIN_FAIR_SCORE_PCT ? "fair" : "weak";
}
