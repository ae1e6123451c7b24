import type { Page } from "@playwright/test";

import { getButton } from "@/tests/e2e/support/lessons";

export const RESUME = `Chris Doyle
chris@example.com

Summary
A hard-working person who wants to become a junior tester.

Skills
Test cases, bug reports, DevTools, Jira

Projects
Filed 12 bug reports for a practice shop, with steps and screenshots.

Experience
Cashier, Northway Stores, 2015-2026
Responsible for the tills.`;

export async function openCareerFeature(page: Page, title: string): Promise<void> {
  await page.getByRole("tab", { name: "Practice" }).click();
  await page.getByRole("button", { name: title }).click();
}

export async function skipQuestions(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await getButton(page, "Next question").click();
    await getButton(page, "I don’t know").click();
  }
}
