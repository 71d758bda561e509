import { useQueries } from "@tanstack/react-query";

import type { Day, DayKey } from "../../domain/day";
import { useServices } from "../../store/ServicesContext";

/** Previews `source` repeated on each target's date, or moved to its vehicle when the date is the same. */
export function useDayPreviews(source: Day, targets: DayKey[]) {
  const { days } = useServices();
  return useQueries({
    queries: targets.map(({ date, vehicleId }) => ({
      queryKey: ["dayPreview", source, date, vehicleId],
      queryFn: () =>
        date === source.date
          ? days.previewMove(source, vehicleId)
          : days.previewRepeat(source, date),
      networkMode: "always" as const,
      retry: false,
      gcTime: 0,
    })),
  });
}
