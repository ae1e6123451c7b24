/** Color tokens. Tailwind classes and the `useTheme` hook both read them from here. */
const colorTokens = {
  background: { light: "#FFFFFF", dark: "#0F0F14" },
  surface: { light: "#F8F8FC", dark: "#1A1A24" },
  border: { light: "#E5E7EB", dark: "#2D2D3D" },
  foreground: { light: "#0F0F14", dark: "#F0F0FF" },
  muted: { light: "#5F6673", dark: "#9CA3AF" },
  primary: { light: "#4F46E5", dark: "#5B5EEB" },
  link: { light: "#4F46E5", dark: "#A5B4FC" },
  success: { light: "#047857", dark: "#34D399" },
  warning: { light: "#A84D08", dark: "#FBBF24" },
  error: { light: "#C81E1E", dark: "#F87171" },
};

/** Colors of the gradient surfaces and code blocks, which are dark in both schemes. */
const fixedColors = {
  white: "#FFFFFF",
  accent: "#FBBF24",
  hero: "#1E1B4B",
  "hero-muted": "#C7D2FE",
  code: "#1A1A24",
};

/** Hues of icon tiles. They are decorative and never color text. */
const tileColors = {
  indigo: "#6366F1",
  sky: "#0EA5E9",
  pink: "#EC4899",
  teal: "#14B8A6",
  amber: "#F59E0B",
  violet: "#8B5CF6",
  emerald: "#10B981",
  rose: "#F43F5E",
  slate: "#6B7280",
};

const gradients = {
  card: /** @type {const} */ (["#1E1B4B", "#3730A3", "#6D28D9"]),
  screen: /** @type {const} */ (["#14122E", "#2B2875", "#4C2A9E"]),
};

/** React Native selects a custom font's weight by family name. */
const fontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
  mono: "JetBrainsMono_400Regular",
};

module.exports = { colorTokens, fixedColors, fontFamilies, gradients, tileColors };
