import { createCannedServer } from "@/dev/canned-server/canned-server";
import { buildCatalog, createCannedDocuments } from "@/dev/canned-server/content";
import { listUnlockedLessons } from "@/lib/courses/unlocked-lessons";
import { listMistakes } from "@/lib/review/mistakes";
import {
  createDevice,
  getCannedLesson,
  getRecords,
  type TestDevice,
} from "@/tests/support/test-device";

const LESSONS = listUnlockedLessons(buildCatalog(createCannedDocuments()), "free");
const TASK_ID = "basics-1.single";

let device: TestDevice;

function listDeviceMistakes(today: string) {
  return listMistakes(LESSONS, getRecords(device), today);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2026-03-01T12:00:00Z") });
  device = await createDevice(createCannedServer());
  await device.progress.recordAttempt(getCannedLesson("basics-1"), TASK_ID, ["middle"]);
});

afterEach(() => jest.useRealTimers());

test("a wrong attempt is a mistake before it syncs", () => {
  expect(listDeviceMistakes("2026-03-01")).toEqual([
    { lessonId: "basics-1", itemId: TASK_ID, isDue: false },
  ]);
});

test("a synced wrong attempt is due the next day", async () => {
  await device.sync.run();

  expect(listDeviceMistakes("2026-03-02")).toMatchObject([{ isDue: true }]);
});

test("a correct answer on the same day keeps the mistake", async () => {
  await device.review.recordAnswer(TASK_ID, true);

  expect(listDeviceMistakes("2026-03-02")).toHaveLength(1);
});

test("a correct answer on a later day clears the mistake", async () => {
  jest.setSystemTime(Date.parse("2026-03-02T12:00:00Z"));

  await device.review.recordAnswer(TASK_ID, true);

  expect(listDeviceMistakes("2026-03-02")).toEqual([]);
});

test("a correct answer after another wrong one on a later day keeps the mistake", async () => {
  jest.setSystemTime(Date.parse("2026-03-02T12:00:00Z"));

  await device.review.recordAnswer(TASK_ID, false);
  await device.review.recordAnswer(TASK_ID, true);

  expect(listDeviceMistakes("2026-03-02")).toMatchObject([{ isDue: false }]);
});
