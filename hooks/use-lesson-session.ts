import { useEffect, useEffectEvent, useState } from "react";

import { useAccountScope } from "@/hooks/data-provider";
import { useProgressActions } from "@/hooks/use-progress";
import { useSaveQueue } from "@/hooks/use-save-queue";
import { useToday } from "@/hooks/use-today";
import type { Lesson, Step } from "@/lib/content/types";
import { findNextIndex, findResumeIndex, isTaskStep, isTheoryStep } from "@/lib/lesson/steps";
import { canRetakeLesson } from "@/lib/progress/lesson-progress";
import type { Answer } from "@/lib/tasks/types";

export interface LessonSessionOptions {
  lesson: Lesson;
  /** Opens at this step. The saved position changes only when the learner moves on. */
  initialStepId?: string;
  /** Limits the practice of a finished lesson to these tasks, and starts at the first. */
  practiceTaskIds?: string[];
  /** Called after the last step, once everything is saved. */
  onFinish: () => void;
}

export interface LessonSession {
  steps: Step[];
  stepIndex: number;
  /** The theory step to scroll to. */
  focusedStepId: string | undefined;
  isLastStep: boolean;
  /** The step count that the header shows. `position` starts at 1. */
  position: number;
  total: number;
  /** False for the reading and practice of a finished run. */
  isScored: boolean;
  /** This and `bestScorePct` describe the progress at the start of the visit. */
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
  const { lesson, initialStepId, practiceTaskIds, onFinish } = options;
  const { records } = useAccountScope();
  const actions = useProgressActions();
  const today = useToday();
  // Read once, so that a stored answer does not render the lesson a second time.
  const [progress] = useState(() => records.state.getState().records.lessonProgress[lesson.id]);
  const { hasFailed, enqueueSave, retrySaves } = useSaveQueue();

  const steps = lesson.steps.filter(
    (step) => isTheoryStep(step) || (practiceTaskIds?.includes(step.id) ?? true),
  );
  const firstTaskIndex = steps.findIndex(isTaskStep);
  const initialIndex = steps.findIndex((step) => step.id === initialStepId);

  const [seed] = useState(today);
  const [isScored, setIsScored] = useState(!progress?.finishedOn);
  const [isFinished, setIsFinished] = useState(false);
  const [stepIndex, setStepIndex] = useState(() => {
    if (practiceTaskIds) return firstTaskIndex;
    if (!isScored) return Math.max(initialIndex, firstTaskIndex - 1);
    if (initialIndex >= 0) return initialIndex;
    return findResumeIndex(steps, progress?.lastStepId, progress?.firstAttempts ?? {});
  });
  const [attemptedIds, setAttemptedIds] = useState(Object.keys(progress?.firstAttempts ?? {}));
  // Without a jump, the first step and a finished lesson are read from the top, brief included.
  const [focusedStepId, setFocusedStepId] = useState(
    steps[initialIndex]?.id ?? (isScored && stepIndex > 0 ? steps[stepIndex]?.id : undefined),
  );
  const nextIndex = isScored ? findNextIndex(steps, stepIndex, attemptedIds) : stepIndex + 1;

  const finishSession = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) finishSession();
  }, [isFinished]);

  function openStep(index: number, isSaved = isScored): void {
    const step = steps[index];
    if (!step) return enqueueSave(async () => setIsFinished(true));
    setStepIndex(index);
    setFocusedStepId(step.id);
    if (isSaved) enqueueSave(() => actions.saveStep(lesson, step.id));
  }

  /** A task can be left only after an attempt. Noting it here spares Check a render of the lesson. */
  function advance(): void {
    const step = steps[stepIndex];
    if (step && isTaskStep(step)) setAttemptedIds([...attemptedIds, step.id]);
    openStep(nextIndex);
  }

  function startRetake(): void {
    enqueueSave(() => actions.startRun(lesson));
    setIsScored(true);
    setAttemptedIds([]);
    openStep(firstTaskIndex, true);
  }

  const uncountedStepCount = practiceTaskIds ? firstTaskIndex : 0;
  return {
    steps,
    stepIndex,
    focusedStepId,
    isLastStep: !steps[nextIndex],
    position: stepIndex + 1 - uncountedStepCount,
    total: steps.length - uncountedStepCount,
    isScored,
    canRetake: canRetakeLesson(progress, today),
    bestScorePct: progress?.scorePct ?? 0,
    seed,
    hasSaveFailed: hasFailed,
    advance,
    skipToTasks: () => openStep(firstTaskIndex),
    startRetake,
    recordAttempt: (taskId, answer) =>
      enqueueSave(() => actions.recordAttempt(lesson, taskId, answer)),
    retrySave: retrySaves,
  };
}
