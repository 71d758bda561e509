import { formatReportSubject } from "../../../contract/api";
import { buildCsv } from "../../domain/csv";
import { hasPendingRequests } from "../../domain/day";
import type { Period } from "../../domain/periods";
import { deriveId } from "../../domain/records/ids";
import type { Report } from "../../domain/report";
import type { DeliveryError, OutboxReport } from "../../domain/schedule/outbox";
import type { ApiClient, ApiFailure } from "../api/ApiClient";
import type { Ledger } from "../ledger/Ledger";
import { loadReport } from "../ledger/loadReport";
import type { LegResolver } from "../LegResolver";

const PAYLOAD_TOO_LARGE = 413;

export type SendResult = { ok: true; csvHash: string } | { ok: false; error: DeliveryError };

interface Dependencies {
  api: ApiClient;
  ledger: Ledger;
  legResolver: LegResolver;
}

function getDeliveryError(failure: ApiFailure): DeliveryError {
  if (failure.status === "offline") return "offline";
  if (failure.status === "temporary") return "unavailable";
  if (failure.httpStatus === PAYLOAD_TOO_LARGE) return "tooLarge";
  return failure.code === "recipient_rejected" ? "recipientRejected" : "rejected";
}

/** Makes one attempt to build a report from the ledger and mail it. */
export class ReportSender {
  constructor(private readonly dependencies: Dependencies) {}

  /** Sends nothing when a month of the period cannot be read. */
  async send({ period, vehicleId, recipients }: OutboxReport): Promise<SendResult> {
    const { api, ledger, legResolver } = this.dependencies;
    const { vehicles } = ledger.store.getState().profile;
    if (vehicleId !== null && !vehicles.some(({ id }) => id === vehicleId))
      return { ok: false, error: "vehicleMerged" };

    let report = await loadReport(ledger, period, vehicleId);
    if (report.days.some(hasPendingRequests)) {
      await legResolver.resolvePendingLegs();
      report = await loadReport(ledger, period, vehicleId);
    }
    if (report.missingMonths.length > 0) {
      const { months } = ledger.store.getState();
      const isTemporary = report.missingMonths.every(
        (month) => months[month]?.status === "unreadable",
      );
      return { ok: false, error: isTemporary ? "unreadableLog" : "damagedLog" };
    }

    const csv = this.buildReportCsv(report);
    const subject = formatReportSubject(period.startDate, period.endDate);
    const result = await api.sendReport({ recipients, subject, csv });
    return result.status === "ok"
      ? { ok: true, csvHash: deriveId(csv) }
      : { ok: false, error: getDeliveryError(result) };
  }

  /** The hash that a mail of all vehicles would have now. Null when a month cannot be read. */
  async getCsvHash(period: Period): Promise<string | null> {
    const report = await loadReport(this.dependencies.ledger, period, null);
    return report.missingMonths.length > 0 ? null : deriveId(this.buildReportCsv(report));
  }

  private buildReportCsv({ days }: Report): string {
    return buildCsv(days, this.dependencies.ledger.store.getState().profile.vehicles);
  }
}
