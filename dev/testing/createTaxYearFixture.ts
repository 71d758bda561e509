import { requireFound } from "../../src/domain/LedgerError";
import { getYearPeriod } from "../../src/domain/periods";
import { findDefaultVehicle } from "../../src/domain/profile";
import { buildTaxYearSummary, type TaxYearSummary } from "../../src/domain/taxYear/summary";
import type { Services } from "../../src/services/createServices";
import { loadReport } from "../../src/services/ledger/loadReport";
import { CAR_ID } from "../scenarios/sampleProfile";
import { createDayFixture } from "./createDayFixture";

/** Reads and edits one year of the sample car through the services. */
export function createTaxYearFixture(services: Services, year = 2026) {
  return {
    async loadSummary(): Promise<TaxYearSummary> {
      const report = await loadReport(services.ledger, getYearPeriod(year), CAR_ID);
      const state = services.ledger.store.getState();
      const vehicle = requireFound(findDefaultVehicle(state.profile), "default vehicle");
      return buildTaxYearSummary(report, vehicle, state);
    },

    /** Logs a day with one business leg per element of `legMiles`. */
    async addDay(date: string, legMiles: number[]) {
      const day = createDayFixture(services, { date });
      await day.addStops("Start", ...legMiles.map((_, index) => `Stop ${index + 1}`));
      for (const [index, miles] of legMiles.entries()) await day.setMiles(index, miles);
      return day;
    },

    setReadings(startMiles: number, endMiles: number): Promise<void> {
      return services.odometer.setReadings([
        { vehicleId: CAR_ID, year, boundary: "start", readingTenths: startMiles * 10 },
        { vehicleId: CAR_ID, year, boundary: "end", readingTenths: endMiles * 10 },
      ]);
    },
  };
}
