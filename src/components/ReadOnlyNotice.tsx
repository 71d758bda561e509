import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";

import { Banner } from "./ui";

export function ReadOnlyNotice({ title = "This vehicle is read-only" }: { title?: string }) {
  return (
    <Banner
      icon={Lock}
      title={title}
      message="Without a subscription, only your default vehicle can be changed."
      action={{ label: "Subscribe", onPress: () => router.navigate("/subscription") }}
      secondaryAction={{ label: "Change default", onPress: () => router.navigate("/vehicles") }}
    />
  );
}
