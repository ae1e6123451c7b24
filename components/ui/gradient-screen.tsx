import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle } from "react-native-svg";

import { fixedColors, gradients } from "@/theme.config";

// Multiples of irrational numbers scatter the points the same way on every render.
const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: `${((index * index * Math.SQRT2) % 1) * 100}%`,
  cy: `${((index * Math.E) % 1) * 24}%`,
  r: 0.6 + (index % 3) * 0.35,
  opacity: 0.25 + (index % 4) * 0.15,
}));

/** A `Screen` on the starry gradient, dark in both schemes. */
export function GradientScreen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-hero">
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={gradients.screen}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {STARS.map((star, index) => (
          <Circle key={index} {...star} fill={fixedColors.white} />
        ))}
      </Svg>
      <View className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
      </View>
    </View>
  );
}
