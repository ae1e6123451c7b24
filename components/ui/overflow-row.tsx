import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsWide } from "@/hooks/use-is-wide";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface OverflowRowProps {
  children: ReactNode;
  /** Styles the row, such as `gap-2`. */
  className: string;
}

/** Scrolls sideways to a phone's edges. It wraps on a wide window, where its column ends sooner. */
export function OverflowRow({ children, className }: OverflowRowProps) {
  const isWide = useIsWide();
  if (isWide) {
    return <View className={mergeClasses("flex-row flex-wrap", className)}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-4 grow-0"
      contentContainerClassName={mergeClasses("px-4", className)}
    >
      {children}
    </ScrollView>
  );
}
