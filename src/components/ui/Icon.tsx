import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useThemeColors } from "../../theme/useThemeColors";
import type { Tone } from "./Text";

export interface IconProps {
  /** A default import from `lucide-react-native/icons/NAME`. */
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

/** A decorative glyph. The enclosing control carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, tone = "primary" }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} strokeWidth={2} />
    </View>
  );
}

export function IconTile({ icon, tone = "accent" }: Omit<IconProps, "size">) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-control border border-line bg-raised">
      <Icon icon={icon} tone={tone} size={18} />
    </View>
  );
}
