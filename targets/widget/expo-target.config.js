const { colorTokens, fixedColors, gradients, tileColors } = require("../../theme.config");
const { appGroup } = require("../../widgets/config.json");

/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "widget",
  name: "GlowbugWidget",
  displayName: "Glowbug",
  // The app's minimum version. The plugin's default is 18.0.
  deploymentTarget: "16.4",
  entitlements: { "com.apple.security.application-groups": [appGroup] },
  images: { mascot: "../../assets/widget-mascot.png" },
  colors: {
    widgetSurface: colorTokens.background,
    mutedText: colorTokens.muted,
    heroStart: gradients.card[0],
    heroEnd: gradients.card[2],
    heroAccent: fixedColors.accent,
    streakTint: tileColors.amber,
    cardsTint: tileColors.indigo,
  },
};
