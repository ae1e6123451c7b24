const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@sentry/react-native",
  "@shopify/flash-list",
  "@gorhom",
  "nativewind",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests"],
    testMatch: ["**/*.test.ts?(x)"],
    // lib/ has no views, so one preset covers it.
    testPathIgnorePatterns: platform === "ios" ? [] : ["<rootDir>/tests/lib/"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jest-setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/empty-module.ts",
      "^@/(.*)$": "<rootDir>/$1",
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  // React Native loads its modules lazily, so a file's first test also waits for their transform.
  testTimeout: 60_000,
  projects: [createProject("ios"), createProject("android")],
};
