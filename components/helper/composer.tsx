import { type Dispatch, type SetStateAction, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { SheetInput } from "@/components/ui/sheet-text-field";
import { RecordButton } from "@/components/voice/record-button";
import { RecordingStatus } from "@/components/voice/recording-status";
import { useTheme } from "@/hooks/use-theme";
import { useVoiceInput } from "@/hooks/use-voice-input";
import { countCodePoints } from "@/lib/text/count-code-points";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MAX_MESSAGE_LENGTH = 2000;

interface ComposerProps {
  draft: string;
  isSending: boolean;
  onChangeDraft: Dispatch<SetStateAction<string>>;
  onSend: (text: string) => void;
}

export function Composer({ draft, isSending, onChangeDraft, onSend }: ComposerProps) {
  const { t } = useTranslation("helper");
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const voice = useVoiceInput((transcript) =>
    onChangeDraft((current) => `${current} ${transcript}`.trim()),
  );
  const text = draft.trim();
  const length = countCodePoints(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const isDictating = voice.phase === "recording" || voice.phase === "transcribing";
  const canSend = length > 0 && !isTooLong && !isSending;

  function sendDraft(): void {
    onChangeDraft("");
    onSend(text);
  }

  return (
    <>
      {isTooLong && (
        <Notice tone="error" message={t("tooLong", { length, limit: MAX_MESSAGE_LENGTH })} />
      )}
      {voice.problem && draft === "" && <Notice tone="warning" message={voice.problem} />}
      <View className="flex-row items-end gap-2">
        {isDictating ? (
          <RecordingStatus voice={voice} />
        ) : (
          <SheetInput
            multiline
            aria-label={t("placeholder")}
            placeholder={t("placeholder")}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={1.6}
            numberOfLines={draft === "" ? 1 : undefined}
            value={draft}
            onChangeText={onChangeDraft}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className={mergeClasses(
              "max-h-28 min-h-12 min-w-0 flex-1 rounded-hero border border-border bg-surface px-4 py-3 font-regular text-[16px] leading-[22px] text-foreground outline-none",
              isFocused && "border-link",
            )}
          />
        )}
        {length === 0 && voice.phase !== "denied" ? (
          <RecordButton voice={voice} />
        ) : (
          <Pressable
            role="button"
            aria-label={t("send")}
            disabled={!canSend}
            onPress={sendDraft}
            className={mergeClasses(
              "h-12 w-12 items-center justify-center rounded-full bg-primary active:opacity-75",
              !canSend && "opacity-40",
            )}
          >
            <Icon name="arrow-up" size={22} color="white" />
          </Pressable>
        )}
      </View>
    </>
  );
}
