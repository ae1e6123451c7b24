import type { Lesson, Question } from "@/lib/content/types";
import type { Task } from "@/lib/tasks/types";

/** A task or a test question of a lesson. */
export interface ItemReference {
  lessonId: string;
  itemId: string;
}

export type SessionItem = { id: string; lesson: Lesson } & (
  { kind: "task"; task: Task } | { kind: "question"; question: Question }
);

/** Leaves out any item that the lesson's version on the device does not have. */
export function resolveSessionItems(references: ItemReference[], lessons: Lesson[]): SessionItem[] {
  return references.flatMap(({ lessonId, itemId: id }): SessionItem[] => {
    const lesson = lessons.find((candidate) => candidate.id === lessonId);
    if (!lesson) return [];
    const step = lesson.steps.find((candidate) => candidate.id === id);
    if (step?.kind === "task") return [{ kind: "task", id, lesson, task: step.task }];
    const question = lesson.questions.find((candidate) => candidate.id === id);
    return question ? [{ kind: "question", id, lesson, question }] : [];
  });
}

/** A question as a single-choice task, which has no hints and explains only its options. */
export function convertQuestionToTask(question: Question): Extract<Task, { type: "single" }> {
  const { prompt, evidence, options } = question;
  return { type: "single", prompt, evidence, options, hints: [], explanation: "" };
}
