import { test } from "@playwright/test";

import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { addToBasket, openPage, openShop } from "@/tests/e2e/support/storefront";

const PATHS_BY_STATE = {
  product: "products/129",
  basket: "basket",
  checkout: "checkout",
  orders: "orders",
  order: "orders/5773",
  account: "account",
  tools: "tools",
  "not-found": "missing",
};

test("pages", async ({ page }) => {
  await openPage(page, "");
  await captureScreen(page, "locked");
  await page.goto("about:blank");
  await openShop(page);
  await captureScreen(page, "catalog");
  await openPage(page, "basket");
  await captureScreen(page, "basket-empty");
  await addToBasket(page, 129, 10);
  for (const [stateName, path] of Object.entries(PATHS_BY_STATE)) {
    await openPage(page, path);
    await captureScreen(page, stateName);
  }
});
