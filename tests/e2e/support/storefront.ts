import { text } from "node:stream/consumers";

import { expect, type Page } from "@playwright/test";

import { startPython } from "@/scripts/dev-server";
import { getApiUrl, getDatabaseUrl } from "@/tests/e2e/support/environment";

export async function openShop(page: Page, ...scenarioIds: [string] | []): Promise<void> {
  const child = startPython(["-m", "dev.open_shop", ...scenarioIds], {
    env: { DATABASE_URL: getDatabaseUrl() },
    stdio: ["ignore", "pipe", "inherit"],
  });
  await page.goto(getApiUrl() + (await text(child.stdout!)).trim());
  await expect(page.getByText("40 products")).toBeVisible();
}

export async function openPage(page: Page, path: string): Promise<void> {
  await page.goto("about:blank");
  await page.goto(`${getApiUrl()}/shop/#/${path}`);
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
}

export async function addToBasket(page: Page, productId: number, quantity: number): Promise<void> {
  await openPage(page, `products/${productId}`);
  await page.getByRole("textbox", { name: "Quantity" }).fill(String(quantity));
  await page.getByRole("button", { name: "Add to basket" }).click();
  await expect(page.getByText(/^Added/)).toBeVisible();
}
