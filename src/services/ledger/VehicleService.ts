import { LedgerError, requireFound } from "../../domain/LedgerError";
import { findDefaultVehicle, type Profile } from "../../domain/profile";
import type { VehicleRecord } from "../../domain/records/profile";
import type { Fields } from "../../domain/records/version";
import type { Adapters } from "../../platform/adapters";
import type { SubscriptionService } from "../subscription/SubscriptionService";
import type { Ledger } from "./Ledger";

type VehicleEdit = Partial<Pick<VehicleRecord, "name" | "plateNote" | "placedInServiceDate">>;

function getVehicleRecord(profile: Profile, vehicleId: string): VehicleRecord {
  return requireFound(
    profile.records.vehicles.find(({ id, isDeleted }) => id === vehicleId && !isDeleted),
    `vehicle ${vehicleId}`,
  );
}

export class VehicleService {
  constructor(
    private readonly ledger: Ledger,
    private readonly subscription: SubscriptionService,
    private readonly adapters: Pick<Adapters, "clock" | "createId">,
  ) {}

  /** Stores the first vehicle and the rate in one write. A repeated call changes nothing. */
  async completeOnboarding(vehicleName: string, customRateMills: number | null): Promise<void> {
    await this.ledger.updateProfile(({ vehicles }) => {
      if (vehicles.length > 0) return {};
      // The IRS default is not stored, so that it cannot replace a custom rate that syncs later.
      const rateSettings =
        customRateMills === null ? [] : [{ id: "rateSetting" as const, customRateMills }];
      return { vehicles: [this.createRecord(vehicleName, "")], rateSettings };
    });
  }

  canAdd(): boolean {
    const activeVehicles = this.ledger.store
      .getState()
      .profile.vehicles.filter((vehicle) => !vehicle.archived);
    return activeVehicles.length < this.subscription.getAllowances().maxVehicleCount;
  }

  /** Resolves to the new vehicle's id. Rejects with `limitReached` at the free tier's cap. */
  async add(name: string, plateNote = ""): Promise<string> {
    const vehicle = this.createRecord(name, plateNote);
    await this.ledger.updateProfile(() => {
      this.assertBelowLimit();
      return { vehicles: [vehicle] };
    });
    return vehicle.id;
  }

  async edit(vehicleId: string, edit: VehicleEdit): Promise<void> {
    await this.ledger.updateProfile((profile) => ({
      vehicles: [{ ...getVehicleRecord(profile, vehicleId), ...edit }],
    }));
  }

  /** Also restores an archived vehicle. */
  async setDefault(vehicleId: string): Promise<void> {
    await this.ledger.updateProfile((profile) => {
      const vehicle = getVehicleRecord(profile, vehicleId);
      return {
        selections: [{ id: "defaultVehicle", selectedId: vehicleId }],
        vehicles: vehicle.archived ? [{ ...vehicle, archived: false }] : [],
      };
    });
  }

  /** The default vehicle cannot be archived. */
  async archive(vehicleId: string): Promise<void> {
    await this.ledger.updateProfile((profile) => {
      if (findDefaultVehicle(profile)?.id === vehicleId) {
        throw new RangeError(`vehicleId must not be the default vehicle, received ${vehicleId}`);
      }
      return { vehicles: [{ ...getVehicleRecord(profile, vehicleId), archived: true }] };
    });
  }

  async restore(vehicleId: string): Promise<void> {
    await this.ledger.updateProfile((profile) => {
      this.assertBelowLimit();
      const defaultVehicleId = findDefaultVehicle(profile)?.id ?? null;
      return {
        vehicles: [{ ...getVehicleRecord(profile, vehicleId), archived: false }],
        // Without a selection the oldest active vehicle is the default, which this one may be.
        selections: [{ id: "defaultVehicle", selectedId: defaultVehicleId }],
      };
    });
  }

  private assertBelowLimit(): void {
    if (!this.canAdd())
      throw new LedgerError("limitReached", "the free tier allows one active vehicle");
  }

  private createRecord(name: string, plateNote: string): Fields<VehicleRecord> {
    const { clock, createId } = this.adapters;
    const { vehicles } = this.ledger.store.getState().profile;
    const createdAt = Math.max(
      clock.getTimestamp(),
      ...vehicles.map((vehicle) => vehicle.createdAt + 1),
    );
    return {
      id: createId(),
      name,
      plateNote,
      archived: false,
      placedInServiceDate: null,
      createdAt,
      isDeleted: false,
    };
  }
}
