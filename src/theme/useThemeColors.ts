import { useColorScheme } from "react-native";

import { themeColors, type ColorScheme, type ThemeColors } from "./colors";

export function useThemeScheme(): ColorScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}

/** Colour values for props that take no class name, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return themeColors[useThemeScheme()];
}
