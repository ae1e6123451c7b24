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

test("a bug is found, reported, reopened and verified", async ({ device: { page } }) => {
  await openLimitsScenario(page);
  await getButton(page, "Start testing").click();
  await openLanternPage(page);
  await addToBasket(page, 11);

  await getButton(page, "Report a bug").click();
  await fillFields(page, QUANTITY_REPORT);
  await page.getByRole("radio", { name: "Low" }).click();
  await getButton(page, "Send report").click();
  await expect(page.getByText("Bug confirmed")).toBeVisible();

  // The first fix refuses 10 as well.
  await getButton(page, "Retest the fix").click();
  await getButton(page, "Repeat the steps").click();
  await getShop(page)
    .getByRole("link", { name: /Paper moon lantern/ })
    .click();
  await addToBasket(page, 10);
  await decideRetest(page, "Reopen", "Good catch");

  await getButton(page, "Repeat the steps").click();
  await getShop(page)
    .getByRole("link", { name: /Paper moon lantern/ })
    .click();
  await addToBasket(page, 10);
  await decideRetest(page, "Verify fix", "Fix verified");
});

test("a draft survives a failed send and a restart", async ({ device }) => {
  const { page } = device;
  await openLimitsScenario(page);
  await getButton(page, "Start testing").click();
  await getButton(page, "Report a bug").click();
  await fillFields(page, QUANTITY_REPORT);
  await page.getByRole("radio", { name: "Low" }).click();

  await device.goOffline();
  await getButton(page, "Send report").click();
  await expect(page.getByRole("alert").filter({ hasText: "Your draft is saved" })).toContainText(
    "Needs connection",
  );
  await device.goOnline();
  await device.restartApp();
  await openLimitsScenario(page);
  await getButton(page, "Start testing").click();
  await getButton(page, "Report a bug").click();

  await expect(page.getByRole("textbox", { name: "Steps" })).toHaveValue(QUANTITY_REPORT.Steps);
});
