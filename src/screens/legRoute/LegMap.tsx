import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { RouteMap } from "../../components/routeMap/RouteMap";
import { Text } from "../../components/ui";
import type { Leg } from "../../domain/leg";
import { getCoordinate } from "../../domain/location";
import type { Stop } from "../../domain/records/month";
import { useServices } from "../../store/ServicesContext";
import type { LegSectionProps } from "./legSectionProps";
import { formatRouteDistance } from "./routeLabels";

const MIN_MAP_HEIGHT = 190;
const WINDOW_HEIGHT_SHARE = 0.27;

/** Undefined while loading, and empty when the geometry is missing or unreadable. */
function usePolylines(leg: Leg): string[] | undefined {
  const { legs } = useServices();
  const geometryId = leg.route?.geometryId;
  const [loaded, setLoaded] = useState<{ id: typeof geometryId; polylines: string[] }>();

  useEffect(() => {
    let isCurrent = true;
    void legs
      .loadGeometry(leg)
      .catch(() => undefined)
      .then((geometry) => {
        if (isCurrent) setLoaded({ id: geometryId, polylines: geometry?.polylines ?? [] });
      });
    return () => {
      isCurrent = false;
    };
  }, [legs, leg, geometryId]);

  return loaded?.id === geometryId ? loaded?.polylines : undefined;
}

function createEndpoint(stop: Stop) {
  const coordinate = getCoordinate(stop);
  return coordinate && { ...coordinate, label: stop.label };
}

export function LegMap({ leg, form, isEditable }: LegSectionProps) {
  const polylines = usePolylines(leg);
  const windowHeight = useWindowDimensions().height;
  const [start, end] = [createEndpoint(leg.from), createEndpoint(leg.to)];
  if (!start && !end) return null;

  const routes = leg.alternatives.flatMap(({ distanceM, mainRoadName }, index) => {
    const polyline = polylines?.[index];
    return polyline
      ? { polyline, distanceLabel: formatRouteDistance(distanceM), roadName: mainRoadName }
      : [];
  });
  return (
    <>
      <RouteMap
        routes={routes}
        selectedIndex={form.selectedRouteIndex}
        start={start}
        end={end}
        tone={leg.tag === "business" ? "accent" : "personal"}
        height={Math.max(Math.round(windowHeight * WINDOW_HEIGHT_SHARE), MIN_MAP_HEIGHT)}
        accessibilityLabel={`Map from ${leg.from.label} to ${leg.to.label}`}
        onSelectRoute={isEditable ? form.selectRoute : undefined}
      />
      {polylines?.length === 0 && leg.alternatives.length > 0 && (
        <Text variant="caption" tone="secondary" className="px-1">
          The route’s line isn’t on this iPhone. Your miles are not affected.
        </Text>
      )}
    </>
  );
}
