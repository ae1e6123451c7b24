import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { putRecord } from "@/dev/canned-server/state";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { flushBackgroundWork } from "@/tests/support/render-lesson";
import { buildStartedProgress, createServicesWithProgress } from "@/tests/support/seed-progress";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-03-02T12:00:00Z") }));

function launchAtLastTask() {
  const taskTypes = ["single", "multi", "match", "order", "gap"];
  const firstAttempts = Object.fromEntries(taskTypes.map((type) => [`basics-1.${type}`, true]));
  const progress = { ...buildStartedProgress("basics-1.typed"), firstAttempts };
  return launchApp(createServicesWithProgress({ "basics-1": progress }));
}

async function finishLesson() {
  await pressLabels("Resume");
  await enterText("Your answer", "grep");
  await pressLabels("Check", "Finish");
}

async function enableReminder(services: TestServices) {
  await pressLabels("Profile", /^Daily reminder/);
  await fireEventAsync(screen.getByLabelText("Remind me daily"), "valueChange", true);
  await flushBackgroundWork();
  return services;
}

async function signOut() {
  await pressLabels("Profile", /^Settings and account/, /^Sign out/);
}

describe("the widget snapshot", () => {
  test("names the lesson where the learner stopped", async () => {
    const { widgetPublisher } = await launchAtLastTask();

    expect(widgetPublisher.snapshot?.lesson).toMatchObject({
      overline: "Step 8 of 8",
      url: "glowbug://lessons/basics-1",
    });
  });

  test("follows a sync", async () => {
    const services = await launchApp();
    const date = "2026-03-02";
    putRecord(services.server.getLoginUser("free"), "activityDay", date, { date });

    act(() => services.enterForeground());
    await flushBackgroundWork();

    expect(services.widgetPublisher.snapshot?.days[0]?.streak.count).toBe(1);
  });

  test("follows a lesson finished offline", async () => {
    const services = await launchAtLastTask();
    act(() => services.setOnline(false));

    await finishLesson();

    expect(services.widgetPublisher.snapshot?.days[0]?.cards.count).toBe(1);
  });

  test("is cleared by sign-out", async () => {
    const { widgetPublisher } = await launchApp();

    await signOut();

    expect(widgetPublisher.snapshot).toBeNull();
  });
});

describe("the reminder", () => {
  test("accepted after a lesson starts the next day", async () => {
    const { reminderScheduler } = await launchAtLastTask();
    await finishLesson();

    await pressLabels("Remind me");

    expect(reminderScheduler.reminders[0]?.localDateTime).toBe("2026-03-03T19:00");
  });

  test("is not offered again once declined", async () => {
    await launchAtLastTask();
    await finishLesson();

    await pressLabels("Not now");

    expect(screen.queryByText("Make it a habit")).toBeNull();
  });

  test("moves to the chosen time", async () => {
    const { reminderScheduler } = await enableReminder(await launchApp());
    await pressLabels(/^Time/);

    const picker = screen.UNSAFE_getByType(DateTimePicker);
    await act(async () => picker.props.onValueChange({}, new Date(2001, 0, 15, 20, 30)));
    await flushBackgroundWork();

    expect(reminderScheduler.reminders[0]?.localDateTime).toBe("2026-03-02T20:30");
  });

  test("explains a refused permission until it is granted in the settings", async () => {
    const services = createTestServices({ signedInAs: "free" });
    services.reminderScheduler.isPermitted = false;
    await enableReminder(await launchApp(services));

    await pressLabels("Open settings");
    act(() => services.enterForeground());
    await flushBackgroundWork();

    expect(screen.queryByText("Notifications are off for Glowbug")).toBeNull();
  });

  test("is cancelled by sign-out", async () => {
    const { reminderScheduler } = await enableReminder(await launchApp());
    await pressLabels("Back");

    await signOut();

    expect(reminderScheduler.reminders).toEqual([]);
  });
});
