import { createSession } from "@/dev/canned-server/state";
import { createApiClient } from "@/lib/api/api-client";
import { createVoiceInput } from "@/lib/voice/voice-input";
import { createTestServices } from "@/tests/support/test-services";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createIdleInput() {
  const services = createTestServices();
  const { token } = createSession(services.server.state, services.server.getLoginUser("free"));
  const api = createApiClient(services, { token, onUnauthorized: jest.fn() });
  const input = createVoiceInput(services, api);
  await input.checkPermission();
  return { services, input, onTranscript: jest.fn() };
}

async function createRecordingInput() {
  const context = await createIdleInput();
  void context.input.start(context.onTranscript);
  await jest.advanceTimersByTimeAsync(2000);
  return context;
}

test("permission is not requested before the first recording", async () => {
  const { services } = await createIdleInput();

  expect(services.recorder.permission).toBe("undetermined");
});

test("a recording is transcribed and deleted", async () => {
  const { services, input, onTranscript } = await createRecordingInput();

  input.finish();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onTranscript).toHaveBeenCalledWith("What is a defect");
  expect(services.recorder.undeletedFileCount).toBe(0);
});

test("a recording ends by itself at 60 seconds", async () => {
  const { input } = await createRecordingInput();

  await jest.advanceTimersByTimeAsync(58_000);

  expect(input.state.getState()).toMatchObject({ phase: "transcribing", elapsedSeconds: 60 });
});

test("a cancelled recording is deleted without an upload", async () => {
  const { services, input } = await createRecordingInput();

  input.cancel();
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.requests).toEqual([]);
  expect(services.recorder.undeletedFileCount).toBe(0);
});

test("a hold that ends during the permission prompt records nothing", async () => {
  const { services, input, onTranscript } = await createIdleInput();

  void input.start(onTranscript);
  input.finish();
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.recorder.isRecording).toBe(false);
  expect(input.state.getState().phase).toBe("idle");
});

test("silence gets its own message", async () => {
  const { services, input } = await createRecordingInput();
  services.server.state.transcription = { text: null, errorCode: "recording_silent" };

  input.finish();
  await jest.advanceTimersByTimeAsync(1000);

  expect(input.state.getState().problem).toMatch(/couldn't hear any words/);
});
