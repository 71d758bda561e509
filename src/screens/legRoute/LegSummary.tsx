import { View } from "react-native";

import { Text } from "../../components/ui";
import { allocateLegCents, type Day } from "../../domain/day";
import { formatDollars, formatMiles, ROUTE_SOURCE_LABELS } from "../../domain/format";
import type { LegSectionProps } from "./legSectionProps";

/** The miles that count and the leg's share of the day's deduction, typed miles included. */
export function LegSummary({ day, leg, form }: Omit<LegSectionProps, "isEditable"> & { day: Day }) {
  const { distanceTenths, isManual } = form;
  const legs = day.legs.map((other) => (other === leg ? { ...leg, distanceTenths } : other));
  const cents = allocateLegCents({ ...day, legs })[day.legs.indexOf(leg)] ?? 0;
  const sourceLabel = ROUTE_SOURCE_LABELS[isManual ? "manual" : leg.routeSource];
  const hasSource = isManual || leg.alternatives.length > 0;
  const isBusiness = leg.tag === "business";
  const amountLabel = day.rateSource === "estimate" ? "estimated deduction" : "deduction";

  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3 px-1">
      <Text variant="label" isTabular maxFontSizeMultiplier={1.4}>
        {formatMiles(distanceTenths)} mi{hasSource && ` · ${sourceLabel}`}
      </Text>
      <Text
        variant="label"
        tone={isBusiness ? "accent" : "personal"}
        isTabular
        maxFontSizeMultiplier={1.4}
      >
        {isBusiness ? `${formatDollars(cents)} ${amountLabel}` : "No deduction"}
      </Text>
    </View>
  );
}
