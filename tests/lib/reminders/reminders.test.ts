import type { ActiveCard } from "@/lib/cards/due-cards";
import { buildReminders } from "@/lib/reminders/reminders";
import { deviceReminderScheduler } from "@/lib/services/device-reminder-scheduler";
import { subscribeToLinks } from "@/lib/services/subscribe-to-links";
import { forecastDays } from "@/lib/streak/forecast-days";

jest.mock("expo-linking", () => ({
  getInitialURL: async () => null,
  addEventListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const Notifications = jest.requireMock("expo-notifications");

const TODAY = "2026-03-02";
const LESSON = {
  overline: "Up next",
  title: "Boundary values",
  fraction: null,
  url: "glowbug://lessons/basics-1",
};

function buildEveningReminders(activityDates: string[] = [], cards: ActiveCard[] = []) {
  return buildReminders("20:30", LESSON, forecastDays(activityDates, cards, TODAY));
}

describe("buildReminders", () => {
  test("covers 14 days from today", () => {
    const reminders = buildEveningReminders();

    expect(reminders[0]?.localDateTime).toBe("2026-03-02T20:30");
    expect(reminders.at(-1)?.localDateTime).toBe("2026-03-15T20:30");
  });

  test("skips a day with activity", () => {
    expect(buildEveningReminders([TODAY])[0]?.localDateTime).toBe("2026-03-03T20:30");
  });

  test("names the streak only while it can be kept", () => {
    const titles = buildEveningReminders(["2026-03-01", TODAY]).map(({ title }) => title);

    expect(titles.slice(0, 2)).toEqual(["Keep your 2-day streak", "Ready for a shift?"]);
  });

  test("links to the lesson until a card is due", () => {
    const cards = [{ lessonId: "basics-1", cardId: "card", dueOn: "2026-03-03" }];

    expect(buildEveningReminders([], cards).slice(0, 2)).toMatchObject([
      { body: "Up next: Boundary values", url: "glowbug://lessons/basics-1" },
      { body: "1 card is due. It only takes a moment.", url: "glowbug://cards" },
    ]);
  });
});

describe("deviceReminderScheduler", () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers({ now: new Date(2026, 2, 2, 21, 0) });
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });

  test("starts tomorrow when today's time has passed", async () => {
    await deviceReminderScheduler.replaceAll(buildEveningReminders());

    const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
    expect(request.trigger.date).toEqual(new Date(2026, 2, 3, 20, 30));
  });

  test("schedules nothing without permission", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await deviceReminderScheduler.replaceAll(buildEveningReminders());

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("leaves only the reminders of the later of two concurrent calls", async () => {
    let scheduledCount = 0;
    Notifications.scheduleNotificationAsync.mockImplementation(() => (scheduledCount += 1));
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
      () => (scheduledCount = 0),
    );

    await Promise.all([
      deviceReminderScheduler.replaceAll(buildEveningReminders()),
      deviceReminderScheduler.replaceAll([]),
    ]);

    expect(scheduledCount).toBe(0);
  });
});

test("a reminder that launches the app delivers its link", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { url: "glowbug://cards" } } } },
  });
  const listener = jest.fn();

  subscribeToLinks(listener);

  expect(listener).toHaveBeenCalledWith("glowbug://cards");
});
