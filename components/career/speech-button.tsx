import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import type { Speech } from "@/hooks/use-speech";

interface SpeechButtonProps {
  speech: Speech;
  text: string;
  label: string;
  disabled?: boolean;
}

export function SpeechButton({ speech, text, label, disabled }: SpeechButtonProps) {
  const { t } = useTranslation("helper");
  const isSpeaking = speech.speakingId === text;
  return (
    <IconButton
      isOutlined
      icon={isSpeaking ? "stop" : "volume-medium"}
      color="link"
      label={isSpeaking ? t("stopReading") : label}
      disabled={disabled}
      onPress={() => speech.toggleSpeech(text, text)}
    />
  );
}
