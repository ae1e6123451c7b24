import { buildCatalog, createCannedDocuments } from "@/dev/canned-server/content";
import { groupResultsByCourse } from "@/lib/search/group-results";

const CATALOG = buildCatalog(createCannedDocuments());
const RESULTS = ["rest-3", "basics-1"].map((lessonId) => ({
  lessonId,
  stepId: null,
  title: [],
  snippet: [],
}));

test.each([
  ["plus", ["rest", "basics"]],
  ["free", ["basics", "rest"]],
] as const)(
  "on the %s plan, a best result in a paid lesson gives the order %j",
  (plan, expected) => {
    const groups = groupResultsByCourse(RESULTS, CATALOG, plan);

    expect(groups.map(({ course }) => course.id)).toEqual(expected);
  },
);
