import type { IrsRateTable } from "../../contract/irsRates";
import type { Day } from "./day";
import { getIrsRate } from "./rates";

/** True when `table` has since confirmed or changed the IRS rate that `day` was given. */
export function isIrsRateOutdated(day: Day, table: IrsRateTable): boolean {
  if (day.rateSource === "custom") return false;
  const { rateMills, rateSource } = getIrsRate(day.date, table);
  // A synced day can hold a confirmed rate that this device's table lacks.
  if (rateSource === "estimate" && day.rateSource === "irs") return false;
  return rateMills !== day.rateMills || rateSource !== day.rateSource;
}
