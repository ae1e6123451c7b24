import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { createVoiceInput, type VoiceState } from "@/lib/voice/voice-input";

export interface VoiceInput extends VoiceState {
  start: () => void;
  finish: () => void;
  cancel: () => void;
}

/** Dictation, from the permission prompt to the transcript. Unmounting discards a recording. */
export function useVoiceInput(onTranscript: (text: string) => void): VoiceInput {
  const services = useServices();
  const api = useApi();
  const [controller] = useState(() => createVoiceInput(services, api));
  useEffect(() => {
    controller.checkPermission().catch(services.reportError);
    return controller.cancel;
  }, [controller, services]);
  return {
    ...useStore(controller.state),
    start: () => void controller.start(onTranscript),
    finish: controller.finish,
    cancel: controller.cancel,
  };
}
