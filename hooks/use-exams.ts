import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccountScope } from "@/hooks/data-provider";
import { useCatalog } from "@/hooks/use-catalog";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRecords } from "@/hooks/use-records";
import type { Course } from "@/lib/content/types";
import type { Exam } from "@/lib/exams/types";

const RESULT_POLL_INTERVAL_MS = 2_000;

export interface ListedExam extends Exam {
  id: string;
  /** Undefined for a course that has been retired. */
  course: Course | undefined;
}

const getResultKey = (examId: string) => ["examResult", examId];

/** The account's exams, newest first. */
export function useExams(): ListedExam[] {
  const result = useCatalog();
  const courses = result.status === "ready" ? result.catalog.courses : [];
  return Object.entries(useRecords("exam"))
    .map(([id, exam]) => ({
      ...exam,
      id,
      course: courses.find((course) => course.id === exam.courseId),
    }))
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}

/** `data` is null, and polled, while the server's clock has not reached the deadline. */
export function useExamResult(examId: string, { isEnabled = true } = {}) {
  const { exams } = useAccountScope();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: getResultKey(examId),
    queryFn: () => exams.fetchResult(examId),
    enabled: isEnabled,
    refetchInterval: ({ state }) => state.data === null && RESULT_POLL_INTERVAL_MS,
  });
  const { refetch } = query;
  useEffect(() => {
    if (isOnline && isEnabled) void refetch({ cancelRefetch: false });
  }, [isOnline, isEnabled, refetch]);
  return query;
}

export function useSubmitExam(examId: string) {
  const { exams } = useAccountScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => exams.submit(examId),
    onSuccess: (result) => queryClient.setQueryData(getResultKey(examId), result),
  });
}
