const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const { buildMapPage } = require("./buildMapPage");

const repositoryRoot = path.resolve(__dirname, "..");

/** Creates the Metro config of the Expo project in `projectRoot`: the repository root or dev/. */
function createMetroConfig(projectRoot) {
  buildMapPage();
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.nodeModulesPaths = [path.join(repositoryRoot, "node_modules")];
  // A production bundle inlines the address, and Metro's cache key does not cover the environment.
  if (process.env.NODE_ENV === "production") {
    config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;
  }

  return withNativeWind(config, {
    input: path.join(repositoryRoot, "src/theme/global.css"),
    configPath: path.join(projectRoot, "tailwind.config.js"),
    // NativeWind's default is 14, which would scale every class differently from the browser's 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
