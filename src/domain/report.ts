import type { IsoDate, MonthKey } from "./dates";
import type { Day, Totals } from "./day";
import { groupBy } from "./groupBy";
import { calculateDeductionCents, sumBy } from "./money";
import { isInPeriod, type Period } from "./periods";

/** The business miles of a report at one rate. */
export interface RateLine {
  rateMills: number;
  isEstimate: boolean;
  firstDate: IsoDate;
  lastDate: IsoDate;
  businessTenths: number;
  /** `businessTenths` × `rateMills`, rounded once. */
  amountCents: number;
}

export interface Report extends Totals {
  period: Period;
  /** Null covers all vehicles. */
  vehicleId: string | null;
  /** In date order. */
  days: Day[];
  rateLines: RateLine[];
  /** `deductionCents` minus the sum of `rateLines`. It arises because each day is rounded. */
  roundingCents: number;
  /** Some day's rate is an estimate. */
  isEstimate: boolean;
  /** Months of `period` that could not be read. The report is incomplete unless this is empty. */
  missingMonths: MonthKey[];
}

export function sumTotals(days: readonly Totals[]): Totals {
  return {
    businessTenths: sumBy(days, (day) => day.businessTenths),
    personalTenths: sumBy(days, (day) => day.personalTenths),
    deductionCents: sumBy(days, (day) => day.deductionCents),
    tollsCents: sumBy(days, (day) => day.tollsCents),
    unresolvedLegCount: sumBy(days, (day) => day.unresolvedLegCount),
  };
}

function listRateLines(days: Day[]): RateLine[] {
  const businessDays = days.filter((day) => day.businessTenths > 0);
  const groups = groupBy(
    businessDays,
    (day) => `${day.rateMills} ${day.rateSource === "estimate"}`,
  );
  return [...groups.values()].flatMap((rateDays) => {
    const [firstDay] = rateDays;
    if (!firstDay) return [];
    const businessTenths = sumBy(rateDays, (day) => day.businessTenths);
    return {
      rateMills: firstDay.rateMills,
      isEstimate: firstDay.rateSource === "estimate",
      firstDate: firstDay.date,
      lastDate: (rateDays.at(-1) ?? firstDay).date,
      businessTenths,
      amountCents: calculateDeductionCents(businessTenths, firstDay.rateMills),
    };
  });
}

/** `loaded.days` are in date order and may extend beyond `period`. */
export function buildReport(
  loaded: { days: Day[]; missingMonths: MonthKey[] },
  period: Period,
  vehicleId: string | null,
): Report {
  const days = loaded.days.filter(
    (day) => isInPeriod(day.date, period) && (vehicleId === null || day.vehicleId === vehicleId),
  );
  const totals = sumTotals(days);
  const rateLines = listRateLines(days);
  return {
    ...totals,
    period,
    vehicleId,
    days,
    rateLines,
    roundingCents: totals.deductionCents - sumBy(rateLines, (line) => line.amountCents),
    isEstimate: days.some((day) => day.rateSource === "estimate"),
    missingMonths: loaded.missingMonths,
  };
}
