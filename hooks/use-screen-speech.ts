import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "@/hooks/use-services";
import { type Speech, useSpeech } from "@/hooks/use-speech";

/** Speech that also stops when another screen covers this one, which stays mounted. */
export function useScreenSpeech(): Speech {
  const { speaker, reportError } = useServices();
  useFocusEffect(
    useCallback(() => () => void speaker.stop().catch(reportError), [speaker, reportError]),
  );
  return useSpeech();
}
