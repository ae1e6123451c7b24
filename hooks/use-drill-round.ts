import { useState } from "react";

import { useAccountScope } from "@/hooks/data-provider";
import { useRecord } from "@/hooks/use-records";
import { type SaveQueue, useSaveQueue } from "@/hooks/use-save-queue";
import type { Drill } from "@/lib/content/types";
import { drawRound, type DrillTask } from "@/lib/drills/round";
import { type DrillScore, isNewBest } from "@/lib/drills/scores";
import { checkAnswer } from "@/lib/tasks/check-answer";
import type { Answer } from "@/lib/tasks/types";

export interface DrillAttempt {
  task: DrillTask;
  answer: Answer;
}

export type DrillRound = {
  saves: SaveQueue;
  index: number;
  taskCount: number;
} & (
  | { status: "playing"; task: DrillTask; recordAnswer(answer: Answer): void; advance(): void }
  | {
      status: "finished";
      score: DrillScore;
      previousBest: DrillScore | undefined;
      firstAttempts: DrillAttempt[];
    }
);

/** One round. Only first attempts count, and time stops at the last task's first attempt. */
export function useDrillRound(drill: Drill, seed: string): DrillRound {
  const { records } = useAccountScope();
  const saves = useSaveQueue();
  const [previousBest] = useState(useRecord("drillBest", drill.id));
  const [tasks] = useState(() => drawRound(drill, seed));
  const [startTime] = useState(() => performance.now());
  const [index, setIndex] = useState(0);
  const [firstAttempts, setFirstAttempts] = useState<DrillAttempt[]>([]);
  const [score, setScore] = useState<DrillScore>({ correctCount: 0, durationSeconds: 0 });
  const task = tasks[index];
  const common = { saves, index, taskCount: tasks.length };

  function saveIfBest(data: DrillScore): Promise<void> {
    return records.edit(({ drillBest }) =>
      isNewBest(data, drillBest[drill.id]) ? [{ type: "drillBest", key: drill.id, data }] : [],
    );
  }

  if (!task) return { ...common, status: "finished", score, previousBest, firstAttempts };
  return {
    ...common,
    status: "playing",
    task,
    advance: () => setIndex(index + 1),
    recordAnswer(answer) {
      if (firstAttempts.length > index) return;
      const nextScore = {
        correctCount: score.correctCount + Number(checkAnswer(task, answer)),
        durationSeconds: Math.round((performance.now() - startTime) / 1000),
      };
      setFirstAttempts([...firstAttempts, { task, answer }]);
      setScore(nextScore);
      if (index === tasks.length - 1) saves.enqueueSave(() => saveIfBest(nextScore));
    },
  };
}
