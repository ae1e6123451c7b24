import { screen, userEvent } from "@testing-library/react-native";

import { createStubBilling } from "@/dev/billing/stub-billing";
import type { Billing } from "@/lib/billing/billing";
import { pressButton, renderApp } from "@/tests/support/render-app";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

export function createFreeServices(billing: Billing = createStubBilling()): TestServices {
  return createTestServices({ signedInAs: "free", billing });
}

/** Starts the app and taps the first paid lesson of the canned catalog. */
export async function openLockedLesson(services = createFreeServices()): Promise<void> {
  renderApp(services);
  await pressButton(/^REST,/);
  await pressButton(/^The double charge,/);
}

export async function openProfile(services = createFreeServices()): Promise<void> {
  renderApp(services);
  await userEvent.press(await screen.findByLabelText("Profile"));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export function findLessonPlayer() {
  return screen.findByRole("progressbar", { name: /^Step 1 of/ });
}
