import { unparse } from "papaparse";

import { CSV_COLUMNS, type CsvColumn } from "../../contract/csv";
import { allocateLegCents, type Day } from "./day";
import { formatPlainDollars, formatPlainMiles, formatPlainRate } from "./format";
import { formatLocation } from "./location";
import type { Vehicle } from "./profile";

const BYTE_ORDER_MARK = "\uFEFF";
const TEXT_COLUMNS: readonly CsvColumn[] = ["vehicle", "from", "to", "note"];
/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** One row per leg of `days`, in the format that `contract/csv.ts` describes. */
export function buildCsv(days: Day[], vehicles: Vehicle[]): string {
  const vehicleNames = new Map(vehicles.map(({ id, name }) => [id, name]));
  const rows = days.flatMap((day) => {
    const legCents = allocateLegCents(day);
    return day.legs.map((leg, index): Record<CsvColumn, string> => ({
      date: day.date,
      vehicle: vehicleNames.get(day.vehicleId) ?? "",
      from: formatLocation(leg.from),
      to: formatLocation(leg.to),
      miles: leg.status === "ready" ? formatPlainMiles(leg.distanceTenths) : "",
      tag: leg.tag,
      note: leg.note,
      rate: formatPlainRate(day.rateMills),
      deduction: formatPlainDollars(legCents[index] ?? 0),
    }));
  });
  const body = unparse(rows, {
    header: false,
    columns: [...CSV_COLUMNS],
    quotes: CSV_COLUMNS.map((column) => TEXT_COLUMNS.includes(column)),
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${CSV_COLUMNS.join(",")}\r\n${body}`;
}
