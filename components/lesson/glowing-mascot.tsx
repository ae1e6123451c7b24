import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { Mascot } from "@/components/ui/mascot";
import { DURATION_MS } from "@/constants/durations";
import { useTheme } from "@/hooks/use-theme";

const GLOW_SCALE = 1.5;

/** The mascot in a glow that grows when it appears. */
export function GlowingMascot({ size }: { size: number }) {
  const { colors } = useTheme();
  const intensity = useSharedValue(0);
  useEffect(() => {
    intensity.set(withTiming(1, { duration: 2 * DURATION_MS.progress }));
  }, [intensity]);
  const glowStyle = useAnimatedStyle(() => ({
    opacity: intensity.get(),
    transform: [{ translateY: size / 8 }, { scale: intensity.get() * GLOW_SCALE }],
  }));
  return (
    <View aria-hidden>
      <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
        <Svg width={size} height={size} viewBox="0 0 2 2">
          <Defs>
            <RadialGradient id="summaryGlow">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.55} />
              <Stop offset="0.5" stopColor={colors.accent} stopOpacity={0.14} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={1} cy={1} r={1} fill="url(#summaryGlow)" />
        </Svg>
      </Animated.View>
      <Mascot size={size} />
    </View>
  );
}
