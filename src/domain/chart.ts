import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { shiftDate, toCalendarDate, type IsoDate } from "./dates";
import type { Totals } from "./day";
import { formatDate } from "./format";
import { groupBy } from "./groupBy";
import { listMonthsInPeriod, type Period } from "./periods";
import { sumTotals, type Report } from "./report";

const MAX_DAY_BAR_COUNT = 31;
const MAX_MONTH_BAR_COUNT = 18;

interface ChartBar extends Totals {
  /** A date, a month or a year: the prefix of the dates that the bar covers. */
  key: string;
  /** Empty where the bars are too narrow for each to have one. */
  label: string;
}

function getDayLabel(date: IsoDate, index: number, dayCount: number): string {
  if (dayCount <= 7) return formatDate(date, "EEEEE");
  return index % 7 === 0 ? formatDate(date, "d") : "";
}

function listBuckets(period: Period): { key: string; label: string }[] {
  const dayCount =
    differenceInCalendarDays(toCalendarDate(period.endDate), toCalendarDate(period.startDate)) + 1;
  if (dayCount <= MAX_DAY_BAR_COUNT) {
    return Array.from({ length: dayCount }, (_, index) => {
      const date = shiftDate(period.startDate, index);
      return { key: date, label: getDayLabel(date, index, dayCount) };
    });
  }
  const months = listMonthsInPeriod(period);
  if (months.length <= MAX_MONTH_BAR_COUNT)
    return months.map((month) => ({ key: month, label: formatDate(`${month}-01`, "MMMMM") }));
  return [...new Set(months.map((month) => month.slice(0, 4)))].map((year) => ({
    key: year,
    label: `’${year.slice(2)}`,
  }));
}

/** One bar per day, month or year of the report's period, whichever is the finest that fits. */
export function listChartBars({ period, days }: Report): ChartBar[] {
  const buckets = listBuckets(period);
  const daysByKey = groupBy(days, (day) => day.date.slice(0, buckets[0]?.key.length));
  return buckets.map((bucket) => ({ ...bucket, ...sumTotals(daysByKey.get(bucket.key) ?? []) }));
}
