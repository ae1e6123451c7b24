import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { parseHexColor, type ColorScheme } from "@/lib/theme/palette";
import { colorTokens } from "@/theme.config";

function createColorVariables(scheme: ColorScheme) {
  const variables = Object.entries(colorTokens).map(
    ([name, values]) => [`--color-${name}`, parseHexColor(values[scheme]).join(" ")] as const,
  );
  return vars(Object.fromEntries(variables));
}

const COLOR_VARIABLES = {
  light: createColorVariables("light"),
  dark: createColorVariables("dark"),
};

/** Defines the variables behind the color classes. Wraps the app and the content of each `Modal`. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      {children}
    </View>
  );
}
