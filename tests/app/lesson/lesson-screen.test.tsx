import { fireEventAsync, screen } from "@testing-library/react-native";

import {
  closeApp,
  finishTasks,
  flushBackgroundWork,
  renderLesson,
  setWindowWidth,
} from "@/tests/support/render-lesson";
import { pressTexts, typeAnswer } from "@/tests/support/task-actions";
import { createTestServices } from "@/tests/support/test-services";

const FIRST_STEP_TITLE = "Bugs gather at the edges";
const SECOND_STEP_TITLE = "The failed checkout";
const FIRST_TASK_PROMPT = "Which basket is on the boundary?";

// The real sheet's worklets enumerate React Native's exports, which loads native modules.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

jest.setTimeout(60_000);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z") });
  setWindowWidth(390);
});

describe("theory", () => {
  test("opens on the brief and the first step only", async () => {
    await renderLesson();

    expect(screen.getByText("Third complaint tonight. Can you look?")).toBeVisible();
    expect(screen.getByText(FIRST_STEP_TITLE)).toBeVisible();
    expect(screen.queryByText(SECOND_STEP_TITLE)).toBeNull();
  });

  test("Continue adds the next step under the previous one", async () => {
    await renderLesson();

    await pressTexts("Continue");

    expect(screen.getByText(FIRST_STEP_TITLE)).toBeVisible();
    expect(screen.getByText(SECOND_STEP_TITLE)).toBeVisible();
  });

  test("the last step leads to the first task", async () => {
    await renderLesson();

    await pressTexts("Continue", "Start the tasks");

    expect(screen.getByText(FIRST_TASK_PROMPT)).toBeVisible();
  });

  test("a glossary term opens its definition", async () => {
    await renderLesson();

    await pressTexts("defect");
    await flushBackgroundWork();

    expect(screen.getByText("A flaw that can make the product misbehave.")).toBeOnTheScreen();
  });

  test("a screenshot opens full screen with zoom buttons", async () => {
    await renderLesson();
    await pressTexts("Continue");

    await fireEventAsync.press(screen.getByLabelText("Enlarge screenshot: The checkout page."));

    expect(screen.getByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
  });

  test("a visit to the theory keeps the answer in progress", async () => {
    await renderLesson();
    await pressTexts("Skip to the tasks", "$50.00");

    await fireEventAsync.press(screen.getByLabelText("Show the theory"));
    expect(screen.getByText(SECOND_STEP_TITLE)).toBeVisible();
    await pressTexts("Back to the task");

    expect(screen.getByRole("radio", { name: "$50.00" })).toBeChecked();
  });
});

describe("resuming", () => {
  test("returns to the same step after a restart, offline", async () => {
    const services = await renderLesson();
    await pressTexts("Continue");
    await closeApp();
    services.setOnline(false);

    await renderLesson(services);

    expect(screen.getByLabelText("Step 2 of 8")).toBeOnTheScreen();
  });

  test("returns to the step that another device reached", async () => {
    const { server } = await renderLesson();
    await pressTexts("Skip to the tasks", "$50.00", "Check", "Continue");
    await closeApp();

    await renderLesson(createTestServices({ server, signedInAs: "free" }));

    expect(screen.getByText("What belongs in a bug report?")).toBeVisible();
  });
});

describe("width", () => {
  test.each([
    [699, false],
    [700, true],
  ])("at %i pt, the theory beside a task is %s", async (width, isExpected) => {
    setWindowWidth(width);
    await renderLesson();

    await pressTexts("Skip to the tasks");

    expect(screen.queryByText(FIRST_STEP_TITLE) !== null).toBe(isExpected);
  });

  test("unfolding and folding keeps a half-typed answer", async () => {
    await renderLesson();
    await pressTexts("Skip to the tasks", "$50.00", "Check", "Continue");
    await pressTexts("Steps to reproduce", "The expected result", "Check", "Continue");
    await pressTexts("OK", "Not Found", "Server Error", "Check", "Continue");
    await pressTexts(
      "Reproduce the bug",
      "Write the report",
      "Retest the fix",
      "Check",
      "Continue",
    );
    typeAnswer("Gap 1 of 1", "GE");

    setWindowWidth(1024);
    setWindowWidth(390);

    expect(screen.getByLabelText("Gap 1 of 1")).toHaveDisplayValue("GE");
  });
});

describe("unavailable lesson", () => {
  test("a locked lesson leads to the paywall", async () => {
    await renderLesson(undefined, "rest-3");

    await pressTexts("See plans");

    expect(screen.getByText("Paywall for rest-3")).toBeOnTheScreen();
  });

  test("a lesson that is not downloaded needs a connection", async () => {
    const services = createTestServices({ signedInAs: "free" });
    services.setOnline(false);

    await renderLesson(services);

    expect(screen.getByText("Needs connection")).toBeVisible();
  });

  test("a lesson that is not downloaded opens on a retry with a connection", async () => {
    const services = createTestServices({ signedInAs: "free" });
    services.setOnline(false);
    await renderLesson(services);

    services.setOnline(true);
    await pressTexts("Try again");
    await flushBackgroundWork();

    expect(screen.getByText(FIRST_STEP_TITLE)).toBeVisible();
  });
});

describe("failed save", () => {
  async function renderWithFullStorage() {
    const services = await renderLesson();
    await pressTexts("Skip to the tasks");
    await flushBackgroundWork();
    services.storage.isFull = true;
    return services;
  }

  test("withholds the summary until every attempt is saved, in order", async () => {
    const services = await renderWithFullStorage();
    await finishTasks({ isFirstMissed: true });
    expect(screen.getByText("Your progress isn't saved")).toBeVisible();

    services.storage.isFull = false;
    await pressTexts("Save again");
    await flushBackgroundWork();

    expect(screen.getByLabelText("First try: 83%")).toBeOnTheScreen();
  });

  test("asks before closing", async () => {
    await renderWithFullStorage();
    await pressTexts("$50.00", "Check");
    await flushBackgroundWork();

    await fireEventAsync.press(screen.getByLabelText("Close"));
    await pressTexts("Leave");

    expect(screen.getByText("Course")).toBeVisible();
  });
});
