import {
  getLocalTime,
  getUtcOffsetAt,
  LAST_MINUTE_OF_DAY,
  MINUTE_MS,
  toLocalTime,
  toTimestamp,
  type IsoDate,
  type TimeZone,
} from "../dates";
import { getArrivalMinute } from "../day";
import type { Stop } from "../records/month";

const FIRST_STOP_MINUTE = 9 * 60;
const STOP_INTERVAL_MINUTES = 30;

export type Arrival = Pick<Stop, "arrivedAt" | "utcOffsetMinutes" | "isTimeApproximate">;

interface ClockReading {
  timestamp: number;
  timeZone: TimeZone;
}

export function getArrivalAtTimestamp(timestamp: number, timeZone: TimeZone): Arrival {
  return {
    arrivedAt: timestamp - (timestamp % MINUTE_MS),
    utcOffsetMinutes: timeZone.getUtcOffsetMinutes(timestamp),
    isTimeApproximate: false,
  };
}

/** A past day that has stops stays in their time zone, so that its displayed times sort correctly. */
export function getArrivalAtMinute(
  date: IsoDate,
  minuteOfDay: number,
  lastStop: Stop | undefined,
  { timestamp, timeZone }: ClockReading,
): Arrival {
  const localTime = { date, minuteOfDay };
  const isToday = date === getLocalTime(timestamp, timeZone).date;
  const utcOffsetMinutes =
    lastStop && !isToday ? lastStop.utcOffsetMinutes : getUtcOffsetAt(localTime, timeZone);
  return {
    arrivedAt: toTimestamp(localTime, utcOffsetMinutes),
    utcOffsetMinutes,
    isTimeApproximate: false,
  };
}

/** The time of a stop appended to `date` when the user sets none. It is never before `lastStop`. */
export function getDefaultArrival(
  date: IsoDate,
  lastStop: Stop | undefined,
  clock: ClockReading,
): Arrival {
  const now = getArrivalAtTimestamp(clock.timestamp, clock.timeZone);
  if (date === toLocalTime(now.arrivedAt, now.utcOffsetMinutes).date) {
    if (!lastStop || lastStop.arrivedAt <= now.arrivedAt) return now;
    return {
      arrivedAt: lastStop.arrivedAt,
      utcOffsetMinutes: lastStop.utcOffsetMinutes,
      isTimeApproximate: true,
    };
  }
  const minuteOfDay = lastStop
    ? Math.min(getArrivalMinute(lastStop) + STOP_INTERVAL_MINUTES, LAST_MINUTE_OF_DAY)
    : FIRST_STOP_MINUTE;
  return { ...getArrivalAtMinute(date, minuteOfDay, lastStop, clock), isTimeApproximate: true };
}
