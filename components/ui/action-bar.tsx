import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ACTION_BAR_MIN_PADDING } from "@/constants/layout";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface ActionBarProps {
  children: ReactNode;
  /** Styles the full-width background. */
  className?: string;
}

/** Holds a screen's main actions at the bottom, inside the safe area. */
export function ActionBar({ children, className }: ActionBarProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses("pt-3", className)}
      style={{ paddingBottom: Math.max(bottom, ACTION_BAR_MIN_PADDING) }}
    >
      <View className="w-full max-w-readable gap-2.5 self-center px-4">{children}</View>
    </View>
  );
}
