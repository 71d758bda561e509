import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";

import { cardVariants } from "./Card";
import { Icon, IconTile } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { Text, type Tone } from "./Text";

const rowVariants = cva("min-h-[52px] flex-row items-center gap-3 py-2.5", {
  variants: { variant: { card: "px-3.5", plain: "" }, isDisabled: { true: "opacity-40" } },
});

export interface ListRowProps extends Omit<ViewProps, "children"> {
  title: string;
  subtitle?: string;
  /** `card` stands alone; `plain` belongs in a `RowGroup` or a sheet. */
  variant?: "card" | "plain";
  icon?: LucideIcon;
  iconTone?: Tone;
  titleTone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Follows the title on its line. */
  badge?: ReactNode;
  /** Secondary text before the accessory. */
  value?: string;
  /** Defaults to a chevron when `onPress` is set; `null` shows nothing. */
  accessory?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  variant = "card",
  icon,
  iconTone,
  titleTone,
  leading = icon && <IconTile icon={icon} tone={iconTone} />,
  badge,
  value,
  onPress,
  accessory = onPress && <Icon icon={ChevronRight} tone="secondary" size={18} />,
  isSelected,
  isDisabled,
  className,
  ...props
}: ListRowProps) {
  const rowClassName = mergeClassNames(
    variant === "card" && cardVariants({ isSelected }),
    rowVariants({ variant, isDisabled }),
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="headline" tone={titleTone} className="shrink">
            {title}
          </Text>
          {badge}
        </View>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tone="secondary" isTabular className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {accessory}
    </>
  );
  if (!onPress) {
    return (
      <View className={rowClassName} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(rowClassName, "active:opacity-70")}
      {...props}
    >
      {content}
    </Pressable>
  );
}
