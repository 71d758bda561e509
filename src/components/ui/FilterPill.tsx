import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useIsCompactWidth } from "./useIsCompactWidth";

interface FilterPillProps {
  label: string;
  icon: LucideIcon;
  accessibilityHint?: string;
  onPress: () => void;
}

export function FilterPill({ label, icon, ...props }: FilterPillProps) {
  const isCompact = useIsCompactWidth();
  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-line-strong bg-card px-3.5 active:opacity-70"
      {...props}
    >
      {!isCompact && <Icon icon={icon} tone="accent" size={18} />}
      <Text numberOfLines={1} maxFontSizeMultiplier={1.5} className="flex-1 font-semibold">
        {label}
      </Text>
      <Icon icon={ChevronDown} tone="secondary" size={18} />
    </Pressable>
  );
}
