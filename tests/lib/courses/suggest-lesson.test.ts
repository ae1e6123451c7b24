import { buildCatalog, createCannedDocuments } from "@/dev/canned-server/content";
import { suggestLesson } from "@/lib/courses/suggest-lesson";
import { buildFinishedProgress, buildStartedProgress } from "@/tests/support/seed-progress";

const catalog = buildCatalog(createCannedDocuments());
const LATER = "2026-03-02T10:00:00Z";

function finishLessons(...lessonIds: string[]) {
  return Object.fromEntries(lessonIds.map((id) => [id, buildFinishedProgress(100)]));
}

test("a new learner gets the first lesson of the first course", () => {
  expect(suggestLesson(catalog, {}, "free")?.id).toBe("basics-1");
});

test("of two started lessons, the one last worked on is suggested", () => {
  const progress = {
    "basics-1": buildStartedProgress("basics-1.intro"),
    "rest-2": buildStartedProgress("rest-2.intro", LATER),
  };

  expect(suggestLesson(catalog, progress, "free")?.id).toBe("rest-2");
});

test("a finished lesson is followed by the next one in its course", () => {
  expect(suggestLesson(catalog, finishLessons("rest-1"), "free")?.id).toBe("rest-2");
});

test("an earlier open lesson takes precedence over the next locked one", () => {
  expect(suggestLesson(catalog, finishLessons("rest-2"), "free")?.id).toBe("basics-1");
});

test("a locked lesson is suggested when every open one is finished", () => {
  const progress = finishLessons("basics-1", "basics-2", "basics-3", "rest-1", "rest-2");

  expect(suggestLesson(catalog, progress, "free")?.id).toBe("rest-3");
});

test("nothing is suggested when every lesson is finished", () => {
  const progress = finishLessons("basics-1", "basics-2", "basics-3", "rest-1", "rest-2", "rest-3");

  expect(suggestLesson(catalog, progress, "plus")).toBeUndefined();
});
