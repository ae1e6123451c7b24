import { act, screen } from "@testing-library/react-native";

import { putRecord } from "@/dev/canned-server/state";
import { pressButton, renderApp } from "@/tests/support/render-app";
import {
  buildFinishedProgress,
  buildStartedProgress,
  createServicesWithProgress,
} from "@/tests/support/seed-progress";
import { createTestServices } from "@/tests/support/test-services";

test("a new learner is pointed at the first lesson", async () => {
  renderApp();

  expect(await screen.findByText("Start here")).toBeOnTheScreen();
  expect(screen.getByText("The coupon that failed")).toBeOnTheScreen();
});

test("a started lesson shows the step to resume at", async () => {
  renderApp(createServicesWithProgress({ "rest-1": buildStartedProgress("rest-1.screenshot") }));

  expect(await screen.findByText("Continue · Step 2 of 8")).toBeOnTheScreen();
});

test("a free learner who finished every open lesson is offered the next locked one", async () => {
  const lessonIds = ["basics-1", "basics-2", "basics-3", "rest-1", "rest-2"];
  renderApp(
    createServicesWithProgress(
      Object.fromEntries(lessonIds.map((id) => [id, buildFinishedProgress(80)])),
    ),
  );

  expect(await screen.findByRole("button", { name: "Unlock" })).toBeOnTheScreen();
});

test("a paid course shows its lock and its two free lessons to a free learner", async () => {
  renderApp();

  expect(
    await screen.findByRole("button", {
      name: /^REST, 3 lessons · first 2 free, Other lessons locked/,
    }),
  ).toBeOnTheScreen();
});

test("a subscriber sees no lock on a paid course", async () => {
  renderApp(createTestServices({ signedInAs: "plus" }));

  expect(
    await screen.findByRole("button", { name: "REST, 3 lessons, Available offline" }),
  ).toBeOnTheScreen();
});

test("the streak counts consecutive days up to today", async () => {
  const clock = { getTime: () => Date.parse("2026-03-03T12:00:00Z"), getTimeZone: () => "UTC" };
  const services = createTestServices({ signedInAs: "free", clock });
  for (const date of ["2026-03-02", "2026-03-03"]) {
    putRecord(services.server.getLoginUser("free"), "activityDay", date, { date });
  }

  renderApp(services);

  expect(await screen.findByLabelText("Streak: 2 days")).toBeOnTheScreen();
});

test("going offline keeps the courses and says that lessons still work", async () => {
  const services = renderApp();
  await screen.findByText("Courses");

  act(() => services.setOnline(false));

  expect(screen.getByText(/Downloaded lessons work/)).toBeOnTheScreen();
  expect(screen.getByText("Testing basics")).toBeOnTheScreen();
});

test("a corrupt record is reported to the learner", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const accountId = services.server.getLoginUser("free").account.id;
  services.storage.values.set(`account/${accountId}/record/note/note-1`, '{"ty');

  renderApp(services);

  expect(await screen.findByText("Some data on this device was damaged")).toBeOnTheScreen();
});

test("a first start offline needs a connection", async () => {
  const services = createTestServices({ signedInAs: "free" });
  services.setOnline(false);

  renderApp(services);

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
});

test("a failed first download can be retried", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const serverFetch = jest
    .spyOn(services.server, "fetch")
    .mockResolvedValue(new Response("Bad Gateway", { status: 502 }));
  renderApp(services);
  await screen.findByText("Courses didn't load");

  serverFetch.mockRestore();
  await pressButton("Try again");

  expect(await screen.findByText("Testing basics")).toBeOnTheScreen();
});

test("the streak opens the activity calendar", async () => {
  renderApp();

  await pressButton(/^Streak/);

  expect(await screen.findByRole("img", { name: /^0 active days/ })).toBeOnTheScreen();
});
