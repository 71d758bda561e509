import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { getToday } from "../../domain/dates";
import { listMonthsInPeriod, type Period } from "../../domain/periods";
import { deriveId } from "../../domain/records/ids";
import type { ReportSchedule } from "../../domain/records/profile";
import {
  addSentReport,
  getReportStatus,
  mergePeriods,
  needsAttention,
  planScheduledReport,
  SCHEDULED_REPORT_ID,
  type DeliveryError,
  type OutboxReport,
} from "../../domain/schedule/outbox";
import {
  advanceLastSend,
  getDuePeriod,
  getNextSend,
  selectLaterSend,
  type LastSend,
} from "../../domain/schedule/sendTimes";
import type { Adapters } from "../../platform/adapters";
import type { Ledger } from "../ledger/Ledger";
import type { SubscriptionService } from "../subscription/SubscriptionService";
import type { SyncService } from "../sync/SyncService";
import { Outbox } from "./Outbox";
import type { ReportSender, SendResult } from "./ReportSender";

export type ScheduleSettings = Pick<
  ReportSchedule,
  "enabled" | "frequency" | "recipients" | "weekday" | "dayOfMonth" | "hour"
>;

interface DeliveryStatus {
  sendingReportId: string | null;
  /** A report that has failed, or has been queued for 24 hours. */
  overdueReport: OutboxReport | undefined;
  hasNotificationPermission: boolean;
}

interface Dependencies extends Pick<
  Adapters,
  "appLifecycle" | "backgroundTask" | "clock" | "network" | "notifications" | "storage"
> {
  ledger: Ledger;
  sender: ReportSender;
  subscription: SubscriptionService;
  sync: SyncService;
}

/** Sends scheduled and requested reports through one stored outbox, one operation at a time. */
export class ReportDeliveryService {
  readonly store = createStore<DeliveryStatus>(() => ({
    sendingReportId: null,
    overdueReport: undefined,
    hasNotificationPermission: true,
  }));
  readonly outbox: Outbox;
  private readonly lock = new Mutex();

  constructor(private readonly dependencies: Dependencies) {
    this.outbox = new Outbox(dependencies);
  }

  /** Sends at launch, on foreground, on reconnection and after a change. Returns the function that stops it. */
  start(): () => void {
    const { appLifecycle, ledger, network, subscription } = this.dependencies;
    const send = () => void this.sendDueReports();
    const subscriptions = [
      ledger.store.subscribe(({ status, profile }, previous) => {
        if (
          status !== previous.status ||
          profile.reportSchedule !== previous.profile.reportSchedule ||
          profile.sentPeriod !== previous.profile.sentPeriod
        )
          send();
      }),
      subscription.store.subscribe(({ allowances }, previous) => {
        if (allowances !== previous.allowances) send();
      }),
      network.subscribe((isConnected) => {
        if (isConnected) send();
      }),
      appLifecycle.subscribeToForeground(send),
    ];
    send();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Attempts the period that is due, if any, and every queued report. Never rejects. */
  async sendDueReports(): Promise<void> {
    if (this.dependencies.ledger.store.getState().status !== "ready") return;
    await this.runOperation(async () => {
      await this.queueScheduledReport(null);
      for (const report of this.outbox.store.getState().outbox) {
        if (getReportStatus(report) === "queued")
          await this.attemptReport(report.id, { isAutomatic: true });
      }
    }).catch(() => {
      // Storage failed, as on a locked phone. The next trigger tries again.
    });
  }

  async saveSchedule(settings: ScheduleSettings): Promise<void> {
    const { clock, ledger, notifications } = this.dependencies;
    if (settings.enabled) await notifications.requestPermission();
    await ledger.updateProfile(({ reportSchedule }) => {
      const enabledAt = reportSchedule?.enabled ? reportSchedule.enabledAt : clock.getTimestamp();
      return { reportSchedules: [{ ...settings, id: "reportSchedule", enabledAt }] };
    });
  }

  /** "Email now". Resolves to null when the mail was accepted. A rejected report does not stay in the outbox. */
  sendReport(
    request: Pick<OutboxReport, "period" | "vehicleId" | "recipients">,
  ): Promise<DeliveryError | null> {
    return this.runOperation(async () => {
      const id = deriveId(JSON.stringify(request));
      const queuedAt = this.dependencies.clock.getTimestamp();
      await this.outbox.put(
        { ...request, id, isResend: false, queuedAt, lastError: null },
        { lastRecipients: request.recipients },
      );
      const lastError = await this.attemptReport(id);
      if (getReportStatus({ lastError }) === "failed") await this.outbox.remove(id);
      return lastError;
    });
  }

  /** Sends `period` to the schedule's recipients. Resolves to null when the mail was accepted. */
  sendScheduledReport(period: Period): Promise<DeliveryError | null> {
    return this.runOperation(async () => {
      await this.queueScheduledReport(period);
      return this.attemptReport(SCHEDULED_REPORT_ID);
    });
  }

  /** Resolves to null when the mail was accepted. */
  retryReport(id: string): Promise<DeliveryError | null> {
    return this.runOperation(() => this.attemptReport(id));
  }

  discardReport(id: string): Promise<void> {
    return this.runOperation(() => this.outbox.remove(id));
  }

  /** The shortest period that contains every recent mail whose CSV would differ now. */
  async findEditedPeriod(): Promise<Period | null> {
    const { sentReports } = this.outbox.store.getState();
    // One load, since the screen calls this again each time that the loaded months change.
    const months = new Set(sentReports.flatMap(({ period }) => listMonthsInPeriod(period)));
    await this.dependencies.ledger.loadMonths([...months]);

    let editedPeriod: Period | null = null;
    for (const { period, csvHash } of sentReports) {
      const currentHash = await this.dependencies.sender.getCsvHash(period);
      if (currentHash !== null && currentHash !== csvHash)
        editedPeriod = mergePeriods(editedPeriod ?? period, period);
    }
    return editedPeriod;
  }

  clearDeviceState(): Promise<void> {
    return this.lock.runExclusive(async () => {
      await this.outbox.clear();
      await this.dependencies.backgroundTask.setEnabled(false);
      this.store.setState({ overdueReport: undefined });
    });
  }

  private runOperation<T>(operation: () => Promise<T>): Promise<T> {
    return this.lock.runExclusive(async () => {
      await this.outbox.load();
      const result = await operation();
      await this.publishState().catch(() => {
        // The operation took effect, and the next one publishes the same state again.
      });
      return result;
    });
  }

  /** Null when the schedule is off, or paused by a lapse. */
  private getActiveSchedule(): ReportSchedule | null {
    const { ledger, subscription } = this.dependencies;
    const { reportSchedule } = ledger.store.getState().profile;
    return reportSchedule?.enabled && subscription.getAllowances().canSchedule
      ? reportSchedule
      : null;
  }

  private getLastSend(): LastSend | null {
    const { sentPeriod } = this.dependencies.ledger.store.getState().profile;
    return selectLaterSend(sentPeriod, this.outbox.store.getState().lastSend);
  }

  private async queueScheduledReport(requestedPeriod: Period | null): Promise<void> {
    const { clock } = this.dependencies;
    const schedule = this.getActiveSchedule();
    const lastSend = this.getLastSend();
    const timestamp = clock.getTimestamp();
    const current = this.outbox.find(SCHEDULED_REPORT_ID);
    const planned = schedule
      ? planScheduledReport({
          current,
          period: requestedPeriod ?? getDuePeriod(schedule, lastSend, timestamp, clock),
          recipients: schedule.recipients,
          lastSend,
          timestamp,
        })
      : undefined;
    if (planned === current) return;
    await (planned ? this.outbox.put(planned) : this.outbox.remove(SCHEDULED_REPORT_ID));
  }

  private async attemptReport(
    id: string,
    { isAutomatic = false } = {},
  ): Promise<DeliveryError | null> {
    const { clock, sender, sync } = this.dependencies;
    this.store.setState({ sendingReportId: id });
    try {
      const isLedgerComplete = await sync.ensureCompleteLog();
      // The sync may have shown that another device has sent this period.
      if (id === SCHEDULED_REPORT_ID) await this.queueScheduledReport(null);
      const report = this.outbox.find(id);
      if (!report) return null;

      // Another device may have later edits, or have sent the period. The wait ends after 24 hours.
      const waitsForICloud =
        isAutomatic &&
        sync.store.getState().lastFailureCause === "serviceUnavailable" &&
        !needsAttention(report, clock.getTimestamp());
      let result: SendResult;
      if (!isLedgerComplete) result = { ok: false, error: "syncIncomplete" };
      else if (waitsForICloud) result = { ok: false, error: "syncUnavailable" };
      else result = await sender.send(report);
      if (!result.ok) {
        await this.outbox.put({ ...report, lastError: result.error });
        return result.error;
      }
      await (id === SCHEDULED_REPORT_ID
        ? this.recordScheduledSend(report.period, result.csvHash)
        : this.outbox.remove(id));
      return null;
    } finally {
      this.store.setState({ sendingReportId: null });
    }
  }

  private async recordScheduledSend(period: Period, csvHash: string): Promise<void> {
    const { clock, ledger } = this.dependencies;
    const { reportSchedule } = ledger.store.getState().profile;
    // The log was erased during the request.
    if (!reportSchedule) return this.outbox.remove(SCHEDULED_REPORT_ID);
    const { sentReports } = this.outbox.store.getState();
    await this.outbox.remove(SCHEDULED_REPORT_ID, {
      sentReports: addSentReport(sentReports, { period, csvHash }, getToday(clock)),
      lastSend: advanceLastSend(
        reportSchedule,
        this.getLastSend(),
        period,
        clock.getTimestamp(),
        clock,
      ),
    });
    await this.outbox.setNextSendTime(null);
  }

  /** Brings the screens, the system and the synced record up to date with the outbox. */
  private async publishState(): Promise<void> {
    const { backgroundTask, clock, ledger, notifications } = this.dependencies;
    const schedule = this.getActiveSchedule();
    const lastSend = this.getLastSend();
    const timestamp = clock.getTimestamp();
    const { outbox, lastSend: localLastSend } = this.outbox.store.getState();
    this.store.setState({
      overdueReport: outbox.find((report) => needsAttention(report, timestamp)),
      hasNotificationPermission: await notifications.hasPermission(),
    });
    await this.outbox.setNextSendTime(
      schedule && getNextSend(schedule, lastSend, timestamp, clock).sendAt,
    );
    // The task also runs during a lapse, since the user can renew without opening the app.
    const isScheduleEnabled = ledger.store.getState().profile.reportSchedule?.enabled ?? false;
    await backgroundTask.setEnabled(isScheduleEnabled || outbox.length > 0);
    if (localLastSend !== null && lastSend === localLastSend) {
      await ledger.updateProfile(() => ({ sentPeriods: [{ id: "sentPeriod", ...localLastSend }] }));
    }
  }
}
