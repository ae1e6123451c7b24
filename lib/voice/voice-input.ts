import { createStore, type StoreApi } from "zustand";

import type { ApiClient } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import { describeError } from "@/lib/api/describe-error";
import { i18n } from "@/lib/i18n";
import type { Services } from "@/lib/services/services";
import { MAX_RECORDING_SECONDS, type RecordingSession } from "@/lib/voice/recorder";
import { transcribeRecording } from "@/lib/voice/transcribe";

export interface VoiceState {
  /** `checking` lasts until the permission is known. */
  phase: "checking" | "denied" | "idle" | "starting" | "recording" | "transcribing";
  elapsedSeconds: number;
  /** The learner's message about the last failure. */
  problem: string | null;
}

export interface VoiceInputController {
  state: StoreApi<VoiceState>;
  checkPermission(): Promise<void>;
  /** Asks for permission and records. `onTranscript` is called after `finish` or at the limit. */
  start(onTranscript: (text: string) => void): Promise<void>;
  finish(): void;
  /** Discards the recording or the transcription in progress. */
  cancel(): void;
}

export function createVoiceInput(
  { recorder, speaker, reportError }: Services,
  api: ApiClient,
): VoiceInputController {
  const state = createStore<VoiceState>(() => ({
    phase: "checking",
    elapsedSeconds: 0,
    problem: null,
  }));
  let abortController = new AbortController();
  let endRecording: (() => void) | undefined;

  async function waitForRecordingEnd(): Promise<void> {
    state.setState({ phase: "recording" });
    const timer = setInterval(() => {
      const elapsedSeconds = state.getState().elapsedSeconds + 1;
      state.setState({ elapsedSeconds });
      if (elapsedSeconds >= MAX_RECORDING_SECONDS) endRecording?.();
    }, 1000);
    await new Promise<void>((resolve) => (endRecording = resolve));
    clearInterval(timer);
  }

  async function transcribeSession(
    session: RecordingSession,
    signal: AbortSignal,
  ): Promise<string | null> {
    if (!signal.aborted) await waitForRecordingEnd();
    if (!signal.aborted) state.setState({ phase: "transcribing" });
    const recording = await session.stop();
    try {
      return signal.aborted ? null : await transcribeRecording(api, recording.file, signal);
    } finally {
      recording.deleteFile();
    }
  }

  function describeFailure(error: unknown): string {
    if (error instanceof ApiError) return describeError(error);
    reportError(error);
    return i18n.t("voice:microphoneFailed");
  }

  async function start(onTranscript: (text: string) => void): Promise<void> {
    if (state.getState().phase !== "idle") return;
    abortController = new AbortController();
    const { signal } = abortController;
    state.setState({ phase: "starting", elapsedSeconds: 0, problem: null });
    try {
      if ((await recorder.requestPermission()) !== "granted") {
        state.setState({ phase: "denied", problem: i18n.t("voice:denied") });
        return;
      }
      if (signal.aborted) return;
      await speaker.stop();
      const text = await transcribeSession(await recorder.start(), signal);
      if (signal.aborted || text === null) return;
      state.setState({ phase: "idle" });
      onTranscript(text);
    } catch (error) {
      if (!signal.aborted) state.setState({ phase: "idle", problem: describeFailure(error) });
    }
  }

  function cancel(): void {
    abortController.abort();
    endRecording?.();
    const { phase } = state.getState();
    if (phase !== "denied" && phase !== "checking") state.setState({ phase: "idle" });
  }

  return {
    state,
    start,
    cancel,
    // The permission prompt ends a hold before anything is recorded.
    finish: () => (state.getState().phase === "starting" ? cancel() : endRecording?.()),
    async checkPermission() {
      const permission = await recorder.getPermission();
      state.setState({ phase: permission === "denied" ? "denied" : "idle" });
    },
  };
}
