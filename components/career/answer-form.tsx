import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { SpeechButton } from "@/components/career/speech-button";
import { FailureNotice } from "@/components/errors/failure-notice";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { FormScreen } from "@/components/ui/form-screen";
import { GradientCard } from "@/components/ui/gradient-card";
import { Mascot } from "@/components/ui/mascot";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { RecordButton } from "@/components/voice/record-button";
import { RecordingStatus } from "@/components/voice/recording-status";
import { type FormDraft, useDraftForm } from "@/hooks/use-form-draft";
import { useAnswerQuestion } from "@/hooks/use-interview";
import { type Speech, useSpeech } from "@/hooks/use-speech";
import { useVoiceInput } from "@/hooks/use-voice-input";
import { answerSchema, type AnswerValues } from "@/lib/career/form-schemas";
import type { InterviewTurn } from "@/lib/career/types";

interface AnswerFormProps {
  header: ReactNode;
  roundId: string;
  index: number;
  turn: InterviewTurn;
  draft: FormDraft<AnswerValues>;
}

/** Reads `prompt` aloud on mount, unless a screen reader would be talked over. */
function useSpokenPrompt(prompt: string): Speech {
  const speech = useSpeech();
  const speakPrompt = useEffectEvent(() => speech.toggleSpeech(prompt, prompt));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isMounted && !isEnabled) speakPrompt();
    });
    return () => {
      isMounted = false;
    };
  }, []);
  return speech;
}

export function AnswerForm({ header, roundId, index, turn, draft }: AnswerFormProps) {
  const { t } = useTranslation("career");
  const form = useDraftForm(draft, zodResolver(answerSchema), { text: "" });
  const { control, getValues, setValue, submitValues, saveError, removeDraft } = form;
  const answer = useAnswerQuestion(roundId, index, removeDraft);
  const speech = useSpokenPrompt(turn.prompt);
  const voice = useVoiceInput((transcript) =>
    setValue("text", `${getValues("text")} ${transcript}`.trim(), { shouldValidate: true }),
  );
  const hasText = useWatch({ control, name: "text" }).trim() !== "";
  const isDictating = voice.phase === "recording" || voice.phase === "transcribing";
  const submitAnswer = () => submitValues(({ text }) => answer.mutate(text));
  const isMicrophoneDenied = voice.phase === "denied";
  // A denial lasts, so its notice gives way to the typed answer.
  const voiceProblem = isMicrophoneDenied && hasText ? null : voice.problem;

  return (
    <FormScreen
      header={header}
      actions={
        <>
          <FailureNotice error={saveError ?? answer.error} offlineMessage={t("answer.kept")} />
          {voiceProblem ? <Notice tone="warning" message={voiceProblem} /> : null}
          <View className="flex-row items-center gap-2.5">
            {isDictating ? (
              <RecordingStatus voice={voice} />
            ) : (
              <Button
                className="flex-1"
                variant={hasText ? "primary" : "secondary"}
                label={t(hasText ? "answer.submit" : "answer.skip")}
                isLoading={answer.isPending}
                onPress={() => (hasText ? submitAnswer() : answer.mutate(""))}
              />
            )}
            <RecordButton voice={voice} size={56} />
          </View>
        </>
      }
    >
      <GradientCard className="gap-3">
        <View className="flex-row items-center gap-2">
          <View>
            <Mascot size={44} />
          </View>
          <Text variant="overline" className="flex-1 text-accent">
            {turn.topicTitle}
          </Text>
          <View className="rounded-full bg-background">
            <SpeechButton
              speech={speech}
              text={turn.prompt}
              label={t("answer.listen")}
              disabled={isDictating}
            />
          </View>
        </View>
        <Text variant="heading" className="text-white">
          {turn.prompt}
        </Text>
      </GradientCard>
      <FormField
        multiline
        control={control}
        name="text"
        label={t("answer.label")}
        placeholder={t(isMicrophoneDenied ? "answer.typePlaceholder" : "answer.placeholder")}
        hint={t(hasText && !isMicrophoneDenied ? "answer.editHint" : "answer.hint")}
        style={{ minHeight: 176 }}
      />
    </FormScreen>
  );
}
