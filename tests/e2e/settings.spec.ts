import { readFile } from "node:fs/promises";

import { expect, test } from "@/tests/e2e/support/fixtures";
import { receiveCode } from "@/tests/e2e/support/mail";
import { openSettings, requestResetCode } from "@/tests/e2e/support/settings";

test("a reset by mailed code signs in and signs out the other device", async ({
  account,
  device,
  openDevice,
}) => {
  const { page } = await openDevice();
  await requestResetCode(page, account.email);

  await page.getByRole("textbox", { name: "Code" }).fill(await receiveCode(account.email));
  await page.getByRole("textbox", { name: "New password" }).fill("a new password");
  await page.getByRole("button", { name: "Save and sign in" }).click();

  await expect(page.getByText(account.displayName)).toBeVisible();
  await expect(device.page.getByText(/^You've been signed out/)).toBeVisible();
});

test("one tap creates an account", async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.getByRole("button", { name: "Create account" }).click();

  await page.getByRole("button", { name: "Continue with Google" }).click();

  await expect(page.getByText("Noor Haddad")).toBeVisible();
});

test("the export holds the account", async ({ account, device: { page } }) => {
  await openSettings(page);
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: /^Export my data/ }).click();

  const { tables } = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(tables.users).toMatchObject([{ email: account.email }]);
});

test("a deletion erases the account on another device", async ({
  account,
  device: { page },
  openDevice,
}) => {
  const tablet = await openDevice({ account });
  await expect(tablet.page.getByText("Manual testing from zero")).toBeVisible();
  await openSettings(page);
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("textbox", { name: "Current password" }).fill(account.password);

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect
    .poll(() => tablet.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/account\/|session/);
});
