import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { EmptyState } from "../../components/ui";

/** The root error boundary. Retrying remounts the screens and does not touch stored data. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 bg-canvas">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Everything you’ve logged is still saved on this iPhone."
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </View>
  );
}
