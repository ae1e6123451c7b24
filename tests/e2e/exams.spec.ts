import { grantPlan } from "@/tests/e2e/support/accounts";
import {
  answerQuestions,
  backdateRunningExam,
  openReviewRow,
  pullExamRecords,
  selectFirstCourse,
} from "@/tests/e2e/support/exams";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { getButton } from "@/tests/e2e/support/lessons";

const MINUTE_MS = 60_000;

test.beforeEach(({ account }) => grantPlan(account.email, "plus"));

test("acceptance 8: an exam left for 61 minutes is submitted with a score", async ({
  account,
  openDevice,
}) => {
  const { page, restartApp } = await openDevice({ account });
  await selectFirstCourse(page);
  await getButton(page, "Start exam").click();
  await answerQuestions(page, 2);
  await expect.poll(async () => (await pullExamRecords(account)).answers.length).toBe(2);
  await page.goto("about:blank");

  await backdateRunningExam(account, 61);
  await restartApp();
  await openReviewRow(page, /^Mock exam/);

  await page.getByRole("button", { name: /^Manual testing from zero, \w{3} \d.*\d%$/ }).click();
  await expect(page.getByText("Submitted when time ran out")).toBeVisible();
  await expect(page.getByText(/^[0-2] of 40 correct$/)).toBeVisible();
});

test("answers given offline survive a restart and reach the server", async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  await selectFirstCourse(device.page);
  await getButton(device.page, "Start exam").click();
  await expect(device.page.getByText("Question 1 of 40")).toBeVisible();
  await device.goOffline();
  await answerQuestions(device.page, 2);

  await device.restartApp();
  await selectFirstCourse(device.page);
  await expect(device.page.getByText("Question 3 of 40")).toBeVisible();
  await device.goOnline();

  await expect.poll(async () => (await pullExamRecords(account)).answers.length).toBe(2);
});

test("the timer ignores a clock that is wrong or set back", async ({ account, openDevice }) => {
  const { page, clock, goOffline } = await openDevice({
    account,
    time: new Date(Date.now() + 5 * MINUTE_MS),
  });
  await selectFirstCourse(page);
  await getButton(page, "Start exam").click();
  await expect(page.getByText("Question 1 of 40")).toBeVisible();
  await expect(page.getByRole("timer", { name: "60 minutes left" })).toBeVisible();
  await goOffline();

  await clock.fastForward(10 * MINUTE_MS);
  await clock.setSystemTime(Date.now() - 45 * MINUTE_MS);
  await clock.runFor(1_000);

  await expect(page.getByRole("timer", { name: "50 minutes left" })).toBeVisible();
});
