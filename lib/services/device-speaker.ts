import * as Speech from "expo-speech";

import { setRecordingMode } from "@/lib/services/device-recorder";
import type { Speaker } from "@/lib/voice/speaker";

export const deviceSpeaker: Speaker = {
  async speak(text) {
    await Speech.stop();
    await setRecordingMode(false);
    await new Promise<void>((resolve, reject) => {
      // Android throws above maxSpeechInputLength.
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language: "en-US",
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop: Speech.stop,
};
