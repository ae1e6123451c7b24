import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { colorTokens, fixedColors } from "./theme.config";

const APPLICATION_ID = "app.glowbug";

const config: ExpoConfig = {
  name: "Glowbug",
  slug: "glowbug",
  // Google redirects to the application ID.
  scheme: ["glowbug", APPLICATION_ID],
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  primaryColor: colorTokens.primary.light,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    supportsTablet: true,
    requireFullScreen: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Expo's template requests these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
  },
  plugins: [
    // It uploads source maps during a native build, which fails without a Sentry project.
    ...(process.env.SENTRY_PROJECT ? ["@sentry/react-native/expo"] : []),
    "expo-apple-authentication",
    "expo-asset",
    [
      "expo-audio",
      {
        microphonePermission: "Glowbug uses the microphone to turn what you say into text.",
        enableBackgroundPlayback: false,
      },
    ],
    "expo-font",
    "expo-image",
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: fixedColors.hero },
    ],
    "expo-web-browser",
    ["./plugins/with-async-storage-size", { megabytes: 200 }],
  ],
};

export default config;
