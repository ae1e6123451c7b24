import { expect, test } from "@/tests/e2e/support/fixtures";
import { getButton, openLesson, solveLesson } from "@/tests/e2e/support/lessons";
import { fetchFreeCourseLessons, seedFinishedLesson } from "@/tests/e2e/support/seed-progress";

test("acceptance 10: passing the free course earns a certificate whose public page shows valid", async ({
  account,
  openDevice,
}) => {
  const lessons = await fetchFreeCourseLessons(account);
  const lastLesson = lessons.pop()!;
  for (const lesson of lessons) await seedFinishedLesson(account, lesson, 1);
  const { page } = await openDevice({ account });
  await openLesson(page, lastLesson);
  await solveLesson(page, lastLesson);

  await getButton(page, "Get your certificate").click();
  await page.getByRole("textbox", { name: "Name on the certificate" }).fill("Siân Ŵyn 山田");
  await getButton(page, "Issue my certificate").click();
  await getButton(page, "Open the public page").click();

  await expect(page).toHaveURL(/\/certificates\/\w{5}-\w{5}$/);
  await expect(page.getByText("Valid.")).toBeVisible();
  await expect(page.getByText("Siân Ŵyn 山田")).toBeVisible();
});
