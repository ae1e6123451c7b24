const path = require("node:path");
const { getConfig } = require("expo/config");

const repositoryRoot = path.dirname(__dirname);

// Plugins and icons only affect native builds, and their paths are relative to the repository root.
const { exp: config } = getConfig(repositoryRoot, { skipPlugins: true });

module.exports = {
  name: config.name,
  slug: config.slug,
  scheme: config.scheme,
  version: config.version,
  orientation: config.orientation,
  userInterfaceStyle: config.userInterfaceStyle,
  extra: config.extra,
  platforms: ["ios", "android", "web"],
  ios: config.ios,
  android: { package: config.android.package },
  web: { output: "single", favicon: path.join(repositoryRoot, config.icon) },
};
