import { memo, useEffect, useMemo, useState } from "react";
import { View } from "react-native";

import { openDay } from "../../components/openDay";
import { RouteThumbnail } from "../../components/RouteThumbnail";
import { Badge, Card, LegendDot, Text } from "../../components/ui";
import { getMonthKey } from "../../domain/dates";
import type { Day } from "../../domain/day";
import { formatCount, formatDate, formatDollars, formatMiles } from "../../domain/format";
import type { Geometry } from "../../domain/records/month";
import { useServices } from "../../store/ServicesContext";

function useThumbnailRoutes(day: Day) {
  const { ledger } = useServices();
  const [geometries, setGeometries] = useState<Geometry[]>([]);
  useEffect(
    () => void ledger.loadGeometries(getMonthKey(day.date)).then(setGeometries),
    [ledger, day],
  );
  return useMemo(
    () =>
      day.legs.flatMap(({ route, routeIndex, tag }) => {
        const polyline = geometries.find(({ id }) => id === route?.geometryId)?.polylines[
          routeIndex
        ];
        return polyline ? { polyline, tag } : [];
      }),
    [day, geometries],
  );
}

function listBadges({ legs, stops, needsMergeReview, rateSource }: Day) {
  const pendingCount = legs.filter((leg) => leg.status === "pending").length;
  const failedCount = legs.filter((leg) => leg.status === "failed").length;
  const needsCheck = needsMergeReview || stops.some((stop) => stop.addressStatus === "unconfirmed");
  return [
    pendingCount > 0 && ({ label: `${pendingCount} pending`, tone: "warning" } as const),
    failedCount > 0 && ({ label: `${failedCount} without route`, tone: "error" } as const),
    needsCheck && ({ label: "Check", tone: "warning" } as const),
    rateSource === "estimate" && ({ label: "Estimate", tone: "secondary" } as const),
  ].filter((badge) => badge !== false);
}

/** `vehicleName` is set when the list covers several vehicles. */
export const DayCard = memo(function DayCard({
  day,
  vehicleName,
}: {
  day: Day;
  vehicleName: string | undefined;
}) {
  const routes = useThumbnailRoutes(day);
  const endLabels = (day.stops.length > 1 ? [day.stops[0], day.stops.at(-1)] : day.stops).map(
    (stop) => stop?.label,
  );

  return (
    <Card className="mt-2 gap-1" onPress={() => openDay(day)}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="headline">{formatDate(day.date, "EEE, MMM d")}</Text>
          {listBadges(day).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        <Text variant="headline" tone="accent" isTabular>
          {formatDollars(day.deductionCents)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {[endLabels.join(" → "), formatCount(day.stops.length, "stop"), vehicleName]
              .filter(Boolean)
              .join(" · ")}
          </Text>
          <View className="flex-row flex-wrap gap-x-2.5">
            <Miles tone="accent" label={`${formatMiles(day.businessTenths)} business`} />
            <Miles tone="personal" label={`${formatMiles(day.personalTenths)} personal`} />
          </View>
        </View>
        <RouteThumbnail routes={routes} width={48} height={36} />
      </View>
    </Card>
  );
});

function Miles({ tone, label }: { tone: "accent" | "personal"; label: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <LegendDot tone={tone} />
      <Text variant="caption" tone="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
