const path = require("node:path");

const { tailwindPreset } = require("./src/theme/tailwindTheme");

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute, because the development root shares this config.
  content: [path.join(__dirname, "{app,src}/**/*.{ts,tsx}")],
  darkMode: "class",
  presets: [require("nativewind/preset"), tailwindPreset],
};
