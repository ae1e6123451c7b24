import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { DURATION_MS } from "@/constants/durations";
import { useTheme } from "@/hooks/use-theme";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface ProgressBarProps {
  /** Between 0 and 1. */
  fraction: number;
  label: string;
  /** Use `accent` on gradient surfaces. */
  color?: "primary" | "success" | "accent";
  className?: string;
}

export function ProgressBar({ fraction, label, color = "primary", className }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: DURATION_MS.progress }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses(
        "h-1.5 overflow-hidden rounded-full",
        color === "accent" ? "bg-white/20" : "bg-border",
        className,
      )}
    >
      <Animated.View
        style={[{ height: "100%", borderRadius: 3, backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}
