import type { ReactNode, Ref } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/lib/theme/merge-classes";

interface ScreenScrollProps extends ScrollViewProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolling content in a column of readable width. `className` styles that column. */
export function ScreenScroll({ children, className, ...props }: ScreenScrollProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 16 }}
      {...props}
    >
      <View
        className={mergeClasses(
          "w-full max-w-readable grow gap-4 self-center px-4 pt-2",
          className,
        )}
      >
        {children}
      </View>
    </ScrollView>
  );
}
