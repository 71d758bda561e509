/** The only source of colour values. Each key is also a Tailwind colour: `bg-card`, `text-accent`. */
const lightColors = {
  canvas: "#FFFFFF",
  card: "#F6F6F9",
  raised: "#EEEEF3",
  selected: "#FFFFFF",
  line: "#E3E3EA",
  "line-strong": "#CFCFD9",
  primary: "#101014",
  secondary: "#52525B",
  tertiary: "#686872",
  accent: "#067A4B",
  "on-accent": "#FFFFFF",
  "accent-tint": "#DDF5E8",
  personal: "#5352D1",
  "personal-tint": "#E4E4FD",
  warning: "#A14F00",
  "warning-tint": "#FBEBD7",
  error: "#C5251C",
  "on-error": "#FFFFFF",
  "error-tint": "#FDE9E7",
  scrim: "#000000",
  thumb: "#FFFFFF",
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const darkColors: ThemeColors = {
  canvas: "#000000",
  card: "#101014",
  raised: "#18181D",
  selected: "#24242B",
  line: "#222228",
  "line-strong": "#35353E",
  primary: "#F5F5F7",
  secondary: "#A6A6B0",
  tertiary: "#85858F",
  accent: "#2BD48B",
  "on-accent": "#03130B",
  "accent-tint": "#0F3323",
  personal: "#9C9BFF",
  "personal-tint": "#26264A",
  warning: "#F7B03C",
  "warning-tint": "#33260F",
  error: "#FF6B61",
  "on-error": "#1A0403",
  "error-tint": "#361513",
  scrim: "#000000",
  thumb: "#FFFFFF",
};

export const themeColors: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** Features of the route map, which lie on the `card` colour. They are not Tailwind colours. */
export const basemapColors = {
  light: {
    beyondBorder: "#E2E7EF",
    water: "#D3E1F0",
    park: "#E3F0E7",
    minorRoad: "#DCDCE4",
    majorRoad: "#CFCFD9",
    highway: "#BDBDCA",
  },
  dark: {
    beyondBorder: "#05070B",
    water: "#132335",
    park: "#101F19",
    minorRoad: "#2A2A32",
    majorRoad: "#383842",
    highway: "#484854",
  },
} satisfies Record<ColorScheme, Record<string, string>>;

/** Converts `#RRGGBB` to its red, green and blue channels, each from 0 to 255. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}
