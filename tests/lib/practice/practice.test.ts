import { appendMessage, EMPTY_LOG } from "@/lib/practice/inspector-log";
import { compareSeverity } from "@/lib/practice/reports";
import { isWithinShop } from "@/lib/practice/shop-url";
import { continueNumbering } from "@/lib/practice/steps";

test.each([
  ["https://api.example/shop/#/basket", true],
  ["https://API.example:443/shop/", true],
  ["https://api.example/privacy", false],
  ["https://api.example/shop/../privacy", false],
  ["https://api.example.other.example/shop/", false],
  ["http://api.example/shop/", false],
  ["mailto:sam@mail.example", false],
  ["not a URL", false],
])("navigation to %s is allowed: %s", (url, expected) => {
  expect(isWithinShop(url, "https://api.example/shop/#token=abc")).toBe(expected);
});

test.each([
  ["1. Open", "1. Open\n", "1. Open\n2. "],
  ["Open", "Open\n", "Open\n"],
  ["1. Open\n2", "1. Open\n", "1. Open\n"],
])("editing steps from %j to %j gives %j", (previousText, text, expected) => {
  expect(continueNumbering(previousText, text)).toBe(expected);
});

test.each([
  ["low", "too_low"],
  ["medium", "good"],
  ["critical", "too_high"],
] as const)("%s for a medium defect is %s", (chosen, expected) => {
  expect(compareSeverity(chosen, "medium")).toBe(expected);
});

test.each(["not JSON", '{"type":"request"}'])("the inspector ignores the message %s", (text) => {
  expect(appendMessage(EMPTY_LOG, text)).toBe(EMPTY_LOG);
});

test("the inspector keeps the latest 100 entries", () => {
  const messages = Array.from({ length: 101 }, (_, index) =>
    JSON.stringify({ type: "console", level: "log", text: String(index) }),
  );

  const entries = messages.reduce(appendMessage, EMPTY_LOG).console;

  expect([entries[0]?.text, entries.at(-1)?.text]).toEqual(["100", "1"]);
});
