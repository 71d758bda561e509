import { cva, type VariantProps } from "class-variance-authority";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { MAX_FONT_SCALE } from "../../theme/metrics";
import { mergeClassNames } from "./mergeClassNames";

const textVariants = cva("", {
  variants: {
    variant: {
      display: "text-display",
      title: "text-title",
      total: "text-total",
      figure: "text-figure",
      heading: "text-heading",
      headline: "text-headline",
      body: "text-body",
      label: "text-label",
      caption: "text-caption",
      eyebrow: "text-eyebrow uppercase",
    },
    tone: {
      primary: "text-primary",
      secondary: "text-secondary",
      tertiary: "text-tertiary",
      accent: "text-accent",
      personal: "text-personal",
      warning: "text-warning",
      error: "text-error",
      "on-accent": "text-on-accent",
      "on-error": "text-on-error",
    },
  },
});

export type TextVariant = NonNullable<VariantProps<typeof textVariants>["variant"]>;
export type Tone = NonNullable<VariantProps<typeof textVariants>["tone"]>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Uses fixed-width digits. The figure variants always do. */
  isTabular?: boolean;
}

const FIGURE_VARIANTS: TextVariant[] = ["display", "total", "figure"];
const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] };

/**
 * iOS scales the font but not `lineHeight`, so a frame that is rounded below that height never
 * fits and the text shrinks to 4 points.
 */
const NATURAL_LINE_HEIGHT_STYLE: TextStyle = { lineHeight: undefined };

/** Large variants scale less under Dynamic Type, as the system's titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.5,
  total: 1.5,
  figure: 1.6,
};

export function Text({
  variant = "body",
  tone = variant === "eyebrow" ? "tertiary" : "primary",
  isTabular = FIGURE_VARIANTS.includes(variant),
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      className={mergeClassNames(textVariants({ variant, tone }), className)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        isTabular && TABULAR_STYLE,
        props.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
