import { readFile } from "node:fs/promises";
import path from "node:path";

import type { BrowserContext } from "@playwright/test";

import { REPOSITORY_ROOT } from "@/scripts/repository";

/** "What is the difference between a test case and a checklist?" */
const SPEECH_PATH = path.join(REPOSITORY_ROOT, "server/tests/speech/spoken-question.m4a");

export const SPEECH_DURATION_MS = 4000;

/** A `prepareContext` that grants a microphone into which the sample question is spoken. */
export async function connectMicrophone(context: BrowserContext): Promise<void> {
  await context.grantPermissions(["microphone"]);
  await context.addInitScript(
    (bytes) => {
      // The script also runs on about:blank, which has no media devices.
      if (!isSecureContext) return;
      navigator.mediaDevices.getUserMedia = async () => {
        const audio = new AudioContext();
        const buffer = await audio.decodeAudioData(new Uint8Array(bytes).buffer);
        const source = new AudioBufferSourceNode(audio, { buffer });
        const destination = audio.createMediaStreamDestination();
        source.connect(destination);
        source.start(audio.currentTime + 0.3);
        return destination.stream;
      };
    },
    [...(await readFile(SPEECH_PATH))],
  );
}

/** A `prepareContext`. Chromium denies each permission that a grant does not list. */
export async function denyMicrophone(context: BrowserContext): Promise<void> {
  await context.grantPermissions([]);
}
