import { useQuery } from "@tanstack/react-query";

import { useAccountScope } from "@/hooks/data-provider";
import type { DocumentNotReady } from "@/hooks/use-content-document";
import type { Lesson } from "@/lib/content/types";

export type LessonsResult =
  Exclude<DocumentNotReady, { status: "locked" }> | { status: "ready"; lessons: Lesson[] };

/** Loads several lessons at once. The caller passes only lessons that the plan opens. */
export function useLessons(lessonIds: string[]): LessonsResult {
  const { content } = useAccountScope();
  const distinctIds = [...new Set(lessonIds)];
  const { data, error, refetch } = useQuery({
    queryKey: ["lessons", distinctIds],
    queryFn: () => Promise.all(distinctIds.map((id) => content.loadDocument("lesson", id))),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (data) return { status: "ready", lessons: data };
  if (error) return { status: "unavailable", error, retry: () => void refetch() };
  return { status: "loading" };
}
