import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { ActionBar } from "@/components/ui/action-bar";
import { Screen } from "@/components/ui/screen";
import { useStickyActions } from "@/hooks/use-sticky-actions";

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
  const { heightAboveKeyboard, stickyViewProps } = useStickyActions();
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        onTouchStart={onContentTouch}
        bottomOffset={heightAboveKeyboard + FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="w-full max-w-readable gap-4 self-center px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView {...stickyViewProps}>
        <ActionBar className="bg-background">{actions}</ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}
