import { checkAnswer } from "@/lib/tasks/check-answer";
import { calculateScorePct } from "@/lib/tasks/score";
import { isTypedAnswerAccepted } from "@/lib/tasks/typed-answer";
import type { Task } from "@/lib/tasks/types";
import checkAnswerVectors from "@/tests/vectors/check-answer.json";
import scoreVectors from "@/tests/vectors/score.json";
import typedAnswerVectors from "@/tests/vectors/typed-answer.json";

describe("isTypedAnswerAccepted", () => {
  test.each(typedAnswerVectors)("$name", ({ input, acceptedAnswers, expected }) => {
    expect(isTypedAnswerAccepted(input, acceptedAnswers)).toBe(expected);
  });
});

describe.each(checkAnswerVectors)("checkAnswer for type $task.type", ({ task, cases }) => {
  test.each(cases)("$name", ({ answer, expected }) => {
    expect(checkAnswer(task as Task, answer)).toBe(expected);
  });
});

describe("calculateScorePct", () => {
  test.each(scoreVectors)(
    "returns $expected for $correctCount of $taskCount",
    ({ correctCount, taskCount, expected }) => {
      expect(calculateScorePct(correctCount, taskCount)).toBe(expected);
    },
  );

  test("rejects a task count of zero", () => {
    expect(() => calculateScorePct(0, 0)).toThrow("taskCount must be at least 1, got 0");
  });
});
