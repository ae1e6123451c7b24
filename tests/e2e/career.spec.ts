import { grantPlan } from "@/tests/e2e/support/accounts";
import { openCareerFeature, RESUME, skipQuestions } from "@/tests/e2e/support/career";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { getButton } from "@/tests/e2e/support/lessons";

test.beforeEach(({ account }) => grantPlan(account.email, "pro"));

test("a finished interview is listed among past rounds", async ({ device: { page } }) => {
  await openCareerFeature(page, "Interview simulator");
  await getButton(page, "Start an interview").click();
  await page.getByRole("textbox", { name: "Your answer" }).fill("Logs, steps, risk");
  await getButton(page, "Get feedback").click();
  await skipQuestions(page, 4);

  await getButton(page, "See results").click();
  await getButton(page, "Done").click();

  await expect(page.getByRole("button", { name: /^Mixed interview.*0%/ })).toBeVisible();
});

test("a missing resume skill links to its lesson", async ({ device: { page } }) => {
  await openCareerFeature(page, "Resume review");
  await getButton(page, "Review my resume").click();
  await page.getByRole("textbox", { name: "Resume" }).fill(RESUME);
  await getButton(page, "Get my review").click();
  await expect(page.getByText("Responsible for the tills.", { exact: true })).toBeVisible();

  await page.getByRole("link", { name: "Lesson: Tables and SELECT" }).click();

  await expect(getButton(page, "Close")).toBeVisible();
});
