import { z } from "zod";

import { HOUR_MS, shiftDate, type IsoDate } from "../dates";
import type { Period } from "../periods";
import type { LastSend } from "./sendTimes";

/** The id of the schedule's report. The outbox holds at most one, which grows to cover missed periods. */
export const SCHEDULED_REPORT_ID = "scheduled";
export const OVERDUE_INTERVAL_MS = 24 * HOUR_MS;
/** How long after its end a sent period is checked for edits: past the next year's filing date. */
const SENT_REPORT_RETENTION_DAYS = 480;

const periodSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });

/** Retried on each launch, foreground, reconnection and background run. */
const temporaryErrorSchema = z.enum([
  "offline",
  "unavailable",
  "unreadableLog",
  "syncIncomplete",
  "syncUnavailable",
]);
/** Retried only when the user asks, the recipients change or another period falls due. */
const permanentErrorSchema = z.enum([
  "recipientRejected",
  "tooLarge",
  "rejected",
  "damagedLog",
  "vehicleMerged",
]);
const deliveryErrorSchema = z.enum([
  ...temporaryErrorSchema.options,
  ...permanentErrorSchema.options,
]);
export type DeliveryError = z.infer<typeof deliveryErrorSchema>;

const outboxReportSchema = z.object({
  id: z.string(),
  period: periodSchema,
  /** Null covers all vehicles. */
  vehicleId: z.string().nullable(),
  recipients: z.array(z.string()),
  /** `period` had already been sent when the user asked for this report. */
  isResend: z.boolean(),
  queuedAt: z.number(),
  /** Null until an attempt has failed. */
  lastError: deliveryErrorSchema.nullable(),
});
export type OutboxReport = z.infer<typeof outboxReportSchema>;

const sentReportSchema = z.object({ period: periodSchema, csvHash: z.string() });
type SentReport = z.infer<typeof sentReportSchema>;

/** The delivery state that stays on the device. It holds no CSV: each attempt builds a current one. */
export const deliveryStateSchema = z.object({
  outbox: z.array(outboxReportSchema),
  /** The schedule's recent mails, for detecting an edit to a period that was sent. */
  sentReports: z.array(sentReportSchema),
  /** Stored with the outbox, then copied to the ledger, from where it syncs. */
  lastSend: z.object({ lastSentPeriodEnd: z.iso.date(), lastSentAt: z.number() }).nullable(),
  /** The recipients of the last "Email now". */
  lastRecipients: z.array(z.string()),
});
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

export const EMPTY_DELIVERY_STATE: DeliveryState = {
  outbox: [],
  sentReports: [],
  lastSend: null,
  lastRecipients: [],
};

export function getReportStatus({
  lastError,
}: Pick<OutboxReport, "lastError">): "queued" | "failed" {
  return permanentErrorSchema.safeParse(lastError).success ? "failed" : "queued";
}

export function needsAttention(report: OutboxReport, timestamp: number): boolean {
  return getReportStatus(report) === "failed" || timestamp >= report.queuedAt + OVERDUE_INTERVAL_MS;
}

/** The shortest period that contains both. */
export function mergePeriods(first: Period, second: Period): Period {
  return {
    startDate: first.startDate < second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate > second.endDate ? first.endDate : second.endDate,
  };
}

function containsPeriod(outer: Period, inner: Period): boolean {
  return outer.startDate <= inner.startDate && outer.endDate >= inner.endDate;
}

/** Drops the reports that `report` supersedes, and those past their retention. */
export function addSentReport(
  sentReports: SentReport[],
  report: SentReport,
  today: IsoDate,
): SentReport[] {
  const oldestRetainedDate = shiftDate(today, -SENT_REPORT_RETENTION_DAYS);
  const retainedReports = sentReports.filter(
    ({ period }) => period.endDate >= oldestRetainedDate && !containsPeriod(report.period, period),
  );
  return [...retainedReports, report];
}

function isPeriodSent(period: Period, lastSend: LastSend | null): boolean {
  return lastSend !== null && period.endDate <= lastSend.lastSentPeriodEnd;
}

interface ScheduledReportInput {
  /** The schedule's report that is in the outbox now. */
  current: OutboxReport | undefined;
  /** The period that is due or that the user asked for, if any. */
  period: Period | null;
  recipients: string[];
  lastSend: LastSend | null;
  timestamp: number;
}

/** Returns the schedule's report as it should be in the outbox: `current` itself if nothing changed. */
export function planScheduledReport(input: ScheduledReportInput): OutboxReport | undefined {
  const { current, period, recipients, lastSend, timestamp } = input;
  const wasSentElsewhere = current && !current.isResend && isPeriodSent(current.period, lastSend);
  const waiting = wasSentElsewhere ? undefined : current;
  const plannedPeriod =
    waiting && period ? mergePeriods(waiting.period, period) : (waiting?.period ?? period);
  if (plannedPeriod === null) return undefined;

  const isUnchanged =
    waiting &&
    containsPeriod(waiting.period, plannedPeriod) &&
    waiting.recipients.join() === recipients.join();
  if (isUnchanged) return waiting;
  return {
    id: SCHEDULED_REPORT_ID,
    period: plannedPeriod,
    vehicleId: null,
    recipients,
    isResend: isPeriodSent(plannedPeriod, lastSend),
    queuedAt: waiting?.queuedAt ?? timestamp,
    lastError: null,
  };
}
