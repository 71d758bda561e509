import { memo } from "react";
import { Pressable, View } from "react-native";

import { openDay } from "../../components/openDay";
import { mergeClassNames, Text } from "../../components/ui";
import type { Day } from "../../domain/day";
import { formatCount, formatDate, formatDollars, formatMiles } from "../../domain/format";

/** Four columns of figures cannot grow further within 320 points. */
const MAX_FONT_SCALE = 1.3;
const COLUMN_CLASS_NAMES = [
  "w-[20%]",
  "w-[24%] text-right",
  "w-[26%] text-right",
  "w-[30%] text-right",
];

export function DayTableHeader() {
  return (
    <View aria-hidden className="flex-row pt-3">
      {["Day", "Business", "Personal", "Deduction"].map((title, index) => (
        <Text
          key={title}
          variant="eyebrow"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={mergeClassNames(COLUMN_CLASS_NAMES[index], "tracking-normal")}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

interface DayTableRowProps {
  day: Day;
  /** Set when the report covers several vehicles. */
  vehicleName: string | undefined;
  hasYear: boolean;
}

export const DayTableRow = memo(function DayTableRow({
  day,
  vehicleName,
  hasYear,
}: DayTableRowProps) {
  const business = formatMiles(day.businessTenths);
  const personal = formatMiles(day.personalTenths);
  const deduction = formatDollars(day.deductionCents);
  const details = [
    hasYear && day.date.slice(0, 4),
    vehicleName,
    day.rateSource === "estimate" && "Estimate",
    day.unresolvedLegCount > 0 && `${formatCount(day.unresolvedLegCount, "leg")} without miles`,
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      accessibilityHint="Business miles, personal miles and deduction. Opens the day."
      onPress={() => openDay(day)}
      className="min-h-11 justify-center gap-0.5 border-b border-line py-2 active:opacity-60"
    >
      <View className="flex-row">
        {[formatDate(day.date, "MMM d"), business, personal, deduction].map((value, index) => (
          <Text
            key={index}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={COLUMN_CLASS_NAMES[index]}
          >
            {value}
          </Text>
        ))}
      </View>
      {details.length > 0 && (
        <Text variant="caption" tone={day.unresolvedLegCount > 0 ? "warning" : "tertiary"}>
          {details.join(" · ")}
        </Text>
      )}
    </Pressable>
  );
});
