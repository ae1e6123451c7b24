import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "@testing-library/react-native";

import { useAppearanceStore } from "@/lib/theme/appearance-store";
import { openProfile } from "@/tests/support/paywall";
import { pressButton, renderApp } from "@/tests/support/render-app";
import { createServicesWithPendingActivity } from "@/tests/support/seed-pending-change";
import { buildFinishedProgress, createServicesWithProgress } from "@/tests/support/seed-progress";

test("signing out with everything synced returns to Welcome at once", async () => {
  await openProfile();
  await pressButton(/^Settings and account/);

  await pressButton(/^Sign out/);

  expect(await screen.findByText("Learn testing by finding real bugs")).toBeOnTheScreen();
});

test("signing out with unsynced work shows a warning first", async () => {
  const services = await createServicesWithPendingActivity("2026-03-01");
  services.setOnline(false);
  await openProfile(services);
  await pressButton(/^Settings and account/);

  await pressButton(/^Sign out/);

  expect(await screen.findByText("Some work isn't synced yet")).toBeOnTheScreen();
});

test("confirming the warning signs out", async () => {
  const services = await createServicesWithPendingActivity("2026-03-01");
  services.setOnline(false);
  await openProfile(services);
  await pressButton(/^Settings and account/);
  await pressButton(/^Sign out/);

  await pressButton("Sign out anyway");

  expect(await screen.findByText("Learn testing by finding real bugs")).toBeOnTheScreen();
});

test("unsynced work is counted in the header", async () => {
  const services = await createServicesWithPendingActivity("2026-03-01");
  services.setOnline(false);

  await openProfile(services);

  expect(await screen.findByText("1 change waiting to sync")).toBeOnTheScreen();
});

test("a rejected change is reported until it is discarded", async () => {
  renderApp(await createServicesWithPendingActivity("2050-01-01"));
  await screen.findByText("1 change wasn't accepted");

  await pressButton("Discard");
  await pressButton("Discard this work");

  expect(screen.queryByText("1 change wasn't accepted")).not.toBeOnTheScreen();
});

test("the appearance can be overridden", async () => {
  await openProfile();
  await pressButton(/^Settings and account/);

  await userEvent.press(await screen.findByRole("radio", { name: "Dark" }));

  expect(useAppearanceStore.getState().appearance).toBe("dark");
});

test("an appearance that cannot be stored is reported", async () => {
  await openProfile();
  await pressButton(/^Settings and account/);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"));

  await userEvent.press(await screen.findByRole("radio", { name: "Light" }));

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test("the score is the mean of the finished lessons of all courses", async () => {
  await openProfile(
    createServicesWithProgress({
      "basics-1": buildFinishedProgress(100),
      "rest-1": buildFinishedProgress(50),
    }),
  );

  expect(await screen.findByLabelText("Score: 75%")).toBeOnTheScreen();
});
