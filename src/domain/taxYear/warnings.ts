import { formatCount, formatDate, formatDollars, formatMiles } from "../format";
import { formatOdometer } from "./odometer";
import type { TaxYearSummary } from "./summary";

/** Worded for both the driver and the reader of the PDF. */
export interface TaxYearWarning {
  title: string;
  message: string;
}

export function listOdometerWarnings({
  odometer,
  year,
  loggedTenths,
}: TaxYearSummary): TaxYearWarning[] {
  const { startTenths, endTenths, previousEndTenths, status } = odometer;
  if (startTenths === null) return [];
  const warnings: TaxYearWarning[] = [];
  if (status === "endBelowStart") {
    warnings.push({
      title: "The end reading is lower than the start",
      message: "Until the readings are corrected, line 44c counts logged miles only.",
    });
  }
  if (status === "belowLogged" && endTenths !== null) {
    warnings.push({
      title: "The odometer shows fewer miles than the log",
      message: `The readings are ${formatOdometer(endTenths - startTenths)} miles apart, but ${formatMiles(loggedTenths)} are logged. Until they agree, line 44c counts logged miles only.`,
    });
  }
  if (previousEndTenths !== null && startTenths < previousEndTenths) {
    warnings.push({
      title: `The start reading is lower than the end of ${year - 1}`,
      message: `${year - 1} ended at ${formatOdometer(previousEndTenths)} miles.`,
    });
  }
  return warnings;
}

export function listScheduleCWarnings(summary: TaxYearSummary): TaxYearWarning[] {
  const { report, year, customRateDayCount, firstBusinessDate } = summary;
  const { placedInServiceDate } = summary.vehicle;
  const warnings: TaxYearWarning[] = [];
  if (customRateDayCount > 0) {
    warnings.push({
      title: `${formatCount(customRateDayCount, "day uses", "days use")} a custom rate, not the IRS rate`,
      message: `Schedule C takes the IRS rate. At that rate, line 9 would be ${formatDollars(summary.irsRateDeductionCents + report.tollsCents)}.`,
    });
  }
  if (report.isEstimate) {
    warnings.push({
      title: "The deduction is an estimate",
      message: `It uses the latest known IRS rate in place of the rate for ${year}.`,
    });
  }
  if (placedInServiceDate && firstBusinessDate && firstBusinessDate < placedInServiceDate) {
    warnings.push({
      title: "Business miles start before the date on line 43",
      message: `The first business drive of ${year} is on ${formatDate(firstBusinessDate)}.`,
    });
  }
  return warnings;
}
