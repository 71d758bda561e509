import { getMonthKey, type IsoDate } from "../../src/domain/dates";
import type { Day } from "../../src/domain/day";
import { storeRoutes } from "../../src/domain/edits/legEdits";
import type { StopLocation } from "../../src/domain/location";
import { compareText } from "../../src/domain/records/merge";
import type { Collections } from "../../src/domain/records/version";
import { createServices, loadServices, type Services } from "../../src/services/createServices";
import type { SyncStatus } from "../../src/services/sync/syncStatus";
import { createFakeAdapters } from "../createFakeAdapters";
import { FakeICloud } from "../fakes/FakeICloud";

export const SIMULATED_DATE = "2026-12-14";

/** A location whose coordinates depend only on `label`'s first character. */
export function createLocation(label: string): StopLocation {
  return {
    placeId: null,
    label,
    address: `${label} St, Fairhaven, KS 67999`,
    lat: 38 + label.charCodeAt(0) / 1000,
    lon: -98,
    addressStatus: "confirmed",
    pastedText: null,
    isLocationApproximate: false,
  };
}

/**
 * A subscriber's phone, signed in to `cloud`. Its services are not started, so it syncs and routes
 * only when told to, and it never calls the API. Its ids are deterministic.
 */
export class SimulatedDevice {
  readonly fakes = createFakeAdapters("http://127.0.0.1:0");
  services: Services;

  constructor(
    name: string,
    readonly cloud = new FakeICloud(),
  ) {
    let idCount = 0;
    this.fakes.createId = () => `${name}-${++idCount}`;
    this.fakes.billing.state = "subscriber";
    this.fakes.sync.cloud = cloud;
    this.fakes.sync.signIn();
    this.services = createServices(this.fakes);
  }

  get profile() {
    return this.services.ledger.store.getState().profile;
  }

  get vehicleId(): string {
    return this.profile.vehicles.find((vehicle) => vehicle.isDefault)?.id ?? "";
  }

  get status(): SyncStatus {
    return this.services.sync.store.getState().status;
  }

  /** Starts the app anew from what is stored. */
  async launch(): Promise<this> {
    this.services.sync.cancelRun();
    this.services = createServices(this.fakes);
    await loadServices(this.services);
    await this.services.subscription.refresh();
    return this;
  }

  async onboard(vehicleName = "Car"): Promise<this> {
    await this.launch();
    await this.services.vehicles.completeOnboarding(vehicleName, null);
    return this;
  }

  async synchronize(): Promise<SyncStatus> {
    await this.services.sync.synchronize();
    return this.status;
  }

  /** Syncs, and answers yes to the question that this raises. */
  async approveQuestion(): Promise<this> {
    const status = await this.synchronize();
    if (status.phase !== "awaitingAnswer")
      throw new Error(`phase must be awaitingAnswer, received ${status.phase}`);
    await this.services.sync.approve(status.question);
    return this;
  }

  /** Adds a stop per label, an hour apart from `firstHour`, and routes the legs. */
  async addStops(labels: string[], date = SIMULATED_DATE, firstHour = 9): Promise<void> {
    for (const [index, label] of labels.entries()) {
      await this.services.stops.add({
        date,
        vehicleId: this.vehicleId,
        location: createLocation(label),
        minuteOfDay: (firstHour + index) * 60,
      });
    }
    await this.routePendingLegs(date);
  }

  /** Does the leg resolver's work for the month of `date`, with routes of 10,000 and 12,000 m. */
  async routePendingLegs(date: IsoDate): Promise<void> {
    const routes = [10_000, 12_000].map((distanceM) => ({
      distanceM,
      durationS: 600,
      polyline: "_p~iF~ps|U_ulLnnqC",
      mainRoadName: "Main St",
    }));
    await this.services.ledger.updateMonth(
      getMonthKey(date),
      ({ days }) => {
        const changes = days
          .flatMap((day) => day.legs)
          .filter((leg) => leg.status === "pending" && leg.from.lat !== null && leg.to.lat !== null)
          .map((leg) => storeRoutes(leg, routes));
        return {
          geometries: changes[0]?.geometries,
          legRoutes: changes.flatMap((change) => change.legRoutes ?? []),
        };
      },
      { isAutomatic: true },
    );
  }

  async listDays(): Promise<Day[]> {
    const { ledger } = this.services;
    return (await ledger.loadMonths(await ledger.listMonths())).days;
  }

  /** Each day's stop labels, such as `["A B", "C"]`. */
  async listChains(): Promise<string[]> {
    return (await this.listDays()).map((day) => day.stops.map((stop) => stop.label).join(" "));
  }

  /** Every stored record, in a form that is equal on devices that have converged. */
  getStoredRecords(): Record<string, Collections> {
    const documents: Record<string, Collections> = {};
    for (const [key, json] of [...this.fakes.storage.items].sort(([a], [b]) => compareText(a, b))) {
      if (!key.startsWith("ledger/")) continue;
      const { records } = JSON.parse(json) as { records: Collections };
      for (const collection of Object.values(records)) {
        collection.sort((a, b) => compareText(a.id, b.id));
        for (const record of collection) record.revision = 0;
      }
      documents[key] = records;
    }
    return documents;
  }

  /** Resolves to the text of the backup file. */
  async exportBackup(): Promise<string> {
    await this.services.backup.exportBackup();
    return this.fakes.files.sharedFiles.at(-1)?.text ?? "";
  }

  /** Resolves to the preview or the refusal. */
  async pickBackup(text: string) {
    this.fakes.files.setFileToPick("backup.json", text);
    await this.services.backup.pickBackup();
    return this.services.backup.store.getState();
  }

  async restoreBackup(text: string, { undeletesRecords = false } = {}): Promise<void> {
    const state = await this.pickBackup(text);
    if (state.phase !== "previewing")
      throw new Error(`phase must be previewing, received ${state.phase}`);
    const recordsToUndelete = undeletesRecords
      ? state.preview.deletedSince
      : { stops: [], places: [] };
    await this.services.backup.restore(state.preview, recordsToUndelete);
  }
}

/** Two phones that share one log: a vehicle and a day of `labels`. */
export async function createSyncedDevices(
  labels = ["A", "B", "C"],
): Promise<[SimulatedDevice, SimulatedDevice]> {
  const first = await new SimulatedDevice("first").onboard();
  await first.addStops(labels);
  await first.synchronize();
  const second = await new SimulatedDevice("second", first.cloud).launch();
  return [first, await second.approveQuestion()];
}

/** Two rounds, so that each device has seen the changes of every other. */
export async function synchronizeAll(...devices: SimulatedDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.synchronize();
}
