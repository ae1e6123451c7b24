import type { LessonProgress } from "@/lib/progress/lesson-progress";
import type { AccountScope } from "@/lib/session/account-scope";
import { getCannedLesson, getRecords } from "@/tests/support/test-device";

export const FIRST_LESSON = getCannedLesson("basics-1");

export function getLessonProgress(device: AccountScope): LessonProgress | undefined {
  return getRecords(device).lessonProgress[FIRST_LESSON.id];
}

export async function saveStepAndSync(device: AccountScope, stepId: string): Promise<void> {
  await device.progress.saveStep(FIRST_LESSON, stepId);
  await device.sync.run();
}
