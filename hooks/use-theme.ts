import { useAppearanceStore, useSystemSchemeStore } from "@/lib/theme/appearance-store";
import { PALETTES, type ColorScheme, type Palette } from "@/lib/theme/palette";

/** The active scheme and its colors, for views that take no `className`. */
export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const systemScheme = useSystemSchemeStore((state) =>
    state.colorScheme === "dark" ? "dark" : "light",
  );
  const appearance = useAppearanceStore((state) => state.appearance);
  const scheme = appearance === "system" ? systemScheme : appearance;
  return { scheme, colors: PALETTES[scheme] };
}
