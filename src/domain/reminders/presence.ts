import { z } from "zod";

import { MINUTE_MS } from "../dates";

export const MIN_REMINDER_INTERVAL_MS = 30 * MINUTE_MS;

/** What the device knows about its position relative to one place. */
export const presenceSchema = z.object({
  /** Absent until the system first reports the place's region. */
  isInside: z.boolean().optional(),
  remindedAt: z.number().optional(),
});
export type Presence = z.infer<typeof presenceSchema>;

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
  // The absolute value keeps a clock that was set back from suppressing reminders for that long.
  const wasRecentlyReminded =
    previous.remindedAt !== undefined &&
    Math.abs(timestamp - previous.remindedAt) < MIN_REMINDER_INTERVAL_MS;
  const shouldRemind = hasArrived && !wasRecentlyReminded;

  return {
    presence: { isInside, remindedAt: shouldRemind ? timestamp : previous.remindedAt },
    shouldRemind,
  };
}
