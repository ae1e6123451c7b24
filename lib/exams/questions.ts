import type { AnsweredQuestion } from "@/lib/exams/breakdown";
import type { UnmarkedQuestion } from "@/lib/exams/types";
import type { AnsweredItem } from "@/lib/review/answered-item";
import { convertQuestionToTask } from "@/lib/review/session-items";
import type { Task } from "@/lib/tasks/types";

/** Gives the options the same letters in the exam and in its review. */
export function getQuestionSeed(examId: string, questionId: string): string {
  return `${examId}/${questionId}`;
}

export function convertToUnmarkedTask(question: UnmarkedQuestion): Task {
  const options = question.options.map((item) => ({ ...item, correct: false, explanation: "" }));
  return convertQuestionToTask({ ...question, options });
}

export function convertToAnsweredItem(examId: string, question: AnsweredQuestion): AnsweredItem {
  const { id, chosenOptionId, isFlagged, itemId, contentVersion, lessonId } = question;
  return {
    taskId: `exam.${examId}.${id}`,
    task: convertQuestionToTask(question),
    seed: getQuestionSeed(examId, id),
    answer: chosenOptionId ? [chosenOptionId] : [],
    isFlagged,
    itemId,
    contentVersion,
    lessonId,
  };
}
