import { createAccount } from "@/tests/e2e/support/accounts";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { getButton, openNextStep } from "@/tests/e2e/support/lessons";
import {
  expectLessonPlayer,
  getPaidLessonRow,
  openPaidCourse,
  openPaidLesson,
  openProfile,
  PAID_LESSON_TITLE,
  startPlusTrial,
} from "@/tests/e2e/support/paywall";
import { createStoreAccount } from "@/tests/e2e/support/store-account";

const RECEIPTS_URL = "**/v1/receipts";

test("acceptance 2: lesson 3 of a paid course shows the paywall to a free user", async ({
  device: { page },
}) => {
  await openPaidLesson(page);

  await expect(page.getByText(`Plus unlocks “${PAID_LESSON_TITLE}”.`)).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Plus, \$59\.99 a year/ })).toBeChecked();
});

test("acceptance 11: buying yearly Plus unlocks every course without a restart", async ({
  account,
  openDevice,
}) => {
  const { prepareContext } = createStoreAccount();
  const { page } = await openDevice({ account, prepareContext });
  await openPaidLesson(page);

  await getButton(page, "Start 7-day free trial").click();

  await expectLessonPlayer(page);
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await expect(getButton(page, /^REST,/)).toBeVisible();
  await expect(getButton(page, /locked/i)).toHaveCount(0);
});

test("acceptance 11: Restore unlocks a second device", async ({ account, openDevice }) => {
  const { prepareContext } = createStoreAccount();
  const firstDevice = await openDevice({ account, prepareContext });
  // Otherwise sync would unlock the second device before Restore does.
  await firstDevice.page.route(RECEIPTS_URL, (route) => route.abort());
  await openPaidLesson(firstDevice.page);
  await getButton(firstDevice.page, "Start 7-day free trial").click();
  await expect(firstDevice.page.getByText("Your purchase is safe")).toBeVisible();
  const { page } = await openDevice({ account, prepareContext });
  await openPaidLesson(page);

  await getButton(page, "Restore").click();

  await expectLessonPlayer(page);
});

test("a purchase unlocks a device on another store account", async ({
  account,
  device,
  openDevice,
}) => {
  const { page } = await openDevice({
    account,
    prepareContext: createStoreAccount().prepareContext,
  });
  await openPaidCourse(device.page);
  await expect(getPaidLessonRow(device.page)).toHaveAccessibleName(/Locked/);

  await openProfile(page);
  await startPlusTrial(page);

  await expect(getPaidLessonRow(device.page)).not.toHaveAccessibleName(/Locked/);
});

test("an undelivered receipt is delivered after a restart", async ({ account, openDevice }) => {
  const { prepareContext } = createStoreAccount();
  const { page, restartApp } = await openDevice({ account, prepareContext });
  await page.route(RECEIPTS_URL, (route) => route.abort());
  await openPaidLesson(page);
  await getButton(page, "Start 7-day free trial").click();
  await expect(page.getByText("Your purchase is safe")).toBeVisible();

  await page.goto("about:blank");
  await page.unroute(RECEIPTS_URL);
  await restartApp();

  await openProfile(page);
  await expect(page.getByText("Plus plan")).toBeVisible();
});

test("an approved pending purchase opens the lesson", async ({ account, openDevice }) => {
  const store = createStoreAccount();
  await store.setScript({ outcome: "pending" });
  const { page } = await openDevice({ account, prepareContext: store.prepareContext });
  await openPaidLesson(page);
  await getButton(page, "Start 7-day free trial").click();
  await expect(page.getByText("Waiting for approval")).toBeVisible();

  await store.applyEvent("approve");

  await expectLessonPlayer(page);
});

test("another account cannot restore the subscription", async ({ account, openDevice }) => {
  const { prepareContext } = createStoreAccount();
  const ownerDevice = await openDevice({ account, prepareContext });
  await openProfile(ownerDevice.page);
  await startPlusTrial(ownerDevice.page);
  const { page } = await openDevice({ account: await createAccount(), prepareContext });
  await openPaidLesson(page);

  await getButton(page, "Restore").click();

  await expect(page.getByText("Linked to another account")).toBeVisible();
});

test("Profile follows a subscription from trial to refund", async ({ account, openDevice }) => {
  const store = createStoreAccount();
  const { page } = await openDevice({ account, prepareContext: store.prepareContext });
  await openProfile(page);
  await startPlusTrial(page);
  await expect(page.getByText(/^Free trial until/)).toBeVisible();

  await store.applyEvent("renew");
  await expect(page.getByText(/^Renews on/)).toBeVisible();

  await store.applyEvent("upgrade");
  await expect(page.getByText("Pro plan")).toBeVisible();

  await store.applyEvent("refund");
  await expect(page.getByText("Free plan")).toBeVisible();
});

test("a lapse relocks the lesson and keeps its progress", async ({ account, openDevice }) => {
  const store = createStoreAccount();
  const { page } = await openDevice({ account, prepareContext: store.prepareContext });
  await openPaidLesson(page);
  await getButton(page, "Start 7-day free trial").click();
  await openNextStep(page);
  await expect(page.getByRole("progressbar", { name: /^Step 2 of/ })).toBeVisible();
  await getButton(page, "Close").click();

  await store.applyEvent("lapse");

  await expect(getPaidLessonRow(page)).toHaveAccessibleName(/Locked/);
  await getPaidLessonRow(page).click();
  await getButton(page, "Subscribe to Plus").click();
  await expect(page.getByRole("progressbar", { name: /^Step 2 of/ })).toBeVisible();
});

test("an expired plan relocks the lesson offline", async ({ account, openDevice }) => {
  const { prepareContext } = createStoreAccount();
  const device = await openDevice({ account, prepareContext, time: new Date() });
  await openPaidLesson(device.page);
  await getButton(device.page, "Start 7-day free trial").click();
  await expectLessonPlayer(device.page);
  await device.goOffline();

  // Past the 7-day trial and the 3-day offline grace period.
  await device.clock.fastForward(11 * 24 * 60 * 60 * 1000);

  await expect(device.page.getByText("This lesson is part of Plus")).toBeVisible();
});

test("the paywall links to the Privacy page", async ({ device: { page } }) => {
  await openPaidLesson(page);

  await page.getByRole("link", { name: "Privacy" }).click();

  await expect(page.getByRole("heading", { name: "Privacy" })).toBeVisible();
});
