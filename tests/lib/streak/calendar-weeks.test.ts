import { listCalendarWeeks } from "@/lib/streak/calendar-weeks";

test("the last week runs from Monday to today", () => {
  expect(listCalendarWeeks("2026-10-28", 2)[1]).toEqual(["2026-10-26", "2026-10-27", "2026-10-28"]);
});

test("a Sunday ends its week", () => {
  expect(listCalendarWeeks("2026-10-25", 1)[0]?.[0]).toBe("2026-10-19");
});
