import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import { memo } from "react";
import { Pressable, View } from "react-native";

import { openLegRoute } from "../../components/legCard";
import { Icon, mergeClassNames, Text } from "../../components/ui";
import { formatCount, formatDate, formatMiles } from "../../domain/format";
import type { Leg } from "../../domain/leg";
import type { PurposeGroup } from "../../domain/review";
import { ReviewCard } from "./ReviewCard";

/** The top of a card that the group's `PurposeLegRow`s complete. */
export function PurposeGroupHeader({
  group: { destination, legs },
  onPress,
}: {
  group: PurposeGroup;
  onPress: () => void;
}) {
  const label =
    legs.length === 1 ? "Add a purpose" : `One purpose for ${formatCount(legs.length, "leg")}`;
  return (
    <ReviewCard
      icon={MapPin}
      title={`To ${destination.label}`}
      subtitle={destination.address}
      actions={[{ label, onPress }]}
      className="rounded-b-none border-b-0"
    />
  );
}

export const PurposeLegRow = memo(function PurposeLegRow({
  leg,
  isLast,
}: {
  leg: Leg;
  isLast: boolean;
}) {
  return (
    <View
      className={mergeClassNames(
        "border-x border-line bg-card px-3",
        isLast && "rounded-b-card border-b",
      )}
    >
      <Pressable
        role="button"
        accessibilityHint="Opens this leg"
        onPress={() => openLegRoute(leg)}
        className="min-h-11 flex-row items-center gap-2 border-t border-line py-2 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label">{formatDate(leg.to.date, "MMM d")}</Text>
          <Text variant="caption" tone="secondary" className="shrink">
            from {leg.from.label}
          </Text>
        </View>
        {leg.status === "ready" && (
          <Text variant="caption" tone="secondary" isTabular>
            {formatMiles(leg.distanceTenths)} mi
          </Text>
        )}
        <Icon icon={ChevronRight} tone="secondary" size={16} />
      </Pressable>
    </View>
  );
});
