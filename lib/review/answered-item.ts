import { checkAnswer } from "@/lib/tasks/check-answer";
import type { Answer, Task } from "@/lib/tasks/types";

/** A question of a finished exam or drill round, with the answer that was scored. */
export interface AnsweredItem {
  /** The ID that the helper's endpoints take. */
  taskId: string;
  task: Task;
  /** The seed that ordered the options when they were answered. */
  seed: string;
  /** Empty if the question was left unanswered. */
  answer: Answer;
  isFlagged: boolean;
  /** The ID that a problem report takes. */
  itemId: string;
  contentVersion: string;
  lessonId: string;
}

export type AnswerStatus = "correct" | "incorrect" | "unanswered";

export function getAnswerStatus({ task, answer }: AnsweredItem): AnswerStatus {
  if (answer.length === 0) return "unanswered";
  return checkAnswer(task, answer) ? "correct" : "incorrect";
}
