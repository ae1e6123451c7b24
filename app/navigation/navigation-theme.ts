import type { Theme } from "@react-navigation/native";

import { PALETTES, type ColorScheme } from "@/lib/theme/palette";
import { fontFamilies } from "@/theme.config";

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  return {
    dark: scheme === "dark",
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: "normal" },
      medium: { fontFamily: fontFamilies.semibold, fontWeight: "normal" },
      bold: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
      heavy: { fontFamily: fontFamilies.extrabold, fontWeight: "normal" },
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme("light"),
  dark: createNavigationTheme("dark"),
};
