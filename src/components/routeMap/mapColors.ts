import { basemapColors, type ColorScheme, themeColors } from "../../theme/colors";

export type MapColors = ReturnType<typeof getMapColors>;

/** The page exposes each key as a CSS variable: `--land`. */
export function getMapColors(scheme: ColorScheme, tone: "accent" | "personal") {
  const theme = themeColors[scheme];
  return {
    ...basemapColors[scheme],
    land: theme.card,
    border: theme["line-strong"],
    surface: theme.selected,
    text: theme.primary,
    placeLabel: theme.secondary,
    roadLabel: theme.tertiary,
    route: theme.tertiary,
    selectedRoute: theme[tone],
    selectedRouteText: theme["on-accent"],
  };
}
