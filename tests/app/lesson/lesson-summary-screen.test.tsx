import { screen } from "@testing-library/react-native";

import {
  closeApp,
  finishTasks,
  flushBackgroundWork,
  renderLesson,
  setWindowWidth,
} from "@/tests/support/render-lesson";
import { pressTexts } from "@/tests/support/task-actions";

jest.setTimeout(60_000);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z") });
  setWindowWidth(390);
});

async function finishLesson({ lessonId = "basics-1", isFirstMissed = false } = {}) {
  const services = await renderLesson(undefined, lessonId);
  await pressTexts("Skip to the tasks");
  await finishTasks({ isFirstMissed });
  return services;
}

describe("summary", () => {
  test("shows the resolution, the first-try score and the streak", async () => {
    await finishLesson({ isFirstMissed: true });

    expect(screen.getByText("One missing equals sign.")).toBeVisible();
    expect(screen.getByLabelText("First try: 83%")).toBeVisible();
    expect(screen.getByLabelText("Streak: 1 day")).toBeVisible();
  });

  test("offers the lesson's scenario", async () => {
    await finishLesson();

    expect(screen.getByLabelText("Try it in the shop")).toBeVisible();
  });

  test("shows the cards that the lesson adds", async () => {
    await finishLesson();

    expect(screen.getByLabelText("New card: +1")).toBeVisible();
  });

  test("retrying the missed task leaves the score unchanged", async () => {
    await finishLesson({ isFirstMissed: true });

    await pressTexts("Retry 1 missed task");
    await flushBackgroundWork();
    await pressTexts("$50.00", "Check", "Finish");
    await flushBackgroundWork();

    expect(screen.getByLabelText("First try: 83%")).toBeVisible();
  });

  test("Next lesson opens an open lesson", async () => {
    await finishLesson();

    await pressTexts("Next lesson");
    await flushBackgroundWork();

    expect(screen.getByText("The report nobody could follow")).toBeVisible();
  });

  test("Next lesson opens the paywall for a locked lesson", async () => {
    await finishLesson({ lessonId: "rest-2" });

    await pressTexts("Next lesson");

    expect(screen.getByText("Paywall for rest-3")).toBeVisible();
  });

  test("the last lesson of a course returns to the course", async () => {
    await finishLesson({ lessonId: "basics-3" });

    await pressTexts("Done");

    expect(screen.getByText("Course")).toBeVisible();
  });
});

describe("finished lesson", () => {
  async function reopenLesson(time: string, { isFirstMissed = false } = {}) {
    const services = await finishLesson({ isFirstMissed });
    await closeApp();
    jest.setSystemTime(new Date(time));
    await renderLesson(services);
  }

  test("on the same day, shows all of the theory and offers no retake", async () => {
    await reopenLesson("2027-01-11T23:00:00Z");

    expect(screen.getByText("The failed checkout")).toBeVisible();
    expect(screen.queryByText("Retake for a score")).toBeNull();
  });

  test("practice is unscored", async () => {
    await reopenLesson("2027-01-12T08:00:00Z", { isFirstMissed: true });

    await pressTexts("Practice the tasks");
    await finishTasks();

    expect(screen.getByLabelText("First try: 83%")).toBeVisible();
  });

  test("a retake on the next day is scored", async () => {
    await reopenLesson("2027-01-12T08:00:00Z", { isFirstMissed: true });

    await pressTexts("Retake for a score");
    await finishTasks();

    expect(screen.getByLabelText("First try: 100%")).toBeVisible();
  });

  test("a worse retake keeps the best score", async () => {
    await reopenLesson("2027-01-12T08:00:00Z");

    await pressTexts("Retake for a score");
    await finishTasks({ isFirstMissed: true });

    expect(screen.getByLabelText("Best score: 100%")).toBeVisible();
  });
});
