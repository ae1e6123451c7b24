import { type CannedServer, createCannedServer } from "@/dev/canned-server/canned-server";
import { putRecord } from "@/dev/canned-server/state";
import { FIRST_LESSON, getLessonProgress, saveStepAndSync } from "@/tests/support/first-lesson";
import { createDevice, finishLesson, getRecords, launchDevice } from "@/tests/support/test-device";

let server: CannedServer;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T09:00:00Z") });
  server = createCannedServer();
});

afterEach(() => jest.clearAllTimers());

test("every page is pulled", async () => {
  const summary = { attemptCount: 1, lastCorrectOn: null, lastWrongOn: null };
  for (let index = 0; index < 1200; index += 1) {
    putRecord(server.getLoginUser("free"), "taskSummary", `task-${index}`, summary);
  }
  const device = await createDevice(server);

  await device.sync.run();

  expect(Object.keys(getRecords(await launchDevice(device.services)).taskSummary)).toHaveLength(
    1200,
  );
});

test("records that could not be stored are pulled again", async () => {
  await saveStepAndSync(await createDevice(server), "basics-1.gap");
  const device = await createDevice(server);
  device.services.storage.isFull = true;
  await device.sync.run();
  device.services.storage.isFull = false;

  await device.sync.run();

  expect(getLessonProgress(device)?.lastStepId).toBe("basics-1.gap");
});

test("an app update that adds a record type pulls from zero", async () => {
  await saveStepAndSync(await createDevice(server), "basics-1.gap");
  const device = await createDevice(server);
  const cursor = String(server.getLoginUser("free").version);
  const checkpoint = { cursor, recordTypes: ["account"], lastSyncedAt: null };
  await device.storage.write([["syncCheckpoint", checkpoint]]);
  const updated = await launchDevice(device.services);

  await updated.sync.run();

  expect(getLessonProgress(updated)?.lastStepId).toBe("basics-1.gap");
});

test("activity that a database restore lost is pushed again", async () => {
  const device = await createDevice(server);
  await finishLesson(device, FIRST_LESSON);
  await device.sync.run();
  Object.assign(server.getLoginUser("free"), { version: 0, records: new Map() });

  await device.sync.run();
  await device.sync.run();

  expect(server.getLoginUser("free").records.has("activityDay/2026-03-10")).toBe(true);
});
