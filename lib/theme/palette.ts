import { colorTokens, fixedColors, tileColors } from "@/theme.config";

export type ColorScheme = "light" | "dark";
export type TileColor = keyof typeof tileColors;
export type ColorName = keyof typeof colorTokens | keyof typeof fixedColors;
export type Palette = Record<ColorName, string>;

function createPalette(scheme: ColorScheme): Palette {
  const schemeColors = Object.entries(colorTokens).map(([name, values]) => [name, values[scheme]]);
  return { ...fixedColors, ...Object.fromEntries(schemeColors) } as Palette;
}

export const PALETTES = { light: createPalette("light"), dark: createPalette("dark") };

/** Converts "#RRGGBB" to its red, green and blue channels. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns a "#RRGGBB" color at an opacity between 0 and 1, for views that take no `className`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseHexColor(hexColor).join(", ")}, ${opacity})`;
}
