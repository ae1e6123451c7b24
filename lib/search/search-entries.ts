import type { Catalog, Lesson, Step } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";

export interface SearchEntry {
  lessonId: string;
  /** Null for the entry of the lesson's title. */
  stepId: string | null;
  title: string;
  body: string;
}

/** A task is found by its question only, so that a snippet never shows an answer. */
function getStepText(step: Step): Pick<SearchEntry, "title" | "body"> {
  if (step.kind !== "task") return { title: step.title, body: step.body };
  return { title: "", body: `${step.task.prompt}\n\n${step.task.evidence ?? ""}` };
}

/** An entry for the title of every lesson, and one for each step of `lessons`. Bodies are markdown. */
export function buildSearchEntries(catalog: Catalog, lessons: Lesson[]): SearchEntry[] {
  const titleEntries = catalog.courses
    .flatMap(listLessons)
    .map(({ id, title, topic }) => ({ lessonId: id, stepId: null, title, body: topic }));
  const stepEntries = lessons.flatMap((lesson) =>
    lesson.steps.map((step) => ({ lessonId: lesson.id, stepId: step.id, ...getStepText(step) })),
  );
  return [...titleEntries, ...stepEntries];
}
