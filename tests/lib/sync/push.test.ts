import { type CannedServer, createCannedServer } from "@/dev/canned-server/canned-server";
import { FIRST_LESSON, getLessonProgress, saveStepAndSync } from "@/tests/support/first-lesson";
import {
  createDevice,
  dropNextReply,
  getChanges,
  getRecords,
  launchDevice,
} from "@/tests/support/test-device";

const FUTURE_DAY = {
  type: "activityDay",
  key: "2050-01-01",
  data: { date: "2050-01-01" },
} as const;

let server: CannedServer;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T09:00:00Z") });
  server = createCannedServer();
});

afterEach(() => jest.clearAllTimers());

test("a push whose reply was lost stores the attempt once", async () => {
  const device = await createDevice(server);
  await device.progress.recordAttempt(FIRST_LESSON, "basics-1.typed", ["grep"]);
  dropNextReply(device.services);
  await device.sync.run();

  await device.sync.run();

  expect(getRecords(device).taskSummary["basics-1.typed"]?.attemptCount).toBe(1);
});

test("an acknowledged attempt leaves the device", async () => {
  const device = await createDevice(server);
  await device.progress.recordAttempt(FIRST_LESSON, "basics-1.typed", ["grep"]);

  await device.sync.run();

  expect(getRecords(await launchDevice(device.services)).attempt).toEqual({});
});

test("attempts keep their order across a relaunch", async () => {
  const device = await createDevice(server);
  await device.progress.recordAttempt(FIRST_LESSON, "basics-1.typed", ["cat"]);
  const relaunched = await launchDevice(device.services);
  await relaunched.progress.recordAttempt(FIRST_LESSON, "basics-1.typed", ["grep"]);

  await relaunched.sync.run();

  expect(getLessonProgress(relaunched)?.firstAttempts).toEqual({ "basics-1.typed": false });
});

test.each([
  ["500 changes", 500, "grep"],
  ["the body limit", 200, "x".repeat(2000)],
])("a queue over %s is split", async (_name, attemptCount, input) => {
  const device = await createDevice(server);
  for (let index = 0; index < attemptCount; index += 1) {
    await device.progress.recordAttempt(FIRST_LESSON, "basics-1.typed", [input]);
  }

  await device.sync.run();

  expect(device.services.requests.filter((line) => line.endsWith("/push"))).toHaveLength(2);
});

test("an edit is pushed without a call to sync", async () => {
  const device = await createDevice(server);
  await device.progress.saveStep(FIRST_LESSON, "basics-1.gap");

  await jest.advanceTimersByTimeAsync(300);

  expect(getChanges(device)).toEqual([]);
});

test("a rejected change stays on the device and does not block later ones", async () => {
  const device = await createDevice(server);
  await device.records.edit(() => [FUTURE_DAY]);

  await saveStepAndSync(device, "basics-1.gap");

  expect(getChanges(device)).toMatchObject([{ rejection: { code: "future_date" } }]);
});

test("a retried change is evaluated again", async () => {
  const device = await createDevice(server);
  await device.records.edit(() => [FUTURE_DAY]);
  await device.sync.run();
  jest.setSystemTime(new Date("2050-01-01T12:00:00Z"));

  await device.records.retryRejected();
  await device.sync.run();

  expect(getChanges(device)).toEqual([]);
});

test("discarding a rejected change undoes it", async () => {
  const device = await createDevice(server);
  await device.records.edit(() => [FUTURE_DAY]);
  await device.sync.run();

  await device.records.discardRejected();

  expect(getRecords(device).activityDay).toEqual({});
});
