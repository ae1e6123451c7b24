import type { MicrophonePermission, Recorder, RecordingSession } from "@/lib/voice/recorder";

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function getPermission(): Promise<MicrophonePermission> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return state === "prompt" ? "undetermined" : state;
}

async function requestPermission(): Promise<MicrophonePermission> {
  if ((await getPermission()) === "granted") return "granted";
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return "granted";
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotAllowedError") return "denied";
    throw error;
  }
}

async function startRecording(): Promise<RecordingSession> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream);
  recorder.start();
  return {
    stop: () =>
      new Promise((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve({ file: data, deleteFile() {} });
        recorder.stop();
        stopStream(stream);
      }),
  };
}

/** Records with the computer's microphone, in memory. */
export const browserRecorder: Recorder = {
  getPermission,
  requestPermission,
  start: startRecording,
};
