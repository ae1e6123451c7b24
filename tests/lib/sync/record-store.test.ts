import { createCannedServer } from "@/dev/canned-server/canned-server";
import { FIRST_LESSON, getLessonProgress } from "@/tests/support/first-lesson";
import { createDevice, getRecords } from "@/tests/support/test-device";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("an edit on a full disk is not shown", async () => {
  const device = await createDevice(createCannedServer());
  device.services.storage.isFull = true;

  await Promise.allSettled([device.progress.saveStep(FIRST_LESSON, "basics-1.gap")]);

  expect(getLessonProgress(device)).toBeUndefined();
});

test("an edit leaves the records of other types identical, so that their screens do not render", async () => {
  const device = await createDevice(createCannedServer());
  const notes = getRecords(device).note;

  await device.progress.saveStep(FIRST_LESSON, "basics-1.gap");

  expect(getRecords(device).note).toBe(notes);
});
