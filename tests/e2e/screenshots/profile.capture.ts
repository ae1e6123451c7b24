import { randomUUID } from "node:crypto";

import { createAccount, grantPlan } from "@/tests/e2e/support/accounts";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { fetchLesson, openLesson, solveLesson } from "@/tests/e2e/support/lessons";
import { seedActivity } from "@/tests/e2e/support/seed-progress";

test("active learner", async ({ account, openDevice }) => {
  await seedActivity(account, [0, 1, 2, 3, 4, 5, 8, 9, 11, 12, 13, 16, 19, 20, 24, 25, 26, 31, 38]);
  const { page } = await openDevice({ account });
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText("6-day streak")).toBeVisible();
  await captureScreen(page, "profile");
});

test("work that the server rejects", async ({ account, openDevice }) => {
  const lesson = await fetchLesson(account, "what-testers-do");
  const device = await openDevice({ account, time: new Date("2050-01-01T12:00:00Z") });
  const { page } = device;
  await openLesson(page, lesson);
  await solveLesson(page, lesson);
  await device.restartApp();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByRole("button", { name: "Discard" })).toBeVisible();
  await captureScreen(page, "profile-rejected-changes");
  await page.getByRole("button", { name: /^Settings and account/ }).click();
  await page.getByRole("button", { name: /^Sign out/ }).click();
  await expect(page.getByText("Some work isn't synced yet")).toBeVisible();
  await captureScreen(page, "sign-out-warning");
});

test("long name and email on Pro", async ({ openDevice }) => {
  const account = await createAccount({
    displayName: "Maria Guadalupe Wolfeschlegelsteinhausenbergerdorff de la Concepción",
    email: `maria.guadalupe.${randomUUID()}@example.com`,
  });
  await grantPlan(account.email, "pro");
  const { page, goOffline } = await openDevice({ account });
  await expect(page.getByText("Start here")).toBeVisible();
  await captureScreen(page, "long-name-home");
  await goOffline();
  await page.getByRole("tab", { name: "Profile" }).click();
  await captureScreen(page, "long-name-offline");
  await page.getByText("Pro plan").scrollIntoViewIfNeeded();
  await captureScreen(page, "plan-card-pro");
  await page.getByRole("button", { name: /^Settings and account/ }).click();
  await page.getByRole("button", { name: "Confirm my email" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "long-name-settings-offline");
});
