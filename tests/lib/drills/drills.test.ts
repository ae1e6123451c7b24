import { DRILL_SET } from "@/dev/canned-server/plus-content";
import { drawRound } from "@/lib/drills/round";
import { isNewBest } from "@/lib/drills/scores";
import { checkAnswer } from "@/lib/tasks/check-answer";

const DRILL = DRILL_SET.drills[0]!;
const ITEM = DRILL.items[0]!;

test("a round has 10 different items", () => {
  expect(new Set(drawRound(DRILL, "seed").map((task) => task.evidence)).size).toBe(10);
});

test("another seed gives another round", () => {
  expect(drawRound(DRILL, "first")).not.toEqual(drawRound(DRILL, "second"));
});

test("an item with distractors offers only those and its answer", () => {
  const choices = [...DRILL.choices, { id: "500", text: "500", meaning: "The server failed." }];

  const [task] = drawRound({ ...DRILL, choices, items: [{ ...ITEM, distractors: ["500"] }] }, "");

  expect(task).toMatchObject({
    options: [
      { id: "404", correct: true },
      { id: "500", correct: false, explanation: "The server failed." },
    ],
  });
});

test("a drill without choices accepts a typed alternative", () => {
  const items = [{ ...ITEM, alternatives: ["not found"] }];

  const [task] = drawRound({ ...DRILL, choices: [], items }, "");

  expect(checkAnswer(task!, ["Not Found"])).toBe(true);
});

test.each([
  [9, 200, true],
  [8, 59, true],
  [8, 60, false],
  [7, 10, false],
])("%d correct in %d s beats 8 in 60 s: %s", (correctCount, durationSeconds, expected) => {
  const best = { correctCount: 8, durationSeconds: 60 };

  expect(isNewBest({ correctCount, durationSeconds }, best)).toBe(expected);
});
