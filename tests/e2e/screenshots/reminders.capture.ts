import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { fetchLesson, openLesson, solveLesson } from "@/tests/e2e/support/lessons";

test("from the offer to the setting", async ({ account, device }) => {
  const { page } = device;
  const lesson = await fetchLesson(account, "what-testers-do");
  await openLesson(page, lesson);
  await solveLesson(page, lesson);
  await expect(page.getByText("Make it a habit")).toBeVisible();
  await captureScreen(page, "offer");

  await page.getByRole("button", { name: "Remind me" }).click();
  await expect(page.getByRole("button", { name: /^Time/ })).toBeVisible();
  await captureScreen(page, "enabled");

  await page.getByRole("switch").click();
  await expect(page.getByRole("button", { name: /^Time/ })).toBeHidden();
  await captureScreen(page, "disabled");
});
