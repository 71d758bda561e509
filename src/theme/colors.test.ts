import { parseHexColor, themeColors } from "./colors";

// WCAG 2.2, "relative luminance" and "contrast ratio".
function calculateLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = ["primary", "secondary", "tertiary", "accent", "personal", "warning", "error"];
const colorPairs = [
  ...textColors.flatMap((text) => ["canvas", "card", "raised"].map((surface) => [text, surface])),
  ...["accent", "personal", "warning", "error"].flatMap((tone) =>
    [tone, "primary", "secondary"].map((text) => [text, `${tone}-tint`]),
  ),
  ["primary", "selected"],
  ["accent", "selected"],
  ["on-accent", "accent"],
  ["on-error", "error"],
];

test("calculates the WCAG maximum of 21:1 for black on white", () => {
  expect(calculateContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries(themeColors))("%s theme", (_, colors) => {
  test.each(colorPairs)("%s on %s has a contrast ratio of at least 4.5", (text, surface) => {
    expect(calculateContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
