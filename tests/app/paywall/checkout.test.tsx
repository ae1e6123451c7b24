import { act, screen } from "@testing-library/react-native";

import { buildStubEntitlement, createStubBilling } from "@/dev/billing/stub-billing";
import type { Entitlement } from "@/lib/billing/billing";
import {
  createFreeServices,
  findLessonPlayer,
  openLockedLesson,
  openProfile,
} from "@/tests/support/paywall";
import { pressButton } from "@/tests/support/render-app";
import { advanceTime } from "@/tests/support/render-data-hook";
import type { TestServices } from "@/tests/support/test-services";

jest.useFakeTimers();

const START_TRIAL = "Start 7-day free trial";

function assignToOtherAccount({ server }: TestServices, entitlement: Entitlement) {
  server.state.receiptOwners.set(entitlement.receipt, server.getLoginUser("pro"));
}

/** Makes the server unreachable while the device stays online. Returns the undo function. */
function disconnectServer(services: TestServices) {
  const { fetch } = services;
  services.fetch = () => Promise.reject(new TypeError("Network request failed"));
  return () => (services.fetch = fetch);
}

describe("purchase", () => {
  test("success opens the locked lesson", async () => {
    await openLockedLesson();

    await pressButton(START_TRIAL);

    expect(await findLessonPlayer()).toBeOnTheScreen();
  });

  test("success returns to Profile when no lesson was locked", async () => {
    await openProfile();
    await pressButton("See plans");

    await pressButton(START_TRIAL);

    expect(await screen.findByText("Plus plan")).toBeOnTheScreen();
  });

  test.each([
    { purchaseResult: { status: "cancelled" }, expected: "You haven’t been charged." },
    { purchaseResult: { status: "pending" }, expected: "Waiting for approval" },
    { purchaseResult: { status: "failed", message: "Card declined." }, expected: "Card declined." },
  ] as const)("$purchaseResult.status shows $expected", async ({ purchaseResult, expected }) => {
    await openLockedLesson(createFreeServices(createStubBilling({ purchaseResult })));

    await pressButton(START_TRIAL);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("approval of a pending purchase opens the lesson", async () => {
    const billing = createStubBilling({ purchaseResult: { status: "pending" } });
    await openLockedLesson(createFreeServices(billing));
    await pressButton(START_TRIAL);

    billing.changeEntitlement(buildStubEntitlement());

    expect(await findLessonPlayer()).toBeOnTheScreen();
  });

  test("an undelivered receipt opens the lesson once the server is back", async () => {
    const services = createFreeServices();
    await openLockedLesson(services);
    const reconnectServer = disconnectServer(services);
    await pressButton(START_TRIAL);
    expect(await screen.findByText("Your purchase is safe")).toBeOnTheScreen();

    reconnectServer();
    await advanceTime(5_000);

    expect(await findLessonPlayer()).toBeOnTheScreen();
  });

  test("an undelivered purchase is not bought twice", async () => {
    const services = createFreeServices();
    const purchase = jest.spyOn(services.billing, "purchase");
    await openLockedLesson(services);
    disconnectServer(services);
    await pressButton(START_TRIAL);
    await screen.findByText("Your purchase is safe");

    await pressButton(START_TRIAL);

    await screen.findByText("Your purchase is safe");
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test("nothing is bought on top of another account's subscription", async () => {
    const currentEntitlement = buildStubEntitlement({ productId: "plus-monthly" });
    const services = createFreeServices(createStubBilling({ currentEntitlement }));
    const purchase = jest.spyOn(services.billing, "purchase");
    assignToOtherAccount(services, currentEntitlement);
    await openLockedLesson(services);

    await pressButton(START_TRIAL);

    expect(await screen.findByText("Linked to another account")).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });

  test("going offline disables purchase and Restore", async () => {
    const services = createFreeServices();
    await openLockedLesson(services);
    await screen.findByText(START_TRIAL);

    act(() => services.setOnline(false));

    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: START_TRIAL })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  });
});

describe("Restore", () => {
  function createRestorableServices(restorableEntitlement?: Entitlement) {
    return createFreeServices(createStubBilling({ restorableEntitlement }));
  }

  test("an active subscription opens the lesson", async () => {
    await openLockedLesson(createRestorableServices(buildStubEntitlement()));

    await pressButton("Restore");

    expect(await findLessonPlayer()).toBeOnTheScreen();
  });

  test("a subscriber is told that the subscription is active", async () => {
    const billing = createStubBilling({ currentEntitlement: buildStubEntitlement() });
    await openProfile(createFreeServices(billing));
    await pressButton("See plans");

    await pressButton("Restore");

    expect(await screen.findByText("Your subscription is active")).toBeOnTheScreen();
  });

  test.each([
    ["no subscription", undefined],
    ["an ended subscription", buildStubEntitlement({ expiresAt: "2020-01-01T00:00:00Z" })],
  ])("%s leaves nothing to restore", async (_, entitlement) => {
    await openLockedLesson(createRestorableServices(entitlement));

    await pressButton("Restore");

    expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
  });

  test("another account's subscription is refused", async () => {
    const entitlement = buildStubEntitlement();
    const services = createRestorableServices(entitlement);
    assignToOtherAccount(services, entitlement);
    await openLockedLesson(services);

    await pressButton("Restore");

    expect(await screen.findByText("Linked to another account")).toBeOnTheScreen();
  });

  test("a receipt that the server rejects unlocks nothing", async () => {
    await openLockedLesson(
      createRestorableServices({ ...buildStubEntitlement(), receipt: "forged" }),
    );

    await pressButton("Restore");

    expect(await screen.findByText("We couldn’t confirm this purchase")).toBeOnTheScreen();
  });

  test("a store that never answers gets a message after 15 seconds", async () => {
    const restore = () => new Promise<never>(() => {});
    await openLockedLesson(createFreeServices({ ...createStubBilling(), restore }));
    await pressButton("Restore");

    await advanceTime(15_000);

    expect(await screen.findByText("The store isn’t answering")).toBeOnTheScreen();
  });
});
