import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A long list in a column of readable width: the virtualized counterpart of `ScreenScroll`. */
export function ScreenList<Item>(props: FlashListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="w-full max-w-readable flex-1 self-center">
      <FlashList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Anchoring to the visible item would hide one that is inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: bottom + 16 }}
        {...props}
      />
    </View>
  );
}
