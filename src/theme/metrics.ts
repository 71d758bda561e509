/** Sizes in points at the default Dynamic Type setting. Each key is a Tailwind class: `text-body`. */
export const typeRamp = {
  display: { fontSize: 42, lineHeight: 48, fontWeight: "800", letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -0.6 },
  total: { fontSize: 26, lineHeight: 30, fontWeight: "700", letterSpacing: -0.2 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: "700", letterSpacing: 0 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "700", letterSpacing: -0.2 },
  headline: { fontSize: 16, lineHeight: 20, fontWeight: "600", letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400", letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: "600", letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: "400", letterSpacing: 0 },
  eyebrow: { fontSize: 11, lineHeight: 14, fontWeight: "700", letterSpacing: 0.7 },
} as const;

/** Dynamic Type goes up to 3.6, at which a header and a footer would leave no room for content. */
export const MAX_FONT_SCALE = 2;

/** Each key is a Tailwind class: `rounded-card`. */
export const radii = { control: 12, card: 16, sheet: 20 } as const;

export const SCREEN_MARGIN = 16;
