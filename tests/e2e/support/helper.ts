import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import type { TestAccount } from "@/tests/e2e/support/accounts";
import { fetchLesson, getButton, openLesson, skipToTask } from "@/tests/e2e/support/lessons";

/** Opens a lesson's gap task, whose answers are 84.99 and 85.00. */
export async function openGapTask(page: Page, account: TestAccount) {
  const lesson = await fetchLesson(account, "boundary-values");
  await openLesson(page, lesson);
  return skipToTask(page, lesson, "gap");
}

export async function sendHelperMessage(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Ask about this task" }).fill(text);
  await getButton(page, "Send").click();
}

/** Sends messages on another task, as a second device would. */
export async function spendHelperMessages({ api }: TestAccount, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    const { error } = await api.POST("/v1/helper/conversations/{taskId}/messages", {
      params: { path: { taskId: "boundary-values.read-results" } },
      body: { id: randomUUID(), text: "Hint", shownHintCount: 0 },
    });
    expect(error).toBeUndefined();
  }
}
