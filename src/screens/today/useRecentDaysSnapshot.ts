import { useCallback } from "react";

import { listMonthsBack } from "../../domain/dates";
import type { Day } from "../../domain/day";
import { RECENT_MONTH_COUNT } from "../../services/ledger/Ledger";
import { collectDays } from "../../services/ledger/ledgerState";
import { useToday } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

/** Returns a getter of what `useRecentDays` returns, for a component that must not render on each edit. */
export function useRecentDaysSnapshot(): () => Day[] {
  const { ledger } = useServices();
  const today = useToday();
  return useCallback(() => {
    const months = listMonthsBack(today, RECENT_MONTH_COUNT).reverse();
    const loadedMonths = ledger.store.getState().months;
    return collectDays(
      months,
      months.map((month) => loadedMonths[month]),
    ).days;
  }, [ledger, today]);
}
