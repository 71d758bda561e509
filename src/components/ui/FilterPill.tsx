import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable, useWindowDimensions } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** Below this width, divided by the font scale, the label takes the icon's space. */
const MIN_ICON_WIDTH = 360;

interface FilterPillProps {
  label: string;
  icon: LucideIcon;
  accessibilityHint?: string;
  onPress: () => void;
}

export function FilterPill({ label, icon, ...props }: FilterPillProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-line-strong bg-card px-3.5 active:opacity-70"
      {...props}
    >
      {width / fontScale >= MIN_ICON_WIDTH && <Icon icon={icon} tone="accent" size={18} />}
      <Text numberOfLines={1} maxFontSizeMultiplier={1.5} className="flex-1 font-semibold">
        {label}
      </Text>
      <Icon icon={ChevronDown} tone="secondary" size={18} />
    </Pressable>
  );
}
