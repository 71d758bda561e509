const { getConfig } = require("expo/config");
const path = require("node:path");

const { name, slug, scheme, userInterfaceStyle } = getConfig(path.resolve(__dirname, ".."), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ["ios", "web"],
  web: { bundler: "metro", output: "single" },
};
