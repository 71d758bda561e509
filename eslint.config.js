const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}"];
const APP_FILES = ["index.ts", "{app,contract,modules,src}/**/*.{ts,tsx}"];

/** From the top down. A layer imports only itself and the layers below it. */
const LAYERS = [
  ["index.ts", "app", "src/createApp.tsx", "src/AppProviders.tsx"],
  ["src/screens"],
  ["src/components"],
  ["src/store", "src/services"],
  ["src/storage", "src/platform", "src/widgets", "src/theme"],
  ["src/domain"],
  ["contract"],
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: "A layer must not import a layer above it.",
  })),
  {
    target: ["index.ts", "app", "contract", "modules", "src"],
    from: ["dev", "e2e", "scripts", "server"],
    message: "The app must not import development or server code.",
  },
  {
    target: "server/src",
    from: ["app", "dev", "src"],
    message: "The server shares only contract/ with the app.",
  },
  {
    target: ["app", "src/components", "src/screens", "src/services", "src/storage", "src/store"],
    from: "src/platform/ios",
    message: "Use the adapter that the entry point hands in.",
  },
];

const APP_IMPORT_BANS = [
  {
    regex: "^lucide-react-native$",
    allowTypeImports: true,
    message: "Import lucide-react-native/icons/NAME; the index adds every icon to the bundle.",
  },
  {
    regex: "^date-fns$",
    message: "Import date-fns/NAME; the index adds every function to the bundle.",
  },
  { regex: "^@react-navigation/", message: "Import from expo-router." },
  { regex: "^node:", message: "Node's modules do not exist on the phone." },
];

const UI_IMPORT_BAN = {
  regex: "^(react|expo|nativewind|@expo/|@react-native)",
  message: "This layer runs without React, React Native and Expo.",
};

const HERMES_BANS = [
  { property: "toSorted", message: "Hermes lacks it. Sort a copy." },
  { object: "Object", property: "groupBy", message: "Hermes lacks it." },
  { object: "Map", property: "groupBy", message: "Hermes lacks it." },
];

module.exports = defineConfig([
  globalIgnores(["ios", "output", "**/dist", "**/.expo"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-warning-comments": ["error", { terms: ["todo", "fixme"] }],
      // TypeScript checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    // Only Metro inlines environment variables; Node reads them at run time.
    files: ["{e2e,scripts,server}/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: [...APP_FILES, "server/src/**/*.ts"],
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }] },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Put development code in dev/." },
      ],
      "no-restricted-imports": ["error", { patterns: APP_IMPORT_BANS }],
      "no-restricted-properties": [
        "error",
        ...HERMES_BANS,
        { object: "Platform", property: "OS", message: "The app is written for iOS only." },
        { object: "Platform", property: "select", message: "The app is written for iOS only." },
      ],
    },
  },
  {
    files: ["{contract,src/domain,src/services,src/storage}/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [...APP_IMPORT_BANS, UI_IMPORT_BAN] }],
    },
  },
  {
    files: ["dev/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "no-restricted-properties": ["error", ...HERMES_BANS] },
  },
]);
