import type { ViewStyle } from "react-native";
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";

import { DURATION_MS } from "@/constants/durations";

const SHAKE_OFFSETS = [-8, 8, -5, 3, 0];

/** A short sideways shake for an `Animated.View`. */
export function useShake(): { shakeStyle: AnimatedStyle<ViewStyle>; startShake: () => void } {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function startShake(): void {
    const duration = DURATION_MS.slow / SHAKE_OFFSETS.length;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration }))));
  }

  return { shakeStyle, startShake };
}
