import { useMemo } from "react";

import { useCatalog } from "@/hooks/use-catalog";
import { usePlan } from "@/hooks/use-plan";
import type { LessonSummary } from "@/lib/content/types";
import { listUnlockedLessons } from "@/lib/courses/unlocked-lessons";

/** The lessons that the plan opens, in catalog order. Empty until the catalog is on the device. */
export function useUnlockedLessons(): LessonSummary[] {
  const result = useCatalog();
  const catalog = result.status === "ready" ? result.catalog : undefined;
  const plan = usePlan();
  return useMemo(() => (catalog ? listUnlockedLessons(catalog, plan) : []), [catalog, plan]);
}
