import { getLocalTime, getTimestampAt, shiftDate, type TimeZone } from "../dates";
import { getPeriod, type Period, type PeriodUnit } from "../periods";
import type { ReportSchedule, SentPeriod } from "../records/profile";

type ScheduleTiming = Pick<
  ReportSchedule,
  "frequency" | "weekday" | "dayOfMonth" | "hour" | "enabledAt"
>;
export type LastSend = Pick<SentPeriod, "lastSentPeriodEnd" | "lastSentAt">;

interface ScheduledSend {
  period: Period;
  sendAt: number;
}

const PERIOD_UNITS: Record<ReportSchedule["frequency"], PeriodUnit> = {
  weekly: "week",
  monthly: "month",
  yearly: "year",
};

/** A period is sent during the one that follows it. */
function getSendTime(schedule: ScheduleTiming, period: Period, timeZone: TimeZone): number {
  const dayCount = schedule.frequency === "weekly" ? schedule.weekday + 1 : schedule.dayOfMonth;
  const date = shiftDate(period.endDate, dayCount);
  return getTimestampAt({ date, minuteOfDay: schedule.hour * 60 }, timeZone);
}

function getLastCompletedPeriod(schedule: ScheduleTiming, timestamp: number, timeZone: TimeZone) {
  return getPeriod(PERIOD_UNITS[schedule.frequency], getLocalTime(timestamp, timeZone).date, -1);
}

function shiftPeriod(schedule: ScheduleTiming, period: Period, offset: number): Period {
  return getPeriod(PERIOD_UNITS[schedule.frequency], period.startDate, offset);
}

/** The earliest period whose send time is after `timestamp`. */
function getUpcomingPeriod(schedule: ScheduleTiming, timestamp: number, timeZone: TimeZone) {
  const period = getLastCompletedPeriod(schedule, timestamp, timeZone);
  return getSendTime(schedule, period, timeZone) > timestamp
    ? period
    : shiftPeriod(schedule, period, 1);
}

/** The first date that no mail has covered. Periods that passed while the schedule was off are skipped. */
function getFirstUnsentDate(
  schedule: ScheduleTiming,
  lastSend: LastSend | null,
  timeZone: TimeZone,
) {
  const firstScheduledDate = getUpcomingPeriod(schedule, schedule.enabledAt, timeZone).startDate;
  if (lastSend === null) return firstScheduledDate;
  const dateAfterLastSend = shiftDate(lastSend.lastSentPeriodEnd, 1);
  const wasSentSinceEnabled = lastSend.lastSentAt >= schedule.enabledAt;
  return wasSentSinceEnabled || dateAfterLastSend > firstScheduledDate
    ? dateAfterLastSend
    : firstScheduledDate;
}

function extendPeriod({ startDate, endDate }: Period, firstUnsentDate: string): Period {
  return { startDate: firstUnsentDate < startDate ? firstUnsentDate : startDate, endDate };
}

/** The period to send at `timestamp`, extended back over any that were missed. Null if none is due. */
export function getDuePeriod(
  schedule: ScheduleTiming,
  lastSend: LastSend | null,
  timestamp: number,
  timeZone: TimeZone,
): Period | null {
  const period = shiftPeriod(schedule, getUpcomingPeriod(schedule, timestamp, timeZone), -1);
  const firstUnsentDate = getFirstUnsentDate(schedule, lastSend, timeZone);
  return firstUnsentDate <= period.endDate ? extendPeriod(period, firstUnsentDate) : null;
}

/** What "Send now" covers: the last completed period, and any that were missed before it. */
export function getManualPeriod(
  schedule: ScheduleTiming,
  lastSend: LastSend | null,
  timestamp: number,
  timeZone: TimeZone,
): Period {
  return extendPeriod(
    getLastCompletedPeriod(schedule, timestamp, timeZone),
    getFirstUnsentDate(schedule, lastSend, timeZone),
  );
}

/** The first send after `timestamp`, skipping a period that was sent ahead of its time. */
export function getNextSend(
  schedule: ScheduleTiming,
  lastSend: LastSend | null,
  timestamp: number,
  timeZone: TimeZone,
): ScheduledSend {
  let period = getUpcomingPeriod(schedule, timestamp, timeZone);
  while (lastSend !== null && period.endDate <= lastSend.lastSentPeriodEnd) {
    period = shiftPeriod(schedule, period, 1);
  }
  return { period, sendAt: getSendTime(schedule, period, timeZone) };
}

/** The record after `period` was sent. It also passes the periods that the schedule skips. */
export function advanceLastSend(
  schedule: ScheduleTiming,
  lastSend: LastSend | null,
  period: Period,
  timestamp: number,
  timeZone: TimeZone,
): LastSend {
  const previousEndDate = shiftDate(getFirstUnsentDate(schedule, lastSend, timeZone), -1);
  return {
    lastSentPeriodEnd: previousEndDate > period.endDate ? previousEndDate : period.endDate,
    lastSentAt: timestamp,
  };
}

/** Returns `first` when the two are equal. */
export function selectLaterSend(first: LastSend | null, second: LastSend | null): LastSend | null {
  if (first === null || second === null) return first ?? second;
  const isSecondLater =
    first.lastSentPeriodEnd === second.lastSentPeriodEnd
      ? second.lastSentAt > first.lastSentAt
      : second.lastSentPeriodEnd > first.lastSentPeriodEnd;
  return isSecondLater ? second : first;
}
