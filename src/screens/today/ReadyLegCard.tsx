import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import { formatLegName, openLegRoute, type LegCardProps } from "../../components/legCard";
import { TagToggle } from "../../components/TagToggle";
import { Card, Figure, Icon, mergeClassNames, Text, useIsCompactWidth } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { formatDollars, formatMiles, ROUTE_SOURCE_LABELS } from "../../domain/format";
import type { Leg } from "../../domain/leg";
import { getLocationKey } from "../../domain/location";
import type { Tag } from "../../domain/records/month";
import { useAdapters } from "../../platform/AdaptersContext";
import { useServices } from "../../store/ServicesContext";

function formatLegCaption(leg: Leg): string {
  const isStationary =
    leg.distanceTenths === 0 && getLocationKey(leg.from) === getLocationKey(leg.to);
  const roadName = leg.routeSource !== "manual" && leg.alternatives[leg.routeIndex]?.mainRoadName;
  return [
    leg.isCommute && "Commute",
    isStationary ? "Same place" : ROUTE_SOURCE_LABELS[leg.routeSource],
    leg.tag === "business" &&
      leg.tollsCents > 0 &&
      `${formatDollars(leg.tollsCents)} parking and tolls`,
    leg.note || (roadName && `via ${roadName}`),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function ReadyLegCard({ leg, isEditable }: LegCardProps) {
  const { legs } = useServices();
  const { haptics } = useAdapters();
  const runSaveAction = useSaveAction();
  const isInline = !useIsCompactWidth();
  const miles = formatMiles(leg.distanceTenths);
  const caption = formatLegCaption(leg);

  function changeTag(tag: Tag) {
    if (tag === leg.tag) return;
    haptics.playFeedback("selection");
    void runSaveAction(() => legs.edit(leg, { tag }));
  }

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        aria-label={`${formatLegName(leg)}, ${miles} mi, ${caption}`}
        accessibilityHint="Opens the route"
        onPress={() => openLegRoute(leg)}
        className={mergeClassNames("px-3 pt-1.5 active:opacity-60", isInline && "pb-2.5")}
      >
        <View
          className={mergeClassNames("justify-center", isInline ? "min-h-11 pr-44" : "min-h-8")}
        >
          <Figure value={miles} unit="mi" />
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={isInline ? 1 : 2}
            className="flex-1"
          >
            {caption}
          </Text>
          <Icon icon={ChevronRight} tone="secondary" size={16} />
        </View>
      </Pressable>
      <TagToggle
        label={`${formatLegName(leg)}, tag`}
        value={leg.tag}
        onChange={changeTag}
        isCompact={isInline}
        isDisabled={!isEditable}
        className={isInline ? "absolute right-2.5 top-1.5" : "mx-2.5 mb-1.5 mt-1"}
      />
    </Card>
  );
}
