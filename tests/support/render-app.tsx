import { render, screen, userEvent } from "@testing-library/react-native";

import { AppRoot } from "@/app/app-root";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

/** Renders the whole app on one device, by default signed in to the free login. */
export function renderApp(services = createTestServices({ signedInAs: "free" })): TestServices {
  render(<AppRoot services={services} />);
  return services;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
