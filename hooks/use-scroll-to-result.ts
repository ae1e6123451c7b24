import { useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

// Keeps the end of the editor in view above the result.
const TOP_MARGIN = 160;

/** Scrolls a `FormScreen` to its result, or back to its start. */
export function useScrollToResult() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isFollowingRef = useRef(false);

  function setFollowing(isFollowing: boolean): void {
    isFollowingRef.current = isFollowing;
  }

  return {
    scrollRef,
    scrollToTop() {
      setFollowing(false);
      scrollRef.current?.scrollTo({ y: 0 });
    },
    /** Keeps the result in view as it grows, until the learner touches the content. */
    followResult: () => setFollowing(true),
    onContentTouch: () => setFollowing(false),
    onResultLayout(event: LayoutChangeEvent) {
      const y = Math.max(event.nativeEvent.layout.y - TOP_MARGIN, 0);
      if (isFollowingRef.current) scrollRef.current?.scrollTo({ y });
    },
  };
}
