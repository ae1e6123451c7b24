import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { QuestionBubble, ReplyBubble } from "@/components/helper/bubbles";
import { Reply } from "@/components/helper/reply";
import { ReplyOriginLine } from "@/components/language-model/reply-origin-line";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { HelperExchange, HelperSource } from "@/hooks/use-helper";
import type { LanguageModelStatus } from "@/hooks/use-language-model";
import { useSpeech } from "@/hooks/use-speech";
import { useTheme } from "@/hooks/use-theme";
import { convertToSpeech } from "@/lib/markdown/speech-text";

const SCROLL_MARGIN = 12;

interface MessageListProps {
  taskId: string;
  exchanges: HelperExchange[];
  /** The message whose reply has not arrived. */
  pendingQuestion: string | null;
  modelStatus: LanguageModelStatus;
  onOpenSource: (source: HelperSource) => void;
}

export function MessageList(props: MessageListProps) {
  const { taskId, exchanges, pendingQuestion, modelStatus, onOpenSource } = props;
  const { t } = useTranslation("helper");
  const { colors } = useTheme();
  const speech = useSpeech();
  const scrollRef = useRef<ScrollView>(null);
  const lastExchange = exchanges.at(-1);
  useAnnouncement(lastExchange && convertToSpeech(lastExchange.reply));

  // Scrolling to the end would hide the start of a long reply.
  function scrollToOffset(y: number): void {
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: y - SCROLL_MARGIN }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      className="flex-1"
      contentContainerClassName="gap-3 px-4 py-3"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <ReplyOriginLine status={modelStatus} />
      <ReplyBubble>
        <Text>{t("greeting")}</Text>
      </ReplyBubble>
      {exchanges.map((exchange) => (
        <View
          key={exchange.id}
          className="gap-3"
          onLayout={({ nativeEvent }) => {
            if (exchange === lastExchange) scrollToOffset(nativeEvent.layout.y);
          }}
        >
          <QuestionBubble text={exchange.question} />
          <Reply taskId={taskId} exchange={exchange} speech={speech} onOpenSource={onOpenSource} />
        </View>
      ))}
      {pendingQuestion !== null && (
        <View
          className="gap-3"
          onLayout={({ nativeEvent }) => scrollToOffset(nativeEvent.layout.y)}
        >
          <QuestionBubble text={pendingQuestion} />
          <ReplyBubble>
            <View accessible role="progressbar" className="flex-row items-center gap-2.5">
              <ActivityIndicator aria-hidden color={colors.link} />
              <Text variant="detail" className="text-muted">
                {t("thinking")}
              </Text>
            </View>
          </ReplyBubble>
        </View>
      )}
    </ScrollView>
  );
}
