const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.dirname(__dirname);

// The root's Metro config cannot be reused: its project root selects the production entry.
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, "global.css"),
  configPath: path.join(repositoryRoot, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
