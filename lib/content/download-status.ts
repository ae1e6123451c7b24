import type { ContentState } from "@/lib/content/content-cache";
import { getDocumentKey } from "@/lib/content/document-kinds";
import { isPlanSufficient, type Plan } from "@/lib/plans/plan";
import { StorageError } from "@/lib/storage/storage-error";

export interface CourseDownloadStatus {
  /** `downloaded` means that every lesson that the plan opens works offline. */
  status: "downloaded" | "downloading" | "incomplete" | "storageFull";
  downloadedCount: number;
  openCount: number;
}

export function getCourseDownloadStatus(
  { catalog, downloads, isRefreshing, error }: ContentState,
  courseId: string,
  plan: Plan,
): CourseDownloadStatus {
  const modules = catalog?.courses.find((course) => course.id === courseId)?.modules ?? [];
  const openLessons = modules
    .flatMap((module) => module.lessons)
    .filter((lesson) => isPlanSufficient(plan, lesson.requiredPlan));
  const openCount = openLessons.length;
  const downloadedCount = openLessons.filter(
    ({ id }) => getDocumentKey({ kind: "lesson", id }) in downloads,
  ).length;

  const counts = { downloadedCount, openCount };
  if (openCount > 0 && downloadedCount === openCount) return { status: "downloaded", ...counts };
  if (error instanceof StorageError && error.code === "storage_full") {
    return { status: "storageFull", ...counts };
  }
  // A retry after a failure is not shown as progress, or the status would blink while offline.
  return { status: isRefreshing && !error ? "downloading" : "incomplete", ...counts };
}
