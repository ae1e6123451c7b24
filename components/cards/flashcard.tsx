import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { DURATION_MS } from "@/constants/durations";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { CardWithTopic } from "@/hooks/use-card-session";
import { stripMarkdown } from "@/lib/markdown/parsers";

interface FlashcardProps {
  card: CardWithTopic;
  isFlipped: boolean;
  onFlip: () => void;
}

/** The back repeats the question, so that the learner can compare it with the answer. */
export function Flashcard({ card, isFlipped, onFlip }: FlashcardProps) {
  const { t } = useTranslation("cards");
  const angle = useSharedValue(0);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));
  useEffect(() => {
    if (!isFlipped) return;
    angle.set(-90);
    angle.set(withTiming(0, { duration: DURATION_MS.slow }));
  }, [angle, isFlipped]);
  useAnnouncement(stripMarkdown(isFlipped ? card.back : card.front));

  return (
    <Animated.View style={[{ flexGrow: 1, justifyContent: "center" }, flipStyle]}>
      <Pressable
        accessible={false}
        disabled={isFlipped}
        onPress={onFlip}
        className="grow items-center justify-center gap-4 rounded-hero border border-border bg-surface px-5 py-6"
      >
        <Badge label={card.topic} />
        <InlineMarkdown variant="heading" className="text-center">
          {card.front}
        </InlineMarkdown>
        {isFlipped ? (
          <>
            <View className="h-px w-16 bg-border" />
            <InlineMarkdown className="text-center text-[17px] leading-[26px]">
              {card.back}
            </InlineMarkdown>
          </>
        ) : (
          <Text variant="caption" className="text-center">
            {t("session.recallHint")}
          </Text>
        )}
      </Pressable>
      <View className="mx-4 h-2 rounded-b-hero bg-border" />
    </Animated.View>
  );
}
