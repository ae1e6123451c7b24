import type { Page } from "@playwright/test";

import { expect, test } from "@/tests/e2e/support/fixtures";
import { fetchLesson, getButton, openLesson, waitForDownload } from "@/tests/e2e/support/lessons";
import { getRelativeDate, pickLesson, pushEdits } from "@/tests/e2e/support/review";

const LESSON_ID = "what-testers-do";
const DAY_MS = 24 * 60 * 60 * 1000;

async function gradeFirstCard(page: Page, topic: string): Promise<void> {
  await pickLesson(page, /^Flashcard decks/, topic);
  await getButton(page, "Show answer").click();
  await getButton(page, "Good, 2 days").click();
  await expect(getButton(page, "Undo last card")).toBeEnabled();
}

test("acceptance 7: a new card graded Good is not due until its due date", async ({
  account,
  openDevice,
}) => {
  const { topic } = await fetchLesson(account, LESSON_ID);
  const device = await openDevice({ account, time: new Date() });
  await gradeFirstCard(device.page, topic);

  for (const [dayCount, expected] of ["0 cards", "0 cards", "1 card"].entries()) {
    await device.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
    await device.restartApp();
    await expect(getButton(device.page, `Due today: ${expected}`)).toBeVisible();
  }
});

test("acceptance 9: a note written offline appears on the other device", async ({
  account,
  device,
  openDevice,
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  const otherDevice = await openDevice({ account });
  await getButton(otherDevice.page, "Notes").click();
  await expect(otherDevice.page.getByText("No notes yet")).toBeVisible();
  await waitForDownload(device.page, lesson);
  await device.goOffline();
  await openLesson(device.page, lesson);
  await getButton(device.page, "Add a note").click();
  await device.page.getByRole("textbox").pressSequentially("Error, defect, failure");
  await expect(device.page.getByText("Saved · 22 / 2,000")).toBeVisible();
  await device.restartApp();
  await expect(otherDevice.page.getByText("No notes yet")).toBeVisible();

  await device.goOnline();

  await expect(otherDevice.page.getByText("Error, defect, failure")).toBeVisible();
});

test("closing a note that could not be stored asks first and keeps its text", async ({
  account,
  device: { page },
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  await openLesson(page, lesson);
  await getButton(page, "Add a note").click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("disk is full");
    };
  });
  await page.getByRole("textbox").fill("Keep this");
  await expect(page.getByText("Not saved")).toBeVisible();

  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await getButton(page, "Cancel").click();

  await expect(page.getByRole("textbox")).toHaveValue("Keep this");
});

test("acceptance 12: a card after a missed day restarts a 5-day streak at 1", async ({
  account,
  openDevice,
}) => {
  const { topic } = await fetchLesson(account, LESSON_ID);
  const dates = [-6, -5, -4, -3, -2].map(getRelativeDate);
  await pushEdits(
    account,
    dates.map((date) => ({ type: "activityDay", key: date, data: { date } })),
  );
  const device = await openDevice({ account });

  await gradeFirstCard(device.page, topic);
  await device.restartApp();

  await expect(device.page.getByLabel("Streak: 1 day")).toBeVisible();
});

test("the explanation of the chosen option is on a small screen after Check", async ({
  account,
  openDevice,
}) => {
  const { topic } = await fetchLesson(account, LESSON_ID);
  const { page } = await openDevice({ account, viewport: { width: 320, height: 568 } });
  await pickLesson(page, /^Test questions/, topic);
  await page.getByRole("radio").last().click();

  await getButton(page, "Check").click();

  await expect(page.getByRole("radio").last()).toBeInViewport({ ratio: 0.99 });
});

test("a search result opens the lesson scrolled to its step", async ({
  account,
  device: { page },
}) => {
  const lesson = await fetchLesson(account, LESSON_ID);
  const { title } = lesson.theorySteps.at(-1)!;
  await getButton(page, "Search").click();
  await page.getByRole("searchbox").fill(title);

  await page
    .getByRole("button", { name: `${title}, ` })
    .first()
    .click();

  await expect(page.getByRole("heading", { name: title })).toBeInViewport();
});
