import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";

import { EmptyState, Screen } from "../../components/ui";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title="That link doesn’t lead anywhere"
        message="Your log hasn’t changed."
        action={{ label: "Go to Today", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
