import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });

// expo-router's drawer triggers this deprecation warning when it is imported.
const logWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith("InteractionManager has been deprecated"))
    logWarning(...values);
};
