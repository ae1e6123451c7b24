import { stripBlockMarkdown } from "@/lib/markdown/parsers";
import { buildSearchIndex } from "@/lib/search/search-index";
import { extractSnippet } from "@/lib/search/snippet";

const BODIES_BY_STEP_ID = {
  regression: "Regression testing looks for damage.",
  header: "The Content-Type header names the format.",
  missing: "A missing order returns 404.",
  forbidden: "A stranger gets 403 for order 4040.",
  scattered: "Group the tests by risk or by area.",
  clause: "This long query counts the orders of each customer with GROUP BY customer_id.",
};

async function search(query: string) {
  const entries = Object.entries(BODIES_BY_STEP_ID).map(([stepId, body]) => ({
    lessonId: "lesson",
    stepId,
    title: "",
    body,
  }));
  return (await buildSearchIndex(entries)).search(query);
}

test.each([
  ["regres", ["regression"]],
  ["regresion", ["regression"]],
  ["rgeression", ["regression"]],
  ["Content-Type", ["header"]],
  ["content type", ["header"]],
  [" “content\u00a0type” ", ["header"]],
  ["404", ["missing"]],
  ["405", []],
  ["GROUP BY", ["clause", "scattered"]],
  ["(*", []],
  ["constructor", []],
])("%s finds %j", async (query, expected) => {
  expect((await search(query)).map((result) => result.stepId)).toEqual(expected);
});

test("a prefix highlights the whole word", async () => {
  const [result] = await search("regres");

  expect(result?.snippet).toEqual([
    { text: "Regression", isMatch: true },
    { text: " testing looks for damage.", isMatch: false },
  ]);
});

test("a snippet starts shortly before the phrase, not at its first word", () => {
  const text = "Group one two three four five six seven GROUP BY id";

  expect(extractSnippet(text, ["group", "by"])).toBe("…three four five six seven GROUP BY id");
});

test("indexed text has code and table cells, without marks or link targets", () => {
  const markdown =
    "A **[bug](term:defect)**\n\n| a | b |\n| - | - |\n| 1 | 2 |\n\n```sql\nGROUP BY\n```";

  expect(stripBlockMarkdown(markdown)).toBe("A bug a · b · 1 · 2 GROUP BY");
});
