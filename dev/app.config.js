const { getConfig } = require("expo/config");
const path = require("node:path");

const { name, slug, scheme, userInterfaceStyle, ios } = getConfig(path.resolve(__dirname, ".."), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  // The CLI opens the development build in the simulator by this identifier.
  ios: { bundleIdentifier: ios.bundleIdentifier },
  platforms: ["ios", "web"],
  web: { bundler: "metro", output: "single" },
};
