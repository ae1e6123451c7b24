import { act, screen, userEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { buildStubEntitlement, createStubBilling, STUB_PRODUCTS } from "@/dev/billing/stub-billing";
import { unavailableBilling } from "@/lib/billing/unavailable-billing";
import {
  createFreeServices,
  openLockedLesson,
  openProfile,
  selectOption,
} from "@/tests/support/paywall";
import { pressButton, renderApp } from "@/tests/support/render-app";
import { advanceTime } from "@/tests/support/render-data-hook";
import { createTestServices } from "@/tests/support/test-services";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.useFakeTimers();

describe("for a free account", () => {
  test("the paywall names the locked lesson", async () => {
    await openLockedLesson();

    expect(await screen.findByText("Plus unlocks “The double charge”.")).toBeOnTheScreen();
  });

  test("yearly Plus is selected, with the store's price and the catalog's counts", async () => {
    await openLockedLesson();

    expect(await screen.findByRole("radio", { name: /^Plus/, checked: true })).toHaveAccessibleName(
      /^Plus, \$60\.00 a year, 2 courses, with nothing locked, All 6 lessons and 36 tasks/,
    );
  });

  test("the saving is that of the selected tier", async () => {
    await openLockedLesson();

    await selectOption(/^Pro/);

    expect(screen.getByText("Yearly · save 25%")).toBeOnTheScreen();
  });

  test("the trial note gives its length, the later price and the renewal", async () => {
    await openLockedLesson();

    expect(
      await screen.findByText(
        "7 days free, then $60.00 a year. Renews automatically until you cancel.",
      ),
    ).toBeOnTheScreen();
  });

  test("switching to monthly keeps the tier", async () => {
    await openLockedLesson();
    await selectOption(/^Pro/);

    await selectOption("Monthly");

    expect(
      screen.getByText("$20.00 a month. Renews automatically until you cancel."),
    ).toBeOnTheScreen();
  });

  test("an ineligible store account sees no trial", async () => {
    const products = STUB_PRODUCTS.map((product) => ({ ...product, trialDays: null }));
    await openLockedLesson(createFreeServices(createStubBilling({ products })));

    expect(await screen.findByRole("button", { name: "Subscribe to Plus" })).toBeOnTheScreen();
    expect(screen.queryByText(/days free/)).toBeNull();
  });

  test("a storefront with one product offers that one", async () => {
    const products = STUB_PRODUCTS.filter(({ id }) => id === "pro-monthly");
    await openLockedLesson(createFreeServices(createStubBilling({ products })));

    expect(await screen.findByRole("button", { name: "Subscribe to Pro" })).toBeOnTheScreen();
  });

  test.each([
    ["Terms", "http://127.0.0.1/terms"],
    ["Privacy", "http://127.0.0.1/privacy"],
  ])("the %s link opens %s", async (name, expectedUrl) => {
    await openLockedLesson();
    await screen.findByText("Monthly");

    await userEvent.press(screen.getByRole("link", { name }));

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test("Close returns to the course", async () => {
    await openLockedLesson();

    await pressButton("Close");

    expect(await screen.findByRole("button", { name: /^The double charge,/ })).toBeOnTheScreen();
  });
});

describe("for a paid account", () => {
  async function openPaywallAsSubscriber() {
    const billing = createStubBilling({ currentEntitlement: buildStubEntitlement() });
    await openProfile(createFreeServices(billing));
    await pressButton("See plans");
  }

  test("a Plus subscriber sees the current plan, with Pro selected", async () => {
    await openPaywallAsSubscriber();

    expect(await screen.findByRole("radio", { name: /^Pro/ })).toBeChecked();
    expect(screen.getByText("You’re on Plus")).toBeOnTheScreen();
  });

  test("the selected tier is listed first", async () => {
    await openPaywallAsSubscriber();

    const [firstOption] = await screen.findAllByRole("radio", { name: /^(Plus|Pro)/ });

    expect(firstOption).toBeChecked();
  });

  test("the current tier is managed in the store, not bought again", async () => {
    await openPaywallAsSubscriber();

    await selectOption(/^Plus/);

    expect(screen.getByRole("button", { name: "Manage subscription" })).toBeOnTheScreen();
  });

  test("a granted tier cannot be bought", async () => {
    await openProfile(createTestServices({ signedInAs: "plus" }));
    await pressButton("See plans");

    await selectOption(/^Plus/);

    expect(await screen.findByRole("button", { name: "Included in your plan" })).toBeDisabled();
  });
});

describe("without products", () => {
  const loadForever = () => new Promise<never>(() => {});

  test("the production billing says that nothing is on sale", async () => {
    await openLockedLesson(createFreeServices(unavailableBilling));

    expect(await screen.findByText("Subscriptions aren’t on sale")).toBeOnTheScreen();
  });

  test("a skeleton shows while the store loads", async () => {
    await openLockedLesson(
      createFreeServices({ ...createStubBilling(), loadProducts: loadForever }),
    );

    await advanceTime(14_000);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("loading can be retried after a timeout of 15 seconds", async () => {
    const loadProducts = jest
      .fn()
      .mockImplementationOnce(loadForever)
      .mockResolvedValue(STUB_PRODUCTS);
    await openLockedLesson(createFreeServices({ ...createStubBilling(), loadProducts }));
    await advanceTime(15_000);

    await pressButton("Try again");

    expect(await screen.findByText("$60.00")).toBeOnTheScreen();
  });

  test("offline, the prices wait for a connection", async () => {
    const services = renderApp();
    await pressButton(/^REST,/);
    act(() => services.setOnline(false));
    await pressButton(/^The double charge,/);
    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();

    act(() => services.setOnline(true));

    expect(await screen.findByText("$60.00")).toBeOnTheScreen();
  });
});
