import { useEffect, useMemo, useState } from "react";

import { getMonthKey } from "../../domain/dates";
import { groupBy } from "../../domain/groupBy";
import { sumTotals } from "../../domain/report";
import { useDays, useLedger } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

const PAGE_MONTH_COUNT = 3;
/** Enough rows to scroll. With fewer, more months load without waiting for a scroll. */
const MIN_DAY_COUNT = 10;

/** The log's days in sections by month, latest first, read a few months at a time. */
export function useDayPages(vehicleId: string | null) {
  const { ledger } = useServices();
  const storedMonths = useLedger((state) => state.storedMonths);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [monthCount, setMonthCount] = useState(PAGE_MONTH_COUNT);
  const { days, missingMonths, isLoading } = useDays(storedMonths?.slice(-monthCount) ?? []);

  useEffect(() => {
    if (storedMonths === null && !isUnreadable)
      ledger.listMonths().catch(() => setIsUnreadable(true));
  }, [ledger, storedMonths, isUnreadable]);

  const visibleDays = useMemo(
    () => days.filter((day) => vehicleId === null || day.vehicleId === vehicleId).reverse(),
    [days, vehicleId],
  );
  const sections = useMemo(
    () =>
      [...groupBy(visibleDays, (day) => getMonthKey(day.date))].map(([month, data]) => ({
        key: month,
        data,
        totals: sumTotals(data),
      })),
    [visibleDays],
  );

  const hasMore = monthCount < (storedMonths?.length ?? 0);
  const canLoadMore = hasMore && !isLoading;
  if (canLoadMore && visibleDays.length < MIN_DAY_COUNT) setMonthCount(monthCount * 2);

  return {
    sections,
    missingMonths,
    isUnreadable,
    isComplete: storedMonths !== null && !isLoading && !hasMore,
    loadMore: () => canLoadMore && setMonthCount(monthCount + PAGE_MONTH_COUNT),
    retry: () => setIsUnreadable(false),
  };
}
