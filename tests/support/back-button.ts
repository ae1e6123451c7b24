import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

/** Declares a test that needs the back button, which only the Android preset has. */
export const testOnAndroid = Platform.OS === "android" ? test : test.skip;

export async function pressBackButton(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}
