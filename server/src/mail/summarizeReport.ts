import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { getBusinessTenths, UNITS_PER_CENT, type Report, type ReportRow } from "./parseReport";

/** Lengths of the ISO date prefix that identifies a day, a month and a year. */
const DATE_PREFIX_LENGTHS = { day: 10, month: 7, year: 4 };
const MAX_DAY_ROW_COUNT = 31;
const MAX_MONTH_ROW_COUNT = 24;

export type BreakdownUnit = keyof typeof DATE_PREFIX_LENGTHS;

export interface Totals {
  businessTenths: number;
  personalTenths: number;
  deductionCents: number;
}

export interface RateLine {
  rateMills: number;
  businessTenths: number;
  /** `businessTenths` × `rateMills`, rounded half up. */
  amountCents: number;
  isEstimate: boolean;
}

export interface ReportSummary extends Totals {
  startDate: string;
  endDate: string;
  legCount: number;
  unresolvedLegCount: number;
  /** Business legs whose rate is not the IRS table's: a custom one, or an outdated estimate. */
  otherRateLegCount: number;
  rateLines: RateLine[];
  /** `deductionCents` minus the amounts of `rateLines`: the app rounds once per day. */
  roundingCents: number;
  breakdownUnit: BreakdownUnit;
  /** `date` is the first date with a leg in each day, month or year. */
  breakdown: (Totals & { date: string })[];
}

type RowGroup = [ReportRow, ...ReportRow[]];

export function summarizeReport({ startDate, endDate, rows: unsortedRows }: Report): ReportSummary {
  const rows = unsortedRows.toSorted((first, second) => first.date.localeCompare(second.date));
  const totals = calculateTotals(rows);
  const businessRows = rows.filter((row) => getBusinessTenths(row) > 0);
  const rateLines = groupRows(
    businessRows,
    (row) => `${row.rateMills} ${isEstimatedRate(row)}`,
  ).map(createRateLine);
  const breakdownUnit = selectBreakdownUnit(rows);

  return {
    startDate,
    endDate,
    ...totals,
    legCount: rows.length,
    unresolvedLegCount: rows.filter((row) => row.distanceTenths === null).length,
    otherRateLegCount: businessRows.filter(differsFromIrsRate).length,
    rateLines,
    roundingCents: totals.deductionCents - sumValues(rateLines.map((line) => line.amountCents)),
    breakdownUnit,
    breakdown: groupByUnit(rows, breakdownUnit).map((group) => ({
      date: group[0].date,
      ...calculateTotals(group),
    })),
  };
}

function calculateTotals(rows: ReportRow[]): Totals {
  const personalRows = rows.filter((row) => row.tag === "personal");
  return {
    businessTenths: sumValues(rows.map(getBusinessTenths)),
    personalTenths: sumValues(personalRows.map((row) => row.distanceTenths ?? 0)),
    deductionCents: sumValues(rows.map((row) => row.deductionCents)),
  };
}

function createRateLine(rows: RowGroup): RateLine {
  const { rateMills } = rows[0];
  const { businessTenths } = calculateTotals(rows);
  const amountCents = Math.round((businessTenths * rateMills) / UNITS_PER_CENT);
  return { rateMills, businessTenths, amountCents, isEstimate: isEstimatedRate(rows[0]) };
}

/** After the last confirmed year, the app uses the latest IRS rate as an estimate. */
function isEstimatedRate({ date, rateMills }: ReportRow): boolean {
  const { confirmedThroughYear, rates } = IRS_RATE_TABLE;
  return Number(date.slice(0, 4)) > confirmedThroughYear && rateMills === rates.at(-1)?.rateMills;
}

function differsFromIrsRate(row: ReportRow): boolean {
  const irsRate = IRS_RATE_TABLE.rates.findLast(({ effectiveDate }) => effectiveDate <= row.date);
  return row.rateMills !== irsRate?.rateMills;
}

function selectBreakdownUnit(rows: ReportRow[]): BreakdownUnit {
  if (groupByUnit(rows, "day").length <= MAX_DAY_ROW_COUNT) return "day";
  return groupByUnit(rows, "month").length <= MAX_MONTH_ROW_COUNT ? "month" : "year";
}

function groupByUnit(rows: ReportRow[], unit: BreakdownUnit): RowGroup[] {
  return groupRows(rows, (row) => row.date.slice(0, DATE_PREFIX_LENGTHS[unit]));
}

function groupRows(rows: ReportRow[], getKey: (row: ReportRow) => string): RowGroup[] {
  const groups = new Map<string, RowGroup>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return [...groups.values()];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
