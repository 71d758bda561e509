import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

// The real sheet needs shared values that expo-router's Reanimated mock does not provide.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// The source, as in Metro: Babel cannot turn the CommonJS build's gesture callbacks into worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

configure({ asyncUtilTimeout: 10_000 });

// expo-router's drawer triggers this deprecation warning when it is imported.
const logWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).startsWith("InteractionManager has been deprecated"))
    logWarning(...values);
};
