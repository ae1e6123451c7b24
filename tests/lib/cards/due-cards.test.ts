import { buildCatalog, createCannedDocuments } from "@/dev/canned-server/content";
import {
  countDueCards,
  forecastWeek,
  listActiveCards,
  selectDueBatch,
} from "@/lib/cards/due-cards";
import { listUnlockedLessons } from "@/lib/courses/unlocked-lessons";
import { buildCardState } from "@/tests/support/seed-review";
import { buildFinishedProgress, buildStartedProgress } from "@/tests/support/seed-progress";

const TODAY = "2026-03-10";
const FREE_LESSONS = listUnlockedLessons(buildCatalog(createCannedDocuments()), "free");

function buildCards(...dueDates: (string | null)[]) {
  return dueDates.map((dueOn, index) => ({ lessonId: "basics-1", cardId: `card-${index}`, dueOn }));
}

test("only a completed lesson adds its cards", () => {
  const progress = { "basics-1": buildFinishedProgress(80), "basics-2": buildStartedProgress("") };

  expect(listActiveCards(FREE_LESSONS, progress, {})).toEqual([
    { lessonId: "basics-1", cardId: "basics-1.card", dueOn: null },
  ]);
});

test("a graded card of an unfinished lesson is active", () => {
  expect(
    listActiveCards(FREE_LESSONS, {}, { "basics-2.card": buildCardState(TODAY) }),
  ).toHaveLength(1);
});

test("a card of a relocked lesson is not active", () => {
  expect(listActiveCards(FREE_LESSONS, {}, { "rest-3.card": buildCardState(TODAY) })).toEqual([]);
});

test("the count for a coming date includes the cards due before it", () => {
  expect(countDueCards(buildCards(null, TODAY, "2026-03-11", "2026-03-12"), "2026-03-11")).toBe(3);
});

test("a batch has the longest overdue cards first and new cards last", () => {
  const batch = selectDueBatch(buildCards(null, TODAY, "2026-03-11", "2026-02-01"), TODAY);

  expect(batch.map((card) => card.dueOn)).toEqual(["2026-02-01", TODAY, null]);
});

test("a month's backlog gives a batch of 20", () => {
  expect(selectDueBatch(buildCards(...Array(150).fill("2026-02-08")), TODAY)).toHaveLength(20);
});

test("the forecast counts each card on one day", () => {
  const days = forecastWeek(buildCards(null, "2026-03-01", "2026-03-12", "2026-03-17"), TODAY);

  expect(days.map((day) => day.cardCount)).toEqual([2, 0, 1, 0, 0, 0, 0]);
});
