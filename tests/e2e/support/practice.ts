import { expect, type FrameLocator, type Page } from "@playwright/test";

import { getButton } from "@/tests/e2e/support/lessons";

export const QUANTITY_REPORT = {
  Title: "Basket accepts 11 of one product",
  Steps: "1. Open Camp lantern\n2. Set the quantity to 11\n3. Tap Add to basket",
  "Expected result": "The shop refuses, because the limit is 10",
  "Actual result": "11 lanterns are added",
};

export function getShop(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Moonbasket"]');
}

export async function openLimitsScenario(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Practice" }).click();
  await page.getByRole("button", { name: /^Right on the edge/ }).click();
}

export async function openLanternPage(page: Page): Promise<void> {
  await getShop(page)
    .getByRole("link", { name: /Camp lantern/ })
    .click();
}

export async function addToBasket(page: Page, quantity: number): Promise<void> {
  const shop = getShop(page);
  await shop.getByRole("textbox", { name: "Quantity" }).fill(String(quantity));
  const response = page.waitForResponse("**/shop/api/basket/items");
  await shop.getByRole("button", { name: "Add to basket" }).click();
  await response;
}

export async function fillFields(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

export async function decideRetest(page: Page, decision: string, result: string): Promise<void> {
  await page.getByRole("button", { name: /^Retest: / }).click();
  await getButton(page, decision).click();
  await expect(page.getByText(result, { exact: true }).last()).toBeVisible();
}
