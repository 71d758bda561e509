import { z } from "zod";

import { MAX_RECIPIENT_COUNT } from "../../../contract/api";
import { MAX_NOTE_LENGTH, tagSchema } from "./month";
import { versionedRecordSchema, type Changes } from "./version";

export const MAX_NAME_LENGTH = 40;
export const MIN_RATE_MILLS = 10;
export const MAX_RATE_MILLS = 5000;
export const PLACE_RADIUS_M = 150;

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

const vehicleRecordSchema = versionedRecordSchema.extend({
  name: nameSchema,
  plateNote: z.string(),
  archived: z.boolean(),
  placedInServiceDate: z.iso.date().nullable(),
  createdAt: z.number(),
  isDeleted: z.boolean(),
});
export type VehicleRecord = z.infer<typeof vehicleRecordSchema>;

const placeRecordSchema = versionedRecordSchema.extend({
  name: nameSchema,
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  isLocationApproximate: z.boolean(),
  reminderOn: z.boolean(),
  /** The purpose and tag of a new leg that arrives here. */
  defaultNote: z.string().max(MAX_NOTE_LENGTH),
  defaultTag: tagSchema,
  createdAt: z.number(),
  isDeleted: z.boolean(),
});
export type PlaceRecord = z.infer<typeof placeRecordSchema>;

/** A choice of one among many is one record, so that a merge cannot produce two defaults or two homes. */
const selectionSchema = versionedRecordSchema.extend({
  id: z.enum(["defaultVehicle", "home"]),
  selectedId: z.string().nullable(),
});

const rateSettingSchema = versionedRecordSchema.extend({
  id: z.literal("rateSetting"),
  /** Null selects the IRS table. */
  customRateMills: z.int().min(MIN_RATE_MILLS).max(MAX_RATE_MILLS).nullable(),
});

/** The id is the tax year. */
const homeOfficeAnswerSchema = versionedRecordSchema.extend({ isMainPlaceOfBusiness: z.boolean() });

/** The id is `<vehicleId>:<year>:<boundary>`. */
const odometerReadingSchema = versionedRecordSchema.extend({
  vehicleId: z.string(),
  year: z.int(),
  boundary: z.enum(["start", "end"]),
  /** Null when the user cleared the reading. */
  readingTenths: z.int().nonnegative().nullable(),
});
export type OdometerReading = z.infer<typeof odometerReadingSchema>;

const reportScheduleSchema = versionedRecordSchema.extend({
  id: z.literal("reportSchedule"),
  frequency: z.enum(["weekly", "monthly", "yearly"]),
  recipients: z.array(z.string()).min(1).max(MAX_RECIPIENT_COUNT),
  /** 0 is Sunday. A weekly schedule uses it. */
  weekday: z.int().min(0).max(6),
  /** A monthly schedule uses it, and a yearly one in January. */
  dayOfMonth: z.int().min(1).max(28),
  hour: z.int().min(0).max(23),
  enabled: z.boolean(),
  /** The timestamp at which the schedule was last turned on. */
  enabledAt: z.number(),
});
export type ReportSchedule = z.infer<typeof reportScheduleSchema>;

/** Merged by the maximum `lastSentPeriodEnd`, so that a second device does not resend a period. */
const sentPeriodSchema = versionedRecordSchema.extend({
  id: z.literal("sentPeriod"),
  lastSentPeriodEnd: z.iso.date(),
  lastSentAt: z.number(),
});
export type SentPeriod = z.infer<typeof sentPeriodSchema>;

export const profileRecordsSchema = z.object({
  vehicles: z.array(vehicleRecordSchema),
  places: z.array(placeRecordSchema),
  selections: z.array(selectionSchema),
  rateSettings: z.array(rateSettingSchema),
  homeOfficeAnswers: z.array(homeOfficeAnswerSchema),
  odometerReadings: z.array(odometerReadingSchema),
  reportSchedules: z.array(reportScheduleSchema),
  sentPeriods: z.array(sentPeriodSchema),
});
export type ProfileRecords = z.infer<typeof profileRecordsSchema>;
export type ProfileChanges = Changes<ProfileRecords>;

export const EMPTY_PROFILE_RECORDS: ProfileRecords = {
  vehicles: [],
  places: [],
  selections: [],
  rateSettings: [],
  homeOfficeAnswers: [],
  odometerReadings: [],
  reportSchedules: [],
  sentPeriods: [],
};
