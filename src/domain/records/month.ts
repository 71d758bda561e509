import { z } from "zod";

import { versionedRecordSchema, type Changes } from "./version";

export const MAX_NOTE_LENGTH = 120;

export const tagSchema = z.enum(["business", "personal"]);
export type Tag = z.infer<typeof tagSchema>;

const rateSourceSchema = z.enum(["irs", "estimate", "custom"]);
export type RateSource = z.infer<typeof rateSourceSchema>;

/** The rate of one date and vehicle. The day itself exists while it has stops. */
const dayRecordSchema = versionedRecordSchema.extend({
  date: z.iso.date(),
  vehicleId: z.string(),
  rateMills: z.int(),
  rateSource: rateSourceSchema,
});
export type DayRecord = z.infer<typeof dayRecordSchema>;

const stopSchema = versionedRecordSchema.extend({
  date: z.iso.date(),
  vehicleId: z.string(),
  placeId: z.string().nullable(),
  label: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /**
   * `pending`: saved as text, to be geocoded. `unconfirmed`: geocoded without the user's check.
   * `notFound`: has no match. `pending` and `notFound` stops have no coordinates.
   */
  addressStatus: z.enum(["confirmed", "pending", "unconfirmed", "notFound"]),
  /** The text that an `unconfirmed` address was matched from. */
  pastedText: z.string().nullable(),
  /** The match was the street, not the house. */
  isLocationApproximate: z.boolean(),
  /** A timestamp on a whole minute. */
  arrivedAt: z.number(),
  utcOffsetMinutes: z.number(),
  isTimeApproximate: z.boolean(),
  /** Orders stops that share `arrivedAt`. */
  seq: z.number(),
  /** The timestamp at which the stop was entered. No edit changes it. */
  loggedAt: z.number(),
  /** The stop is Home in a year when home is not the main place of business. */
  isCommuteEndpoint: z.boolean(),
  isDeleted: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

const alternativeSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  mainRoadName: z.string().nullable(),
});
export type Alternative = z.infer<typeof alternativeSchema>;

/**
 * The route between two stops at two locations. It is kept when the stops cease to be adjacent,
 * so that it applies again when they are.
 */
const legRouteSchema = versionedRecordSchema.extend({
  legId: z.string(),
  fromStopId: z.string(),
  toStopId: z.string(),
  /** See `getLocationKey`. Null matches any location: the miles were typed before the stop had one. */
  fromLocationKey: z.string().nullable(),
  toLocationKey: z.string().nullable(),
  status: z.enum(["pending", "ready", "failed"]),
  failureCount: z.number(),
  distanceTenths: z.int(),
  routeSource: z.enum(["proposed", "chosen", "manual"]),
  /** Also true when the user went back to the proposal. */
  isSetByUser: z.boolean(),
  routeIndex: z.number(),
  /** Shortest first. */
  alternatives: z.array(alternativeSchema),
  geometryId: z.string().nullable(),
});
export type LegRoute = z.infer<typeof legRouteSchema>;

/**
 * The details of whichever leg arrives at the stop whose id this record shares. A rebuilt leg thus
 * has the details of the leg that arrived there before, and no two legs share an amount.
 */
const legDetailsSchema = versionedRecordSchema.extend({
  tag: tagSchema,
  /** The leg's origin when the user set `tag` by hand, otherwise null. */
  taggedFromStopId: z.string().nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  /** Parking and tolls. */
  tollsCents: z.int(),
});
export type LegDetails = z.infer<typeof legDetailsSchema>;

/** Raised when sync combined stops from two devices in the day whose id this record shares. */
const mergeFlagSchema = versionedRecordSchema.extend({ isRaised: z.boolean() });

export const monthRecordsSchema = z.object({
  days: z.array(dayRecordSchema),
  stops: z.array(stopSchema),
  legRoutes: z.array(legRouteSchema),
  legDetails: z.array(legDetailsSchema),
  mergeFlags: z.array(mergeFlagSchema),
});
export type MonthRecords = z.infer<typeof monthRecordsSchema>;

/** One polyline per alternative. The id derives from the content, so equal routes share a record. */
const geometrySchema = versionedRecordSchema.extend({ polylines: z.array(z.string()) });
export type Geometry = z.infer<typeof geometrySchema>;

export const geometryRecordsSchema = z.object({ geometries: z.array(geometrySchema) });
export type GeometryRecords = z.infer<typeof geometryRecordsSchema>;

export type MonthChanges = Changes<MonthRecords> & Changes<GeometryRecords>;

export const EMPTY_MONTH_RECORDS: MonthRecords = {
  days: [],
  stops: [],
  legRoutes: [],
  legDetails: [],
  mergeFlags: [],
};
export const EMPTY_GEOMETRY_RECORDS: GeometryRecords = { geometries: [] };
