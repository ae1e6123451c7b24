import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@/tests/support/render-app";
import {
  buildFinishedProgress,
  buildStartedProgress,
  createServicesWithProgress,
} from "@/tests/support/seed-progress";

async function openFinishedCourse(scorePct: number) {
  const progress = buildFinishedProgress(scorePct);
  renderApp(
    createServicesWithProgress({
      "basics-1": progress,
      "basics-2": progress,
      "basics-3": progress,
    }),
  );
  await pressButton(/^Testing basics, 3 of 3/);
}

test("only lesson 3 of a paid course is locked for a free learner", async () => {
  renderApp();

  await pressButton(/^REST/);

  expect(await screen.findByRole("button", { name: /Locked$/ })).toHaveAccessibleName(
    /^The double charge/,
  );
});

test("the header shows the finished lessons and their mean score", async () => {
  renderApp(
    createServicesWithProgress({
      "basics-1": buildFinishedProgress(100),
      "basics-2": buildFinishedProgress(50),
    }),
  );

  await pressButton(/^Testing basics/);

  expect(await screen.findByText("2 of 3 lessons · score 75%")).toBeOnTheScreen();
});

test("a started lesson is marked as in progress", async () => {
  renderApp(createServicesWithProgress({ "basics-2": buildStartedProgress("basics-2.intro") }));

  await pressButton(/^Testing basics/);

  expect(await screen.findByRole("button", { name: /In progress$/ })).toHaveAccessibleName(
    /^The report nobody could follow/,
  );
});

test("a finished module lists its lessons only when expanded", async () => {
  await openFinishedCourse(80);
  expect(screen.queryByText("The coupon that failed")).not.toBeOnTheScreen();

  await pressButton(/^1 · First steps/);

  expect(screen.getByText("The coupon that failed")).toBeOnTheScreen();
});
