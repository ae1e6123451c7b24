import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccountScope } from "@/hooks/data-provider";
import { usePlan } from "@/hooks/use-plan";
import { type CourseDownloadStatus, getCourseDownloadStatus } from "@/lib/content/download-status";

export function useCourseDownloadStatus(courseId: string): CourseDownloadStatus {
  const plan = usePlan();
  return useStore(
    useAccountScope().content.state,
    useShallow((state) => getCourseDownloadStatus(state, courseId, plan)),
  );
}
