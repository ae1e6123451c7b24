import type { Catalog, LessonSummary } from "@/lib/content/types";
import { listLessons, type ProgressByLessonId } from "@/lib/courses/course-progress";
import { isPlanSufficient, type Plan } from "@/lib/plans/plan";

function findLatestIndex(lessons: LessonSummary[], progressByLessonId: ProgressByLessonId): number {
  const updateTimes = lessons.map(({ id }) => {
    const progress = progressByLessonId[id];
    return progress ? Date.parse(progress.updatedAt) : 0;
  });
  return updateTimes.indexOf(Math.max(...updateTimes));
}

/**
 * Returns the first lesson with work left, searching from the one last worked on. An open lesson
 * takes precedence over a locked one. Returns undefined when every lesson is finished.
 */
export function suggestLesson(
  catalog: Catalog,
  progressByLessonId: ProgressByLessonId,
  plan: Plan,
): LessonSummary | undefined {
  const lessons = catalog.courses.flatMap(listLessons);
  const latestIndex = findLatestIndex(lessons, progressByLessonId);
  const candidates = [...lessons.slice(latestIndex), ...lessons.slice(0, latestIndex)].filter(
    ({ id }) => !progressByLessonId[id]?.finishedOn,
  );
  return candidates.find((lesson) => isPlanSufficient(plan, lesson.requiredPlan)) ?? candidates[0];
}
