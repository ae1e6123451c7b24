import { type DocumentNotReady, useContentDocument } from "@/hooks/use-content-document";
import type { Lesson } from "@/lib/content/types";

export type LessonResult = DocumentNotReady | { status: "ready"; lesson: Lesson };

export function useLesson(lessonId: string): LessonResult {
  const result = useContentDocument("lesson", lessonId);
  return result.status === "ready" ? { status: "ready", lesson: result.document } : result;
}
