import { expect, type Page, test } from "@playwright/test";

import { addToBasket, openPage, openShop } from "@/tests/e2e/support/storefront";

const PAGE_PATHS = ["", "products/129", "basket", "checkout", "orders", "orders/5773", "account"];

async function collectHostMessages(page: Page): Promise<unknown[]> {
  const messages: unknown[] = [];
  await page.exposeFunction("postToTest", (message: string) => messages.push(JSON.parse(message)));
  await page.addInitScript("window.ReactNativeWebView = { postMessage: (m) => postToTest(m) }");
  return messages;
}

const getPageWidth = (page: Page) => page.evaluate("document.documentElement.scrollWidth");

test("a customer buys with a coupon", async ({ page }) => {
  await openShop(page);
  await addToBasket(page, 106, 2);

  await page.getByRole("link", { name: "Basket, 2 items" }).click();
  await page.getByLabel("Coupon code").fill("night10");
  await page.getByRole("button", { name: "Apply" }).click();
  await expect(page.getByText("Takes $10.00 off.")).toBeVisible();
  await page.getByRole("link", { name: "Go to checkout" }).click();
  await page.getByRole("button", { name: "Place order" }).click();
  await page.getByRole("button", { name: "Pay $45.00" }).click();

  await expect(page.getByText("Charged to card 4242")).toBeVisible();
});

test("a refused quantity goes back to the one in the basket", async ({ page }) => {
  await openShop(page);
  await addToBasket(page, 104, 10);
  await openPage(page, "basket");

  await page.getByRole("button", { name: /^Increase/ }).click();

  await expect(page.getByText("You can buy 1 to 10 of each product.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: /^Quantity/ })).toHaveValue("10");
});

test("markup in a review stays text", async ({ page }) => {
  await openShop(page);
  await openPage(page, "products/104");

  await page.getByRole("radio", { name: "5 ★" }).check();
  await page.getByLabel("Your review").fill("<b>Bright</b> &amp; light");
  await page.getByRole("button", { name: "Post review" }).click();

  await expect(page.getByRole("article").first()).toContainText("<b>Bright</b> &amp; light");
});

test("a form keeps its text when the connection is lost", async ({ page, context }) => {
  await openShop(page);
  await openPage(page, "account");
  await page.getByLabel("Full name").fill("Robin Moon");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Save details" }).click();

  await expect(page.getByText("We can't reach the shop.")).toBeVisible();
  await expect(page.getByLabel("Full name")).toHaveValue("Robin Moon");
});

test("the shop is locked without a link", async ({ page }) => {
  await openPage(page, "");

  await expect(page.getByRole("heading", { name: "The shop is locked" })).toBeVisible();
});

test("every page fits a 320 pt screen", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openShop(page);
  await addToBasket(page, 129, 10);

  for (const path of PAGE_PATHS) {
    await openPage(page, path);
    expect(await getPageWidth(page), `width of #/${path}`).toBe(320);
  }
});

test("a layout defect reaches the rendered page", async ({ page }) => {
  await openShop(page, "small-screens");
  await addToBasket(page, 104, 1);

  await openPage(page, "checkout");

  expect(await getPageWidth(page)).toBe(576);
});

test("the host receives requests, images, console messages and storage", async ({ page }) => {
  const messages = await collectHostMessages(page);
  await openShop(page, "hidden-errors");

  await page.getByRole("link", { name: "Stargazing" }).click();
  await expect(page.getByText("7 products")).toBeVisible();
  await page.getByRole("link", { name: "Orders" }).click();

  await expect
    .poll(() => messages)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ type: "request", url: "/shop/api/orders", status: 200 }),
        expect.objectContaining({
          type: "image",
          url: "/shop/images/products/124.sgv",
          status: 404,
        }),
        expect.objectContaining({ type: "console", text: expect.stringContaining("RangeError") }),
        expect.objectContaining({
          type: "storage",
          localStorage: { shopToken: expect.any(String) },
        }),
      ]),
    );
});

test("the shop works when the browser denies it storage", async ({ page }) => {
  await page.addInitScript(`
    for (const name of ["localStorage", "sessionStorage"]) {
      Object.defineProperty(window, name, { get() { throw new DOMException("", "SecurityError"); } });
    }
  `);
  await openShop(page);

  await page.getByRole("link", { name: "Orders" }).click();

  await expect(page.getByText("Order 5773")).toBeVisible();
});
