import { View } from "react-native";

import { mergeClassNames } from "./mergeClassNames";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge. */
  detail?: string;
  className?: string;
}

export function SectionHeader({ title, detail, className }: SectionHeaderProps) {
  return (
    <View
      className={mergeClassNames(
        "flex-row flex-wrap items-center justify-between gap-x-3 pt-3",
        className,
      )}
    >
      <Text role="heading" variant="eyebrow" className="shrink">
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" tone="secondary" isTabular>
          {detail}
        </Text>
      )}
    </View>
  );
}
