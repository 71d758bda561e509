import { cva, type VariantProps } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";

import { useThemeColors } from "../../theme/useThemeColors";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { Text, type Tone } from "./Text";

const buttonVariants = cva("flex-row items-center justify-center gap-2 py-2 active:opacity-70", {
  variants: {
    variant: {
      primary: "bg-accent",
      secondary: "border border-line-strong bg-raised",
      ghost: "",
      destructive: "bg-error",
      destructiveGhost: "",
    },
    size: {
      large: "min-h-[52px] rounded-card px-5",
      medium: "min-h-11 rounded-control px-3",
      pill: "min-h-11 rounded-full px-4",
    },
    isDisabled: { true: "" },
  },
  compoundVariants: [
    { isDisabled: true, variant: ["primary", "destructive"], className: "bg-raised" },
    { isDisabled: true, variant: "secondary", className: "border-line" },
  ],
});

type ButtonVariant = NonNullable<VariantProps<typeof buttonVariants>["variant"]>;

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: "on-accent",
  secondary: "primary",
  ghost: "accent",
  destructive: "on-error",
  destructiveGhost: "error",
};

export interface ButtonProps extends Omit<PressableProps, "children" | "disabled"> {
  label: string;
  variant?: ButtonVariant;
  size?: "large" | "medium" | "pill";
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  className,
  ...props
}: ButtonProps) {
  const colors = useThemeColors();
  const tone = isDisabled ? "tertiary" : LABEL_TONES[variant];
  const isLarge = size === "large";
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={mergeClassNames(buttonVariants({ variant, size, isDisabled }), className)}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isLoading && <Icon icon={icon} tone={tone} size={isLarge ? 18 : 16} />}
      <Text variant={isLarge ? "headline" : "label"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
