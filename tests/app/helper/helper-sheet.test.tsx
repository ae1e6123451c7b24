import { act, fireEventAsync, screen, within } from "@testing-library/react-native";

import type { Plan } from "@/lib/plans/plan";
import { flushBackgroundWork, renderLesson } from "@/tests/support/render-lesson";
import { pressTexts, typeAnswer } from "@/tests/support/task-actions";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

const FIELD_LABEL = "Ask about this task";
const MICROPHONE_LABEL = "Record with your voice";

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await flushBackgroundWork();
  jest.useRealTimers();
});

async function pressControl(label: string): Promise<void> {
  await fireEventAsync.press(screen.queryByLabelText(label) ?? screen.getByText(label));
  await flushBackgroundWork();
}

async function openTask(services = createTestServices({ signedInAs: "free" })) {
  await renderLesson(services);
  await pressTexts("Skip to the tasks");
  return services;
}

async function openHelper(services?: TestServices) {
  const result = await openTask(services);
  await pressControl("Ask helper");
  return result;
}

function getMessages({ server }: TestServices, plan: Plan = "free") {
  return server.getLoginUser(plan).helperMessages;
}

function spendMessages(services: TestServices, plan: Plan, count: number) {
  const request = { id: "earlier", text: "Hint", shownHintCount: 0 };
  getMessages(services, plan).push(...Array(count).fill({ taskId: "other", request }));
}

test("a reply spends one message", async () => {
  await openHelper();

  await pressControl("Give me a hint");

  expect(screen.getByText("Look at what differs.")).toBeOnTheScreen();
  expect(screen.getByText("9 left today")).toBeOnTheScreen();
});

test("a message carries the last checked answer and the hint on screen", async () => {
  const services = await openTask();
  await pressTexts("$80.00", "Check", "Try again");
  await pressControl("Ask helper");

  await pressControl("Why is my answer wrong?");

  expect(getMessages(services)[0]).toMatchObject({
    taskId: "basics-1.single",
    request: { attempt: ["middle"], shownHintCount: 1 },
  });
});

test("a resend after a lost response is one message", async () => {
  const services = await openHelper();
  const { fetch } = services.server;
  jest.spyOn(services.server, "fetch").mockImplementationOnce(async (request) => {
    await fetch(request);
    throw new TypeError("Network request failed");
  });
  typeAnswer(FIELD_LABEL, "What is an edge?");
  await pressControl("Send");

  await pressControl("Send");

  expect(screen.getByText("Look at what differs.")).toBeOnTheScreen();
  expect(getMessages(services)).toHaveLength(1);
});

test("a message over the length limit cannot be sent", async () => {
  await openHelper();

  typeAnswer(FIELD_LABEL, "a".repeat(2001));

  expect(screen.getByLabelText("Send")).toBeDisabled();
});

test("a refused eleventh message offers an upgrade", async () => {
  const services = await openHelper();
  spendMessages(services, "free", 10);

  await pressControl("Give me a hint");

  expect(screen.getByText("You’ve used today’s 10 messages")).toBeOnTheScreen();
  expect(screen.getByLabelText("Upgrade to Plus")).toBeOnTheScreen();
});

test("the limit on Pro shows the reset time and no upgrade", async () => {
  const services = createTestServices({ signedInAs: "pro" });
  spendMessages(services, "pro", 300);

  await openHelper(services);

  expect(screen.getByText(/^More arrive on \w+ at 00:00\.$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Upgrade/)).toBeNull();
});

test("the helper needs a connection", async () => {
  const services = await openTask();
  act(() => services.setOnline(false));

  await pressControl("Ask helper");

  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
});

test("a server with a model asks for consent before the first message", async () => {
  const services = createTestServices({ signedInAs: "free" });
  services.server.state.hasChatModel = true;
  await openHelper(services);

  expect(screen.getByText("Use AI for replies?")).toBeOnTheScreen();
  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

test("after consent, the replies are marked as a model's", async () => {
  const services = createTestServices({ signedInAs: "free" });
  services.server.state.hasChatModel = true;
  await openHelper(services);

  await pressControl("Allow AI replies");

  expect(screen.getByText(/An AI model writes the replies/)).toBeOnTheScreen();
});

test("a reply is read aloud without its markup", async () => {
  const services = await openHelper();
  await pressControl("Give me a hint");

  await pressControl("Read aloud");

  expect(services.speaker.currentText).toBe("Look at what differs.");
});

test("a reply can be reported", async () => {
  await openHelper();
  await pressControl("Give me a hint");

  await pressControl("Report this reply");
  await pressControl("Send report");

  expect(screen.getByText("Reported. Thank you.")).toBeOnTheScreen();
});

test("the source link shows the step", async () => {
  await openHelper();
  await pressControl("Give me a hint");

  await pressControl("From: Bugs gather at the edges");

  const sheet = within(screen.getByLabelText("Helper"));
  expect(sheet.getByText(/often sits where a rule changes/)).toBeOnTheScreen();
});

test("holding the microphone puts the transcript in the field, unsent", async () => {
  const services = await openHelper();

  await fireEventAsync(screen.getByLabelText(MICROPHONE_LABEL), "longPress");
  await flushBackgroundWork();
  await fireEventAsync(screen.getByLabelText("Stop recording"), "pressOut");
  await flushBackgroundWork();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("What is a defect");
  expect(getMessages(services)).toEqual([]);
});

test("denying the permission prompt hides the microphone", async () => {
  const services = await openHelper();
  services.recorder.promptResult = "denied";

  await pressControl(MICROPHONE_LABEL);

  expect(screen.queryByLabelText(MICROPHONE_LABEL)).toBeNull();
});
