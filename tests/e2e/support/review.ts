import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { ApiSchemas } from "@/lib/api/api-client";
import { addDays } from "@/lib/time/local-date";
import type { TestAccount } from "@/tests/e2e/support/accounts";

type Edit<Change> = Change extends unknown ? Omit<Change, "changeId"> : never;

/** The date `dayCount` days from today, in the devices' default time zone. */
export function getRelativeDate(dayCount: number): string {
  return addDays(new Date().toISOString().slice(0, 10), dayCount);
}

export async function pushEdits(
  { api }: TestAccount,
  edits: Edit<ApiSchemas["SyncChange"]>[],
): Promise<void> {
  const changes = edits.map((edit) => ({ ...edit, changeId: randomUUID() }));
  const { data, error } = await api.POST("/v1/sync/push", { body: { changes } });
  const failure = error ?? data?.results.find((result) => result.error);
  if (failure) throw new Error(`The push failed: ${JSON.stringify(failure)}`);
}

export async function openReviewTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Review" }).click();
}

/** Opens a row of the Review tab that lists lessons, and then the lesson on `topic`. */
export async function pickLesson(page: Page, rowName: RegExp, topic: string): Promise<void> {
  await openReviewTab(page);
  await page.getByRole("button", { name: rowName }).click();
  await page.getByRole("button", { name: `${topic}, ` }).click();
}
