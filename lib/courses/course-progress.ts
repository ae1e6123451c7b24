import type { Course, LessonSummary } from "@/lib/content/types";
import type { LessonProgress } from "@/lib/progress/lesson-progress";

const MAX_RETAKE_COUNT = 5;

export type ProgressByLessonId = Record<string, LessonProgress>;

export interface ProgressSummary {
  lessonCount: number;
  completedCount: number;
  /** The mean of the completed lessons' scores, or null if none is completed. */
  scorePct: number | null;
}

export interface RunPosition {
  stepNumber: number;
  stepCount: number;
  remainingMinutes: number;
  /** The share of steps before the current one. */
  fraction: number;
}

export function listLessons(course: Course): LessonSummary[] {
  return course.modules.flatMap((module) => module.lessons);
}

export function summarizeProgress(
  lessons: LessonSummary[],
  progressByLessonId: ProgressByLessonId,
): ProgressSummary {
  const scores = lessons.flatMap(({ id }) => {
    const progress = progressByLessonId[id];
    return progress?.completed ? [progress.scorePct] : [];
  });
  const scoreTotal = scores.reduce((total, score) => total + score, 0);
  return {
    lessonCount: lessons.length,
    completedCount: scores.length,
    // Rounded down, so that a mean under the pass mark is never shown as the pass mark.
    scorePct: scores.length > 0 ? Math.floor(scoreTotal / scores.length) : null,
  };
}

/** Returns null unless a run of `lesson` is started and unfinished. */
export function getRunPosition(
  lesson: LessonSummary,
  progress: LessonProgress | undefined,
): RunPosition | null {
  if (!progress || progress.finishedOn) return null;
  const stepCount = lesson.stepIds.length;
  // A content update can retire the saved step.
  const stepIndex = Math.max(lesson.stepIds.indexOf(progress.lastStepId), 0);
  const fraction = stepIndex / stepCount;
  return {
    stepNumber: stepIndex + 1,
    stepCount,
    remainingMinutes: Math.ceil(lesson.minutes * (1 - fraction)),
    fraction,
  };
}

export function getCourseOutcome(
  { completedCount, lessonCount, scorePct }: ProgressSummary,
  passMark: number,
): "unfinished" | "belowPassMark" | "passed" {
  if (completedCount < lessonCount || scorePct === null) return "unfinished";
  return scorePct >= passMark ? "passed" : "belowPassMark";
}

/** Returns the lowest-scoring completed lessons under the pass mark, lowest first. */
export function listLessonsToRetake(
  course: Course,
  progressByLessonId: ProgressByLessonId,
): LessonSummary[] {
  const getScore = ({ id }: LessonSummary) => progressByLessonId[id]?.scorePct ?? 0;
  return listLessons(course)
    .filter(
      (lesson) => progressByLessonId[lesson.id]?.completed && getScore(lesson) < course.passMark,
    )
    .sort((first, second) => getScore(first) - getScore(second))
    .slice(0, MAX_RETAKE_COUNT);
}
