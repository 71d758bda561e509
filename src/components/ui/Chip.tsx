import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, ScrollView, type PressableProps } from "react-native";

import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { Text } from "./Text";

const chipVariants = cva(
  "min-h-11 min-w-11 max-w-72 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-70",
  {
    variants: {
      isSelected: { true: "border-accent bg-accent-tint", false: "border-line bg-raised" },
    },
  },
);

interface ChipProps extends Omit<PressableProps, "children"> {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false, className, ...props }: ChipProps) {
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      className={mergeClassNames(chipVariants({ isSelected }), className)}
      {...props}
    >
      {icon && <Icon icon={icon} tone="accent" size={15} />}
      <Text
        variant="label"
        tone={isSelected ? "accent" : "primary"}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
