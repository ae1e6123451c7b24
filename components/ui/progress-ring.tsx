import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

interface ProgressRingProps {
  /** Between 0 and 1. A full ring is drawn in the success color. */
  fraction: number;
  size?: number;
  children?: ReactNode;
}

/** Hidden from screen readers: the row or header around it states the progress in words. */
export function ProgressRing({ fraction, size = 40, children }: ProgressRingProps) {
  const { colors } = useTheme();
  const strokeWidth = size > 48 ? 5 : 3.5;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg
        width={size}
        height={size}
        style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}
      >
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={fraction >= 1 ? colors.success : colors.link}
            strokeDasharray={[circumference * fraction, circumference]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
