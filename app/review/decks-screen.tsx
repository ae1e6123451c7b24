import { useTranslation } from "react-i18next";

import { LessonPicker } from "@/components/review/lesson-picker";
import { useActiveCards } from "@/hooks/use-cards";
import { useToday } from "@/hooks/use-today";
import { countDueCards } from "@/lib/cards/due-cards";
import type { LessonSummary } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import { joinDetails } from "@/lib/text/join-details";

export function DecksScreen({ navigation }: ScreenProps<"Decks">) {
  const { t } = useTranslation("cards");
  const activeCards = useActiveCards();
  const today = useToday();

  function describeDeck({ id, cardIds }: LessonSummary) {
    const cards = activeCards.filter((card) => card.lessonId === id);
    const dueCount = countDueCards(cards, today);
    return {
      subtitle: joinDetails(
        t("cardCount", { count: cardIds.length }),
        dueCount > 0 && t("decks.due", { count: dueCount }),
      ),
      fraction: (cards.length - dueCount) / cardIds.length,
    };
  }

  function studyDeck({ id, cardIds }: LessonSummary): void {
    const cards = cardIds.map((cardId) => ({ lessonId: id, cardId }));
    navigation.navigate("CardSession", { cards });
  }

  return (
    <LessonPicker title={t("decks.title")} describeLesson={describeDeck} onSelect={studyDeck} />
  );
}
