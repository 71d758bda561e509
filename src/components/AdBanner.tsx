import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Sparkles from "lucide-react-native/icons/sparkles";
import { View } from "react-native";

import { useAdapters } from "../platform/AdaptersContext";
import type { AdPlacement } from "../platform/ads";
import { useAllowances } from "../store/useAllowances";
import { Card, Icon, mergeClassNames, Text } from "./ui";

/** The free tier's banner. Renders nothing for a subscriber, or when `Ads` has no ad. */
export function AdBanner({ placement, className }: { placement: AdPlacement; className?: string }) {
  const ad = useAdapters().ads.getAd(placement);
  const { showsAds } = useAllowances();
  if (!showsAds || !ad) return null;

  return (
    <Card
      className={mergeClassNames("min-h-11 flex-row items-center gap-3 py-2.5", className)}
      onPress={() => router.navigate("/subscription")}
    >
      <Icon icon={Sparkles} tone="accent" size={18} />
      <View className="flex-1">
        <Text variant="label">{ad.headline}</Text>
        <Text variant="caption" tone="secondary">
          {ad.body}
        </Text>
      </View>
      <Text variant="eyebrow">Ad</Text>
      <Icon icon={ChevronRight} tone="secondary" size={18} />
    </Card>
  );
}
