import type { Catalog, Course, LessonSummary } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";
import { isPlanSufficient, type Plan } from "@/lib/plans/plan";
import type { SearchResult } from "@/lib/search/search-index";

export interface ResultGroup {
  course: Course;
  matches: { result: SearchResult; lesson: LessonSummary }[];
}

/**
 * Keeps the order of `results` within a course, and puts the course of the best result first.
 * A course whose results `plan` does not open comes last.
 */
export function groupResultsByCourse(
  results: SearchResult[],
  catalog: Catalog,
  plan: Plan,
): ResultGroup[] {
  const lessonsById = new Map(
    catalog.courses.flatMap((course) =>
      listLessons(course).map((lesson) => [lesson.id, { course, lesson }] as const),
    ),
  );
  const groups = new Map<Course, ResultGroup>();
  for (const result of results) {
    const entry = lessonsById.get(result.lessonId);
    if (!entry) continue;
    const group = groups.get(entry.course) ?? { course: entry.course, matches: [] };
    group.matches.push({ result, lesson: entry.lesson });
    groups.set(entry.course, group);
  }
  const isOpen = ({ matches }: ResultGroup) =>
    matches.some(({ lesson }) => isPlanSufficient(plan, lesson.requiredPlan));
  return [...groups.values()].sort(
    (first, second) => Number(isOpen(second)) - Number(isOpen(first)),
  );
}
