import { useMemo } from "react";

import { useAllLessonProgress } from "@/hooks/use-progress";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useUnlockedLessons } from "@/hooks/use-unlocked-lessons";
import { type ActiveCard, countDueCards, listActiveCards } from "@/lib/cards/due-cards";

export function useActiveCards(): ActiveCard[] {
  const lessons = useUnlockedLessons();
  const progress = useAllLessonProgress();
  const states = useRecords("cardState");
  return useMemo(() => listActiveCards(lessons, progress, states), [lessons, progress, states]);
}

export function useDueCardCount(): number {
  return countDueCards(useActiveCards(), useToday());
}
