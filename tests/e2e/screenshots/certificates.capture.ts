import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { getApiUrl } from "@/tests/e2e/support/environment";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { getButton } from "@/tests/e2e/support/lessons";
import { runOperatorCommand } from "@/tests/e2e/support/operator-cli";
import { fetchFreeCourseLessons, seedFinishedLesson } from "@/tests/e2e/support/seed-progress";

test("under the pass mark", async ({ account, openDevice }) => {
  for (const [index, lesson] of (await fetchFreeCourseLessons(account)).entries()) {
    await seedFinishedLesson(account, lesson, 1 + (index % 3));
  }
  const { page } = await openDevice({ account });
  await getButton(page, /^Manual testing/).click();
  await expect(page.getByText("Lessons to retake")).toBeVisible();
  await captureScreen(page, "retakes");
});

test("from issue to revocation", async ({ account, openDevice }) => {
  for (const lesson of await fetchFreeCourseLessons(account))
    await seedFinishedLesson(account, lesson, 1);
  const { page } = await openDevice({ account });
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText("Your certificate is ready")).toBeVisible();
  await captureScreen(page, "ready");
  await getButton(page, /^Certificate/).click();
  await captureScreen(page, "name-form");
  await getButton(page, "Issue my certificate").click();
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  await captureScreen(page, "issued");

  const publicPage = await page.context().newPage();
  await publicPage.goto(`${getApiUrl()}/certificates/${code}`);
  await captureScreen(publicPage, "public-page");
  await publicPage.goto(`${getApiUrl()}/certificates/ABCDE-23456`);
  await captureScreen(publicPage, "public-page-unknown-code");
  const { data } = await account.api.GET("/v1/certificates/{code}/document", {
    params: { path: { code } },
  });
  await publicPage.setViewportSize({ width: 816, height: 1056 });
  await publicPage.setContent(data?.html ?? "");
  await captureScreen(publicPage, "document");
  await publicPage.close();

  await runOperatorCommand("certificates", "revoke", code);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "revoked");
});
