import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { useEffect, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ThemeScope } from "@/components/ui/theme-scope";
import { useTheme } from "@/hooks/use-theme";
import { i18n } from "@/lib/i18n";
import { useAppearanceStore } from "@/lib/theme/appearance-store";

/** Supplies what the design system needs: theme, text, gestures, insets, keyboard and sheets. */
export function UiProvider({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  // Native views, such as the keyboard, follow the override too.
  useEffect(() => colorScheme.set(appearance), [appearance]);
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeScope>
              <StatusBar style={scheme === "dark" ? "light" : "dark"} />
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ThemeScope>
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
