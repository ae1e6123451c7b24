import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore, type StoreApi } from "zustand";

import { Composer } from "@/components/helper/composer";
import { HelperHeader } from "@/components/helper/helper-header";
import { LimitNotice } from "@/components/helper/limit-notice";
import { MessageList } from "@/components/helper/message-list";
import { PendingChat } from "@/components/helper/pending-chat";
import { SourceView } from "@/components/helper/source-view";
import { Suggestions } from "@/components/helper/suggestions";
import { ModelConsentCard } from "@/components/language-model/model-consent-card";
import { ActionBar } from "@/components/ui/action-bar";
import { Notice } from "@/components/ui/notice";
import {
  type HelperSource,
  isHelperLimitError,
  useHelperConversation,
  useSendHelperMessage,
} from "@/hooks/use-helper";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLanguageModel } from "@/hooks/use-language-model";
import { useServices } from "@/hooks/use-services";
import type { Tier } from "@/lib/billing/billing";
import { describeError } from "@/lib/api/describe-error";
import type { Answer } from "@/lib/tasks/types";

export interface HelperTopic {
  /** The ID of a lesson's task or test question. */
  taskId: string;
  /** The last answer that was checked on screen. */
  attempt: { answer: Answer; isCorrect: boolean } | null;
  shownHintCount: number;
}

export interface HelperChatProps {
  topic: HelperTopic;
  /** Props cross the sheet's portal one render late, which resets a controlled input's caret. */
  draftStore: StoreApi<string>;
  onUpgrade: (tier: Tier) => void;
  onClose: () => void;
}

export function HelperChat({ topic, draftStore, onUpgrade, onClose }: HelperChatProps) {
  const { t } = useTranslation(["helper", "common"]);
  const { generateUuid } = useServices();
  const isOnline = useIsOnline();
  const draft = useStore(draftStore);
  const conversation = useHelperConversation(topic.taskId);
  const model = useLanguageModel();
  const message = useSendHelperMessage(topic.taskId, ({ text }) =>
    draftStore.setState((current) => current || text),
  );
  const [source, setSource] = useState<HelperSource | null>(null);

  function sendMessage(text: string): void {
    // The same ID makes the server treat a resend after a lost response as one message.
    const isResend = message.isError && message.variables.text === text;
    message.mutate({
      id: isResend ? message.variables.id : generateUuid(),
      text,
      attempt: topic.attempt && [...topic.attempt.answer],
      shownHintCount: topic.shownHintCount,
    });
  }

  if (source) return <SourceView source={source} onBack={() => setSource(null)} />;

  const allowance = conversation.data?.allowance;
  const header = <HelperHeader remainingCount={allowance?.remainingCount} onClose={onClose} />;
  if (!conversation.data || !model.data) {
    return (
      <>
        {header}
        <ScrollView contentContainerClassName="grow p-4">
          <PendingChat queries={[conversation, model]} />
        </ScrollView>
      </>
    );
  }
  if (model.data.isAvailable && model.data.consent === "undecided") {
    return (
      <>
        {header}
        <ScrollView contentContainerClassName="p-4">
          <ModelConsentCard />
        </ScrollView>
      </>
    );
  }
  return (
    <>
      {header}
      <MessageList
        taskId={topic.taskId}
        exchanges={conversation.data.exchanges}
        pendingQuestion={message.isPending ? message.variables.text : null}
        modelStatus={model.data}
        onOpenSource={setSource}
      />
      <ActionBar className="pt-2">
        {conversation.data.allowance.remainingCount === 0 ? (
          <LimitNotice allowance={conversation.data.allowance} onUpgrade={onUpgrade} />
        ) : !isOnline ? (
          <Notice icon="cloud-offline" title={t("common:needsConnection")} message={t("offline")} />
        ) : (
          <View className="gap-2">
            {message.isError && !isHelperLimitError(message.error) && (
              <Notice tone="error" title={t("sendFailed")} message={describeError(message.error)} />
            )}
            {draft === "" && (
              <Suggestions
                hasMistake={topic.attempt?.isCorrect === false}
                disabled={message.isPending}
                onSelect={sendMessage}
              />
            )}
            <Composer
              draft={draft}
              isSending={message.isPending}
              onChangeDraft={draftStore.setState}
              onSend={sendMessage}
            />
          </View>
        )}
      </ActionBar>
    </>
  );
}
