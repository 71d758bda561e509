import { getYear, type IsoDate } from "../dates";
import { formatMiles } from "../format";
import { parseDecimal, type ParseResult } from "../inputs";
import type { Profile } from "../profile";
import type { OdometerReading } from "../records/profile";

export type ReadingKey = Pick<OdometerReading, "vehicleId" | "year" | "boundary">;
export type ReadingEdit = ReadingKey & Pick<OdometerReading, "readingTenths">;

const MAX_READING_TENTHS = 19_999_999;
/** The `MM-DD` bounds of the days on which Today asks for the odometer. */
const FIRST_PROMPT_DAY = "12-28";
const LAST_PROMPT_DAY = "01-15";

export function getReadingTenths(profile: Profile, key: ReadingKey): number | null {
  const reading = profile.records.odometerReadings.find(
    ({ vehicleId, year, boundary }) =>
      vehicleId === key.vehicleId && year === key.year && boundary === key.boundary,
  );
  return reading?.readingTenths ?? null;
}

/** The key of the same instant in the adjacent year: a year's end is the next year's start. */
export function getAdjacentKey({ vehicleId, year, boundary }: ReadingKey): ReadingKey {
  return boundary === "start"
    ? { vehicleId, year: year - 1, boundary: "end" }
    : { vehicleId, year: year + 1, boundary: "start" };
}

/** The year that is ending or has just ended. Null unless `today` is near January 1. */
export function getPromptYear(today: IsoDate): number | null {
  const monthAndDay = today.slice(5);
  if (monthAndDay >= FIRST_PROMPT_DAY) return getYear(today);
  return monthAndDay <= LAST_PROMPT_DAY ? getYear(today) - 1 : null;
}

/** `41,050`, `41,050.5` */
export function formatOdometer(readingTenths: number): string {
  return formatMiles(readingTenths).replace(/\.0$/, "");
}

/** An empty field is null, which clears the reading. */
export function parseOdometerTenths(text: string): ParseResult<number | null> {
  const digits = text.replace(/(miles?|mi\.?)\s*$/i, "").replace(/\s/g, "");
  if (text.trim() === "") return { ok: true, value: null };
  // `41.050` has a thousands separator, since no odometer shows three decimals.
  const readingTenths = parseDecimal(digits.replace(/[.,](?=\d{3}(\D|$))/g, ""), 1);
  if (readingTenths === null || readingTenths > MAX_READING_TENTHS) {
    return { ok: false, message: "Enter the miles on your odometer, like 41,050." };
  }
  return { ok: true, value: readingTenths };
}
