import fc from "fast-check";

import {
  calculateIntervalDays,
  type Grade,
  GRADES,
  isCardDue,
  NEW_CARD,
  scheduleCard,
} from "@/lib/cards/schedule";

const TODAY = "2026-03-01";
const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

const gradeHistories = fc.array(fc.constantFrom(...GRADES), { maxLength: 40, size: "max" });

function applyGrades(grades: Grade[]) {
  return grades.reduce((card, grade) => scheduleCard(card, grade, TODAY), NEW_CARD);
}

test("a new card gets 1, 1, 2 or 4 days", () => {
  expect(GRADES.map((grade) => calculateIntervalDays(NEW_CARD, grade))).toEqual([1, 1, 2, 4]);
});

test.each([
  { intervalDays: 1, ease: 2.5, expected: [1, 2, 3, 3] },
  { intervalDays: 2, ease: 2.5, expected: [1, 3, 5, 7] },
  { intervalDays: 4, ease: 2.5, expected: [1, 5, 10, 13] },
  { intervalDays: 1, ease: 1.3, expected: [1, 2, 2, 2] },
  { intervalDays: 10, ease: 1.3, expected: [1, 12, 13, 17] },
  { intervalDays: 25, ease: 2.3, expected: [1, 30, 58, 75] },
  { intervalDays: 200, ease: 2.5, expected: [1, 240, 365, 365] },
  { intervalDays: 365, ease: 1.3, expected: [1, 365, 365, 365] },
])("$intervalDays days at ease $ease become $expected", ({ intervalDays, ease, expected }) => {
  const card = { ...NEW_CARD, reps: 3, intervalDays, ease };

  expect(GRADES.map((grade) => calculateIntervalDays(card, grade))).toEqual(expected);
});

test("Again on a learned card lowers its ease and counts a lapse", () => {
  expect(applyGrades(["good", "again"])).toEqual({
    ease: 2.3,
    intervalDays: 1,
    dueOn: "2026-03-02",
    reps: 2,
    lapses: 1,
  });
});

test("a new card graded Good is not due until two days later", () => {
  const card = applyGrades(["good"]);

  expect([TODAY, "2026-03-02", "2026-03-03"].map((date) => isCardDue(card, date))).toEqual([
    false,
    false,
    true,
  ]);
});

test("ease never falls under 1.3", () => {
  fc.assert(
    fc.property(gradeHistories, (grades) => {
      expect(applyGrades(grades).ease).toBeGreaterThanOrEqual(1.3);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a better grade never gives a shorter interval", () => {
  fc.assert(
    fc.property(gradeHistories, (grades) => {
      const card = applyGrades(grades);
      const intervals = GRADES.map((grade) => calculateIntervalDays(card, grade));

      expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
    }),
    PROPERTY_OPTIONS,
  );
});
