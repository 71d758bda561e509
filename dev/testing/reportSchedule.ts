import type { ScheduleSettings } from "../../src/services/reportDelivery/ReportDeliveryService";

export const WEEKLY_SCHEDULE: ScheduleSettings = {
  enabled: true,
  frequency: "weekly",
  weekday: 1,
  dayOfMonth: 1,
  hour: 8,
  recipients: ["pat@example.com"],
};

/** When `WEEKLY_SCHEDULE`, enabled at the fake clock's initial time, first falls due. */
export const FIRST_SEND_TIME = "2026-12-21T08:00:00-06:00";
export const FIRST_SUBJECT = "Mileage report: 2026-12-13 to 2026-12-19";
