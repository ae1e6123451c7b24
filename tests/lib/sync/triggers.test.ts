import { type CannedServer, createCannedServer } from "@/dev/canned-server/canned-server";
import { FIRST_LESSON, getLessonProgress, saveStepAndSync } from "@/tests/support/first-lesson";
import { createDevice, finishLesson, getChanges } from "@/tests/support/test-device";

const HOUR_MS = 60 * 60 * 1000;

let server: CannedServer;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T09:00:00Z") });
  server = createCannedServer();
});

afterEach(() => jest.clearAllTimers());

test("an open device gets another device's edit without polling", async () => {
  const tablet = await createDevice(server);
  tablet.start();
  await jest.advanceTimersByTimeAsync(0);

  await saveStepAndSync(await createDevice(server), "basics-1.gap");
  await jest.advanceTimersByTimeAsync(0);

  expect(getLessonProgress(tablet)?.lastStepId).toBe("basics-1.gap");
});

test("a reconnect pushes without waiting for the backoff", async () => {
  const device = await createDevice(server);
  device.services.setOnline(false);
  device.start();
  await finishLesson(device, FIRST_LESSON);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  device.services.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getChanges(device)).toEqual([]);
});

test("a closed socket is opened again", async () => {
  const device = await createDevice(server);
  const openSocket = jest.spyOn(device.services, "openSocket");
  device.start();

  openSocket.mock.calls[0]![1].onClose(1006);
  await jest.advanceTimersByTimeAsync(1000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});
