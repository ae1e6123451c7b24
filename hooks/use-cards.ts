import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useRecords, useRecordSelector } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useUnlockedLessons } from "@/hooks/use-unlocked-lessons";
import { type ActiveCard, countDueCards, listActiveCards } from "@/lib/cards/due-cards";

export function useActiveCards(): ActiveCard[] {
  const lessons = useUnlockedLessons();
  // Only completed lessons add cards, so an answer in another lesson keeps the list identical.
  const progress = useRecordSelector(
    useShallow(({ lessonProgress }) =>
      Object.fromEntries(Object.entries(lessonProgress).filter(([, { completed }]) => completed)),
    ),
  );
  const states = useRecords("cardState");
  return useMemo(() => listActiveCards(lessons, progress, states), [lessons, progress, states]);
}

export function useDueCardCount(): number {
  return countDueCards(useActiveCards(), useToday());
}
