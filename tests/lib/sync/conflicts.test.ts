import { type CannedServer, createCannedServer } from "@/dev/canned-server/canned-server";
import { FIRST_LESSON, getLessonProgress, saveStepAndSync } from "@/tests/support/first-lesson";
import {
  createDevice,
  finishLesson,
  getRecords,
  interceptNextReply,
} from "@/tests/support/test-device";

const HOUR_MS = 60 * 60 * 1000;

let server: CannedServer;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T09:00:00Z") });
  server = createCannedServer();
});

afterEach(() => jest.clearAllTimers());

test("an edit on a device whose clock is an hour slow survives", async () => {
  const phone = await createDevice(server, { clockSkewMs: -HOUR_MS });
  await saveStepAndSync(await createDevice(server), "basics-1.intro");
  await phone.sync.run();

  await saveStepAndSync(phone, "basics-1.gap");

  expect(getLessonProgress(phone)?.lastStepId).toBe("basics-1.gap");
});

test("a later edit wins over one dated 2050", async () => {
  const phone = await createDevice(server, { clockSkewMs: Date.UTC(2050, 0) - Date.now() });
  const tablet = await createDevice(server);
  await saveStepAndSync(phone, "basics-1.intro");
  jest.setSystemTime(new Date("2026-03-10T09:01:00Z"));

  await saveStepAndSync(tablet, "basics-1.gap");
  await phone.sync.run();

  expect(getLessonProgress(phone)?.lastStepId).toBe("basics-1.gap");
});

test("an edit made before another device's pull and pushed after it is in the next pull", async () => {
  const phone = await createDevice(server);
  const tablet = await createDevice(server);
  await phone.progress.saveStep(FIRST_LESSON, "basics-1.gap");
  jest.setSystemTime(new Date("2026-03-10T10:00:00Z"));
  await tablet.sync.run();
  jest.setSystemTime(new Date("2026-03-10T11:00:00Z"));
  await phone.sync.run();

  await tablet.sync.run();

  expect(getLessonProgress(tablet)?.lastStepId).toBe("basics-1.gap");
});

test("an edit made while a push is in flight is not overwritten by its reply", async () => {
  const device = await createDevice(server);
  interceptNextReply(device.services, () => device.progress.saveStep(FIRST_LESSON, "basics-1.gap"));

  await saveStepAndSync(device, "basics-1.intro");

  expect(getLessonProgress(device)?.lastStepId).toBe("basics-1.gap");
});

test("of two devices' first attempts at a task, the one that the server got first is scored", async () => {
  const phone = await createDevice(server);
  const tablet = await createDevice(server);
  await saveStepAndSync(phone, "basics-1.intro");
  await tablet.sync.run();
  await phone.progress.recordAttempt(FIRST_LESSON, "basics-1.typed", ["cat"]);
  await phone.sync.run();
  await finishLesson(tablet, FIRST_LESSON);

  await tablet.sync.run();

  expect(getLessonProgress(tablet)?.scorePct).toBe(83);
});

test("an older version of a record is ignored", async () => {
  const device = await createDevice(server);
  const record = { type: "taskSummary", key: "task" };
  await device.records.receive([{ ...record, version: 5, data: { attemptCount: 2 } }]);

  await device.records.receive([{ ...record, version: 4, data: { attemptCount: 1 } }]);

  expect(getRecords(device).taskSummary.task?.attemptCount).toBe(2);
});
