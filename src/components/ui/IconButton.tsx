import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { Pressable, type PressableProps } from "react-native";

import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import type { Tone } from "./Text";

const iconButtonVariants = cva(
  "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
  {
    variants: {
      variant: { raised: "border border-line bg-raised", plain: "", primary: "bg-accent" },
      isDisabled: { true: "opacity-30" },
    },
  },
);

export interface IconButtonProps extends Omit<PressableProps, "children" | "disabled"> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: "raised" | "plain" | "primary";
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "raised",
  tone = variant === "primary" ? "on-accent" : "primary",
  isDisabled = false,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={mergeClassNames(iconButtonVariants({ variant, isDisabled }), className)}
      {...props}
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}
