import type { Page } from "@playwright/test";

import { createAccount, grantPlan } from "@/tests/e2e/support/accounts";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { getApiUrl } from "@/tests/e2e/support/environment";
import { test } from "@/tests/e2e/support/fixtures";
import { getButton } from "@/tests/e2e/support/lessons";
import {
  openPaidCourse,
  getPaidLessonRow,
  openPaidLesson,
  openProfile,
  startPlusTrial,
} from "@/tests/e2e/support/paywall";
import { createStoreAccount } from "@/tests/e2e/support/store-account";

async function captureWithText(page: Page, text: string | RegExp, stateName: string) {
  const locator = page.getByText(text).last();
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(page, stateName);
}

test("offer and checkout outcomes", async ({ account, openDevice }) => {
  const store = createStoreAccount();
  const { page, goOffline } = await openDevice({ account, prepareContext: store.prepareContext });
  await openPaidLesson(page);
  await captureWithText(page, "Start 7-day free trial", "offer");

  await getButton(page, "Restore").click();
  await captureWithText(page, "Nothing to restore", "nothing-to-restore");

  const titlesByOutcome = {
    cancelled: "Purchase cancelled",
    pending: "Waiting for approval",
    failed: "Your card was declined.",
  };
  for (const [outcome, title] of Object.entries(titlesByOutcome)) {
    await store.setScript({ outcome });
    await getButton(page, "Start 7-day free trial").click();
    await captureWithText(page, title, outcome);
  }

  await store.setScript({ outcome: "success" });
  await page.route("**/v1/receipts", (route) => route.abort());
  await getButton(page, "Start 7-day free trial").click();
  await captureWithText(page, "Your purchase is safe", "undelivered");

  await goOffline();
  await captureWithText(page, "Needs connection", "offline-with-prices");
});

test("unavailable products", async ({ account, openDevice }) => {
  const store = createStoreAccount();
  const { page, goOffline } = await openDevice({ account, prepareContext: store.prepareContext });
  await openPaidCourse(page);

  await store.setScript({ delaySeconds: 16 });
  await getPaidLessonRow(page).click();
  await captureWithText(page, "Plus unlocks", "loading");
  await getButton(page, "Restore").click();
  await page.getByText("Prices didn’t load").waitFor();
  await captureWithText(page, "The store isn’t answering", "store-timeout");

  await store.setScript({ hasProducts: false });
  await getButton(page, "Close").click();
  await getPaidLessonRow(page).click();
  await captureWithText(page, "Subscriptions aren’t on sale", "no-products");

  await getButton(page, "Close").click();
  await goOffline();
  await getPaidLessonRow(page).click();
  await captureWithText(page, "Needs connection", "offline");
});

test("subscriber", async ({ account, openDevice }) => {
  const store = createStoreAccount();
  const { page } = await openDevice({ account, prepareContext: store.prepareContext });
  await openProfile(page);
  await captureWithText(page, "Free plan", "plan-card-free");
  await startPlusTrial(page);
  await captureWithText(page, /^Free trial until/, "plan-card-trial");

  await store.setScript({ storefront: "DE" });
  await getButton(page, "See plans").click();
  await captureWithText(page, "Upgrade to Pro", "upgrade");
  await page.getByRole("radio", { name: /^Plus/ }).click();
  await getButton(page, "Restore").click();
  await captureWithText(page, "Your subscription is active", "restored");

  const otherAccount = await createAccount();
  const other = await openDevice({ account: otherAccount, prepareContext: store.prepareContext });
  await openPaidLesson(other.page);
  await other.page.getByRole("radio", { name: "Monthly" }).click();
  await captureWithText(other.page, "Subscribe to Plus", "monthly");
  await getButton(other.page, "Restore").click();
  await captureWithText(other.page, "Linked to another account", "other-account");
});

test("grant", async ({ account, openDevice }) => {
  await grantPlan(account.email, "plus");
  const { page } = await openDevice({ account });
  await openProfile(page);
  await getButton(page, "See plans").click();
  await page.getByRole("radio", { name: /^Plus/ }).click();
  await captureWithText(page, "Included in your plan", "grant");
});

test("legal pages", async ({ page }) => {
  for (const name of ["terms", "privacy"]) {
    await page.goto(`${getApiUrl()}/${name}`);
    await captureScreen(page, name);
  }
});
