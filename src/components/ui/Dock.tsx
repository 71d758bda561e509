import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";

import type { Action } from "./action";
import { Icon } from "./Icon";
import { Spinner } from "./LoadingState";
import { Text } from "./Text";
import { useIsCompactWidth } from "./useIsCompactWidth";

const itemVariants = cva(
  "min-h-[46px] grow items-center justify-center rounded-control px-1 active:opacity-70",
  {
    variants: {
      isPrimary: { true: "bg-accent px-3" },
      isStacked: { true: "gap-0.5 py-1", false: "flex-row gap-1.5" },
      isDisabled: { true: "opacity-40" },
    },
  },
);

export interface DockAction extends Action {
  icon: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
}

interface DockProps {
  leading: DockAction;
  primary: DockAction;
  trailing: DockAction;
}

export function Dock({ leading, primary, trailing }: DockProps) {
  return (
    <View className="flex-row gap-1 rounded-card border border-line bg-card p-1">
      <DockItem {...leading} />
      <DockItem {...primary} isPrimary />
      <DockItem {...trailing} />
    </View>
  );
}

function DockItem({
  label,
  icon,
  onPress,
  isPrimary = false,
  isDisabled = false,
  isLoading = false,
}: DockAction & { isPrimary?: boolean }) {
  const isStacked = useIsCompactWidth();
  const tone = isPrimary ? "on-accent" : "secondary";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={itemVariants({ isPrimary, isStacked, isDisabled })}
      style={{ flexBasis: isPrimary ? "34%" : "30%" }}
    >
      {isLoading ? (
        <Spinner label={label} tone={tone} />
      ) : (
        <Icon icon={icon} tone={tone} size={17} />
      )}
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
