import { format } from "date-fns/format";

import { getMonthKey, getYear, toCalendarDate, type IsoDate, type MonthKey } from "./dates";

function groupThousands(decimal: string): string {
  return decimal.replace(/\B(?=(\d{3})+\.)/g, ",");
}

/** `1940.2` */
export function formatPlainMiles(distanceTenths: number): string {
  return (distanceTenths / 10).toFixed(1);
}

/** `1,940.2` */
export function formatMiles(distanceTenths: number): string {
  return groupThousands(formatPlainMiles(distanceTenths));
}

/** `7390.00` */
export function formatPlainDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** `$7,390.00`, `−$0.02` */
export function formatDollars(cents: number): string {
  return `${cents < 0 ? "−" : ""}$${groupThousands(formatPlainDollars(Math.abs(cents)))}`;
}

/** `+$2.00`, `−$2.00`, `$0.00` */
export function formatDollarChange(cents: number): string {
  return `${cents > 0 ? "+" : ""}${formatDollars(cents)}`;
}

/** `0.70`, `0.725` */
export function formatPlainRate(rateMills: number): string {
  return (rateMills / 1000).toFixed(rateMills % 10 === 0 ? 2 : 3);
}

/** `$0.70`, `$0.725` */
export function formatRate(rateMills: number): string {
  return `$${formatPlainRate(rateMills)}`;
}

/** `8:05 AM` */
export function formatTime(minuteOfDay: number): string {
  return format(new Date(2000, 0, 1, 0, minuteOfDay), "h:mm a");
}

/** `pattern` is a date-fns pattern. */
export function formatDate(date: IsoDate, pattern = "MMM d, yyyy"): string {
  return format(toCalendarDate(date), pattern);
}

/** `December 2026` */
export function formatMonth(month: MonthKey): string {
  return formatDate(`${month}-01`, "MMMM yyyy");
}

/** `March 2026, April 2026` */
export function formatMonthList(months: MonthKey[]): string {
  return months.map(formatMonth).join(", ");
}

/** `1 stop`, `1,200 stops` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** `Dec 6 – 12, 2026`, `Nov 29 – Dec 5, 2026`, `Dec 27, 2026 – Jan 2, 2027` */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameYear = getYear(startDate) === getYear(endDate);
  const isSameMonth = getMonthKey(startDate) === getMonthKey(endDate);
  const start = formatDate(startDate, isSameYear ? "MMM d" : "MMM d, yyyy");
  return `${start} – ${formatDate(endDate, isSameMonth ? "d, yyyy" : "MMM d, yyyy")}`;
}

export const ROUTE_SOURCE_LABELS = { proposed: "Proposed", chosen: "Chosen", manual: "Manual" };
