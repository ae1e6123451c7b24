import type { Step } from "@/lib/content/types";
import { findResumeIndex } from "@/lib/lesson/steps";
import { SAMPLE_TASKS } from "@/tests/support/sample-tasks";

const STEPS: Step[] = [
  { id: "intro", kind: "text", title: "Intro", body: "Body" },
  { id: "detail", kind: "text", title: "Detail", body: "Body" },
  { id: "first", kind: "task", task: SAMPLE_TASKS.single },
  { id: "second", kind: "task", task: SAMPLE_TASKS.multi },
];

describe("findResumeIndex", () => {
  test.each([
    ["starts a new lesson at the first step", undefined, {}, 0],
    ["returns to the last theory step", "detail", {}, 1],
    ["returns to an unanswered task", "first", {}, 2],
    ["passes a solved task", "first", { first: true }, 3],
    ["returns to the missed task on which the learner stopped", "first", { first: false }, 2],
    ["passes a missed task that the learner left", "second", { first: false }, 3],
    ["returns to an earlier task that an update added", "second", { second: true }, 2],
    ["restarts when the last step was retired", "retired", {}, 0],
    ["continues the tasks when the last task was retired", "retired", { first: true }, 3],
  ])("%s", (_name, lastStepId, firstAttempts, expectedIndex) => {
    expect(findResumeIndex(STEPS, lastStepId, firstAttempts)).toBe(expectedIndex);
  });
});
