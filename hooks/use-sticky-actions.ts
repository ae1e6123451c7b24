import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardStickyViewProps } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ACTION_BAR_MIN_PADDING } from "@/constants/layout";

interface StickyActions {
  /** The height that the actions take above an open keyboard. */
  heightAboveKeyboard: number;
  stickyViewProps: KeyboardStickyViewProps;
}

/** Measures an `ActionBar` in a `KeyboardStickyView`, so that a focused field can stay above it. */
export function useStickyActions(): StickyActions {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  // The keyboard covers the bottom inset, so the bar moves down by that inset less its padding.
  const coveredInset = Math.max(bottom - ACTION_BAR_MIN_PADDING, 0);
  return {
    heightAboveKeyboard: height - coveredInset,
    stickyViewProps: {
      offset: { opened: coveredInset },
      onLayout: (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height),
    },
  };
}
