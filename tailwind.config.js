const { colorTokens, fixedColors, fontFamilies } = require("./theme.config");

const schemeColors = Object.fromEntries(
  Object.keys(colorTokens).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./{app,components,dev}/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // `font-bold` and the like set a font family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: "transparent", black: "#000000", ...schemeColors, ...fixedColors },
    fontFamily: fontFamilies,
    extend: {
      borderRadius: { control: "14px", card: "20px", hero: "24px" },
      borderWidth: { selectable: "1.5px" },
      maxWidth: { readable: "640px" },
      opacity: { 12: "0.12" },
    },
  },
};
