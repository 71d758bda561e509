import { deriveDayId } from "./ids";
import type { Stop } from "./month";

/**
 * The ids of the days in which `incomingStops` add a stop beside a local one that the other side
 * had not seen. Nobody has looked at the chain that results.
 */
export function findCombinedDayIds(
  localStops: Stop[],
  incomingStops: Stop[],
  isUnseen: (localStop: Stop) => boolean,
): string[] {
  const localIds = new Set(localStops.map(({ id }) => id));
  const unseenStops = localStops.filter((stop) => !stop.isDeleted && isUnseen(stop));
  const dayIds = incomingStops
    .filter((stop) => !stop.isDeleted && !localIds.has(stop.id))
    .filter(({ date, vehicleId }) =>
      unseenStops.some((stop) => stop.date === date && stop.vehicleId === vehicleId),
    )
    .map(({ date, vehicleId }) => deriveDayId(date, vehicleId));
  return [...new Set(dayIds)];
}
