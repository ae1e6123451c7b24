import { expect, type Locator, type Page } from "@playwright/test";

import { getButton } from "@/tests/e2e/support/lessons";

export const PAID_LESSON_TITLE = "The order for minus two lanterns";

export function getPaidLessonRow(page: Page): Locator {
  return getButton(page, new RegExp(`^${PAID_LESSON_TITLE},`));
}

export async function openPaidCourse(page: Page): Promise<void> {
  await getButton(page, /^REST,/).click();
}

/** Starts on Home. It opens the paywall on the free plan, and the lesson on any other. */
export async function openPaidLesson(page: Page): Promise<void> {
  await openPaidCourse(page);
  await getPaidLessonRow(page).click();
}

export async function openProfile(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Profile" }).click();
}

export async function expectLessonPlayer(page: Page): Promise<void> {
  await expect(page.getByRole("progressbar", { name: /^Step \d+ of/ })).toBeVisible();
  await expect(page.getByRole("heading", { name: PAID_LESSON_TITLE })).toBeVisible();
}

/** Starts and ends on Profile. */
export async function startPlusTrial(page: Page): Promise<void> {
  await getButton(page, "See plans").click();
  await getButton(page, "Start 7-day free trial").click();
  await expect(page.getByText("Plus plan")).toBeVisible();
}
