import { randomUUID } from "node:crypto";

import dayjs from "dayjs";

import type { ApiSchemas } from "@/lib/api/api-client";
import type { Lesson } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";
import { getSolution } from "@/lib/tasks/check-answer";
import type { TestAccount } from "@/tests/e2e/support/accounts";
import { type CourseLesson, fetchLesson } from "@/tests/e2e/support/lessons";

type SyncChange = ApiSchemas["SyncChange"];

function getUtcDate(daysAgo = 0): string {
  return dayjs().subtract(daysAgo, "day").toISOString().slice(0, 10);
}

async function pushChanges({ api }: TestAccount, changes: SyncChange[]): Promise<void> {
  const { data, error } = await api.POST("/v1/sync/push", { body: { changes } });
  const failure = error ?? data.results.find((result) => result.error)?.error;
  if (failure) throw new Error(`The push failed: ${JSON.stringify(failure)}`);
}

function buildPositionChange(
  lesson: Lesson,
  runId: string,
  stepIndex: number,
  finishedOn: string | null,
): SyncChange {
  const lastStepId = lesson.steps[stepIndex]?.id ?? "";
  const updatedAt = new Date().toISOString();
  const data = { runId, contentVersion: lesson.version, lastStepId, finishedOn, updatedAt };
  return { changeId: randomUUID(), type: "lessonProgress", key: lesson.id, data };
}

/** Stores a run that stopped at `stepIndex`. */
export function seedStartedLesson(
  account: TestAccount,
  lesson: Lesson,
  stepIndex: number,
): Promise<void> {
  return pushChanges(account, [buildPositionChange(lesson, randomUUID(), stepIndex, null)]);
}

/** Stores a run finished today, whose first `missedCount` tasks were answered wrongly. */
export function seedFinishedLesson(
  account: TestAccount,
  lesson: Lesson,
  missedCount = 0,
): Promise<void> {
  const run = {
    lessonId: lesson.id,
    runId: randomUUID(),
    contentVersion: lesson.version,
    localDate: getUtcDate(),
  };
  const attempts = lesson.steps
    .filter((step) => step.kind === "task")
    .map(({ id, task }, index): SyncChange => {
      const answer = index < missedCount ? ["wrong"] : getSolution(task);
      return {
        changeId: randomUUID(),
        type: "attempt",
        key: randomUUID(),
        data: { ...run, taskId: id, answer },
      };
    });
  const position = buildPositionChange(lesson, run.runId, lesson.steps.length - 1, run.localDate);
  return pushChanges(account, [...attempts, position]);
}

/** Stores activity on each of the days that lie `daysAgo` before today (UTC). */
export function seedActivity(account: TestAccount, daysAgo: number[]): Promise<void> {
  const dates = daysAgo.map(getUtcDate);
  return pushChanges(
    account,
    dates.map((date) => ({
      changeId: randomUUID(),
      type: "activityDay",
      key: date,
      data: { date },
    })),
  );
}

/** Returns the lessons of the free course, in order. */
export async function fetchFreeCourseLessons(account: TestAccount): Promise<CourseLesson[]> {
  const { data: catalog } = await account.api.GET("/v1/content/catalog");
  const summaries = catalog?.courses.filter((course) => course.freeAll).flatMap(listLessons) ?? [];
  return Promise.all(summaries.map(({ id }) => fetchLesson(account, id)));
}
