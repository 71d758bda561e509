import { View } from "react-native";

import { mergeClassNames } from "./mergeClassNames";
import { Text } from "./Text";
import { tintVariants, type TintTone } from "./tintVariants";

interface BadgeProps {
  label: string;
  tone?: TintTone;
  className?: string;
}

export function Badge({ label, tone = "secondary", className }: BadgeProps) {
  return (
    <View
      className={mergeClassNames("rounded-lg px-2 py-[3px]", tintVariants({ tone }), className)}
    >
      <Text variant="eyebrow" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
