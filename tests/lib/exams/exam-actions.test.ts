import { createCannedServer } from "@/dev/canned-server/canned-server";
import { getRecords, launchDevice, type TestDevice } from "@/tests/support/test-device";
import { createTestServices } from "@/tests/support/test-services";

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z") }));

async function startExam({ skewMs = 0 } = {}) {
  const clock = {
    skewMs,
    getTime: () => Date.now() + clock.skewMs,
    getTimeZone: () => "UTC",
  };
  const server = createCannedServer();
  const services = createTestServices({ server, signedInAs: "plus", clock });
  const device = await launchDevice(services);
  return { device, services, server, clock, examId: await device.exams.start("basics") };
}

function getRemainingMinutes(device: TestDevice, examId: string) {
  return device.exams.getRemainingSeconds(getRecords(device).exam[examId]!) / 60;
}

function getAnswer(device: TestDevice, examId: string, questionId = "1") {
  return getRecords(device).examAnswers[examId]?.byQuestionId[questionId];
}

describe("remaining time", () => {
  test.each([5, -5])("starts at 60 minutes on a clock that is %d minutes off", async (minutes) => {
    const { device, examId } = await startExam({ skewMs: minutes * MINUTE_MS });

    expect(getRemainingMinutes(device, examId)).toBe(60);
  });

  test("is 50 minutes after the clock is set back an hour at minute 10", async () => {
    const { device, clock, examId } = await startExam();
    jest.advanceTimersByTime(10 * MINUTE_MS);

    clock.skewMs = -60 * MINUTE_MS;

    expect(getRemainingMinutes(device, examId)).toBe(50);
  });

  test("runs on while the device sleeps and the monotonic clock stops", async () => {
    const { device, examId } = await startExam();

    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);

    expect(getRemainingMinutes(device, examId)).toBe(40);
  });

  test("resumes from the last answer after an offline launch with the clock set back", async () => {
    const { device, services, clock, examId } = await startExam();
    jest.advanceTimersByTime(10 * MINUTE_MS);
    await device.exams.saveAnswer(examId, "1", { optionId: "past" });
    clock.skewMs = -60 * MINUTE_MS;

    expect(getRemainingMinutes(await launchDevice(services), examId)).toBe(50);
  });

  test("returns with the next sync after the clock is set forward", async () => {
    const { device, clock, examId } = await startExam();
    clock.skewMs = 120 * MINUTE_MS;

    await device.sync.run();

    expect(getRemainingMinutes(device, examId)).toBe(60);
  });
});

describe("answers", () => {
  test("an offline answer survives a restart", async () => {
    const { device, services, examId } = await startExam();
    services.setOnline(false);

    await device.exams.saveAnswer(examId, "1", { optionId: "past" });

    expect(getAnswer(await launchDevice(services), examId)?.optionId).toBe("past");
  });

  test("a flag keeps the chosen option", async () => {
    const { device, examId } = await startExam();
    await device.exams.saveAnswer(examId, "1", { optionId: "past" });

    await device.exams.saveAnswer(examId, "1", { isFlagged: true });

    expect(getAnswer(device, examId)).toMatchObject({ optionId: "past", isFlagged: true });
  });

  test("an answer cannot be changed after the deadline", async () => {
    const { device, examId } = await startExam();
    await device.exams.saveAnswer(examId, "1", { optionId: "past" });
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);

    await device.exams.saveAnswer(examId, "1", { optionId: "within" });

    expect(getAnswer(device, examId)?.optionId).toBe("past");
  });

  test("a submission counts the answers that are not synced yet", async () => {
    const { device, examId } = await startExam();
    await device.exams.saveAnswer(examId, "1", { optionId: "past" });

    await device.exams.submit(examId);

    expect(getRecords(device).exam[examId]?.scorePct).toBe(33);
  });

  test("a pending answer does not hide one from another device", async () => {
    const { device, server, examId } = await startExam();
    const tablet = await launchDevice(createTestServices({ server, signedInAs: "plus" }));
    await tablet.sync.run();
    await tablet.exams.saveAnswer(examId, "2", { optionId: "within" });
    await tablet.sync.run();
    await device.exams.saveAnswer(examId, "1", { optionId: "past" });

    await device.records.receive([
      server.getLoginUser("plus").records.get(`examAnswers/${examId}`)!,
    ]);

    expect(getAnswer(device, examId, "1")?.optionId).toBe("past");
    expect(getAnswer(device, examId, "2")?.optionId).toBe("within");
  });
});
