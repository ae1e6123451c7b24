import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { updateAccount } from "@/dev/canned-server/state";
import type { Account } from "@/lib/session/credentials";
import { createFreeServices, openProfile } from "@/tests/support/paywall";
import { pressButton } from "@/tests/support/render-app";
import { advanceTime } from "@/tests/support/render-data-hook";
import { createTestServices } from "@/tests/support/test-services";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(new Date(2030, 2, 1, 12)));

async function openProfileWithPlus(fields: Partial<Account> = {}) {
  const services = createFreeServices();
  updateAccount(services.server.getLoginUser("free"), {
    plan: "plus",
    planExpiresAt: new Date(2030, 2, 8, 12).toISOString(),
    planRenews: true,
    planSource: "subscription",
    ...fields,
  });
  await openProfile(services);
  await screen.findByText("Plus plan");
  return services;
}

test.each([
  [{}, "Renews on March 8, 2030"],
  [{ planRenews: false }, "Ends on March 8, 2030"],
  [{ planSource: "trial" }, "Free trial until March 8, 2030, then renews"],
  [{ planSource: "trial", planRenews: false }, "Free trial ends on March 8, 2030"],
  [{ planSource: "grant", planRenews: false, planExpiresAt: null }, "No end date"],
] as const)("a plan with %j shows %s", async (fields, expected) => {
  await openProfileWithPlus(fields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("Manage subscription opens the platform's store", async () => {
  await openProfileWithPlus();

  await pressButton("Manage subscription");

  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? "https://apps.apple.com/account/subscriptions"
      : "https://play.google.com/store/account/subscriptions",
  );
});

test("a grant has no subscription to manage", async () => {
  await openProfileWithPlus({ planSource: "grant" });

  expect(screen.queryByText("Manage subscription")).toBeNull();
});

test("a cancelled plan ends on its date while offline", async () => {
  const services = await openProfileWithPlus({ planRenews: false });
  act(() => services.setOnline(false));

  jest.setSystemTime(new Date(2030, 2, 8, 12));
  await advanceTime(60_000);

  expect(screen.getByText("Free plan")).toBeOnTheScreen();
});

test("the highest plan offers no other plans", async () => {
  await openProfile(createTestServices({ signedInAs: "pro" }));
  await screen.findByText("Pro plan");

  expect(screen.queryByText("See plans")).toBeNull();
});
