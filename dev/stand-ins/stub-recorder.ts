import type { MicrophonePermission, Recorder } from "@/lib/voice/recorder";

export interface StubRecorder extends Recorder {
  permission: MicrophonePermission;
  /** What the learner chooses in the permission prompt. */
  promptResult: MicrophonePermission;
  isRecording: boolean;
  undeletedFileCount: number;
}

/** A microphone whose every recording is the file from `loadFile`. */
export function createStubRecorder(loadFile: () => Promise<Blob>): StubRecorder {
  const recorder: StubRecorder = {
    permission: "undetermined",
    promptResult: "granted",
    isRecording: false,
    undeletedFileCount: 0,
    getPermission: async () => recorder.permission,
    async requestPermission() {
      if (recorder.permission === "undetermined") recorder.permission = recorder.promptResult;
      return recorder.permission;
    },
    async start() {
      recorder.isRecording = true;
      recorder.undeletedFileCount += 1;
      return {
        async stop() {
          recorder.isRecording = false;
          return { file: await loadFile(), deleteFile: () => (recorder.undeletedFileCount -= 1) };
        },
      };
    },
  };
  return recorder;
}
