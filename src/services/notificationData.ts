import { z } from "zod";

/** The `data` of our notifications. One can be tapped after an update, so it is validated. */
export const notificationDataSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("arrival"),
    placeId: z.string(),
    arrivedAt: z.number(),
    utcOffsetMinutes: z.number(),
  }),
  z.object({ type: z.literal("overdueReport") }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;
export type ArrivalData = Extract<NotificationData, { type: "arrival" }>;
