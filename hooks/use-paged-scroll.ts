import { useRef, useState } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

// A page keeps the last lines of the previous one in view.
const PAGE_FRACTION = 0.8;
const TOLERANCE = 8;

/** Tracks whether a scroll view's text ends below its viewport, and scrolls it by pages. */
export function usePagedScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, textEnd: 0 });
  const [hasTextBelow, setHasTextBelow] = useState(false);
  const isMotionReduced = useReducedMotion();

  function updateMetrics(metrics: Partial<typeof metricsRef.current>): void {
    const { offset, viewportHeight, textEnd } = Object.assign(metricsRef.current, metrics);
    setHasTextBelow(viewportHeight > 0 && textEnd > offset + viewportHeight + TOLERANCE);
  }

  function scrollToOffset(y: number): void {
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: (event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
  };

  return {
    scrollRef,
    scrollProps,
    hasTextBelow,
    scrollToOffset,
    setTextEnd: (textEnd: number) => updateMetrics({ textEnd }),
    scrollByPage: () => {
      const { offset, viewportHeight } = metricsRef.current;
      scrollToOffset(offset + viewportHeight * PAGE_FRACTION);
    },
  };
}
