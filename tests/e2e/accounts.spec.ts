import { buildAccountDetails, createApiClient } from "@/tests/e2e/support/accounts";
import { expect, test } from "@/tests/e2e/support/fixtures";

test("acceptance 1: a new account sees the first course unlocked and two open lessons in each other", async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  const { displayName, email, password } = buildAccountDetails();

  await page.getByRole("button", { name: "Create account" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(displayName);
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Create account" }).click();

  const courseRows = page.getByRole("button", { name: /, \d+ lessons/ });
  await expect(courseRows.first()).toHaveAccessibleName(
    /^Manual testing from zero, \d+ lessons · Free, Available offline$/,
  );
  const paidCourseRows = (await courseRows.all()).slice(1);
  expect(paidCourseRows).not.toHaveLength(0);
  for (const row of paidCourseRows) {
    await expect(row).toHaveAccessibleName(/first 2 free, Other lessons locked/);
  }
});

test("an email typed with a capital letter and a trailing space opens the same account", async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice();

  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(`S${account.email.slice(1)} `);
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await page.keyboard.press("Enter");

  await expect(page.getByText(account.displayName)).toBeVisible();
});

test("Home opens offline after a restart", async ({ device }) => {
  await expect(device.page.getByText("Available offline").first()).toBeVisible();

  await device.goOffline();
  await device.restartApp();

  await expect(device.page.getByText("Manual testing from zero")).toBeVisible();
});

test("signing out revokes the device's token", async ({ device: { page } }) => {
  const request = await page.waitForRequest((request) => "authorization" in request.headers());
  const api = createApiClient(request.headers().authorization?.replace("Bearer ", ""));

  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: /^Settings and account/ }).click();
  await page.getByRole("button", { name: /^Sign out/ }).click();

  await expect.poll(async () => (await api.GET("/v1/sync/pull")).response.status).toBe(401);
});
