export const MAX_RECORDING_SECONDS = 60;

export type MicrophonePermission = "undetermined" | "granted" | "denied";

export interface Recording {
  file: Blob;
  /** Removes the audio from the device. */
  deleteFile(): void;
}

export interface RecordingSession {
  stop(): Promise<Recording>;
}

export interface Recorder {
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system's prompt if the learner has not decided yet. */
  requestPermission(): Promise<MicrophonePermission>;
  start(): Promise<RecordingSession>;
}
