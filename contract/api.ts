import { z } from "zod";

export const MAX_QUERY_LENGTH = 500;
export const MAX_GEOCODE_MATCH_COUNT = 5;
export const MAX_ROUTE_COUNT = 3;
export const MAX_RECIPIENT_COUNT = 3;

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

export const geocodeRequestSchema = z.object({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  /** Ranks matches when `query` names no city. The client rounds it to 0.1°. */
  proximity: coordinateSchema.optional(),
});
export type GeocodeRequest = z.infer<typeof geocodeRequestSchema>;

export const geocodeMatchSchema = coordinateSchema.extend({
  /** `412 N Alder St, Dayton, OH 45402`: the street line ends at the first comma. */
  label: z.string(),
  matchType: z.enum(["address", "interpolated", "street"]),
});
export type GeocodeMatch = z.infer<typeof geocodeMatchSchema>;
export const geocodeResponseSchema = z
  .array(geocodeMatchSchema)
  .min(1)
  .max(MAX_GEOCODE_MATCH_COUNT);

export const routesRequestSchema = z.object({ from: coordinateSchema, to: coordinateSchema });
export type RoutesRequest = z.infer<typeof routesRequestSchema>;

const routeSchema = z.object({
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  /** Encoded polyline, precision 5. */
  polyline: z.string(),
  /** Null when no road on the route has a name. */
  mainRoadName: z.string().nullable(),
});
export type Route = z.infer<typeof routeSchema>;
export const routesResponseSchema = z.array(routeSchema).min(1).max(MAX_ROUTE_COUNT);

/** One mailbox: an "@" with a dot after it, and no character that has a meaning in a mail header. */
export const recipientSchema = z
  .string()
  .trim()
  .max(254, { abort: true })
  .regex(/^\P{Cc}*$/u, "must be one e-mail address")
  .regex(
    /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.]+(\.[^\s@,;:<>()[\]"\\.]+)+$/,
    "must be one e-mail address",
  );

export const REPORT_SUBJECT_PATTERN =
  /^Mileage report: (\d{4}-\d{2}-\d{2}) to (\d{4}-\d{2}-\d{2})$/;

export function formatReportSubject(startDate: string, endDate: string): string {
  return `Mileage report: ${startDate} to ${endDate}`;
}

export const sendReportRequestSchema = z.object({
  recipients: z.array(recipientSchema).min(1).max(MAX_RECIPIENT_COUNT),
  subject: z
    .string()
    .regex(REPORT_SUBJECT_PATTERN, 'must have the form "Mileage report: 2026-07-01 to 2026-07-31"'),
  csv: z.string().min(1),
});
export type SendReportRequest = z.infer<typeof sendReportRequestSchema>;

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
