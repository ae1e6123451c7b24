import { checkAnswerElements, getSolution } from "@/lib/tasks/check-answer";
import type { Answer, Task } from "@/lib/tasks/types";

/** An unfilled element of a match, order, gap or typed answer. */
export const BLANK = "";

function isChoiceTask(task: Task): boolean {
  return task.type === "single" || task.type === "multi";
}

export function createEmptyAnswer(task: Task): Answer {
  return isChoiceTask(task) ? [] : getSolution(task).map(() => BLANK);
}

export function isAnswerComplete(answer: Answer): boolean {
  return answer.length > 0 && answer.every((value) => value.trim() !== BLANK);
}

export function replaceElement(answer: Answer, index: number, value: string): Answer {
  return answer.map((current, currentIndex) => (currentIndex === index ? value : current));
}

/** The start of the next try: wrong choices are cleared, and typed text stays for editing. */
export function createRetryAnswer(task: Task, answer: Answer): Answer {
  if (task.type === "gap" || task.type === "typed") return answer;
  const results = checkAnswerElements(task, answer);
  if (isChoiceTask(task)) return answer.filter((_, index) => results[index]);
  return answer.map((value, index) => (results[index] ? value : BLANK));
}

/** The rows of an order task: placed items at their index, the others in `previousIds` order. */
export function arrangeOrderItems(answer: Answer, previousIds: string[]): string[] {
  const unplacedIds = previousIds.filter((id) => !answer.includes(id));
  return answer.flatMap((id) => (id === BLANK ? unplacedIds.splice(0, 1) : id));
}
