import type { IrsRateTable } from "../../../contract/irsRates";
import { getYear, type IsoDate } from "../dates";
import { formatDate, formatDollars, formatMiles } from "../format";
import { calculateDeductionCents, sumBy } from "../money";
import type { Profile, Vehicle } from "../profile";
import { getIrsRate } from "../rates";
import type { Report } from "../report";
import { getReadingTenths } from "./odometer";

export interface Odometer {
  startTenths: number | null;
  endTenths: number | null;
  previousEndTenths: number | null;
  /** `endTenths` minus `startTenths`. Null unless `status` is `valid`. */
  totalTenths: number | null;
  status: "valid" | "missing" | "endBelowStart" | "belowLogged";
}

/** One vehicle's figures for Schedule C. */
export interface TaxYearSummary {
  year: number;
  vehicle: Vehicle;
  report: Report;
  odometer: Odometer;
  /** Line 9: mileage plus parking and tolls. */
  expenseCents: number;
  /** Line 44b. */
  commutingTenths: number;
  /** Line 44c. With valid odometer readings it includes the miles that were not logged. */
  otherTenths: number;
  loggedTenths: number;
  /** Business miles over the odometer's total, from 0 to 1. Null without such a total. */
  businessFraction: number | null;
  firstBusinessDate: IsoDate | null;
  /** Days with business miles at a custom rate that differs from the IRS rate. */
  customRateDayCount: number;
  /** The mileage deduction if those days had the IRS rate. */
  irsRateDeductionCents: number;
}

function checkOdometer(
  profile: Profile,
  vehicleId: string,
  year: number,
  loggedTenths: number,
): Odometer {
  const startTenths = getReadingTenths(profile, { vehicleId, year, boundary: "start" });
  const endTenths = getReadingTenths(profile, { vehicleId, year, boundary: "end" });
  const previousEndTenths = getReadingTenths(profile, {
    vehicleId,
    year: year - 1,
    boundary: "end",
  });
  const readings = { startTenths, endTenths, previousEndTenths, totalTenths: null };
  if (startTenths === null || endTenths === null) return { ...readings, status: "missing" };
  const totalTenths = endTenths - startTenths;
  if (totalTenths < 0) return { ...readings, status: "endBelowStart" };
  if (totalTenths < loggedTenths) return { ...readings, status: "belowLogged" };
  return { ...readings, totalTenths, status: "valid" };
}

/** `report` covers one calendar year of `vehicle`. */
export function buildTaxYearSummary(
  report: Report,
  vehicle: Vehicle,
  { profile, irsRates }: { profile: Profile; irsRates: IrsRateTable },
): TaxYearSummary {
  const year = getYear(report.period.startDate);
  const loggedTenths = report.businessTenths + report.personalTenths;
  const odometer = checkOdometer(profile, vehicle.id, year, loggedTenths);
  const commutingTenths = sumBy(report.days, (day) =>
    sumBy(day.legs, (leg) => (leg.isCommute ? leg.distanceTenths : 0)),
  );
  const businessDays = report.days.filter((day) => day.businessTenths > 0);
  const getIrsRateMills = (date: IsoDate) => getIrsRate(date, irsRates).rateMills;
  const customRateDays = businessDays.filter(
    (day) => day.rateSource === "custom" && day.rateMills !== getIrsRateMills(day.date),
  );
  const customRateExcessCents = sumBy(
    customRateDays,
    (day) =>
      day.deductionCents - calculateDeductionCents(day.businessTenths, getIrsRateMills(day.date)),
  );

  return {
    year,
    vehicle,
    report,
    odometer,
    expenseCents: report.deductionCents + report.tollsCents,
    commutingTenths,
    otherTenths: (odometer.totalTenths ?? loggedTenths) - report.businessTenths - commutingTenths,
    loggedTenths,
    businessFraction: odometer.totalTenths ? report.businessTenths / odometer.totalTenths : null,
    firstBusinessDate: businessDays[0]?.date ?? null,
    customRateDayCount: customRateDays.length,
    irsRateDeductionCents: report.deductionCents - customRateExcessCents,
  };
}

/** `59.5%` */
export function formatPercent(fraction: number): string {
  return `${(Math.round(fraction * 1000) / 10).toFixed(1)}%`;
}

interface ScheduleCLine {
  lineNumber: "9" | "43" | "44a" | "44b" | "44c";
  label: string;
  detail?: string;
  /** Null when the user has not entered it. */
  value: string | null;
}

/** The lines as the screen and the PDF show them. */
export function listScheduleCLines(summary: TaxYearSummary): ScheduleCLine[] {
  const { report, odometer } = summary;
  const { placedInServiceDate } = summary.vehicle;
  return [
    {
      lineNumber: "9",
      label: "Car and truck expenses",
      detail: `Mileage plus parking and tolls${report.isEstimate ? " (estimate)" : ""}`,
      value: formatDollars(summary.expenseCents),
    },
    {
      lineNumber: "43",
      label: "Placed in service",
      detail: "First used for business",
      value: placedInServiceDate && formatDate(placedInServiceDate, "MM/dd/yyyy"),
    },
    { lineNumber: "44a", label: "Business miles", value: formatMiles(report.businessTenths) },
    { lineNumber: "44b", label: "Commuting miles", value: formatMiles(summary.commutingTenths) },
    {
      lineNumber: "44c",
      label: "Other miles",
      detail:
        odometer.totalTenths === null
          ? "Logged miles only"
          : `Includes ${formatMiles(odometer.totalTenths - summary.loggedTenths)} not logged`,
      value: formatMiles(summary.otherTenths),
    },
  ];
}
