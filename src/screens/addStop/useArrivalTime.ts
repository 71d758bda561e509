import { useState } from "react";

import type { IsoDate } from "../../domain/dates";
import { getArrivalMinute, type DayKey } from "../../domain/day";
import { getDefaultArrival } from "../../domain/edits/arrival";
import { useAdapters } from "../../platform/AdaptersContext";
import { useDay } from "../../store/ledgerHooks";

/**
 * `chosenMinute` is undefined until the user sets a time. From then on `dayKey` keeps its date, even
 * when `currentDayKey` changes at midnight. `rowProps` are for `ArrivalTimeRow`.
 */
export function useArrivalTime(currentDayKey: DayKey) {
  const { clock } = useAdapters();
  const [chosenTime, setChosenTime] = useState<{ date: IsoDate; minuteOfDay: number }>();
  const dayKey = { ...currentDayKey, date: chosenTime?.date ?? currentDayKey.date };
  const lastStop = useDay(dayKey).day?.stops.at(-1);
  const defaultArrival = getDefaultArrival(dayKey.date, lastStop, {
    timestamp: clock.getTimestamp(),
    timeZone: clock,
  });
  return {
    dayKey,
    chosenMinute: chosenTime?.minuteOfDay,
    rowProps: {
      minuteOfDay: chosenTime?.minuteOfDay ?? getArrivalMinute(defaultArrival),
      isApproximate: !chosenTime && defaultArrival.isTimeApproximate,
      onChange: (minuteOfDay: number) => setChosenTime({ date: dayKey.date, minuteOfDay }),
    },
  };
}
