import { checkAnswerElements, getSolution } from "@/lib/tasks/check-answer";
import { isTypedAnswerAccepted } from "@/lib/tasks/typed-answer";
import type { Answer, Mistake, Task } from "@/lib/tasks/types";

/** The feedback on one option, pair, item or input. `neutral` explains an unchosen option. */
export interface Mark {
  status: "correct" | "incorrect" | "neutral";
  explanation?: string;
}

/** Keyed by option, pair, item or gap ID. */
export type Marks = Map<string, Mark>;

/** The key of a typed task's only mark. */
export const TYPED_INPUT_ID = "input";

interface Part {
  id: string;
  explanation?: string;
  mistakes?: Mistake[];
}

function listParts(task: Task): Part[] {
  switch (task.type) {
    case "single":
    case "multi":
      return task.options;
    case "match":
      return task.pairs;
    case "order":
      return task.items;
    case "gap":
      return task.gaps;
    case "typed":
      return [{ id: TYPED_INPUT_ID, mistakes: task.mistakes }];
  }
}

function explainError(part: Part, value: string): string | undefined {
  // A gap's own explanation states the answer, so only a listed mistake is explained.
  if (!part.mistakes) return part.explanation;
  return part.mistakes.find(({ answers }) => isTypedAnswerAccepted(value, answers))?.explanation;
}

/** Marks each part that `answer` touches, and explains the wrong ones. */
export function markAnswer(task: Task, answer: Answer): Marks {
  const parts = listParts(task);
  const results = checkAnswerElements(task, answer);
  const isIndexedByPart = task.type === "match" || task.type === "gap" || task.type === "typed";
  const marks: Marks = new Map();
  answer.forEach((value, index) => {
    const part = isIndexedByPart ? parts[index] : parts.find(({ id }) => id === value);
    if (!part) return;
    marks.set(
      part.id,
      results[index]
        ? { status: "correct" }
        : { status: "incorrect", explanation: explainError(part, value) },
    );
  });
  return marks;
}

/** Marks the solution and explains every part, unchosen options included. */
export function markSolution(task: Task): Marks {
  const solutionMarks = markAnswer(task, getSolution(task));
  return new Map(
    listParts(task).map(({ id, explanation }) => [
      id,
      { status: solutionMarks.has(id) ? "correct" : "neutral", explanation },
    ]),
  );
}

/** Explains every option, and marks a wrong choice beside the correct one. */
export function markEveryOption(task: Task, answer: Answer): Marks {
  return new Map([...markSolution(task), ...filterMarks(markAnswer(task, answer), "incorrect")]);
}

export function filterMarks(marks: Marks, status: Mark["status"]): Marks {
  return new Map([...marks].filter(([, mark]) => mark.status === status));
}
