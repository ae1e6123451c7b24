/** `npm run test:faults`: kills API workers and stops PostgreSQL while learners sync. */
import { once } from "node:events";
import { mkdirSync, openSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { createApiClient, getResponseData } from "@/lib/api/api-client";
import type { Lesson } from "@/lib/content/types";
import { REPOSITORY_ROOT } from "@/scripts/repository";
import { countViolations, sumNumbers } from "@/tests/faults/checks";
import type { Device } from "@/tests/faults/device";
import { type CleanupTasks, type Environment, startEnvironment } from "@/tests/faults/environment";
import { createLearner, type Learner } from "@/tests/faults/learner";
import type { TrafficCounts } from "@/tests/faults/network";
import { waitUntil } from "@/tests/faults/wait-until";

const LEARNER_COUNT = 500;
const LESSON_ID = "what-testers-do";
const STEADY_LOAD_MS = 5_000;
const OUTAGE_MS = 3_000;
const LOG_PATH = path.join(REPOSITORY_ROOT, "test-results/fault-drill.log");

/** Each resolves when the outage is over. The two kills leave only replacement workers. */
const FAULTS: Record<string, (environment: Environment) => Promise<void>> = {
  async "Worker killed"({ api }) {
    api.killOldestWorker();
  },
  async "PostgreSQL restarted"({ cluster }) {
    await cluster.stop("fast");
    await sleep(OUTAGE_MS);
    await cluster.start();
  },
  async "PostgreSQL crashed and worker killed"({ api, cluster }) {
    await cluster.stop("immediate");
    api.killOldestWorker();
    await sleep(OUTAGE_MS);
    await cluster.start();
  },
};

async function downloadLesson({ api, tokens: [token = ""] }: Environment): Promise<Lesson> {
  const client = createApiClient(
    { apiUrl: api.url, fetch },
    { token, onUnauthorized: console.error },
  );
  const params = { path: { kind: "lesson", id: LESSON_ID } } as const;
  const call = client.GET("/v1/content/documents/{kind}/{id}", { params });
  return (await getResponseData(call)) as Lesson;
}

function listPendingChangeIds(devices: Device[]): string[] {
  return devices.flatMap(({ records }) =>
    records.state.getState().changes.map(({ changeId }) => changeId),
  );
}

function formatSecondsSince(startTime: number): string {
  return `${((performance.now() - startTime) / 1000).toFixed(1)} s`;
}

async function measureRecovery({ api }: Environment, devices: Device[]): Promise<string> {
  const startTime = performance.now();
  const backlog = new Set(listPendingChangeIds(devices));
  await waitUntil("the API is healthy", api.isHealthy);
  const healthTime = formatSecondsSince(startTime);
  await waitUntil("every socket is open", () => devices.every((device) => device.isConnected()));
  await waitUntil("the changes queued in the outage are acknowledged", () =>
    listPendingChangeIds(devices).every((changeId) => !backlog.has(changeId)),
  );
  return (
    `healthy after ${healthTime}; all sockets open and ${backlog.size} queued changes ` +
    `acknowledged after ${formatSecondsSince(startTime)}`
  );
}

/** No device is told to sync: each learns of the other's edits only through its socket. */
async function waitUntilSynced(learners: Learner[]): Promise<void> {
  await waitUntil("each learner's devices are idle and hold the same records", () =>
    learners.every((learner) => learner.isSynced()),
  );
}

function printCounts(learners: Learner[], traffic: TrafficCounts): void {
  const attemptCounts = learners.flatMap((learner) => Object.values(learner.attemptCounts));
  const noteCount = learners.flatMap((learner) => Object.keys(learner.noteTexts)).length;
  console.log(`Edits: ${sumNumbers(attemptCounts)} attempts and ${noteCount} notes`);
  console.log("Requests by outcome:", Object.fromEntries(traffic.requests));
  console.log(`Push responses dropped: ${traffic.droppedPushResponses}`);
  console.log(`Socket connections: ${traffic.socketConnections}`);
}

async function runDrill(cleanupTasks: CleanupTasks): Promise<void> {
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const environment = await startEnvironment(LEARNER_COUNT, openSync(LOG_PATH, "w"), cleanupTasks);
  const lesson = await downloadLesson(environment);
  const traffic = { requests: new Map(), droppedPushResponses: 0, socketConnections: 0 };
  const learners = await Promise.all(
    environment.tokens.map((token) => createLearner(environment.api.url, token, lesson, traffic)),
  );
  const devices = learners.flatMap((learner) => learner.devices);
  await waitUntilSynced(learners);
  console.log(`${learners.length} learners are connected on ${devices.length} devices.`);

  for (const learner of learners) learner.startEditing();
  for (const [name, injectFault] of Object.entries(FAULTS)) {
    await sleep(STEADY_LOAD_MS);
    await injectFault(environment);
    console.log(`${name}: ${await measureRecovery(environment, devices)}`);
  }
  // One more edit each, so that every socket must deliver a notification after the last fault.
  for (const learner of learners) learner.stopEditing();
  await Promise.all(learners.map((learner) => learner.makeEdit()));
  await waitUntilSynced(learners);

  const violations = await countViolations(environment.api.url, learners, traffic);
  printCounts(learners, traffic);
  for (const [name, count] of Object.entries(violations)) console.log(`${name}: ${count}`);
  if (sumNumbers(Object.values(violations)) > 0) throw new Error("A count above is not zero.");
}

async function rejectOnSignal(signal: NodeJS.Signals): Promise<never> {
  await once(process, signal);
  throw new Error(`Received ${signal}.`);
}

async function runDrillAndExit(): Promise<never> {
  const cleanupTasks: CleanupTasks = [];
  try {
    await Promise.race([
      runDrill(cleanupTasks),
      rejectOnSignal("SIGINT"),
      rejectOnSignal("SIGTERM"),
    ]);
    console.log(`The drill passed in ${formatSecondsSince(0)}.`);
  } catch (error) {
    console.error(`The drill failed. The servers' log is ${LOG_PATH}.\n`, error);
    process.exitCode = 1;
  }
  for (const task of cleanupTasks.reverse()) await task();
  // The devices' sockets and retry timers would keep the process alive.
  process.exit();
}

void runDrillAndExit();
