import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressBackButton, testOnAndroid } from "@/tests/support/back-button";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { createTestServices } from "@/tests/support/test-services";

const RESUME = "Motivated <b>cashier</b>\nWorked at a shop";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(false);
});

async function openFeature(title: RegExp, services = createTestServices({ signedInAs: "pro" })) {
  await launchApp(services);
  await pressLabels("Practice", title);
  return services;
}

async function startInterview(services?: ReturnType<typeof createTestServices>) {
  const usedServices = await openFeature(/^Interview simulator/, services);
  await pressLabels("Start an interview");
  return usedServices;
}

async function sendAnswer(text: string): Promise<void> {
  await enterText("Your answer", text);
  await pressLabels("Get feedback");
}

async function fillResume(services?: ReturnType<typeof createTestServices>) {
  const usedServices = await openFeature(/^Resume review/, services);
  await pressLabels("Review my resume");
  await enterText("Resume", RESUME);
  return usedServices;
}

test.each([
  [/^Interview simulator/, "Why run a smoke test?"],
  [/^Resume review/, "Vague: “Hard-working”"],
])("%s shows a sample without Pro", async (title, sample) => {
  await openFeature(title, createTestServices({ signedInAs: "plus" }));

  expect(screen.getByText(sample)).toBeOnTheScreen();
});

test("the paywall names the locked feature", async () => {
  await openFeature(/^Resume review/, createTestServices({ signedInAs: "plus" }));

  await pressLabels("Unlock with Pro");

  expect(screen.getByText("Pro unlocks “Resume review”.")).toBeOnTheScreen();
});

test("a question is read aloud", async () => {
  const { speaker } = await startInterview();

  expect(speaker.currentText).toBe("What is a smoke test?");
});

test("a transcript is appended to the editable answer", async () => {
  await startInterview();
  await enterText("Your answer", "So.");

  await pressLabels("Record with your voice", "Stop recording");

  expect(await screen.findByDisplayValue("So. What is a defect")).toBeOnTheScreen();
});

test("a failed transcription is shown beside a typed answer", async () => {
  const services = await startInterview();
  await enterText("Your answer", "So.");
  act(() => services.setOnline(false));

  await pressLabels("Record with your voice", "Stop recording");

  expect(screen.getByText(/^Glowbug can.t be reached/)).toBeOnTheScreen();
});

test("reading aloud stops when a lesson opens", async () => {
  const { speaker } = await startInterview();
  await sendAnswer("A quick check");
  await pressLabels("Read aloud: A strong answer");

  await pressLabels("Lesson: Testing basics");

  expect(speaker.currentText).toBeNull();
});

test("a missed point links to its lesson", async () => {
  await startInterview();

  await sendAnswer("A quick check");

  expect(screen.getAllByLabelText("Lesson: Testing basics")).toHaveLength(1);
});

test("an answer that fails to send survives closing the round", async () => {
  const services = await startInterview();
  await sendAnswer("A quick check");
  await pressLabels("Next question");
  act(() => services.setOnline(false));
  await sendAnswer("On each build");
  act(() => services.setOnline(true));

  await pressLabels("Close", /^Mixed interview.*1 of 2 done/);

  expect(screen.getByDisplayValue("On each build")).toBeOnTheScreen();
});

test("a finished round shows its score", async () => {
  await startInterview();
  await sendAnswer("A quick check");

  await pressLabels("Next question", "I don’t know", "See results");

  expect(screen.getByText("You covered 25% of the key points.")).toBeOnTheScreen();
});

testOnAndroid("the back button returns from a finished round's answer to its results", async () => {
  await startInterview();
  await sendAnswer("A quick check");
  await pressLabels("Next question", "I don’t know", "See results", /^What is a smoke test/);

  await pressBackButton();

  expect(screen.getByText("Your answers")).toBeOnTheScreen();
});

test("a review quotes the resume as plain text", async () => {
  await fillResume();

  await pressLabels("Get my review");

  expect(screen.getByText("Motivated <b>cashier</b>")).toBeOnTheScreen();
});

test("the error of a short resume ends when the text is corrected", async () => {
  const services = createTestServices({ signedInAs: "pro" });
  const refusal = { code: "resume_too_short", message: "resume must have at least 20 words." };
  await fillResume({
    ...services,
    fetch: async (request, init) =>
      request.url.endsWith("/resume/review")
        ? Response.json(refusal, { status: 422 })
        : services.fetch(request, init),
  });
  await pressLabels("Get my review");
  const errorText = screen.getByText(/^That is too short to review/);

  await enterText("Resume", RESUME.repeat(4));

  expect(errorText).not.toBeOnTheScreen();
});

test("closing the resume form asks before discarding the text", async () => {
  await fillResume();

  await pressLabels("Close");

  expect(screen.getByText("Discard this text?")).toBeOnTheScreen();
});

test("the model's comments can be reported", async () => {
  const services = createTestServices({ signedInAs: "pro" });
  services.server.state.hasChatModel = true;
  await fillResume(services);
  await pressLabels("Allow AI replies", "Get my review");

  await pressLabels("Report this reply", "Send report");

  expect(screen.getByText("Reported. Thank you.")).toBeOnTheScreen();
});
