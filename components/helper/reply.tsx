import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ReplyBubble } from "@/components/helper/bubbles";
import { Markdown } from "@/components/markdown/markdown";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { type HelperExchange, type HelperSource, useReportHelperReply } from "@/hooks/use-helper";
import type { Speech } from "@/hooks/use-speech";
import { describeError } from "@/lib/api/describe-error";
import { convertToSpeech } from "@/lib/markdown/speech-text";

interface ReplyProps {
  taskId: string;
  exchange: HelperExchange;
  speech: Speech;
  onOpenSource: (source: HelperSource) => void;
}

function SourceLink({ title, onPress }: { title: string; onPress: () => void }) {
  const { t } = useTranslation("helper");
  return (
    <Pressable
      role="link"
      aria-label={t("source", { title })}
      onPress={onPress}
      className="min-h-11 shrink justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5 rounded-control bg-primary/12 px-2.5 py-1.5">
        <Icon name="book-outline" size={14} color="link" />
        <Text numberOfLines={2} className="shrink font-bold text-[12px] leading-[16px] text-link">
          {title}
        </Text>
      </View>
    </Pressable>
  );
}

export function Reply({ taskId, exchange, speech, onOpenSource }: ReplyProps) {
  const { t } = useTranslation("helper");
  const report = useReportHelperReply(taskId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, reply, source, isReported } = exchange;
  const isSpeaking = speech.speakingId === id;

  function sendReport(): void {
    setIsConfirming(false);
    report.mutate(id);
  }

  return (
    <View className="gap-2">
      <ReplyBubble className="w-full pb-0.5">
        <Text variant="overline" className="mb-1">
          {t(`kind.${exchange.replyKind}`)}
        </Text>
        <Markdown>{reply}</Markdown>
        <View className="-mr-3 mt-1 flex-row items-center">
          {source && <SourceLink title={source.title} onPress={() => onOpenSource(source)} />}
          <View className="ml-auto flex-row">
            <IconButton
              icon={isSpeaking ? "stop-circle" : "volume-medium-outline"}
              color={isSpeaking ? "link" : "muted"}
              label={t(isSpeaking ? "stopReading" : "readAloud")}
              onPress={() => speech.toggleSpeech(id, convertToSpeech(reply))}
            />
            <IconButton
              icon={isReported ? "flag" : "flag-outline"}
              color="muted"
              label={t("report.action")}
              disabled={isReported || report.isPending}
              onPress={() => setIsConfirming(true)}
            />
          </View>
        </View>
      </ReplyBubble>
      {isReported && <Text variant="caption">{t("report.done")}</Text>}
      {report.error && <Notice tone="error" message={describeError(report.error)} />}
      {isConfirming && (
        <ConfirmDialog
          isOpen
          title={t("report.title")}
          message={t("report.message")}
          confirmation={{ label: t("report.confirm"), onPress: sendReport }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
