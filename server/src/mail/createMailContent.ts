import { getCsvFileName } from "../../../contract/csv";
import type { BreakdownUnit, ReportSummary } from "./summarizeReport";

/** The wording of a report mail, shared by its HTML and plain-text parts. */
export interface MailContent {
  period: string;
  deductionLabel: string;
  deduction: string;
  businessMiles: string;
  personalMiles: string;
  scopeNote: string;
  warnings: { title: string; detail: string }[];
  /** Label and amount of each rate, then of the rounding; empty without business miles. */
  rateRows: [string, string][];
  breakdownHeader: string[];
  breakdownRows: string[][];
  attachmentName: string;
  attachmentNote: string;
  footer: string;
}

const BREAKDOWN_FORMATS: Record<BreakdownUnit, [string, Intl.DateTimeFormatOptions]> = {
  day: ["Day", { month: "short", day: "numeric" }],
  month: ["Month", { month: "short", year: "numeric" }],
  year: ["Year", { year: "numeric" }],
};

export function createMailContent(summary: ReportSummary): MailContent {
  const { startDate, endDate, legCount, rateLines } = summary;
  const [breakdownTitle, breakdownDateOptions] = BREAKDOWN_FORMATS[summary.breakdownUnit];
  const spansYears = startDate.slice(0, 4) !== endDate.slice(0, 4);
  const breakdownDateFormat = createDateFormat({
    year: spansYears ? "numeric" : undefined,
    ...breakdownDateOptions,
  });
  const hasEstimate = rateLines.some((line) => line.isEstimate);

  return {
    period: createDateFormat({ dateStyle: "long" }).formatRange(
      new Date(startDate),
      new Date(endDate),
    ),
    deductionLabel: hasEstimate ? "Estimated mileage deduction" : "Mileage deduction",
    deduction: formatDollars(summary.deductionCents),
    businessMiles: formatMiles(summary.businessTenths),
    personalMiles: formatMiles(summary.personalTenths),
    scopeNote: "Mileage only. Parking and tolls are not included.",
    warnings: createWarnings(summary, hasEstimate),
    rateRows: createRateRows(summary),
    breakdownHeader: [breakdownTitle, "Business", "Personal", "Deduction"],
    breakdownRows: summary.breakdown.map((totals) => [
      breakdownDateFormat.format(new Date(totals.date)),
      formatMiles(totals.businessTenths),
      formatMiles(totals.personalTenths),
      formatDollars(totals.deductionCents),
    ]),
    attachmentName: getCsvFileName(startDate, endDate),
    attachmentNote:
      legCount === 0
        ? "No driving was logged in this period."
        : `Lists ${formatLegCount(legCount)} with date, vehicle, addresses, miles and purpose.`,
    footer:
      "A driver sent this report from the Mileage Ledger app. We keep no copy of it or of your " +
      "address, and replies don’t reach the driver.",
  };
}

function createWarnings(
  { unresolvedLegCount, otherRateLegCount }: ReportSummary,
  hasEstimate: boolean,
): MailContent["warnings"] {
  const warnings = [];
  if (unresolvedLegCount > 0) {
    const verb = unresolvedLegCount === 1 ? "has" : "have";
    warnings.push({
      title: `${formatLegCount(unresolvedLegCount)} ${verb} no distance yet`,
      detail: "Unresolved legs count as 0 miles, so these totals may be too low.",
    });
  }
  if (hasEstimate) {
    warnings.push({
      title: "The rate is an estimate",
      detail: "The IRS rate for these dates isn’t confirmed yet, so the latest known one is used.",
    });
  }
  if (otherRateLegCount > 0) {
    warnings.push({
      title: `The rate of ${formatLegCount(otherRateLegCount)} isn’t the IRS rate`,
      detail: "It’s the driver’s own rate, or an estimate from before the IRS set one.",
    });
  }
  return warnings;
}

function createRateRows({ rateLines, roundingCents }: ReportSummary): MailContent["rateRows"] {
  const rows = rateLines.map((line): [string, string] => {
    const rate = `$${(line.rateMills / 1000).toFixed(line.rateMills % 10 === 0 ? 2 : 3)}`;
    const suffix = line.isEstimate ? " (estimate)" : "";
    return [
      `${formatMiles(line.businessTenths)} mi × ${rate}${suffix}`,
      formatDollars(line.amountCents),
    ];
  });
  if (roundingCents !== 0) {
    const sign = roundingCents > 0 ? "+" : "−";
    rows.push(["Daily rounding", sign + formatDollars(Math.abs(roundingCents))]);
  }
  return rows;
}

/** An ISO date parses as midnight UTC, so it is formatted in UTC. */
function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", { ...options, timeZone: "UTC" });
}

function formatMiles(distanceTenths: number): string {
  return (distanceTenths / 10).toLocaleString("en-US", { minimumFractionDigits: 1 });
}

function formatDollars(cents: number): string {
  return (cents / 100).toLocaleString("en-US", { style: "currency", currency: "USD" });
}

function formatLegCount(legCount: number): string {
  return `${legCount.toLocaleString("en-US")} ${legCount === 1 ? "leg" : "legs"}`;
}
