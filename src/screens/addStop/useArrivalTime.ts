import { useState } from "react";

import { getArrivalMinute, type DayKey } from "../../domain/day";
import { getDefaultArrival } from "../../domain/edits/arrival";
import { useAdapters } from "../../platform/AdaptersContext";
import { useDay } from "../../store/ledgerHooks";

/** `chosenMinute` is undefined until the user sets a time. `rowProps` are for `ArrivalTimeRow`. */
export function useArrivalTime(dayKey: DayKey) {
  const { clock } = useAdapters();
  const [chosenMinute, setChosenMinute] = useState<number>();
  const lastStop = useDay(dayKey).day?.stops.at(-1);
  const defaultArrival = getDefaultArrival(dayKey.date, lastStop, {
    timestamp: clock.getTimestamp(),
    timeZone: clock,
  });
  return {
    chosenMinute,
    rowProps: {
      minuteOfDay: chosenMinute ?? getArrivalMinute(defaultArrival),
      isApproximate: chosenMinute === undefined && defaultArrival.isTimeApproximate,
      onChange: setChosenMinute,
    },
  };
}
