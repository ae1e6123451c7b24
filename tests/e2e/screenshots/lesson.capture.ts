import type { BrowserContext, Page } from "@playwright/test";

import type { Lesson } from "@/lib/content/types";
import { getSolution } from "@/lib/tasks/check-answer";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";
import {
  enterAnswer,
  fetchLesson,
  getButton,
  openLesson,
  openNextStep,
  skipToTask,
  solveLesson,
  solveTasks,
  submitAnswer,
} from "@/tests/e2e/support/lessons";
import { runOperatorCommand } from "@/tests/e2e/support/operator-cli";
import { buildWrongAnswer } from "@/tests/support/wrong-answer";

const LESSON_ID = "what-testers-do";
const LESSON_URL = `**/v1/content/documents/lesson/${LESSON_ID}`;
const DAY_MS = 24 * 60 * 60 * 1000;

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

test("theory", async ({ account, device: { page } }) => {
  await openLesson(page, await fetchLesson(account, LESSON_ID));
  await waitForText(page, "Skip to the tasks");
  await captureScreen(page, "brief");
  await openNextStep(page);
  await captureScreen(page, "theory-list");
  await page.getByRole("link", { name: "defect" }).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await captureScreen(page, "glossary");
});

test("code", async ({ account, device: { page } }) => {
  await openLesson(page, await fetchLesson(account, "rest-status-codes"));
  await openNextStep(page);
  await captureScreen(page, "theory-code");
});

test("table with long addresses", async ({ account, device: { page } }) => {
  const lesson = await fetchLesson(account, "api-docs");
  await openLesson(page, lesson);
  await getButton(page, "Skip to the tasks").click();
  const taskIndex = lesson.tasks.findIndex((task) => task.evidence?.includes("| `base_url` |"));
  await solveTasks(page, lesson.tasks.slice(0, taskIndex));
  await page.getByRole("cell", { name: "mock.moonbasket" }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, "wide-table");
});

const TASK_CASES = [
  ["single", LESSON_ID],
  ["multi", LESSON_ID],
  ["match", LESSON_ID],
  ["order", LESSON_ID],
  ["typed", LESSON_ID],
  ["gap", "expected-and-actual"],
] as const;

for (const [type, lessonId] of TASK_CASES) {
  test(`${type} task`, async ({ account, device: { page } }) => {
    const lesson = await fetchLesson(account, lessonId);
    await openLesson(page, lesson);
    const task = await skipToTask(page, lesson, type);
    const answer = buildWrongAnswer(task);
    await enterAnswer(page, task, answer.slice(0, 1));
    await captureScreen(page, `${type}-answering`);
    await enterAnswer(page, task, answer, 1);
    await getButton(page, "Check").click();
    await captureScreen(page, `${type}-wrong`);
    await getButton(page, "See solution").click();
    await captureScreen(page, `${type}-solution`);
  });
}

test("hint, correct answer and theory from a task", async ({ account, device: { page } }) => {
  const lesson = await fetchLesson(account, "rest-status-codes");
  await openLesson(page, lesson);
  const task = await skipToTask(page, lesson, "gap");
  await getButton(page, "Hint").click();
  await captureScreen(page, "hint");
  await submitAnswer(page, task, getSolution(task));
  await captureScreen(page, "correct");
  if (await getButton(page, "Show the theory").isVisible()) {
    await getButton(page, "Show the theory").click();
    await captureScreen(page, "theory-from-task");
  }
});

test("summary, practice and retake", async ({ account, device: { page, clock, restartApp } }) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  await openLesson(page, lesson);
  await solveLesson(page, lesson, 1);
  await captureScreen(page, "summary");
  await getButton(page, "Retry 1 missed task").click();
  await waitForText(page, /doesn't change your score/);
  await captureScreen(page, "practice");
  await restartApp();
  await openLesson(page, lesson);
  await waitForText(page, "Practice the tasks");
  await captureScreen(page, "finished");
  await clock.setSystemTime(Date.now() + DAY_MS);
  await restartApp();
  await openLesson(page, lesson);
  await waitForText(page, "Retake for a score");
  await captureScreen(page, "finished-retake");
});

const LOAD_CASES: [string, Parameters<BrowserContext["route"]>[1], string][] = [
  ["needs-connection", (route) => route.abort(), "Needs connection"],
  [
    "load-failed",
    (route) => route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } }),
    "The lesson didn't load",
  ],
];

for (const [stateName, handleRoute, title] of LOAD_CASES) {
  test(stateName, async ({ account, openDevice }) => {
    const prepareContext = (context: BrowserContext) => context.route(LESSON_URL, handleRoute);
    const { page } = await openDevice({ account, prepareContext });
    await openLesson(page, await fetchLesson(account, LESSON_ID));
    await waitForText(page, title);
    await captureScreen(page, stateName);
  });
}

test("loading", async ({ account, openDevice }) => {
  const prepareContext = (context: BrowserContext) => context.route(LESSON_URL, () => {});
  const { page } = await openDevice({ account, prepareContext });
  await openLesson(page, await fetchLesson(account, LESSON_ID));
  await captureScreen(page, "loading");
});

test("failed save", async ({ account, device: { page } }) => {
  await openLesson(page, await fetchLesson(account, LESSON_ID));
  await waitForText(page, "Skip to the tasks");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("ENOSPC");
    };
  });
  await openNextStep(page);
  await waitForText(page, "Your progress isn't saved");
  await captureScreen(page, "save-failed");
  await getButton(page, "Close").click();
  await captureScreen(page, "leave-unsaved");
});

test("image step", async ({ account, openDevice }) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  const image = { path: "/sample.png", width: 1024, height: 1024, alt: "The app's icon." };
  const imageLesson: Lesson = {
    ...lesson,
    steps: [
      { id: "sample", kind: "image", title: "A picture", body: "Tap it.", image },
      ...lesson.steps,
    ],
  };
  const headers = { "Access-Control-Allow-Origin": "*" };
  const { page } = await openDevice({
    account,
    async prepareContext(context) {
      await context.route(LESSON_URL, (route) => route.fulfill({ headers, json: imageLesson }));
      await context.route("**/sample.png", (route) =>
        route.fulfill({ headers, path: "assets/icon.png" }),
      );
    },
  });
  await openLesson(page, lesson);
  const thumbnail = page.getByRole("button", { name: "Enlarge screenshot" });
  await thumbnail.scrollIntoViewIfNeeded();
  await captureScreen(page, "image");
  await thumbnail.click();
  await getButton(page, "Zoom in").click();
  await captureScreen(page, "image-zoomed");
});

test("locked after the plan ends", async ({ account, openDevice }) => {
  await runOperatorCommand("plans", "grant", account.email, "plus");
  const { page } = await openDevice({ account });
  await openLesson(page, await fetchLesson(account, "rest-validation"));
  await runOperatorCommand("plans", "grant", account.email, "free");
  await waitForText(page, "This lesson is part of Plus");
  await captureScreen(page, "locked");
});
