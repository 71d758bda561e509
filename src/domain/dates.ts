import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";

/** A calendar date, `2026-07-01`. Dates of this form sort as text. */
export type IsoDate = string;
/** A calendar month, `2026-07`. */
export type MonthKey = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export interface TimeZone {
  getUtcOffsetMinutes(timestamp: number): number;
}

interface LocalTime {
  date: IsoDate;
  minuteOfDay: number;
}

export function toLocalTime(timestamp: number, utcOffsetMinutes: number): LocalTime {
  const shifted = new Date(timestamp + utcOffsetMinutes * MINUTE_MS);
  return {
    date: shifted.toISOString().slice(0, 10),
    minuteOfDay: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export function toTimestamp({ date, minuteOfDay }: LocalTime, utcOffsetMinutes: number): number {
  return Date.parse(date) + (minuteOfDay - utcOffsetMinutes) * MINUTE_MS;
}

export function getLocalTime(timestamp: number, timeZone: TimeZone): LocalTime {
  return toLocalTime(timestamp, timeZone.getUtcOffsetMinutes(timestamp));
}

/** The offset in force at a wall-clock time. The second lookup corrects for a daylight-saving change. */
export function getUtcOffsetAt(localTime: LocalTime, timeZone: TimeZone): number {
  const approximateOffset = timeZone.getUtcOffsetMinutes(toTimestamp(localTime, 0));
  return timeZone.getUtcOffsetMinutes(toTimestamp(localTime, approximateOffset));
}

export function getTimestampAt(localTime: LocalTime, timeZone: TimeZone): number {
  return toTimestamp(localTime, getUtcOffsetAt(localTime, timeZone));
}

export function getToday(clock: TimeZone & { getTimestamp(): number }): IsoDate {
  return getLocalTime(clock.getTimestamp(), clock).date;
}

/** Noon of `date` in the runtime's time zone, for date-fns and date pickers. */
export function toCalendarDate(date: IsoDate): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function toIsoDate(calendarDate: Date): IsoDate {
  return format(calendarDate, "yyyy-MM-dd");
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toCalendarDate(date), dayCount));
}

export function getYear(dateOrMonth: IsoDate | MonthKey): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonthKey(date: IsoDate): MonthKey {
  return date.slice(0, 7);
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  const monthIndex = Number(month.slice(5, 7)) - 1 + monthCount;
  return new Date(Date.UTC(getYear(month), monthIndex)).toISOString().slice(0, 7);
}

/** The month of `date` and those before it, newest first. */
export function listMonthsBack(date: IsoDate, monthCount: number): MonthKey[] {
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(getMonthKey(date), -index));
}
