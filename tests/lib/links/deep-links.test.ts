import { parseDeepLink } from "@/lib/links/deep-links";

test.each([
  ["glowbug://cards", { target: "cards" }],
  ["glowbug:///cards/?source=mail", { target: "cards" }],
  ["glowbug://games/wordSearch", { target: "game", gameType: "wordSearch" }],
  ["glowbug://streak", { target: "streak" }],
  ["glowbug://lessons/basics-1", { target: "lesson", lessonId: "basics-1" }],
  [
    "glowbug://lessons/basics-1/steps/basics-1.gap",
    { target: "lesson", lessonId: "basics-1", stepId: "basics-1.gap" },
  ],
])("parses %s", (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

test.each([
  "glowbug://",
  "glowbug://lessons",
  "glowbug://games/chess",
  "glowbug://lessons/basics 1",
  "glowbug://expo-development-client/?url=metro",
  "app.glowbug:/oauthredirect?code=1",
])("ignores %s", (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
