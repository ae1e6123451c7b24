import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 800;

/** The loading state of a screen: one pulsing block per entry of `heights`. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={[{ gap: 14 }, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-border" style={{ height }} />
      ))}
    </Animated.View>
  );
}
