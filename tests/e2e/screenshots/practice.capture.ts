import type { Page } from "@playwright/test";

import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { getButton } from "@/tests/e2e/support/lessons";
import {
  addToBasket,
  decideRetest,
  fillFields,
  getShop,
  openLanternPage,
  openLimitsScenario,
  QUANTITY_REPORT,
} from "@/tests/e2e/support/practice";

const LONG_TITLE = `${"The basket does something odd when I add things. ".repeat(6)}${"x".repeat(80)}`;

async function captureWithText(page: Page, text: string | RegExp, stateName: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, stateName);
}

test("shop and inspector", async ({ device: { page } }) => {
  await page.getByRole("tab", { name: "Practice" }).click();
  await captureWithText(page, "0 of 6 bugs found", "tab");
  await openLimitsScenario(page);
  await captureWithText(page, "Coupon minimum", "mission");
  await getButton(page, "Start testing").click();
  await openLanternPage(page);
  await addToBasket(page, 12);
  await captureScreen(page, "shop");

  await getButton(page, "Inspector").click();
  await captureWithText(page, "/shop/api/basket/items", "inspector");
  await page.getByText("/shop/api/basket/items").click();
  await captureWithText(page, "Response body", "inspector-request");
  await page.getByRole("radio", { name: "Storage" }).click();
  await captureWithText(page, "Cookies", "inspector-storage");
  await getButton(page, "Requirements").click();
  await getButton(page, "Give me a hint").click();
  await captureWithText(page, /smallest subtotal/, "shop-requirements");
  await getButton(page, "Open on a computer").click();
  await captureWithText(page, "Share the link", "computer-link");
});

test("report and retest", async ({ device: { page } }) => {
  await openLimitsScenario(page);
  await getButton(page, "Start testing").click();
  await openLanternPage(page);
  await addToBasket(page, 11);
  await getButton(page, "Report a bug").click();
  await captureWithText(page, "Bug report", "report-form");
  await getButton(page, "Send report").click();
  await captureWithText(page, "Give it a title.", "report-form-errors");

  const vagueFields = { Title: "Quantity bug", "Actual result": "It is wrong" };
  await fillFields(page, { ...QUANTITY_REPORT, ...vagueFields });
  await page.getByRole("radio", { name: "High" }).click();
  await captureScreen(page, "report-form-filled");
  await getButton(page, "Send report").click();
  await captureWithText(page, "Needs more detail", "report-unmatched");
  await getButton(page, "Edit report").click();
  await fillFields(page, QUANTITY_REPORT);
  await getButton(page, "Send again").click();
  await captureWithText(page, "Bug confirmed", "report-confirmed");

  await getButton(page, "Retest the fix").click();
  await captureWithText(page, "A fix is ready", "retest");
  await getButton(page, "Repeat the steps").click();
  await getShop(page)
    .getByRole("link", { name: /Paper moon lantern/ })
    .click();
  await addToBasket(page, 10);
  await captureScreen(page, "shop-retest");
  await decideRetest(page, "Reopen", "Good catch");
  await captureScreen(page, "retest-reopened");

  await page.reload();
  await page.getByRole("tab", { name: "Practice" }).click();
  await captureWithText(page, "Waiting for your retest", "tab-retest");
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: /^Portfolio/ }).click();
  await captureWithText(page, "Share as a PDF", "portfolio");
  await page.getByRole("button", { name: /^Basket accepts/ }).click();
  await getButton(page, "Model report").click();
  await captureWithText(page, "Severity: Low", "model-report");
});

test("test cases", async ({ device }) => {
  const { page } = device;
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: /^Portfolio/ }).click();
  await captureWithText(page, "Find a mission", "portfolio-empty");
  await getButton(page, "Find a mission").click();
  await openLimitsScenario(page);
  await page.getByRole("radio", { name: "Reports" }).click();
  await captureWithText(page, "No reports yet", "reports-empty");
  await page.getByRole("radio", { name: "Test cases" }).click();
  await captureWithText(page, /^Plan before/, "test-cases-empty");

  await getButton(page, "Write a test case").click();
  await page.getByRole("radio", { name: "Quantity" }).click();
  await fillFields(page, {
    Title: "One more than the limit is refused",
    Preconditions: "The basket is empty",
    Steps: QUANTITY_REPORT.Steps,
    "Expected result": QUANTITY_REPORT["Expected result"],
  });
  await captureScreen(page, "test-case-form");
  await getButton(page, "Save test case").click();
  await captureWithText(page, "Coverage", "coverage");
  await page.getByRole("button", { name: /^One more than/ }).click();
  await captureWithText(page, "Run it", "test-case");
  await getButton(page, "Run it").click();
  await openLanternPage(page);
  await captureScreen(page, "test-case-run");

  await getButton(page, "Back").click();
  await device.goOffline();
  await getButton(page, "Run it").click();
  await captureWithText(page, "Try again", "shop-offline");
});

test("offline and long text", async ({ device }) => {
  const { page } = device;
  await page.getByRole("tab", { name: "Practice" }).click();
  await page.getByText("0 of 6 bugs found").first().waitFor();
  await device.goOffline();
  await captureWithText(page, "You can read missions", "tab-offline");
  await openLimitsScenario(page);
  await page.getByRole("radio", { name: "Reports" }).click();
  await getButton(page, "Report a bug").click();
  await fillFields(page, { ...QUANTITY_REPORT, Title: LONG_TITLE });
  await page.getByRole("radio", { name: "Low" }).click();
  await getButton(page, "Send report").click();
  await captureWithText(page, "Your draft is saved on this device", "report-form-offline");

  await device.goOnline();
  await getButton(page, "Send report").click();
  await getButton(page, "Delete report").click();
  await captureWithText(page, "Delete this report?", "report-delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Close").click();
  await captureWithText(page, "Report a bug", "reports-long");
});
