import { Platform } from "react-native";

export function describeDevice(): string {
  if (Platform.OS === "android") {
    return `${Platform.constants.Model}, Android ${Platform.constants.Release}`;
  }
  const model = Platform.OS === "ios" && Platform.isPad ? "iPad" : "iPhone";
  return `${model}, iOS ${Platform.Version}`;
}
