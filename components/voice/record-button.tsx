import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { useTheme } from "@/hooks/use-theme";
import type { VoiceInput } from "@/hooks/use-voice-input";
import { playHaptic } from "@/lib/haptics";
import { mergeClasses } from "@/lib/theme/merge-classes";

const HOLD_DELAY_MS = 250;
// A thumb drifts during a long hold.
const HOLD_RETENTION_OFFSET = 120;

/** Hold to record, or tap to start and tap to stop. It is hidden once the permission is denied. */
export function RecordButton({ voice, size = 48 }: { voice: VoiceInput; size?: number }) {
  const { t } = useTranslation("voice");
  const { colors } = useTheme();
  const isHeldRef = useRef(false);
  if (voice.phase === "denied" || voice.phase === "checking") return null;
  const isActive = voice.phase === "recording" || voice.phase === "starting";
  const isTranscribing = voice.phase === "transcribing";

  function toggleRecording(): void {
    playHaptic("select");
    if (isActive) voice.finish();
    else voice.start();
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isActive ? "stop" : "record")}
      aria-busy={isTranscribing}
      disabled={isTranscribing}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={HOLD_RETENTION_OFFSET}
      onPress={toggleRecording}
      onLongPress={() => {
        isHeldRef.current = true;
        toggleRecording();
      }}
      onPressOut={() => {
        if (isHeldRef.current) voice.finish();
        isHeldRef.current = false;
      }}
      className={mergeClasses(
        "items-center justify-center rounded-full bg-primary active:opacity-75",
        isActive && "bg-error",
      )}
      style={{ width: size, height: size }}
    >
      {isTranscribing ? (
        <ActivityIndicator aria-hidden color={colors.white} />
      ) : (
        <Icon
          name={isActive ? "stop" : "mic"}
          size={size * 0.46}
          color={isActive ? "background" : "white"}
        />
      )}
    </Pressable>
  );
}
