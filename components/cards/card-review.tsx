import dayjs from "dayjs";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, useWindowDimensions, View } from "react-native";

import { Flashcard } from "@/components/cards/flashcard";
import { GradeButtons } from "@/components/cards/grade-buttons";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import type { CardWithTopic } from "@/hooks/use-card-session";
import { useToday } from "@/hooks/use-today";
import { type CardSchedule, type Grade, isCardDue } from "@/lib/cards/schedule";
import { playHaptic } from "@/lib/haptics";

const MIN_CARD_HEIGHT_RATIO = 0.55;

interface CardReviewProps {
  card: CardWithTopic;
  schedule: CardSchedule;
  onReview: (grade?: Grade) => void;
}

/** One card, from its front to its grade. Give each card its own `key`. */
export function CardReview({ card, schedule, onReview }: CardReviewProps) {
  const { t } = useTranslation("cards");
  const [isFlipped, setIsFlipped] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const isDue = isCardDue(schedule, useToday());

  function flipCard(): void {
    playHaptic("select");
    setIsFlipped(true);
  }

  return (
    <>
      <ScreenScroll
        ref={scrollRef}
        className="justify-center"
        // With large text, the answer starts below the visible part of the card.
        onContentSizeChange={() => isFlipped && scrollRef.current?.scrollToEnd()}
      >
        <View style={{ minHeight: height * MIN_CARD_HEIGHT_RATIO }}>
          <Flashcard card={card} isFlipped={isFlipped} onFlip={flipCard} />
        </View>
      </ScreenScroll>
      <ActionBar className="pt-0">
        {!isDue && (
          <Text variant="caption" className="text-center">
            {t("session.early", { date: dayjs(schedule.dueOn).format("MMMM D") })}
          </Text>
        )}
        {!isFlipped && <Button label={t("session.flip")} onPress={flipCard} />}
        {isFlipped && isDue && <GradeButtons schedule={schedule} onGrade={onReview} />}
        {isFlipped && !isDue && <Button label={t("session.next")} onPress={() => onReview()} />}
      </ActionBar>
    </>
  );
}
