import { getCalendars } from "expo-localization";

import { formatTimeOfDay } from "@/lib/time/format-time-of-day";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  [true, "19:05"],
  [false, "7:05 PM"],
])("with uses24hourClock=%s, formats as %s", (uses24hourClock, expected) => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ uses24hourClock, calendar: null, firstWeekday: null, timeZone: null }]);

  expect(formatTimeOfDay(new Date(2030, 0, 1, 19, 5))).toBe(expected);
});
