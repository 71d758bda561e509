import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { endOfYear } from "date-fns/endOfYear";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { startOfYear } from "date-fns/startOfYear";

import {
  getMonthKey,
  shiftMonth,
  toCalendarDate,
  toIsoDate,
  type IsoDate,
  type MonthKey,
} from "./dates";

/** Both dates are included. */
export interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Weeks run Sunday to Saturday. */
export type PeriodUnit = "week" | "month" | "year";

const UNIT_FUNCTIONS = {
  week: { getStart: startOfWeek, getEnd: endOfWeek, add: addWeeks },
  month: { getStart: startOfMonth, getEnd: endOfMonth, add: addMonths },
  year: { getStart: startOfYear, getEnd: endOfYear, add: addYears },
};

/** The period that contains `date`, or the one `offset` periods after it. */
export function getPeriod(unit: PeriodUnit, date: IsoDate, offset = 0): Period {
  const { getStart, getEnd, add } = UNIT_FUNCTIONS[unit];
  const anchor: Date = add(toCalendarDate(date), offset);
  return { startDate: toIsoDate(getStart(anchor)), endDate: toIsoDate(getEnd(anchor)) };
}

export function getYearPeriod(year: number): Period {
  return getPeriod("year", `${year}-01-01`);
}

export function isInPeriod(date: IsoDate, { startDate, endDate }: Period): boolean {
  return date >= startDate && date <= endDate;
}

export function listMonthsInPeriod({ startDate, endDate }: Period): MonthKey[] {
  const months: MonthKey[] = [];
  for (
    let month = getMonthKey(startDate);
    month <= getMonthKey(endDate);
    month = shiftMonth(month, 1)
  ) {
    months.push(month);
  }
  return months;
}
