import { useCatalog } from "@/hooks/use-catalog";
import type { LessonSummary } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";

/** Returns a function that finds a lesson by its ID, unless the catalog no longer has it. */
export function useLessonLookup(): (lessonId: string) => LessonSummary | undefined {
  const result = useCatalog();
  const lessons = result.status === "ready" ? result.catalog.courses.flatMap(listLessons) : [];
  return (lessonId) => lessons.find(({ id }) => id === lessonId);
}
