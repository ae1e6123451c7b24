import { useAccountScope } from "@/hooks/data-provider";
import { useRecord, useRecords } from "@/hooks/use-records";
import type { LessonProgress } from "@/lib/progress/lesson-progress";
import type { ProgressActions } from "@/lib/progress/progress-actions";

/** Undefined until the lesson is started. */
export function useLessonProgress(lessonId: string): LessonProgress | undefined {
  return useRecord("lessonProgress", lessonId);
}

/** The progress of every started lesson, by lesson ID. */
export function useAllLessonProgress(): Record<string, LessonProgress> {
  return useRecords("lessonProgress");
}

export function useProgressActions(): ProgressActions {
  return useAccountScope().progress;
}
