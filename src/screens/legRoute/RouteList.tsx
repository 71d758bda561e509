import { View } from "react-native";

import { Badge, RadioRow } from "../../components/ui";
import type { LegSectionProps } from "./legSectionProps";
import { formatRouteDistance, formatRouteDuration } from "./routeLabels";

export function RouteList({ leg, form, isEditable }: LegSectionProps) {
  if (leg.alternatives.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Route" className="gap-2">
      {leg.alternatives.map(({ distanceM, durationS, mainRoadName }, index) => {
        const isChecked = index === form.selectedRouteIndex;
        const badgeLabel = index === 0 ? "Proposed" : isChecked && "Chosen";
        return (
          <RadioRow
            key={index}
            title={formatRouteDistance(distanceM)}
            subtitle={mainRoadName ? `via ${mainRoadName}` : undefined}
            value={formatRouteDuration(durationS)}
            badge={
              badgeLabel && <Badge label={badgeLabel} tone={isChecked ? "accent" : "secondary"} />
            }
            isChecked={isChecked}
            isDisabled={!isEditable}
            // The route that counts stays legible on a read-only leg.
            className={isChecked ? "py-2 opacity-100" : "py-2"}
            onPress={() => form.selectRoute(index)}
          />
        );
      })}
    </View>
  );
}
