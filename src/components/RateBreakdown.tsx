import type { ReactNode } from "react";
import { View } from "react-native";

import { getMonthKey, getYear } from "../domain/dates";
import {
  formatDate,
  formatDollarChange,
  formatDollars,
  formatMiles,
  formatRate,
} from "../domain/format";
import type { RateLine, Report } from "../domain/report";
import { Card, Text } from "./ui";

/** `Jan–Jun`, `Jul`, or with years where the report spans several. */
function formatLineDates({ firstDate, lastDate }: RateLine, { period }: Report): string {
  const pattern = getYear(period.startDate) === getYear(period.endDate) ? "MMM" : "MMM yyyy";
  const firstMonth = formatDate(firstDate, pattern);
  return getMonthKey(firstDate) === getMonthKey(lastDate)
    ? firstMonth
    : `${firstMonth}–${formatDate(lastDate, pattern)}`;
}

/** Uses no-break spaces, so that a narrow screen wraps before the calculation instead of inside it. */
function formatCalculation({ businessTenths, rateMills }: RateLine): string {
  return [formatMiles(businessTenths), "mi", "×", formatRate(rateMills)].join("\u00A0");
}

interface RateBreakdownProps {
  report: Report;
  /** Further `BreakdownLine`s. */
  children?: ReactNode;
}

/** Miles × rate at each rate of `report`, with the rounding that makes them add up to its deduction. */
export function RateBreakdown({ report, children }: RateBreakdownProps) {
  if (report.rateLines.length === 0 && !children) return null;
  return (
    <Card className="gap-2">
      {report.rateLines.map((line) => (
        <BreakdownLine
          key={`${line.rateMills} ${line.isEstimate}`}
          label={`${formatLineDates(line, report)} · ${formatCalculation(line)}${line.isEstimate ? " (estimate)" : ""}`}
          amount={formatDollars(line.amountCents)}
        />
      ))}
      {report.roundingCents !== 0 && (
        <BreakdownLine
          label="Rounding each day to the cent"
          amount={formatDollarChange(report.roundingCents)}
        />
      )}
      {children}
    </Card>
  );
}

interface BreakdownLineProps {
  label: string;
  amount: string;
  isTotal?: boolean;
}

export function BreakdownLine({ label, amount, isTotal = false }: BreakdownLineProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      className="flex-row items-center gap-3"
    >
      <Text
        variant={isTotal ? "label" : "caption"}
        tone={isTotal ? "primary" : "secondary"}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant="label" isTabular className={isTotal ? undefined : "font-normal"}>
        {amount}
      </Text>
    </View>
  );
}
