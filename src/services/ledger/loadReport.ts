import { listMonthsInPeriod, type Period } from "../../domain/periods";
import { buildReport, type Report } from "../../domain/report";
import type { Ledger } from "./Ledger";

/** Reads one document per month of `period`. `vehicleId` null covers all vehicles. */
export async function loadReport(
  ledger: Ledger,
  period: Period,
  vehicleId: string | null,
): Promise<Report> {
  return buildReport(await ledger.loadMonths(listMonthsInPeriod(period)), period, vehicleId);
}
