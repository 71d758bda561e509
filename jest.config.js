require("./scripts/buildMapPage").buildMapPage();

const iosPreset = require("jest-expo/ios/jest-preset");

const nodeProject = {
  testEnvironment: "node",
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        configFile: false,
        presets: ["babel-preset-expo"],
        caller: { name: "jest", isServer: true },
      },
    ],
  },
};

/** Packages that publish JSX, Flow or ES modules, matched by prefix. */
const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "expo",
  "lucide-react-native",
  "nativewind",
  "react-native",
  "standard-navigation",
  "uuid",
];

const iosProject = {
  preset: "jest-expo/ios",
  displayName: "ios",
  testMatch: ["<rootDir>/{src,dev}/**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver.js",
  transform: { "\\.mjs$": iosPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    // The React Native build needs XMLHttpRequest, which the preset lacks.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    "\\.css$": "<rootDir>/dev/testing/emptyModule.ts",
  },
  setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpIosTests.ts"],
};

module.exports = {
  // The default leaves a core idle, which doubles the run time on two cores.
  maxWorkers: "100%",
  // The first screen test of a worker with an empty cache transforms the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/{contract,src,dev,plugins,scripts}/**/*.test.ts"],
    },
    iosProject,
    {
      ...iosProject,
      displayName: "benchmark",
      testMatch: ["<rootDir>/scripts/benchmark/*.test.tsx"],
    },
    {
      ...nodeProject,
      displayName: "server",
      testMatch: ["<rootDir>/server/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "\\.region\\.test\\.ts$"],
    },
    { ...nodeProject, displayName: "region", testMatch: ["<rootDir>/**/*.region.test.ts"] },
    { ...nodeProject, displayName: "e2e", testMatch: ["<rootDir>/e2e/**/*.test.ts"] },
  ],
};
