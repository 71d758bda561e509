import type { UseQueryResult } from "@tanstack/react-query";
import { View } from "react-native";

import { Banner, Card, Spinner, Text } from "../../components/ui";
import { formatCount, formatDollars, formatMiles } from "../../domain/format";
import type { DayPreview } from "../../services/ledger/DayService";

function describeMerge({ before, after }: DayPreview): string | null {
  if (!before) return null;
  const addedCount = after.stops.length - before.stops.length;
  if (addedCount === 0) return "It already has all of these stops.";
  return `Adds ${formatCount(addedCount, "stop")} to the ${before.stops.length} already there, which came to ${formatDollars(before.deductionCents)}.`;
}

/** What a day will hold after another is repeated or moved onto it. */
export function DayPreviewCard({
  title,
  preview,
}: {
  title: string;
  preview: UseQueryResult<DayPreview>;
}) {
  if (preview.isError)
    return <Banner tone="error" title={title} message="Couldn’t open this part of your log." />;
  if (!preview.data)
    return (
      <Card>
        <Spinner label={`Preparing ${title}`} />
      </Card>
    );

  const { after } = preview.data;
  const mergeDescription = describeMerge(preview.data);
  const summary = [
    formatCount(after.stops.length, "stop"),
    `${formatMiles(after.businessTenths)} business mi`,
    after.unresolvedLegCount > 0 &&
      `${formatCount(after.unresolvedLegCount, "leg")} still to be routed`,
    after.rateSource === "estimate" && "estimate",
  ];
  return (
    <Card accessible className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="headline" className="shrink">
          {title}
        </Text>
        <Text variant="headline" tone="accent" isTabular>
          {formatDollars(after.deductionCents)}
        </Text>
      </View>
      <Text variant="caption">{after.stops.map((stop) => stop.label).join(" → ")}</Text>
      <Text variant="caption" tone="secondary">
        {summary.filter(Boolean).join(" · ")}
      </Text>
      {mergeDescription && (
        <Text variant="caption" tone="warning">
          {mergeDescription}
        </Text>
      )}
    </Card>
  );
}
