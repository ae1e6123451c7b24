import { randomUUID } from "node:crypto";

import { putRecord } from "@/dev/canned-server/state";
import type { Plan } from "@/lib/plans/plan";
import type { LessonProgress } from "@/lib/progress/lesson-progress";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

export function buildStartedProgress(
  lastStepId: string,
  updatedAt = "2026-03-01T10:00:00Z",
): LessonProgress {
  return {
    runId: randomUUID(),
    contentVersion: "1",
    lastStepId,
    finishedOn: null,
    firstAttempts: {},
    completed: false,
    scorePct: 0,
    updatedAt,
  };
}

export function buildFinishedProgress(scorePct: number, updatedAt?: string): LessonProgress {
  return {
    ...buildStartedProgress("", updatedAt),
    finishedOn: "2026-03-01",
    completed: true,
    scorePct,
  };
}

/** A signed-in device whose account already has this progress on the server. */
export function createServicesWithProgress(
  progressByLessonId: Record<string, LessonProgress>,
  plan: Plan = "free",
): TestServices {
  const services = createTestServices({ signedInAs: plan });
  for (const [lessonId, progress] of Object.entries(progressByLessonId)) {
    putRecord(services.server.getLoginUser(plan), "lessonProgress", lessonId, progress);
  }
  return services;
}
