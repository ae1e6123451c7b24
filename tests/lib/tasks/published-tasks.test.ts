import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { FAILSAFE_SCHEMA, load } from "js-yaml";

import { checkAnswer, getSolution } from "@/lib/tasks/check-answer";
import type { Answer, Task } from "@/lib/tasks/types";
import { buildWrongAnswer } from "@/tests/support/wrong-answer";

const COURSES_DIRECTORY = path.join(__dirname, "../../../content/courses");

/** Reads every scalar as text, as the server does, except the `correct` flags. */
function readYaml(file: string) {
  const document = load(readFileSync(path.join(COURSES_DIRECTORY, file), "utf8"), {
    schema: FAILSAFE_SCHEMA,
  });
  return JSON.parse(JSON.stringify(document), (key, value) =>
    key === "correct" ? value === "true" : value,
  );
}

const taskSteps: { id: string; task: Task }[] = readdirSync(COURSES_DIRECTORY, {
  recursive: true,
  encoding: "utf8",
})
  .filter((file) => file.endsWith(".yaml"))
  .flatMap((file) => readYaml(file).steps ?? [])
  .filter((step) => step.kind === "task");

function listAcceptedAnswers(task: Task): Answer[] {
  const solution = getSolution(task);
  if (task.type === "typed") return task.accepted.map((spelling) => [spelling]);
  if (task.type !== "gap") return [solution];
  return task.gaps.flatMap((gap, gapIndex) =>
    gap.accepted.map((spelling) =>
      solution.map((value, index) => (index === gapIndex ? spelling : value)),
    ),
  );
}

test("every task of every course is read", () => {
  expect(taskSteps.length).toBeGreaterThanOrEqual(510);
});

test("every published task accepts each spelling of its own answer", () => {
  const failures = taskSteps.filter(
    ({ task }) => !listAcceptedAnswers(task).every((answer) => checkAnswer(task, answer)),
  );

  expect(failures.map(({ id }) => id)).toEqual([]);
});

test("every published task rejects a wrong answer", () => {
  const failures = taskSteps.filter(({ task }) => checkAnswer(task, buildWrongAnswer(task)));

  expect(failures.map(({ id }) => id)).toEqual([]);
});
