import type { CannedServer } from "@/dev/canned-server/canned-server";
import { createCannedDocuments } from "@/dev/canned-server/content";
import type { Lesson } from "@/lib/content/types";
import { type AccountScope, openAccountScope } from "@/lib/session/account-scope";
import { readCredentials } from "@/lib/session/credentials";
import { getSolution } from "@/lib/tasks/check-answer";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

/** An account's data layer without React. It syncs only when told to, unless timers advance. */
export interface TestDevice extends AccountScope {
  services: TestServices;
}

export function getCannedLesson(lessonId: string): Lesson {
  const document = createCannedDocuments().find(({ id }) => id === lessonId);
  if (document?.kind !== "lesson") throw new Error(`No canned lesson has the ID ${lessonId}`);
  return document;
}

/** Loads what `services` has stored, as a launch of the app does. */
export async function launchDevice(services: TestServices): Promise<TestDevice> {
  const credentials = await readCredentials(services.tokenStore);
  if (!credentials) throw new Error("services must be signed in");
  return { ...(await openAccountScope(services, credentials, () => {})), services };
}

export function createDevice(server: CannedServer, { clockSkewMs = 0, timeZone = "UTC" } = {}) {
  const clock = { getTime: () => Date.now() + clockSkewMs, getTimeZone: () => timeZone };
  return launchDevice(createTestServices({ server, signedInAs: "free", clock }));
}

export function getRecords(device: AccountScope) {
  return device.records.state.getState().records;
}

export function getChanges(device: AccountScope) {
  return device.records.state.getState().changes;
}

/** Answers each task once: the first `wrongCount` wrongly, the rest correctly. */
export async function finishLesson(device: AccountScope, lesson: Lesson, wrongCount = 0) {
  const taskSteps = lesson.steps.filter((step) => step.kind === "task");
  for (const [index, { id, task }] of taskSteps.entries()) {
    await device.progress.recordAttempt(lesson, id, index < wrongCount ? [] : getSolution(task));
  }
}

/** Calls `intercept` after the server has handled the next request and before the reply arrives. */
export function interceptNextReply(services: TestServices, intercept: () => Promise<void>): void {
  const { fetch } = services;
  services.fetch = async (request, init) => {
    services.fetch = fetch;
    const response = await fetch(request, init);
    await intercept();
    return response;
  };
}

export function dropNextReply(services: TestServices): void {
  interceptNextReply(services, () => Promise.reject(new TypeError("Connection reset")));
}
