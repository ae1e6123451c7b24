import type { Catalog, LessonSummary } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";
import { isPlanSufficient, type Plan } from "@/lib/plans/plan";

export function listUnlockedLessons(catalog: Catalog, plan: Plan): LessonSummary[] {
  return catalog.courses
    .flatMap(listLessons)
    .filter((lesson) => isPlanSufficient(plan, lesson.requiredPlan));
}
