import { randomUUID } from "node:crypto";

import dayjs from "dayjs";

import { getSolution } from "@/lib/tasks/check-answer";
import { getApiUrl } from "@/tests/e2e/support/environment";
import { expect, test } from "@/tests/e2e/support/fixtures";
import {
  fetchLesson,
  getButton,
  openCourse,
  openLesson,
  openNextStep,
  skipToTask,
  solveLesson,
  submitAnswer,
  waitForDownload,
} from "@/tests/e2e/support/lessons";
import { buildWrongAnswer } from "@/tests/support/wrong-answer";

const LESSON_ID = "what-testers-do";

test("acceptance 3: a wrong order marks the misplaced items and explains the correct order", async ({
  account,
  device: { page },
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  await openLesson(page, lesson);
  const task = await skipToTask(page, lesson, "order");

  await submitAnswer(page, task, buildWrongAnswer(task));

  await expect(page.getByRole("button", { name: /, wrong,/ })).toHaveCount(2);
  await expect(page.getByRole("button", { name: /, right$/ })).toHaveCount(task.items.length - 2);
  await expect(page.getByRole("alert")).toContainText(task.explanation);
});

test("acceptance 9: a lesson finished offline appears on the other device", async ({
  account,
  device,
  openDevice,
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  const otherDevice = await openDevice({ account });
  await openCourse(otherDevice.page, lesson);
  await waitForDownload(device.page, lesson);
  await device.goOffline();
  await device.restartApp();
  await openLesson(device.page, lesson);
  await solveLesson(device.page, lesson, 1);
  const otherLessonRow = otherDevice.page.getByRole("button", { name: lesson.title });
  await expect(otherLessonRow).not.toContainText("80%");

  await device.goOnline();

  await expect(otherLessonRow).toContainText("80%");
});

test("acceptance 12: a lesson after a missed day restarts a 5-day streak at 1", async ({
  account,
  openDevice,
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  const changes = [6, 5, 4, 3, 2].map((dayCount) => {
    const date = dayjs()
      .subtract(dayCount * 24, "hours")
      .toISOString()
      .slice(0, 10);
    return { type: "activityDay" as const, changeId: randomUUID(), key: date, data: { date } };
  });
  await account.api.POST("/v1/sync/push", { body: { changes } });
  const { page, clock, restartApp } = await openDevice({
    account,
    time: dayjs().subtract(48, "hours").toDate(),
  });
  await expect(page.getByText("5 days")).toBeVisible();
  await clock.setSystemTime(new Date());
  await restartApp();

  await openLesson(page, lesson);
  await solveLesson(page, lesson);

  await expect(page.getByRole("group", { name: "Streak: 1 day" }).last()).toBeVisible();
});

test("opening a downloaded lesson and checking an answer wait for no request", async ({
  account,
  device: { page, restartApp },
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  await waitForDownload(page, lesson);
  // Requests get no response. Each step must finish well before their 15 s timeout.
  page.setDefaultTimeout(10_000);
  await page.route(`${getApiUrl()}/**`, () => {});
  await restartApp();

  await openLesson(page, lesson);
  const task = await skipToTask(page, lesson, "match");
  await submitAnswer(page, task, getSolution(task));

  await expect(page.getByRole("alert")).toContainText("That's right", { timeout: 10_000 });
});

test("a half-typed answer survives a rotation into two columns", async ({
  account,
  device: { page },
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  await openLesson(page, lesson);
  await skipToTask(page, lesson, "typed");
  await page.getByRole("textbox").pressSequentially("49.");

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByText(lesson.brief.message)).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveValue("49.");
});

test("Continue scrolls the next step into view", async ({ account, device: { page } }) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  await openLesson(page, lesson);

  await openNextStep(page);

  await expect(page.getByRole("heading", { name: lesson.theorySteps[1]?.title })).toBeInViewport();
});

test("the main button scrolls through a long step instead of leaving it", async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account, viewport: { width: 320, height: 568 } });
  const lesson = await fetchLesson(account, LESSON_ID);
  await openLesson(page, lesson);

  await getButton(page, "Read on").click();

  await expect(page.getByRole("heading", { name: lesson.theorySteps[0]?.title })).toBeInViewport();
  await expect(page.getByRole("heading", { name: lesson.theorySteps[1]?.title })).toBeHidden();
});

test("the last gap and Check fit above a keyboard at 320 x 568", async ({
  account,
  openDevice,
}) => {
  const lesson = await fetchLesson(account, "expected-and-actual");
  const { page } = await openDevice({ account, viewport: { width: 320, height: 568 } });
  await openLesson(page, lesson);
  await skipToTask(page, lesson, "gap");

  // The browser has no keyboard, so the viewport loses the height of one.
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await page.getByRole("textbox").last().focus();

  await expect(page.getByRole("textbox").last()).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Check")).toBeInViewport({ ratio: 1 });
});
