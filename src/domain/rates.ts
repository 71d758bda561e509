import type { IrsRateTable } from "../../contract/irsRates";
import { getYear, type IsoDate } from "./dates";
import type { RateSource } from "./records/month";

export interface Rate {
  rateMills: number;
  rateSource: RateSource;
}

export interface RateSetting {
  /** Null selects `irsRates`. */
  customRateMills: number | null;
  irsRates: IrsRateTable;
}

/** The first date that can be logged. */
export function getEarliestDate(table: IrsRateTable): IsoDate {
  const firstRate = table.rates[0];
  if (!firstRate) throw new RangeError("table.rates must not be empty");
  return firstRate.effectiveDate;
}

export function getIrsRate(date: IsoDate, table: IrsRateTable): Rate {
  const rate = table.rates.filter(({ effectiveDate }) => effectiveDate <= date).at(-1);
  if (!rate) {
    throw new RangeError(`date must be ${getEarliestDate(table)} or later, received ${date}`);
  }
  const isEstimate = getYear(date) > table.confirmedThroughYear;
  return { rateMills: rate.rateMills, rateSource: isEstimate ? "estimate" : "irs" };
}

/** The rate that a day on `date` takes when it is created, or when the setting is applied to it. */
export function getRate(date: IsoDate, { customRateMills, irsRates }: RateSetting): Rate {
  return customRateMills === null
    ? getIrsRate(date, irsRates)
    : { rateMills: customRateMills, rateSource: "custom" };
}

/** False for an outdated table, such as one stored before an app update or served by an old server. */
export function isAtLeastAsRecent(table: IrsRateTable, current: IrsRateTable): boolean {
  return (
    table.confirmedThroughYear >= current.confirmedThroughYear &&
    table.rates.length >= current.rates.length
  );
}
