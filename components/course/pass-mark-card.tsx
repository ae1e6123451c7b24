import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { ProgressSummary } from "@/lib/courses/course-progress";

export function PassMarkCard({
  passMark,
  summary,
}: {
  passMark: number;
  summary: ProgressSummary;
}) {
  const { t } = useTranslation("course");
  const { completedCount, lessonCount, scorePct } = summary;
  const isFinished = completedCount === lessonCount;
  const hasPassed = isFinished && scorePct !== null && scorePct >= passMark;
  const finishedMessage = t(hasPassed ? "passed" : "belowPassMark", { scorePct, passMark });
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <IconTile icon="ribbon" color={hasPassed ? "emerald" : "amber"} size={36} />
      <Text variant="caption" className="flex-1 text-foreground">
        {isFinished ? finishedMessage : t("passMark", { passMark })}
      </Text>
    </Card>
  );
}
