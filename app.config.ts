import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { version } from "./package.json";
import { colorTokens, fixedColors } from "./theme.config";
import { androidWidgets, appGroup } from "./widgets/config.json";

const APPLICATION_ID = "app.glowbug";

const ANDROID_WIDGET_DEFAULTS = {
  description: "Your streak, the cards due today and the lesson where you stopped.",
  minHeight: "110dp",
  targetCellHeight: 2,
  resizeMode: "horizontal",
  // Android's shortest period. This update changes the day after midnight.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const ANDROID_WIDGETS: WithAndroidWidgetsParams["widgets"] = [
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: androidWidgets.small,
    label: "Today's shift",
    previewImage: "./assets/widget-preview-small.png",
    minWidth: "110dp",
    targetCellWidth: 2,
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: androidWidgets.medium,
    label: "Today's shift, wide",
    previewImage: "./assets/widget-preview-medium.png",
    minWidth: "250dp",
    targetCellWidth: 4,
  },
];

// The server's privacy page lists the same data.
const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "UserID",
  "PurchaseHistory",
  "ProductInteraction",
  "OtherUserContent",
  "AudioData",
  "CrashData",
];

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
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { "com.apple.security.application-groups": [appGroup] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: dataType !== "CrashData",
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
      // `pod install` adds the reasons that libraries declare. This one is the widget's App Group.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
        },
      ],
    },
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
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: colorTokens.primary.light },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: fixedColors.hero },
    ],
    "expo-web-browser",
    "@bacons/apple-targets",
    ["react-native-android-widget", { widgets: ANDROID_WIDGETS }],
    ["./plugins/with-async-storage-size", { megabytes: 200 }],
  ],
};

export default config;
