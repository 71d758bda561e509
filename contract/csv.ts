/**
 * The report CSV: UTF-8 with a byte-order mark, CRLF line ends, a header row and one row per leg.
 * `miles` has one decimal and is empty for an unresolved leg, `tag` is `business` or `personal`,
 * `rate` has two or three decimals and `deduction` has two. No number has a unit or a separator.
 */
export const CSV_COLUMNS = [
  "date",
  "vehicle",
  "from",
  "to",
  "miles",
  "tag",
  "note",
  "rate",
  "deduction",
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];

export function getCsvFileName(startDate: string, endDate: string): string {
  return `mileage-${startDate}-to-${endDate}.csv`;
}
