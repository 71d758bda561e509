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

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/{contract,src,dev,scripts}/**/*.test.ts"],
    },
    { ...nodeProject, displayName: "server", testMatch: ["<rootDir>/server/**/*.test.ts"] },
  ],
};
