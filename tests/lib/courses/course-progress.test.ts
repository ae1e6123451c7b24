import { buildCatalog, createCannedDocuments } from "@/dev/canned-server/content";
import { getRunPosition, listLessons, summarizeProgress } from "@/lib/courses/course-progress";
import { buildFinishedProgress, buildStartedProgress } from "@/tests/support/seed-progress";

const lessons = listLessons(buildCatalog(createCannedDocuments()).courses[0]!);
const lesson = { ...lessons[0]!, minutes: 10, stepIds: ["a", "b", "c", "d"] };

test("the score is the mean of the completed lessons only", () => {
  const progress = {
    "basics-1": buildFinishedProgress(100),
    "basics-2": buildFinishedProgress(60),
    "basics-3": buildStartedProgress("basics-3.intro"),
  };

  expect(summarizeProgress(lessons, progress)).toEqual({
    lessonCount: 3,
    completedCount: 2,
    scorePct: 80,
  });
});

test("a mean just under the pass mark is not rounded up to it", () => {
  const progress = { "basics-1": buildFinishedProgress(70), "basics-2": buildFinishedProgress(69) };

  expect(summarizeProgress(lessons, progress).scorePct).toBe(69);
});

test("there is no score before the first completed lesson", () => {
  expect(summarizeProgress(lessons, {}).scorePct).toBeNull();
});

test("a started run has a step number and remaining minutes", () => {
  expect(getRunPosition(lesson, buildStartedProgress("c"))).toEqual({
    stepNumber: 3,
    stepCount: 4,
    remainingMinutes: 5,
    fraction: 0.5,
  });
});

test("a run saved at a retired step is at step 1", () => {
  expect(getRunPosition(lesson, buildStartedProgress("retired"))?.stepNumber).toBe(1);
});

test("a finished run has no position", () => {
  expect(getRunPosition(lesson, buildFinishedProgress(80))).toBeNull();
});
