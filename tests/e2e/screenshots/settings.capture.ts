import { grantPlan } from "@/tests/e2e/support/accounts";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { getApiUrl } from "@/tests/e2e/support/environment";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { receiveCode } from "@/tests/e2e/support/mail";
import { openSettings, requestResetCode } from "@/tests/e2e/support/settings";

test("settings", async ({ account, device: { page } }) => {
  const clickButton = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).click();
  await openSettings(page);
  await captureScreen(page, "settings");
  await clickButton(/^Name/);
  await captureScreen(page, "name");
  await clickButton("Save");

  await clickButton("Confirm my email");
  await page.getByRole("textbox", { name: "Code" }).fill(await receiveCode(account.email));
  await captureScreen(page, "verify-email");
  await clickButton("Confirm");

  await clickButton("Change password");
  await page.getByRole("textbox", { name: "Current password" }).fill(account.password);
  await page.getByRole("textbox", { name: "New password" }).fill("a new password");
  await captureScreen(page, "password");
  await clickButton("Save password");
  await expect(page.getByText(/^Your password is changed/)).toBeVisible();
  await captureScreen(page, "settings-password-changed");
  await page.getByRole("button", { name: "Delete account" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");
});

test("deletion", async ({ account, openDevice }) => {
  await grantPlan(account.email, "plus");
  const { page } = await openDevice({ account });
  await openSettings(page);
  await page.getByRole("button", { name: "Delete account" }).click();
  await captureScreen(page, "deletion");
  await page.getByRole("textbox", { name: "Current password" }).fill(account.password);
  await page.getByRole("button", { name: "Delete my account" }).click();
  await captureScreen(page, "deletion-confirmation");
  await page.getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByText(/^Your account was deleted/)).toBeVisible();
  await captureScreen(page, "deleted");
});

test("deletion page", async ({ account, page }) => {
  await page.goto(`${getApiUrl()}/delete-account`);
  await captureScreen(page, "web-deletion");
  await page.getByLabel("email").fill(account.email);
  await page.getByRole("button").click();
  await page.getByLabel("Code").fill("1");
  await page.getByRole("button").click();
  await captureScreen(page, "web-deletion-wrong-code");
});

test("password reset", async ({ account, openDevice }) => {
  const { page } = await openDevice();
  await requestResetCode(page, account.email);
  await page.getByRole("textbox", { name: "Code" }).fill("00000000");
  await page.getByRole("textbox", { name: "New password" }).fill("a new password");
  await page.getByRole("button", { name: "Save and sign in" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "reset-wrong-code");
  await page.getByRole("button", { name: "Back" }).click();
  await captureScreen(page, "forgot-password");
});

test("both providers", async ({ openDevice }) => {
  const json = ["apple", "google"].map((provider) => ({ provider, clientId: "client" }));
  const { page } = await openDevice({
    prepareContext: (context) =>
      context.route("**/v1/identity-providers*", (route) => route.fulfill({ json })),
  });
  await page.getByRole("button", { name: "Sign in" }).click();
  await captureScreen(page, "sign-in-providers");
  await page.getByRole("button", { name: /^New here/ }).click();
  await captureScreen(page, "create-account-providers");
});

test("crash", async ({ openDevice }) => {
  const { page } = await openDevice({
    // The sign-in screen cannot render a provider list that is not an array.
    prepareContext: (context) =>
      context.route("**/v1/identity-providers*", (route) => route.fulfill({ json: {} })),
  });
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText("You found a bug in Glowbug")).toBeVisible();
  await captureScreen(page, "crash");
});
