import { useCatalog } from "@/hooks/use-catalog";
import type { LessonSummary } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";

/** The catalog's entry for a lesson. Undefined for a retired one, or without a catalog. */
export function useLessonSummary(lessonId: string): LessonSummary | undefined {
  const result = useCatalog();
  if (result.status !== "ready") return undefined;
  return result.catalog.courses.flatMap(listLessons).find(({ id }) => id === lessonId);
}
