import { grantPlan } from "@/tests/e2e/support/accounts";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { fetchLesson } from "@/tests/e2e/support/lessons";
import {
  fetchFreeCourseLessons,
  seedActivity,
  seedFinishedLesson,
  seedStartedLesson,
} from "@/tests/e2e/support/seed-progress";

const CATALOG_URL = "**/v1/content/catalog";

test("new learner", async ({ device }) => {
  const { page } = device;
  await expect(page.getByText("Available offline").first()).toBeVisible();
  await captureScreen(page, "home-new");
  await device.goOffline();
  await captureScreen(page, "home-offline");
  await page.getByRole("button", { name: /^REST/ }).click();
  await captureScreen(page, "course-locked");
});

test("returning learner", async ({ account, openDevice }) => {
  const lessons = await fetchFreeCourseLessons(account);
  for (const [index, lesson] of lessons.slice(0, 8).entries()) {
    if (index < 7) await seedFinishedLesson(account, lesson, index % 2);
    else await seedStartedLesson(account, lesson, 3);
  }
  await seedActivity(account, [0, 1, 2, 3, 4, 5]);
  const { page } = await openDevice({ account });
  await expect(page.getByText("6 days")).toBeVisible();
  await captureScreen(page, "home-returning");
  await page.getByRole("button", { name: /^Manual testing/ }).click();
  await captureScreen(page, "course-in-progress");
});

test("every lesson finished", async ({ account, openDevice }) => {
  await grantPlan(account.email, "plus");
  const { data: catalog } = await account.api.GET("/v1/content/catalog");
  for (const { kind, id } of catalog?.documents ?? []) {
    if (kind === "lesson") await seedFinishedLesson(account, await fetchLesson(account, id), 1);
  }
  const { page } = await openDevice({ account });
  await expect(page.getByText("You've finished every lesson")).toBeVisible();
  await captureScreen(page, "home-finished");
  await page.getByRole("button", { name: /^REST/ }).click();
  await captureScreen(page, "course-passed");
});

test("loading", async ({ account, openDevice }) => {
  const { page } = await openDevice({
    account,
    prepareContext: (context) => context.route(CATALOG_URL, () => undefined),
  });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "home-loading");
});

test("unreachable server", async ({ account, openDevice }) => {
  const { page } = await openDevice({
    account,
    prepareContext: (context) => context.route(CATALOG_URL, (route) => route.abort()),
  });
  await expect(page.getByText("Needs connection")).toBeVisible();
  await captureScreen(page, "home-needs-connection");
});

test("empty catalog", async ({ account, openDevice }) => {
  const json = { version: "empty", courses: [], documents: [] };
  const { page } = await openDevice({
    account,
    prepareContext: (context) => context.route(CATALOG_URL, (route) => route.fulfill({ json })),
  });
  await expect(page.getByText("No courses yet")).toBeVisible();
  await captureScreen(page, "home-empty");
});
