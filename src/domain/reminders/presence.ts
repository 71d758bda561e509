import { z } from "zod";

import { MINUTE_MS } from "../dates";

const MIN_REMINDER_INTERVAL_MS = 30 * MINUTE_MS;

/** What the device knows about its position relative to one place. */
export const presenceSchema = z.object({
  /** Absent until the system first reports the place's region. */
  isInside: z.boolean().optional(),
  remindedAt: z.number().optional(),
});
export type Presence = z.infer<typeof presenceSchema>;

/** The absolute value keeps a clock that was set back from suppressing reminders for that long. */
function wasRecentlyReminded({ remindedAt }: Presence, timestamp: number): boolean {
  return remindedAt !== undefined && Math.abs(timestamp - remindedAt) < MIN_REMINDER_INTERVAL_MS;
}

/**
 * Applies a region event. Only a change from outside to inside is an arrival, because the system
 * repeats the state of every region at each registration and each launch.
 */
export function updatePresence(
  previous: Presence,
  isInside: boolean,
  timestamp: number,
): { presence: Presence; shouldRemind: boolean } {
  const hasArrived = isInside && previous.isInside === false;
  const shouldRemind = hasArrived && !wasRecentlyReminded(previous, timestamp);

  return {
    presence: { isInside, remindedAt: shouldRemind ? timestamp : previous.remindedAt },
    shouldRemind,
  };
}

/**
 * Forgets the position relative to each region that is not in `activeRegionIds`, so that resuming
 * a reminder while parked at its place is not an arrival. A recent reminder's time is kept.
 */
export function prunePresences(
  presences: Record<string, Presence>,
  activeRegionIds: string[],
  timestamp: number,
): Record<string, Presence> {
  return Object.fromEntries(
    Object.entries(presences).flatMap(([regionId, presence]): [string, Presence][] => {
      if (activeRegionIds.includes(regionId)) return [[regionId, presence]];
      const { remindedAt } = presence;
      return wasRecentlyReminded(presence, timestamp) ? [[regionId, { remindedAt }]] : [];
    }),
  );
}
