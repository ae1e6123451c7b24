import { type CannedServer, createCannedServer } from "@/dev/canned-server/canned-server";
import { putRecord } from "@/dev/canned-server/state";
import {
  createDevice,
  dropNextReply,
  finishLesson,
  getCannedLesson,
  getChanges,
  getRecords,
  interceptNextReply,
  launchDevice,
  type TestDevice,
} from "@/tests/support/test-device";

const HOUR_MS = 60 * 60 * 1000;
const LESSON = getCannedLesson("basics-1");
const FUTURE_DAY = {
  type: "activityDay",
  key: "2050-01-01",
  data: { date: "2050-01-01" },
} as const;

let server: CannedServer;

function getProgress(device: TestDevice) {
  return getRecords(device).lessonProgress["basics-1"];
}

async function saveAndSync(device: TestDevice, stepId: string): Promise<void> {
  await device.progress.saveStep(LESSON, stepId);
  await device.sync.run();
}

function findStorageKey(device: TestDevice, suffix: string): string {
  return [...device.services.storage.values.keys()].find((key) => key.endsWith(suffix))!;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T09:00:00Z") });
  server = createCannedServer();
});

afterEach(() => jest.clearAllTimers());

describe("conflicts", () => {
  test("an edit on a device whose clock is an hour slow survives", async () => {
    const phone = await createDevice(server, { clockSkewMs: -HOUR_MS });
    await saveAndSync(await createDevice(server), "basics-1.intro");
    await phone.sync.run();

    await saveAndSync(phone, "basics-1.gap");

    expect(getProgress(phone)?.lastStepId).toBe("basics-1.gap");
  });

  test("a later edit wins over one dated 2050", async () => {
    const phone = await createDevice(server, { clockSkewMs: Date.UTC(2050, 0) - Date.now() });
    const tablet = await createDevice(server);
    await saveAndSync(phone, "basics-1.intro");
    jest.setSystemTime(new Date("2026-03-10T09:01:00Z"));

    await saveAndSync(tablet, "basics-1.gap");
    await phone.sync.run();

    expect(getProgress(phone)?.lastStepId).toBe("basics-1.gap");
  });

  test("an edit made before another device's pull and pushed after it is in the next pull", async () => {
    const phone = await createDevice(server);
    const tablet = await createDevice(server);
    await phone.progress.saveStep(LESSON, "basics-1.gap");
    jest.setSystemTime(new Date("2026-03-10T10:00:00Z"));
    await tablet.sync.run();
    jest.setSystemTime(new Date("2026-03-10T11:00:00Z"));
    await phone.sync.run();

    await tablet.sync.run();

    expect(getProgress(tablet)?.lastStepId).toBe("basics-1.gap");
  });

  test("an edit made while a push is in flight is not overwritten by its reply", async () => {
    const device = await createDevice(server);
    interceptNextReply(device.services, () => device.progress.saveStep(LESSON, "basics-1.gap"));

    await saveAndSync(device, "basics-1.intro");

    expect(getProgress(device)?.lastStepId).toBe("basics-1.gap");
  });

  test("of two devices' first attempts at a task, the one that the server got first is scored", async () => {
    const phone = await createDevice(server);
    const tablet = await createDevice(server);
    await saveAndSync(phone, "basics-1.intro");
    await tablet.sync.run();
    await phone.progress.recordAttempt(LESSON, "basics-1.typed", ["cat"]);
    await phone.sync.run();
    await finishLesson(tablet, LESSON);

    await tablet.sync.run();

    expect(getProgress(tablet)?.scorePct).toBe(83);
  });

  test("an older version of a record is ignored", async () => {
    const device = await createDevice(server);
    const record = { type: "taskSummary", key: "task" };
    await device.records.receive([{ ...record, version: 5, data: { attemptCount: 2 } }]);

    await device.records.receive([{ ...record, version: 4, data: { attemptCount: 1 } }]);

    expect(getRecords(device).taskSummary.task?.attemptCount).toBe(2);
  });
});

describe("pushing", () => {
  test("a push whose reply was lost stores the attempt once", async () => {
    const device = await createDevice(server);
    await device.progress.recordAttempt(LESSON, "basics-1.typed", ["grep"]);
    dropNextReply(device.services);
    await device.sync.run();

    await device.sync.run();

    expect(getRecords(device).taskSummary["basics-1.typed"]?.attemptCount).toBe(1);
  });

  test("an acknowledged attempt leaves the device", async () => {
    const device = await createDevice(server);
    await device.progress.recordAttempt(LESSON, "basics-1.typed", ["grep"]);

    await device.sync.run();

    expect(getRecords(await launchDevice(device.services)).attempt).toEqual({});
  });

  test("attempts keep their order across a relaunch", async () => {
    const device = await createDevice(server);
    await device.progress.recordAttempt(LESSON, "basics-1.typed", ["cat"]);
    const relaunched = await launchDevice(device.services);
    await relaunched.progress.recordAttempt(LESSON, "basics-1.typed", ["grep"]);

    await relaunched.sync.run();

    expect(getProgress(relaunched)?.firstAttempts).toEqual({ "basics-1.typed": false });
  });

  test.each([
    ["500 changes", 500, "grep"],
    ["the body limit", 200, "x".repeat(2000)],
  ])("a queue over %s is split", async (_name, attemptCount, input) => {
    const device = await createDevice(server);
    for (let index = 0; index < attemptCount; index += 1) {
      await device.progress.recordAttempt(LESSON, "basics-1.typed", [input]);
    }

    await device.sync.run();

    expect(device.services.requests.filter((line) => line.endsWith("/push"))).toHaveLength(2);
  });

  test("an edit is pushed without a call to sync", async () => {
    const device = await createDevice(server);
    await device.progress.saveStep(LESSON, "basics-1.gap");

    await jest.advanceTimersByTimeAsync(300);

    expect(getChanges(device)).toEqual([]);
  });

  test("a rejected change stays on the device and does not block later ones", async () => {
    const device = await createDevice(server);
    await device.records.edit(() => [FUTURE_DAY]);

    await saveAndSync(device, "basics-1.gap");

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
});

describe("pulling", () => {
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
    await saveAndSync(await createDevice(server), "basics-1.gap");
    const device = await createDevice(server);
    device.services.storage.isFull = true;
    await device.sync.run();
    device.services.storage.isFull = false;

    await device.sync.run();

    expect(getProgress(device)?.lastStepId).toBe("basics-1.gap");
  });

  test("an app update that adds a record type pulls from zero", async () => {
    await saveAndSync(await createDevice(server), "basics-1.gap");
    const device = await createDevice(server);
    const cursor = String(server.getLoginUser("free").version);
    const checkpoint = { cursor, recordTypes: ["account"], lastSyncedAt: null };
    await device.storage.write([["syncCheckpoint", checkpoint]]);
    const updated = await launchDevice(device.services);

    await updated.sync.run();

    expect(getProgress(updated)?.lastStepId).toBe("basics-1.gap");
  });

  test("activity that a database restore lost is pushed again", async () => {
    const device = await createDevice(server);
    await finishLesson(device, LESSON);
    await device.sync.run();
    Object.assign(server.getLoginUser("free"), { version: 0, records: new Map() });

    await device.sync.run();
    await device.sync.run();

    expect(server.getLoginUser("free").records.has("activityDay/2026-03-10")).toBe(true);
  });
});

describe("storage faults", () => {
  test("a corrupt record loses only itself", async () => {
    const device = await createDevice(server);
    await finishLesson(device, LESSON);
    device.services.storage.values.set(findStorageKey(device, "activityDay/2026-03-10"), '{"ty');

    const relaunched = await launchDevice(device.services);

    expect(getRecords(relaunched).activityDay).toEqual({});
    expect(getProgress(relaunched)?.completed).toBe(true);
  });

  test("a corrupt record is restored from the server", async () => {
    const device = await createDevice(server);
    await saveAndSync(device, "basics-1.gap");
    device.services.storage.values.set(findStorageKey(device, "lessonProgress/basics-1"), "[]");
    const relaunched = await launchDevice(device.services);

    await relaunched.sync.run();

    expect(getProgress(await launchDevice(device.services))?.lastStepId).toBe("basics-1.gap");
  });

  test("an edit on a full disk is refused and not shown", async () => {
    const device = await createDevice(server);
    device.services.storage.isFull = true;

    const saving = device.progress.saveStep(LESSON, "basics-1.gap");

    await expect(saving).rejects.toMatchObject({ code: "storage_full" });
    expect(getProgress(device)).toBeUndefined();
  });
});

describe("triggers", () => {
  test("an open device gets another device's edit without polling", async () => {
    const tablet = await createDevice(server);
    tablet.start();
    await jest.advanceTimersByTimeAsync(0);

    await saveAndSync(await createDevice(server), "basics-1.gap");
    await jest.advanceTimersByTimeAsync(0);

    expect(getProgress(tablet)?.lastStepId).toBe("basics-1.gap");
  });

  test("a reconnect pushes without waiting for the backoff", async () => {
    const device = await createDevice(server);
    device.services.setOnline(false);
    device.start();
    await finishLesson(device, LESSON);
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
});
