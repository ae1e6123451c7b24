import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardReview } from "@/components/cards/card-review";
import { CardSessionSummary } from "@/components/cards/card-session-summary";
import { LessonHeader } from "@/components/lesson/lesson-header";
import { LessonsGate } from "@/components/review/lessons-gate";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { type CardWithTopic, useCardSession } from "@/hooks/use-card-session";
import { describeError } from "@/lib/api/describe-error";
import type { CardReference } from "@/lib/cards/due-cards";
import type { Lesson } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";

/** Leaves out any card that the lesson's version on the device does not have. */
function resolveCards(references: CardReference[], lessons: Lesson[]): CardWithTopic[] {
  const cards = lessons.flatMap(({ topic, cards }) => cards.map((card) => ({ ...card, topic })));
  return references.flatMap(({ cardId }) => cards.find(({ id }) => id === cardId) ?? []);
}

function CardSessionView({ cards }: { cards: CardWithTopic[] }) {
  const { t } = useTranslation("cards");
  const { card, schedule, grades, error, reviewCard, undoReview } = useCardSession(cards);
  return (
    <Screen>
      <LessonHeader position={Math.min(grades.length + 1, cards.length)} total={cards.length}>
        <IconButton
          icon="arrow-undo-outline"
          color="link"
          label={t("session.undo")}
          disabled={grades.length === 0}
          onPress={undoReview}
        />
      </LessonHeader>
      {error && (
        <View className="w-full max-w-readable self-center px-4 py-2">
          <Notice tone="error" message={describeError(error)} />
        </View>
      )}
      {card ? (
        <CardReview key={card.id} card={card} schedule={schedule} onReview={reviewCard} />
      ) : (
        <CardSessionSummary grades={grades} />
      )}
    </Screen>
  );
}

export function CardSessionScreen({ route }: ScreenProps<"CardSession">) {
  return (
    <LessonsGate references={route.params.cards} resolveItems={resolveCards}>
      {(cards) => <CardSessionView cards={cards} />}
    </LessonsGate>
  );
}
