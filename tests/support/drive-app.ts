import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/render-app";
import { flushBackgroundWork } from "@/tests/support/render-lesson";
import type { TestServices } from "@/tests/support/test-services";

/** Renders the whole app and lets its first sync finish. This module needs fake timers. */
export async function launchApp(services?: TestServices): Promise<TestServices> {
  const appServices = renderApp(services);
  await flushBackgroundWork();
  return appServices;
}

/** Presses the element with each accessibility label, and waits for the work that it starts. */
export async function pressLabels(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    await fireEventAsync.press(screen.getByLabelText(label));
    await flushBackgroundWork();
  }
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
  await flushBackgroundWork();
}
