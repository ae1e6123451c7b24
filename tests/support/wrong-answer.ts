import { getSolution } from "@/lib/tasks/check-answer";
import type { Answer, Task } from "@/lib/tasks/types";

/** A complete answer with a mistake. For match and order, the last two elements are swapped. */
export function buildWrongAnswer(task: Task): Answer {
  const solution = getSolution(task);
  switch (task.type) {
    case "single":
    case "multi": {
      const wrongIds = task.options.filter((option) => !option.correct).map(({ id }) => id);
      return [...solution.slice(1), ...wrongIds.slice(0, 1)];
    }
    case "match":
    case "order":
      return [...solution.slice(0, -2), ...solution.slice(-2).reverse()];
    case "gap":
      return [task.gaps[0]?.mistakes?.[0]?.answers[0] ?? "unsure", ...solution.slice(1)];
    case "typed":
      return [task.mistakes?.[0]?.answers[0] ?? "unsure"];
  }
}
