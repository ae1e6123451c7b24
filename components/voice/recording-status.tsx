import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { VoiceInput } from "@/hooks/use-voice-input";
import { formatDuration } from "@/lib/time/format-duration";
import { MAX_RECORDING_SECONDS } from "@/lib/voice/recorder";

/** Stands in for a text field while `voice` records or transcribes. */
export function RecordingStatus({ voice }: { voice: VoiceInput }) {
  const { t } = useTranslation("voice");
  // A phone can lock itself after 30 s without a touch, which would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isRecording = voice.phase === "recording";
  // Nothing is announced here, because the microphone would record the screen reader.
  return (
    <View className="min-h-12 flex-1 flex-row items-center gap-2 rounded-hero border border-border bg-surface pr-4">
      <IconButton icon="close" color="muted" label={t("discard")} onPress={voice.cancel} />
      {isRecording && <View className="h-2.5 w-2.5 rounded-full bg-error" />}
      <View className="flex-1 py-1">
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {t(isRecording ? "listening" : "transcribing")}
        </Text>
        {isRecording && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.5}
            style={{ fontVariant: ["tabular-nums"] }}
          >
            {formatDuration(voice.elapsedSeconds)} / {formatDuration(MAX_RECORDING_SECONDS)}
          </Text>
        )}
      </View>
    </View>
  );
}
