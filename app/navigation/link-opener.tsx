import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useActiveCards } from "@/hooks/use-cards";
import { useCatalog } from "@/hooks/use-catalog";
import { useOpenLesson } from "@/hooks/use-open-lesson";
import type { PendingLink } from "@/hooks/use-pending-link";
import { useToday } from "@/hooks/use-today";
import { selectDueBatch } from "@/lib/cards/due-cards";
import type { Catalog } from "@/lib/content/types";
import { listLessons } from "@/lib/courses/course-progress";
import type { TabRoutes } from "@/lib/navigation/routes";

/** Opens `link` once the catalog, which the access rule needs, is on the device. */
export function LinkOpener({ link, clear }: PendingLink) {
  const navigation = useNavigation();
  const catalogResult = useCatalog();
  const openLesson = useOpenLesson();
  const cards = useActiveCards();
  const today = useToday();

  function openTab(screen: keyof TabRoutes): void {
    navigation.navigate("Tabs", { screen }, { pop: true });
  }

  function openDueCards(): void {
    // New parameters would replace the cards under the grades of a session in progress.
    if (navigation.getState()?.routes.at(-1)?.name === "CardSession") return;
    const batch = selectDueBatch(cards, today);
    if (batch.length > 0) navigation.navigate("CardSession", { cards: batch });
    else openTab("Review");
  }

  function openLessonById(catalog: Catalog, lessonId: string, stepId?: string): void {
    const lesson = catalog.courses.flatMap(listLessons).find(({ id }) => id === lessonId);
    if (lesson) openLesson(lesson, stepId);
    // The lesson can be newer than the device's catalog. The server then applies the access rule.
    else navigation.navigate("Lesson", { lessonId, stepId });
  }

  const openLink = useEffectEvent((catalog: Catalog) => {
    if (link.target === "lesson") openLessonById(catalog, link.lessonId, link.stepId);
    else if (link.target === "game") navigation.navigate("Game", { gameType: link.gameType });
    else if (link.target === "cards") openDueCards();
    else openTab("Profile");
    clear();
  });

  const catalog = catalogResult.status === "ready" ? catalogResult.catalog : null;
  useEffect(() => {
    if (catalog) openLink(catalog);
  }, [catalog, link]);

  return null;
}
