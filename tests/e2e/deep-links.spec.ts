import { getAppUrl } from "@/tests/e2e/support/environment";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { fetchLesson } from "@/tests/e2e/support/lessons";

test("a link opens a task from a cold start without a connection", async ({ account, device }) => {
  const { page } = device;
  const lesson = await fetchLesson(account, "what-testers-do");
  const task = lesson.steps.find((step) => step.kind === "task");
  const appUrl = `${getAppUrl()}/?link=glowbug://lessons/${lesson.id}/steps/${task?.id}`;
  const checkButton = page.getByRole("button", { name: "Check" });
  await expect(page.getByText("Ready for a shift?")).toBeVisible();
  await page.goto(appUrl);
  await expect(checkButton).toBeVisible();

  await device.goOffline();
  await page.goto(appUrl);

  await expect(checkButton).toBeVisible();
});
