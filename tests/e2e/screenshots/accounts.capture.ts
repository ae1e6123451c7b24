import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";

test("welcome", async ({ openDevice }) => {
  const { page } = await openDevice();
  for (const number of [1, 2, 3]) {
    const indicator = page.getByRole("tab", { name: `Page ${number} of 3` });
    await indicator.click();
    await expect(indicator).toHaveAttribute("aria-selected", "true");
    await captureScreen(page, `welcome-${number}`);
  }
});

test("create account", async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.getByRole("button", { name: "Create account" }).click();
  await captureScreen(page, "create-account");
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByText("Enter your name.")).toBeVisible();
  await captureScreen(page, "create-account-invalid");
});

test("sign in", async ({ account, openDevice }) => {
  const { page } = await openDevice();
  await page.getByRole("button", { name: "Sign in" }).click();
  await captureScreen(page, "sign-in");
  await page.getByRole("textbox", { name: "Email" }).fill(account.email);
  await page.getByRole("textbox", { name: "Password" }).fill("wrong-password");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-failed");
});

test("expired session", async ({ account, openDevice }) => {
  const reply = { status: 401, json: { code: "unauthorized", message: "The token has expired." } };
  const { page } = await openDevice({
    account,
    prepareContext: (context) => context.route("**/v1/sync/pull*", (route) => route.fulfill(reply)),
  });
  await expect(page.getByText("Welcome back")).toBeVisible();
  await captureScreen(page, "sign-in-session-expired");
});
