import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { getScoreLevel } from "@/lib/career/score-level";
import type { GradedAnswer } from "@/lib/career/types";

export function CoverageBadge({ answer: { feedback } }: { answer: GradedAnswer }) {
  const label = useCoverageLabel()(feedback);
  const isStrong = getScoreLevel(feedback.scorePct) === "strong";
  return <Badge tone={isStrong ? "success" : "warning"} label={label} />;
}

export function useCoverageLabel(): (feedback: GradedAnswer["feedback"]) => string {
  const { t } = useTranslation("career");
  return ({ points }) =>
    t("feedback.coverage", {
      coveredCount: points.filter(({ status }) => status === "covered").length,
      pointCount: points.length,
    });
}
