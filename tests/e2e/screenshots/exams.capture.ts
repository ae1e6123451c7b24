import type { Page } from "@playwright/test";

import { grantPlan } from "@/tests/e2e/support/accounts";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import {
  answerQuestions,
  backdateRunningExam,
  openReviewRow,
  selectFirstCourse,
} from "@/tests/e2e/support/exams";
import { failRequests, waitForFailure } from "@/tests/e2e/support/failing-requests";
import { expect } from "@/tests/e2e/support/fixtures";
import { getButton } from "@/tests/e2e/support/lessons";
import { openReviewTab, pushEdits } from "@/tests/e2e/support/review";
import { test } from "@/tests/e2e/support/without-lessons";

async function captureAfter(page: Page, text: string | RegExp, stateName: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeInViewport();
  await captureScreen(page, stateName);
}

async function askAboutMistake(page: Page): Promise<void> {
  await getButton(page, "Ask helper").click();
  await getButton(page, "Why is my answer wrong?").click();
  await expect(page.getByText("About your try")).toBeVisible();
}

test("free plan", async ({ device: { page } }) => {
  await openReviewTab(page);
  await page.getByRole("button", { name: /^Cheat sheets/ }).scrollIntoViewIfNeeded();
  await captureAfter(page, "Mock exam", "locked-rows");
});

test.describe("Plus plan", () => {
  test.beforeEach(({ account }) => grantPlan(account.email, "plus"));

  test("running exam", async ({ account, openDevice }) => {
    const { page } = await openDevice({ account });
    await selectFirstCourse(page);
    await captureAfter(page, "Start exam", "start");
    await getButton(page, "Start exam").click();
    await answerQuestions(page, 3);
    await page.getByRole("radio").nth(1).click();
    await getButton(page, "Flag this question").click();
    await captureAfter(page, "Question 4 of 40", "question");
    await getButton(page, "All questions").click();
    await captureAfter(page, "4 of 40 answered", "grid");
    await getButton(page, "Finish exam").click();
    await captureAfter(page, "Submit your exam?", "submit");
  });

  test("result", async ({ account, openDevice }) => {
    const { data } = await account.api.POST("/v1/exams", { body: { courseId: "manual-testing" } });
    const answer = { optionId: "1", isFlagged: false, updatedAt: new Date().toISOString() };
    const answers = data!.record.data.questions.slice(0, 37).map(({ id }) => [id, answer]);
    await account.api.POST("/v1/exams/{id}/submission", {
      params: { path: { id: data!.record.key } },
      body: { byQuestionId: Object.fromEntries(answers) },
    });
    await account.api.POST("/v1/exams", { body: { courseId: "rest" } });
    const { page } = await openDevice({ account });
    await openReviewRow(page, /^Mock exam/);
    await captureAfter(page, "Continue your exam", "courses");
    await page.getByRole("button", { name: /^Manual testing from zero, \w{3} \d/ }).click();
    await captureAfter(page, "By module", "result");
    await getButton(page, "Review answers").click();
    await captureAfter(page, "Question 1 of 40", "review");
    await getButton(page, "All questions").click();
    await captureAfter(page, "All questions", "review-grid");
    await page
      .getByRole("button", { name: /^Question \d+ · Wrong/ })
      .first()
      .click();
    await askAboutMistake(page);
    await captureScreen(page, "review-helper");
  });

  test("start offline", async ({ account, openDevice }) => {
    const { page, goOffline } = await openDevice({ account });
    await selectFirstCourse(page);
    await goOffline();
    await getButton(page, "Start exam").click();
    await captureAfter(page, "Needs connection", "start-offline");
  });

  test("time runs out offline", async ({ account, openDevice }) => {
    await account.api.POST("/v1/exams", { body: { courseId: "manual-testing" } });
    await backdateRunningExam(account, 56);
    const { page, clock, goOffline } = await openDevice({ account, time: new Date() });
    await selectFirstCourse(page);
    await goOffline();
    await captureAfter(page, /^You’re offline/, "offline-last-minutes");
    await clock.fastForward("05:00");
    await captureAfter(page, "Needs connection", "time-up-offline");
  });

  test("drills", async ({ account, openDevice }) => {
    const data = { correctCount: 8, durationSeconds: 74 };
    await pushEdits(account, [{ type: "drillBest", key: "status-codes", data }]);
    const { page } = await openDevice({ account });
    await openReviewRow(page, /^Drills/);
    await captureAfter(page, "Best: 8 of 10 in 1:14", "drills");
    await page.getByRole("button", { name: /^Reading logs/ }).click();
    await captureAfter(page, "1 / 10", "drill-choice");
    await getButton(page, "Close").click();
    await page.getByRole("button", { name: /^Shell commands/ }).click();
    for (let index = 0; index < 10; index += 1) {
      await page.getByRole("textbox").fill("99");
      await getButton(page, "Check").click();
      if (index === 0) await captureScreen(page, "drill-feedback");
      await getButton(page, "See solution").click();
      await page.getByRole("button", { name: /^(Continue|Finish)$/ }).click();
    }
    await captureAfter(page, "Another round", "drill-summary");
    await page.getByRole("button", { name: /^Review answers/ }).click();
    await page.getByText(/^The answer is/).scrollIntoViewIfNeeded();
    await captureScreen(page, "drill-review");
    await askAboutMistake(page);
    await captureScreen(page, "drill-helper");
  });

  test("drills not downloaded", async ({ account, openDevice }) => {
    const { page } = await openDevice({
      account,
      prepareContext: (context) => failRequests(context, /\/drillSet\//, "offline"),
    });
    await openReviewRow(page, /^Drills/);
    await waitForFailure(page, "offline");
    await captureScreen(page, "drills-offline");
  });

  test("lapsed plan", async ({ account, openDevice }) => {
    const { page } = await openDevice({ account });
    await openReviewRow(page, /^Drills/);
    await page.getByRole("button", { name: /^Status codes/ }).waitFor();
    await grantPlan(account.email, "free");
    await captureAfter(page, "Plus unlocks “Drills”.", "drills-locked");
  });

  test("cheat sheets", async ({ account, openDevice }) => {
    const { page } = await openDevice({ account });
    await openReviewRow(page, /^Cheat sheets/);
    await captureAfter(page, "Bug reports", "cheat-sheets");
    await page.getByRole("searchbox").fill("xylophone");
    await captureScreen(page, "cheat-sheets-empty");
    await getButton(page, "Clear").click();
    await page.getByRole("button", { name: /^SQL and databases/ }).click();
    await getButton(page, "Copy: The five newest paid orders").click();
    await captureAfter(page, "Read rows", "cheat-sheet");
  });
});
