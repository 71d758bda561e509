import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { parseHexColor, themeColors, type ThemeColors } from "./colors";
import { radii, typeRamp } from "./metrics";

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [`--color-${name}`, parseHexColor(hex).join(" ")]),
  );
}

export const tailwindPreset = {
  theme: {
    extend: {
      colors: mapValues(
        themeColors.light,
        (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`,
      ),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      fontSize: mapValues(typeRamp, (style): [string, Record<string, string>] => [
        `${style.fontSize}px`,
        {
          lineHeight: `${style.lineHeight}px`,
          letterSpacing: `${style.letterSpacing}px`,
          fontWeight: style.fontWeight,
        },
      ]),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ":root": createColorVariables(themeColors.light),
        "@media (prefers-color-scheme: dark)": { ":root": createColorVariables(themeColors.dark) },
      });
    }),
  ],
} satisfies Partial<Config>;
