import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { Recorder, RecordingSession } from "@/lib/voice/recorder";

// HIGH_QUALITY is the preset that writes m4a on both platforms.
const { ios, android, web: _web, ...commonOptions } = RecordingPresets.HIGH_QUALITY;
// The native constructor takes the options of one platform, flattened.
const OPTIONS = { ...commonOptions, ...(Platform.OS === "ios" ? ios : android) };

/** iOS resets an omitted field, and plays through the earpiece while recording is allowed. */
export function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

async function startRecording(): Promise<RecordingSession> {
  await setRecordingMode(true);
  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await setRecordingMode(false);
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }
  return {
    async stop() {
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error("AudioRecorder.uri is null after stop()");
        const file = new File(recorder.uri);
        return { file, deleteFile: () => file.delete() };
      } finally {
        await releaseRecorder();
      }
    },
  };
}

export const deviceRecorder: Recorder = {
  getPermission: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
  start: startRecording,
};
