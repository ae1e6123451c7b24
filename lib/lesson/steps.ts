import type { Catalog, LessonSummary, Step, TaskStep } from "@/lib/content/types";

export type TheoryStep = Exclude<Step, TaskStep>;
export type StepImage = Extract<Step, { kind: "image" }>["image"];

/** Whether the first attempt in a run was correct, by task ID. */
type FirstAttempts = Record<string, boolean>;

export function isTaskStep(step: Step): step is TaskStep {
  return step.kind === "task";
}

export function isTheoryStep(step: Step): step is TheoryStep {
  return !isTaskStep(step);
}

/** The index at which an unfinished run continues. It never passes a task without an attempt. */
export function findResumeIndex(
  steps: Step[],
  lastStepId: string | undefined,
  firstAttempts: FirstAttempts,
): number {
  const lastIndex = steps.findIndex(({ id }) => id === lastStepId);
  const lastStep = steps[lastIndex];
  const hasAttempts = Object.keys(firstAttempts).length > 0;
  if (!hasAttempts && lastStep?.kind !== "task") return Math.max(lastIndex, 0);

  const index = steps.findIndex(
    (step) =>
      isTaskStep(step) &&
      // A missed task reopens if the learner stopped on it, since its solution may be unseen.
      (!(step.id in firstAttempts) || (step === lastStep && !firstAttempts[step.id])),
  );
  return index < 0 ? steps.length - 1 : index;
}

/**
 * The index that follows `stepIndex` in an unfinished run, or -1 at its end. It passes over
 * attempted tasks, and returns to those that a jump skipped.
 */
export function findNextIndex(steps: Step[], stepIndex: number, attemptedIds: string[]): number {
  const isOpenTask = (step: Step) => isTaskStep(step) && !attemptedIds.includes(step.id);
  const nextIndex = steps.findIndex(
    (step, index) => index > stepIndex && (isTheoryStep(step) || isOpenTask(step)),
  );
  return nextIndex >= 0
    ? nextIndex
    : steps.findIndex((step, index) => index < stepIndex && isOpenTask(step));
}

/** The lesson after `lessonId` in its course. */
export function findNextLesson(catalog: Catalog, lessonId: string): LessonSummary | undefined {
  for (const course of catalog.courses) {
    const lessons = course.modules.flatMap((module) => module.lessons);
    const index = lessons.findIndex(({ id }) => id === lessonId);
    if (index >= 0) return lessons[index + 1];
  }
  return undefined;
}
