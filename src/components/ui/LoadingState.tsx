import { ActivityIndicator, View } from "react-native";

import { useThemeColors } from "../../theme/useThemeColors";
import { Text, type Tone } from "./Text";

export function Spinner({ label, tone = "secondary" }: { label: string; tone?: Tone }) {
  return <ActivityIndicator accessible aria-label={label} color={useThemeColors()[tone]} />;
}

export function LoadingState({ label = "Loading…" }: { label?: string }) {
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <Spinner label={label} />
      <Text aria-hidden variant="caption" tone="secondary">
        {label}
      </Text>
    </View>
  );
}
