import { isTypedAnswerAccepted } from "@/lib/tasks/typed-answer";
import type { Answer, Task } from "@/lib/tasks/types";

/** The answer that is shown as the solution of `task`. */
export function getSolution(task: Task): Answer {
  switch (task.type) {
    case "single":
    case "multi":
      return task.options.filter((option) => option.correct).map((option) => option.id);
    case "match":
      return task.pairs.map((pair) => pair.id);
    case "order":
      return task.items.map((item) => item.id);
    case "gap":
      return task.gaps.flatMap((gap) => gap.accepted.slice(0, 1));
    case "typed":
      return task.accepted.slice(0, 1);
  }
}

/** Whether each element of `answer` is correct, by index. */
export function checkAnswerElements(task: Task, answer: Answer): boolean[] {
  const solution = getSolution(task);
  return answer.map((value, index) => {
    switch (task.type) {
      case "single":
      case "multi":
        return solution.includes(value);
      case "match":
      case "order":
        return solution[index] === value;
      case "gap":
        return isTypedAnswerAccepted(value, task.gaps[index]?.accepted ?? []);
      case "typed":
        return isTypedAnswerAccepted(value, task.accepted);
    }
  });
}

/** Whether `answer` solves `task`. There is no partial credit. */
export function checkAnswer(task: Task, answer: Answer): boolean {
  const solution = getSolution(task);
  if (answer.length !== solution.length) return false;
  if (task.type === "multi") return solution.every((optionId) => answer.includes(optionId));
  return checkAnswerElements(task, answer).every(Boolean);
}
