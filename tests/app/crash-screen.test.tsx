import { screen } from "@testing-library/react-native";

import { startCrashReporting } from "@/lib/services/crash-reporting";
import { launchApp, pressLabels } from "@/tests/support/drive-app";
import { createTestServices } from "@/tests/support/test-services";

// The second and third lines have the two forms that Sentry parses as a stack frame.
const mockMessage = [
  "Cannot render PRIVATE lesson text",
  "    at PRIVATE_note (https://shop.example/PRIVATE_note.js:1:2)",
  "PRIVATE_helper_message@https://shop.example/PRIVATE.js:3:4",
].join("\n");

jest.mock("@/components/lesson/lesson-player", () => ({
  LessonPlayer() {
    console.warn(mockMessage);
    throw new TypeError(mockMessage, { cause: new Error("PRIVATE cause") });
  },
}));

// Without Hermes, Sentry would replace the global Promise to track rejections.
Object.assign(globalThis, {
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
});

const sendEnvelope = jest.fn<Promise<Response>, [string, RequestInit]>();

async function crashInsideLesson(): Promise<void> {
  const reportError = startCrashReporting("http://public@127.0.0.1/1");
  await launchApp(createTestServices({ signedInAs: "free", reportError }));
  await pressLabels(/^Start/);
}

function getEnvelopes(): string {
  return sendEnvelope.mock.calls.map(([, request]) => request.body).join("\n");
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
  sendEnvelope.mockReset().mockResolvedValue(new Response());
  Object.assign(globalThis, { fetch: sendEnvelope });
});
afterEach(() => jest.useRealTimers());

test("a crash inside a lesson sends an event without its text", async () => {
  await crashInsideLesson();

  expect(getEnvelopes()).toContain('"type":"TypeError"');
  expect(getEnvelopes()).not.toContain("PRIVATE");
});

test("the crash screen leads back to Home, also when Sentry is unreachable", async () => {
  sendEnvelope.mockRejectedValue(new TypeError("Network request failed"));
  await crashInsideLesson();

  await pressLabels("Back to the start");

  expect(screen.getByText("Courses")).toBeOnTheScreen();
});
