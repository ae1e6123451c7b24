import { useMemo } from "react";

import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useUnlockedLessons } from "@/hooks/use-unlocked-lessons";
import { listMistakes, type Mistake } from "@/lib/review/mistakes";

export function useMistakes(): Mistake[] {
  const lessons = useUnlockedLessons();
  const attempt = useRecords("attempt");
  const reviewResult = useRecords("reviewResult");
  const taskSummary = useRecords("taskSummary");
  const today = useToday();
  return useMemo(
    () => listMistakes(lessons, { attempt, reviewResult, taskSummary }, today),
    [lessons, attempt, reviewResult, taskSummary, today],
  );
}
