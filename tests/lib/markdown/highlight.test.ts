import { highlightCode } from "@/lib/markdown/highlight";

test.each([
  ["json", '{"id": 7}', "7", "literal"],
  ["http", "GET /orders HTTP/1.1", "GET", "keyword"],
  ["sql", "SELECT id FROM orders", "SELECT", "keyword"],
  ["bash", "ls # list", "# list", "comment"],
  ["xml", "<order/>", "order", "keyword"],
  ["html", "<p>Hi</p>", "p", "keyword"],
  ["css", "p { color: red }", "color", "keyword"],
  ["js", "const id = 7", "const", "keyword"],
  ["graphql", "query { id }", "query", "keyword"],
  ["protobuf", "message Order {}", "message", "keyword"],
  ["yaml", "count: 7", "7", "literal"],
  ["diff", "-old\n+new", "new", "string"],
  ["log", "02:14:00 ERROR timeout", "ERROR", "failure"],
])("highlights %s", (language, code, text, category) => {
  expect(highlightCode(code, language)).toContainEqual({ text, category });
});

test("returns one plain span for a language without a grammar", () => {
  expect(highlightCode("a < b", "")).toEqual([{ text: "a < b" }]);
});
