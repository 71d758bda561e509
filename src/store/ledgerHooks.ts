import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getMonthKey, listMonthsBack, type IsoDate, type MonthKey } from "../domain/dates";
import { findDay, type Day, type DayKey } from "../domain/day";
import { listMonthsInPeriod, type Period } from "../domain/periods";
import type { Profile } from "../domain/profile";
import { buildReport, type Report } from "../domain/report";
import { RECENT_MONTH_COUNT } from "../services/ledger/Ledger";
import {
  collectDays,
  type LedgerState,
  type LoadedDays,
  type MonthState,
} from "../services/ledger/ledgerState";
import { useServices } from "./ServicesContext";

export function useLedger<T>(selector: (state: LedgerState) => T): T {
  return useStore(useServices().ledger.store, selector);
}

export function useProfile(): Profile {
  return useLedger((state) => state.profile);
}

export function useToday(): IsoDate {
  return useStore(useServices().calendar.store, (state) => state.today);
}

/** Loads `months` if they are not in memory, and returns the list with a stable identity. */
function useLoadMonths(months: MonthKey[]): MonthKey[] {
  const { ledger } = useServices();
  const monthList = months.join();
  const stableMonths = useMemo(() => (monthList === "" ? [] : monthList.split(",")), [monthList]);
  useEffect(() => void ledger.loadMonths(stableMonths), [ledger, stableMonths]);
  return stableMonths;
}

/** The days of `months`. Renders again only when one of those months changes. */
export function useDays(months: MonthKey[]): LoadedDays & { isLoading: boolean } {
  const stableMonths = useLoadMonths(months);
  const states = useLedger(useShallow((state) => stableMonths.map((month) => state.months[month])));
  return useMemo(
    () => ({ ...collectDays(stableMonths, states), isLoading: states.includes(undefined) }),
    [stableMonths, states],
  );
}

/** The days of the latest months in date order: the input of `domain/suggestions`. */
export function useRecentDays(): Day[] {
  return useDays(listMonthsBack(useToday(), RECENT_MONTH_COUNT).reverse()).days;
}

/** `day` is undefined while it has no stops. */
export function useDay(key: DayKey): {
  status: MonthState["status"] | "loading";
  day: Day | undefined;
} {
  const month = getMonthKey(key.date);
  useLoadMonths([month]);
  return useLedger(
    useShallow(({ months }) => {
      const state = months[month];
      return {
        status: state?.status ?? "loading",
        day: state?.status === "ready" ? findDay(state.days, key) : undefined,
      };
    }),
  );
}

/** Undefined while the months of `period` load. `vehicleId` null covers all vehicles. */
export function useReport(
  { startDate, endDate }: Period,
  vehicleId: string | null,
): Report | undefined {
  const loaded = useDays(listMonthsInPeriod({ startDate, endDate }));
  return useMemo(
    () => (loaded.isLoading ? undefined : buildReport(loaded, { startDate, endDate }, vehicleId)),
    [loaded, startDate, endDate, vehicleId],
  );
}
