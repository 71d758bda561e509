import { cva } from "class-variance-authority";
import { View } from "react-native";

import { Card } from "./Card";
import { mergeClassNames } from "./mergeClassNames";
import { Text, type TextVariant, type Tone } from "./Text";
import { useIsCompactWidth } from "./useIsCompactWidth";

const dotVariants = cva("h-2 w-2 rounded-full", {
  variants: { tone: { accent: "bg-accent", personal: "bg-personal", warning: "bg-warning" } },
});

type DotTone = "accent" | "personal" | "warning";

export function LegendDot({ tone }: { tone: DotTone }) {
  return <View className={dotVariants({ tone })} />;
}

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  dotTone?: DotTone;
  tone?: Tone;
  variant?: TextVariant;
  className?: string;
}

/** An eyebrow label over a figure. Its accessible name has the form "Business 11.4 mi". */
export function Stat({
  label,
  value,
  unit,
  caption,
  dotTone,
  tone,
  variant = "figure",
  className,
}: StatProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit, caption].filter(Boolean).join(" ")}
      className={mergeClassNames("gap-0.5", className)}
    >
      <View className="flex-row items-center gap-1.5">
        {dotTone && <LegendDot tone={dotTone} />}
        <Text variant="eyebrow" maxFontSizeMultiplier={1.5} className="shrink">
          {label}
        </Text>
      </View>
      <Figure value={value} unit={unit} tone={tone} variant={variant} />
      {!!caption && (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** A number with its unit in smaller type. */
export function Figure({
  value,
  unit,
  tone,
  variant = "figure",
}: Pick<StatProps, "value" | "unit" | "tone" | "variant">) {
  return (
    <View className="flex-row items-baseline gap-1">
      <Text
        variant={variant}
        tone={tone}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {value}
      </Text>
      {!!unit && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
          {unit}
        </Text>
      )}
    </View>
  );
}

/** Half the screen wide. At a compact width, smaller type fits five-digit miles. */
export function StatCard({ className, ...props }: StatProps) {
  return (
    <Card className={className}>
      <Stat variant={useIsCompactWidth() ? "heading" : "figure"} {...props} />
    </Card>
  );
}
