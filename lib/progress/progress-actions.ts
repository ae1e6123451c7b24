import type { Lesson } from "@/lib/content/types";
import { canRetakeLesson, evaluateRun, type LessonProgress } from "@/lib/progress/lesson-progress";
import type { Services } from "@/lib/services/services";
import { buildActivityEdits } from "@/lib/streak/activity";
import type { RecordsByType, RecordStore } from "@/lib/sync/record-store";
import type { RecordEdit } from "@/lib/sync/record-types";
import type { ServerClock } from "@/lib/sync/server-clock";
import { checkAnswer } from "@/lib/tasks/check-answer";
import type { Answer, Task } from "@/lib/tasks/types";
import { getLocalDate } from "@/lib/time/local-date";

/** Each action resolves once its change is on the device, and rejects with `StorageError`. */
export interface ProgressActions {
  /** Starts the first run, or a retake if `canRetakeLesson`. Otherwise it changes nothing. */
  startRun(lesson: Lesson): Promise<void>;
  /** Stores the step to resume at, and starts the first run if there is none. */
  saveStep(lesson: Lesson, stepId: string): Promise<void>;
  /** Only a task's first attempt in a run is scored. The last open task finishes the run. */
  recordAttempt(lesson: Lesson, taskId: string, answer: Answer): Promise<void>;
}

interface ProgressActionsOptions {
  services: Pick<Services, "clock" | "generateUuid">;
  records: RecordStore;
  serverClock: ServerClock;
}

function getTask(lesson: Lesson, taskId: string): Task {
  const step = lesson.steps.find(({ id }) => id === taskId);
  if (step?.kind !== "task") throw new Error(`Lesson ${lesson.id} has no task ${taskId}`);
  return step.task;
}

export function createProgressActions(options: ProgressActionsOptions): ProgressActions {
  const { services, records, serverClock } = options;

  function createRun(lesson: Lesson, previous?: LessonProgress): LessonProgress {
    const [firstStep] = lesson.steps;
    if (!firstStep) throw new Error(`Lesson ${lesson.id} has no steps`);
    return {
      runId: services.generateUuid(),
      contentVersion: lesson.version,
      lastStepId: firstStep.id,
      finishedOn: null,
      firstAttempts: {},
      completed: previous?.completed ?? false,
      scorePct: previous?.scorePct ?? 0,
      updatedAt: serverClock.createEditTimestamp(),
    };
  }

  function buildProgressEdits(
    current: RecordsByType,
    lesson: Lesson,
    progress: LessonProgress,
  ): RecordEdit[] {
    const today = getLocalDate(services.clock);
    const data = {
      ...evaluateRun(progress, lesson, today),
      contentVersion: lesson.version,
      updatedAt: serverClock.createEditTimestamp(current.lessonProgress[lesson.id]?.updatedAt),
    };
    const finishesRun = data.finishedOn !== progress.finishedOn;
    return [
      // Activity comes first: if the write is interrupted, the next edit finishes the run again.
      ...(finishesRun ? buildActivityEdits(current, today) : []),
      { type: "lessonProgress", key: lesson.id, data },
    ];
  }

  return {
    startRun: (lesson) =>
      records.edit((current) => {
        const progress = current.lessonProgress[lesson.id];
        if (progress && !canRetakeLesson(progress, getLocalDate(services.clock))) return [];
        return buildProgressEdits(current, lesson, createRun(lesson, progress));
      }),

    saveStep: (lesson, stepId) =>
      records.edit((current) => {
        const progress = current.lessonProgress[lesson.id] ?? createRun(lesson);
        return buildProgressEdits(current, lesson, { ...progress, lastStepId: stepId });
      }),

    recordAttempt: (lesson, taskId, answer) =>
      records.edit((current) => {
        const progress = current.lessonProgress[lesson.id] ?? createRun(lesson);
        const isCorrect = checkAnswer(getTask(lesson, taskId), answer);
        const firstAttempts = { [taskId]: isCorrect, ...progress.firstAttempts };
        const attempt = {
          lessonId: lesson.id,
          taskId,
          runId: progress.runId,
          contentVersion: lesson.version,
          answer,
          isCorrect,
          localDate: getLocalDate(services.clock),
        };
        return [
          { type: "attempt", key: services.generateUuid(), data: attempt },
          ...buildProgressEdits(current, lesson, { ...progress, firstAttempts }),
        ];
      }),
  };
}
