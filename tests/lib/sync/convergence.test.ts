import fc from "fast-check";

import { createCannedServer } from "@/dev/canned-server/canned-server";
import { getSolution } from "@/lib/tasks/check-answer";
import {
  createDevice,
  dropNextReply,
  finishLesson,
  getCannedLesson,
  getChanges,
  getRecords,
  launchDevice,
  type TestDevice,
} from "@/tests/support/test-device";

const HOUR_MS = 60 * 60 * 1000;
const PARAMETERS = { seed: 20260310, numRuns: 40 };
const LESSONS = [getCannedLesson("basics-1"), getCannedLesson("basics-2")];

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(["attempt", "finish", "saveStep", "startRun", "wait", "relaunch"] as const),
    ...(["sync", "syncWithDroppedReply", "syncWithRepeatedRequest"] as const),
  ),
  deviceIndex: fc.nat(2),
  lessonIndex: fc.nat(1),
  taskIndex: fc.nat(5),
  isCorrect: fc.boolean(),
});
const skewArbitrary = fc.integer({ min: -20 * HOUR_MS, max: 20 * HOUR_MS });
const scenarioArbitrary = fc.record({
  clockSkews: fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
  operations: fc.array(operationArbitrary, { minLength: 10, maxLength: 50, size: "max" }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function repeatNextRequest({ services }: TestDevice): void {
  const { fetch } = services;
  services.fetch = async (request, init) => {
    services.fetch = fetch;
    await fetch(request.clone(), init);
    return fetch(request, init);
  };
}

/** Records what the devices show over time. */
function createHistory() {
  const revertedLessonIds: string[] = [];
  const loweredLessonIds: string[] = [];
  /** Lessons in which two devices answered the same task of the same run. */
  const contestedLessonIds = new Set<string>();
  const servicesByTask = new Map<string, unknown>();

  function watchDevice(device: TestDevice): TestDevice {
    device.records.state.subscribe((current, previous) => {
      for (const { lessonId, runId, taskId } of Object.values(current.records.attempt)) {
        const key = `${runId}/${taskId}`;
        if (!servicesByTask.has(key)) servicesByTask.set(key, device.services);
        if (servicesByTask.get(key) !== device.services) contestedLessonIds.add(lessonId);
      }
      for (const [lessonId, before] of Object.entries(previous.records.lessonProgress)) {
        const after = current.records.lessonProgress[lessonId]!;
        if (before.completed && !after.completed) revertedLessonIds.push(lessonId);
        if (after.scorePct < before.scorePct) loweredLessonIds.push(lessonId);
      }
    });
    return device;
  }

  return { revertedLessonIds, loweredLessonIds, contestedLessonIds, watchDevice };
}

async function runScenario({ clockSkews, operations }: Scenario) {
  jest.useFakeTimers({ now: new Date("2026-03-10T09:00:00Z") });
  const server = createCannedServer();
  const history = createHistory();
  const devices = await Promise.all(
    clockSkews.map(async (clockSkewMs) =>
      history.watchDevice(await createDevice(server, { clockSkewMs })),
    ),
  );
  let attemptCount = 0;

  for (const { kind, deviceIndex, lessonIndex, taskIndex, isCorrect } of operations) {
    const device = devices[deviceIndex]!;
    const lesson = LESSONS[lessonIndex]!;
    const taskSteps = lesson.steps.filter((step) => step.kind === "task");
    const { id: taskId, task } = taskSteps[taskIndex]!;
    switch (kind) {
      case "attempt":
        await device.progress.recordAttempt(lesson, taskId, isCorrect ? getSolution(task) : []);
        attemptCount += 1;
        break;
      case "finish":
        await finishLesson(device, lesson, taskIndex);
        attemptCount += taskSteps.length;
        break;
      case "saveStep":
        await device.progress.saveStep(lesson, taskId);
        break;
      case "startRun":
        await device.progress.startRun(lesson);
        break;
      case "wait":
        jest.setSystemTime(Date.now() + 13 * HOUR_MS);
        break;
      case "relaunch":
        await device.close();
        devices[deviceIndex] = history.watchDevice(await launchDevice(device.services));
        break;
      default:
        if (kind === "syncWithDroppedReply") dropNextReply(device.services);
        if (kind === "syncWithRepeatedRequest") repeatNextRequest(device);
        await device.sync.run();
    }
  }

  // The first round pushes everything, and the second pulls it.
  for (const device of [...devices, ...devices]) await device.sync.run();
  return { devices, attemptCount, history, user: server.getLoginUser("free") };
}

test("three devices converge on the same records with nothing left to push", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { devices } = await runScenario(scenario);

      const expected = getRecords(devices[0]!);
      expect(devices.map(getRecords)).toEqual([expected, expected, expected]);
      expect(devices.flatMap(getChanges)).toEqual([]);
    }),
    PARAMETERS,
  );
}, 60_000);

test("every attempt reaches the server exactly once", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { attemptCount, user } = await runScenario(scenario);

      expect(user.attempts).toHaveLength(attemptCount);
    }),
    PARAMETERS,
  );
}, 60_000);

test("no device sees completion revert", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { history } = await runScenario(scenario);

      expect(history.revertedLessonIds).toEqual([]);
    }),
    PARAMETERS,
  );
}, 60_000);

test("no device sees the best score drop, unless two answered the same task of a run", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { loweredLessonIds, contestedLessonIds } = (await runScenario(scenario)).history;

      expect(loweredLessonIds.filter((id) => !contestedLessonIds.has(id))).toEqual([]);
    }),
    PARAMETERS,
  );
}, 60_000);
