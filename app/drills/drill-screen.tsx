import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LessonHeader } from "@/components/lesson/lesson-header";
import { SaveFailure } from "@/components/lesson/save-failure";
import { PlusGate } from "@/components/paywall/plus-gate";
import { ReportProblemButton } from "@/components/review/report-problem-button";
import { SessionSummary } from "@/components/review/session-summary";
import { TaskPlayer } from "@/components/tasks/task-player";
import { Badge } from "@/components/ui/badge";
import { Screen } from "@/components/ui/screen";
import { useDrillRound } from "@/hooks/use-drill-round";
import { useServices } from "@/hooks/use-services";
import type { Drill } from "@/lib/content/types";
import { describeScore } from "@/lib/drills/describe-score";
import { type DrillScore, isNewBest } from "@/lib/drills/scores";
import type { ScreenProps } from "@/lib/navigation/routes";

interface RoundSummaryProps {
  score: DrillScore;
  previousBest: DrillScore | undefined;
  onRestart: () => void;
}

function RoundSummary({ score, previousBest, onRestart }: RoundSummaryProps) {
  const { t } = useTranslation("drills");
  const isBest = isNewBest(score, previousBest);
  const message = previousBest
    ? t(isBest ? "previousBest" : "currentBest", { score: describeScore(t, previousBest) })
    : t("firstRound");
  return (
    <SessionSummary
      title={describeScore(t, score)}
      message={message}
      secondaryAction={{ label: t("restart"), icon: "refresh", onPress: onRestart }}
    >
      {isBest && previousBest && <Badge tone="success" icon="trophy" label={t("newBest")} />}
    </SessionSummary>
  );
}

interface RoundProps {
  drill: Drill;
  contentVersion: string;
  seed: string;
  onRestart: () => void;
}

function Round({ drill, contentVersion, seed, onRestart }: RoundProps) {
  const { t } = useTranslation("lesson");
  const round = useDrillRound(drill, seed);
  const { index, taskCount, saves } = round;
  return (
    <Screen>
      <LessonHeader position={Math.min(index + 1, taskCount)} total={taskCount} />
      {saves.hasFailed && <SaveFailure onRetry={saves.retrySaves} />}
      {round.status === "playing" ? (
        <TaskPlayer
          key={index}
          task={round.task}
          seed={`${seed}/${index}`}
          nextAction={{
            label: t(index === taskCount - 1 ? "finish" : "continue"),
            onPress: round.advance,
          }}
          accessory={
            <ReportProblemButton itemId={round.task.itemId} contentVersion={contentVersion} />
          }
          onCheck={round.recordAnswer}
        />
      ) : (
        <RoundSummary score={round.score} previousBest={round.previousBest} onRestart={onRestart} />
      )}
    </Screen>
  );
}

export function DrillScreen({ route }: ScreenProps<"Drill">) {
  const { t } = useTranslation("drills");
  const { generateUuid } = useServices();
  const [seed, setSeed] = useState(generateUuid);
  return (
    <PlusGate title={t("title")}>
      <Round key={seed} {...route.params} seed={seed} onRestart={() => setSeed(generateUuid())} />
    </PlusGate>
  );
}
