import { useState } from "react";

import type { IsoDate } from "../../domain/dates";
import { getPeriod, type Period, type PeriodUnit } from "../../domain/periods";
import { getEarliestDate } from "../../domain/rates";
import { useLedger, useToday } from "../../store/ledgerHooks";

export type PeriodKind = PeriodUnit | "custom";

export type PeriodSelection = ReturnType<typeof usePeriodSelection>;

export function usePeriodSelection() {
  const today = useToday();
  const earliestDate = useLedger((state) => getEarliestDate(state.irsRates));
  const [{ kind, period }, setSelection] = useState<{ kind: PeriodKind; period: Period }>({
    kind: "month",
    period: getPeriod("month", today),
  });
  const lastDate = period.endDate < today ? period.endDate : today;
  const selectPeriodOf = (unit: PeriodUnit, date: IsoDate, offset = 0) =>
    setSelection({ kind: unit, period: getPeriod(unit, date, offset) });

  return {
    kind,
    period,
    today,
    earliestDate,
    hasPrevious: period.startDate > earliestDate,
    hasNext: period.endDate < today,
    selectPeriodOf,
    /** The new period stays around the one on screen. */
    selectKind(newKind: PeriodKind): void {
      if (newKind !== "custom") return selectPeriodOf(newKind, lastDate);
      const startDate = period.startDate > earliestDate ? period.startDate : earliestDate;
      setSelection({ kind: newKind, period: { startDate, endDate: lastDate } });
    },
    stepPeriod(offset: number): void {
      if (kind !== "custom") selectPeriodOf(kind, period.startDate, offset);
    },
    /** A start after the end moves the end with it, and the reverse. */
    setStartDate(startDate: IsoDate): void {
      setSelection({
        kind,
        period: { startDate, endDate: startDate > period.endDate ? startDate : period.endDate },
      });
    },
    setEndDate(endDate: IsoDate): void {
      setSelection({
        kind,
        period: { startDate: endDate < period.startDate ? endDate : period.startDate, endDate },
      });
    },
  };
}
