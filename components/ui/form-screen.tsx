import { useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar } from "@/components/ui/action-bar";
import { Screen } from "@/components/ui/screen";

const FIELD_MARGIN = 32;

interface FormScreenProps {
  header: ReactNode;
  actions: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onContentTouch?: () => void;
}

/** A screen whose actions ride above the keyboard, with the focused field kept above both. */
export function FormScreen({
  header,
  actions,
  children,
  scrollRef,
  onContentTouch,
}: FormScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  // The keyboard covers the bottom inset, so the bar moves down by that inset less its padding.
  const coveredInset = Math.max(bottom - 16, 0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        onTouchStart={onContentTouch}
        bottomOffset={actionBarHeight - coveredInset + FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="w-full max-w-readable gap-4 self-center px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredInset }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar className="bg-background">{actions}</ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}
