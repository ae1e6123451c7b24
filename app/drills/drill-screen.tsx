import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RoundSummary } from "@/components/drills/round-summary";
import { LessonHeader } from "@/components/lesson/lesson-header";
import { SaveFailure } from "@/components/lesson/save-failure";
import { PlusGate } from "@/components/paywall/plus-gate";
import { ReportProblemButton } from "@/components/review/report-problem-button";
import { TaskPlayer } from "@/components/tasks/task-player";
import { Screen } from "@/components/ui/screen";
import { type DrillAttempt, useDrillRound } from "@/hooks/use-drill-round";
import { useServices } from "@/hooks/use-services";
import type { Drill } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import type { AnsweredItem } from "@/lib/review/answered-item";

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

  function buildAnsweredItem({ task, answer }: DrillAttempt): AnsweredItem {
    const { itemId } = task;
    return {
      taskId: itemId,
      task,
      seed: task.seed,
      answer,
      isFlagged: false,
      itemId,
      contentVersion,
      lessonId: drill.lesson,
    };
  }

  return (
    <Screen>
      <LessonHeader position={Math.min(index + 1, taskCount)} total={taskCount} />
      {saves.hasFailed && <SaveFailure onRetry={saves.retrySaves} />}
      {round.status === "playing" ? (
        <TaskPlayer
          key={index}
          task={round.task}
          seed={round.task.seed}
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
        <RoundSummary
          score={round.score}
          previousBest={round.previousBest}
          items={round.firstAttempts.map(buildAnsweredItem)}
          onRestart={onRestart}
        />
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
