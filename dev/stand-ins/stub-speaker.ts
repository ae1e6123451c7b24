import type { Speaker } from "@/lib/voice/speaker";

export interface StubSpeaker extends Speaker {
  /** The text being read. It is read until `stop` or the next `speak`. */
  currentText: string | null;
}

export function createStubSpeaker(): StubSpeaker {
  let endSpeech: (() => void) | undefined;
  const speaker: StubSpeaker = {
    currentText: null,
    speak(text) {
      endSpeech?.();
      speaker.currentText = text;
      return new Promise((resolve) => (endSpeech = resolve));
    },
    async stop() {
      speaker.currentText = null;
      endSpeech?.();
    },
  };
  return speaker;
}
