import { useEffect, useEffectEvent, useState } from "react";

import { useLessonProgress, useProgressActions } from "@/hooks/use-progress";
import { useSaveQueue } from "@/hooks/use-save-queue";
import { useToday } from "@/hooks/use-today";
import type { Lesson, Step } from "@/lib/content/types";
import { findResumeIndex, isTaskStep, isTheoryStep } from "@/lib/lesson/steps";
import { canRetakeLesson } from "@/lib/progress/lesson-progress";
import type { Answer } from "@/lib/tasks/types";

export interface LessonSessionOptions {
  lesson: Lesson;
  /** Limits the practice of a finished lesson to these tasks, and starts at the first. */
  practiceTaskIds?: string[];
  /** Called after the last step, once everything is saved. */
  onFinish: () => void;
}

export interface LessonSession {
  steps: Step[];
  stepIndex: number;
  /** The step count that the header shows. `position` starts at 1. */
  position: number;
  total: number;
  /** False for the reading and practice of a finished run. */
  isScored: boolean;
  canRetake: boolean;
  bestScorePct: number;
  /** Shuffles the tasks: the same when resuming that day, and different for a retake. */
  seed: string;
  hasSaveFailed: boolean;
  advance: () => void;
  skipToTasks: () => void;
  startRetake: () => void;
  recordAttempt: (taskId: string, answer: Answer) => void;
  retrySave: () => void;
}

/** One visit to a lesson. Its position is local state, so a sync never moves the learner. */
export function useLessonSession(options: LessonSessionOptions): LessonSession {
  const { lesson, practiceTaskIds, onFinish } = options;
  const progress = useLessonProgress(lesson.id);
  const actions = useProgressActions();
  const today = useToday();
  const { status, enqueueSave, retrySaves } = useSaveQueue();

  const steps = lesson.steps.filter(
    (step) => isTheoryStep(step) || (practiceTaskIds?.includes(step.id) ?? true),
  );
  const firstTaskIndex = steps.findIndex(isTaskStep);

  const [seed] = useState(today);
  const [isScored, setIsScored] = useState(!progress?.finishedOn);
  const [isFinishing, setIsFinishing] = useState(false);
  const [stepIndex, setStepIndex] = useState(() => {
    if (practiceTaskIds) return firstTaskIndex;
    if (!isScored) return firstTaskIndex - 1;
    return findResumeIndex(steps, progress?.lastStepId, progress?.firstAttempts ?? {});
  });

  const finishSession = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinishing && status === "saved") finishSession();
  }, [isFinishing, status]);

  function openStep(index: number, isSaved = isScored): void {
    const step = steps[index];
    if (!step) return setIsFinishing(true);
    setStepIndex(index);
    if (isSaved) enqueueSave(() => actions.saveStep(lesson, step.id));
  }

  function startRetake(): void {
    enqueueSave(() => actions.startRun(lesson));
    setIsScored(true);
    openStep(firstTaskIndex, true);
  }

  const uncountedStepCount = practiceTaskIds ? firstTaskIndex : 0;
  return {
    steps,
    stepIndex,
    position: stepIndex + 1 - uncountedStepCount,
    total: steps.length - uncountedStepCount,
    isScored,
    canRetake: canRetakeLesson(progress, today),
    bestScorePct: progress?.scorePct ?? 0,
    seed,
    hasSaveFailed: status === "failed",
    advance: () => openStep(stepIndex + 1),
    skipToTasks: () => openStep(firstTaskIndex),
    startRetake,
    recordAttempt: (taskId, answer) =>
      enqueueSave(() => actions.recordAttempt(lesson, taskId, answer)),
    retrySave: retrySaves,
  };
}
