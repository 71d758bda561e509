import { View } from "react-native";

import { Text } from "../../components/ui";
import type { Leg } from "../../domain/leg";

/** Long names take a line each and truncate separately, so that both stops stay visible. */
export function LegTitle({ leg: { from, to } }: { leg: Leg }) {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${from.label} to ${to.label}`}
      className="flex-row flex-wrap justify-center gap-x-1"
    >
      {[from.label, `→ ${to.label}`].map((text, index) => (
        <Text key={index} variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      ))}
    </View>
  );
}
