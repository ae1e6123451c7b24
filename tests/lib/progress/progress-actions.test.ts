import { createCannedServer } from "@/dev/canned-server/canned-server";
import { calculateStreak } from "@/lib/streak/calculate-streak";
import {
  createDevice,
  finishLesson,
  getCannedLesson,
  getRecords,
  type TestDevice,
} from "@/tests/support/test-device";

const LESSON = getCannedLesson("basics-1");

function getProgress(device: TestDevice) {
  return getRecords(device).lessonProgress["basics-1"];
}

function getActivityDates(device: TestDevice): string[] {
  return Object.keys(getRecords(device).activityDay);
}

async function finishRunAt(device: TestDevice, time: string, lesson = LESSON): Promise<void> {
  jest.setSystemTime(new Date(time));
  await device.progress.startRun(lesson);
  await finishLesson(device, lesson);
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-01-05T09:00:00Z") }));

describe("runs", () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createDevice(createCannedServer());
  });

  test("the last open task finishes the run with its score", async () => {
    await finishLesson(device, LESSON, 1);

    expect(getProgress(device)).toMatchObject({
      completed: true,
      scorePct: 83,
      finishedOn: "2026-01-05",
    });
  });

  test("an unfinished run is not activity", async () => {
    await device.progress.recordAttempt(LESSON, "basics-1.typed", ["grep"]);

    expect(getActivityDates(device)).toEqual([]);
  });

  test("a second attempt in a run is not scored", async () => {
    await finishLesson(device, LESSON, 3);

    await finishLesson(device, LESSON);

    expect(getProgress(device)?.scorePct).toBe(50);
  });

  test("actions called together both take effect", async () => {
    await Promise.all([
      device.progress.recordAttempt(LESSON, "basics-1.typed", ["grep"]),
      device.progress.saveStep(LESSON, "basics-1.gap"),
    ]);

    expect(getProgress(device)).toMatchObject({
      firstAttempts: { "basics-1.typed": true },
      lastStepId: "basics-1.gap",
    });
  });

  test("a retake cannot start on the day that the run finished", async () => {
    await finishLesson(device, LESSON, 3);

    await finishRunAt(device, "2026-01-05T23:59:00Z");

    expect(getProgress(device)?.scorePct).toBe(50);
  });

  test("a better retake on the next day raises the score", async () => {
    await finishLesson(device, LESSON, 3);

    await finishRunAt(device, "2026-01-06T00:00:00Z");

    expect(getProgress(device)?.scorePct).toBe(100);
  });

  test("a worse retake keeps the best score, also on the server", async () => {
    await finishLesson(device, LESSON);
    jest.setSystemTime(new Date("2026-01-06T09:00:00Z"));
    await device.progress.startRun(LESSON);

    await finishLesson(device, LESSON, 6);
    await device.sync.run();

    expect(getProgress(device)?.scorePct).toBe(100);
  });

  test("an update that removes the last open task finishes the run", async () => {
    await device.progress.recordAttempt(LESSON, "basics-1.single", ["edge"]);
    const updatedLesson = { ...LESSON, version: "2", steps: LESSON.steps.slice(0, 3) };

    await device.progress.saveStep(updatedLesson, "basics-1.single");

    expect(getProgress(device)?.completed).toBe(true);
  });
});

describe("streak", () => {
  test("two local days within one UTC date count as 2", async () => {
    const device = await createDevice(createCannedServer(), { timeZone: "America/Chicago" });

    await finishRunAt(device, "2026-01-05T22:30:00-06:00");
    await finishRunAt(device, "2026-01-06T09:00:00-06:00");

    expect(calculateStreak(getActivityDates(device), "2026-01-06")).toBe(2);
  });

  test("the 25-hour day when clocks go back is one day", async () => {
    const device = await createDevice(createCannedServer(), { timeZone: "Europe/Berlin" });

    await finishRunAt(device, "2026-10-25T00:30:00+02:00");
    await finishRunAt(device, "2026-10-25T23:30:00+01:00", getCannedLesson("basics-2"));

    expect(getActivityDates(device)).toEqual(["2026-10-25"]);
  });

  test("a day offline on one device and the next on another extend the streak", async () => {
    const server = createCannedServer();
    const [phone, tablet] = [await createDevice(server), await createDevice(server)];
    for (const day of [1, 2, 3, 4, 5]) await finishRunAt(phone, `2026-01-0${day}T12:00:00Z`);
    await phone.sync.run();
    await finishRunAt(phone, "2026-01-06T12:00:00Z");
    await finishRunAt(tablet, "2026-01-07T12:00:00Z");

    for (const device of [tablet, phone, tablet]) await device.sync.run();

    expect(calculateStreak(getActivityDates(tablet), "2026-01-07")).toBe(7);
  });
});
