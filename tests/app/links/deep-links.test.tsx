import { act, screen } from "@testing-library/react-native";

import { putRecord } from "@/dev/canned-server/state";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { flushBackgroundWork } from "@/tests/support/render-lesson";
import { buildFinishedProgress } from "@/tests/support/seed-progress";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

const TYPED_STEP_URL = "glowbug://lessons/basics-1/steps/basics-1.typed";

beforeEach(() => jest.useFakeTimers());

function launchWithLink(launchUrl: string) {
  return launchApp(createTestServices({ signedInAs: "free", launchUrl }));
}

async function receiveLink(services: TestServices, url: string) {
  act(() => services.receiveLink(url));
  await flushBackgroundWork();
}

test("a cold start opens the linked step", async () => {
  await launchWithLink(TYPED_STEP_URL);

  expect(screen.getByLabelText("Your answer")).toBeOnTheScreen();
});

test("a link moves the open lesson to another step", async () => {
  const services = await launchWithLink("glowbug://lessons/basics-1");

  await receiveLink(services, TYPED_STEP_URL);

  expect(screen.getByLabelText("Your answer")).toBeOnTheScreen();
});

test("a link received while signed out opens after sign-in", async () => {
  await launchApp(createTestServices({ launchUrl: TYPED_STEP_URL }));

  await pressLabels("Sign in");
  await enterText("Email", "free@glowbug.example");
  await enterText("Password", "glowbug-dev");
  await pressLabels("Sign in");

  expect(screen.getByLabelText("Your answer")).toBeOnTheScreen();
});

test("a link to a locked lesson opens the paywall", async () => {
  await launchWithLink("glowbug://lessons/rest-3");

  expect(screen.getByText("Restore")).toBeOnTheScreen();
});

test("the cards link starts a session of the due cards", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const user = services.server.getLoginUser("free");
  putRecord(user, "lessonProgress", "basics-1", buildFinishedProgress(100));
  await launchApp(services);

  await receiveLink(services, "glowbug://cards");

  expect(screen.getByText("Where do bugs gather?")).toBeOnTheScreen();
});

test("the cards link opens Review when no card is due", async () => {
  await launchWithLink("glowbug://cards");

  expect(screen.getByText("Flashcards")).toBeOnTheScreen();
});

test("a cold start opens the linked game", async () => {
  await launchWithLink("glowbug://games/quiz");

  expect(screen.getByLabelText("Check")).toBeOnTheScreen();
});
