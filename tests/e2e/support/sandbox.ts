import { expect, type Page } from "@playwright/test";

import { getButton } from "@/tests/e2e/support/lessons";

export async function openPracticeRow(page: Page, name: RegExp): Promise<void> {
  await page.getByRole("tab", { name: "Practice" }).click();
  await getButton(page, name).click();
}

export async function selectProtocol(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name }).click();
}

export async function loadExample(page: Page, title: string): Promise<void> {
  await getButton(page, "Examples").click();
  await getButton(page, new RegExp(`^${title},`)).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
}

export async function sendRequest(page: Page, expectedStatus: string): Promise<void> {
  await getButton(page, /^(Send|Connect and send)$/).click();
  await expectText(page, expectedStatus);
}

export async function runScript(page: Page, script: string, expectedText: string): Promise<void> {
  await page.getByRole("textbox", { name: "SQL script" }).fill(script);
  await getButton(page, "Run").click();
  await expectText(page, expectedText);
}
