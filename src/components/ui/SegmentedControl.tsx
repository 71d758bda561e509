import { cva } from "class-variance-authority";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "./mergeClassNames";
import { Text } from "./Text";

const segmentVariants = cva("grow items-center justify-center rounded-[10px] py-1", {
  variants: {
    selectedTone: {
      none: "",
      primary: "bg-selected",
      accent: "bg-accent-tint",
      personal: "bg-personal-tint",
    },
    isCompact: { true: "px-2.5", false: "px-1" },
  },
});

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  tone?: "primary" | "accent" | "personal";
}

export interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Fits the labels instead of filling the row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  isDisabled = false,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames("flex-row px-[3px]", isDisabled && "opacity-60", className)}
    >
      {/* The track is shorter than the 44-point touch targets over it. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-control bg-raised" />
      {options.map(({ tone = "primary", ...option }) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={mergeClassNames("min-h-11 py-1.5 active:opacity-70", !isCompact && "flex-1")}
          >
            <View
              className={segmentVariants({ selectedTone: isSelected ? tone : "none", isCompact })}
            >
              <Text
                variant="caption"
                tone={isSelected ? tone : "secondary"}
                maxFontSizeMultiplier={1.5}
                className="text-center font-semibold"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
