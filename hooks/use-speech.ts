import { useEffect, useState } from "react";

import { useServices } from "@/hooks/use-services";

export interface Speech {
  /** The `id` of the text that is being read aloud. */
  speakingId: string | null;
  /** Reads `text` aloud, or stops if it is the text being read. */
  toggleSpeech: (id: string, text: string) => void;
}

/** Reads one text aloud at a time. Unmounting stops it. */
export function useSpeech(): Speech {
  const { speaker, reportError } = useServices();
  const [speakingId, setSpeakingId] = useState<string | null>(null);
  useEffect(() => () => void speaker.stop().catch(reportError), [speaker, reportError]);

  function toggleSpeech(id: string, text: string): void {
    if (id === speakingId) {
      speaker.stop().catch(reportError);
      return;
    }
    setSpeakingId(id);
    void speaker
      .speak(text)
      .catch(reportError)
      .finally(() => setSpeakingId((currentId) => (currentId === id ? null : currentId)));
  }

  return { speakingId, toggleSpeech };
}
