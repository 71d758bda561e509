import {
  createVehicleMergeEdit,
  mergeDuplicatePlaces,
  mergeVehicleRecords,
} from "../../domain/edits/logMergeEdits";
import type { Ledger } from "../ledger/Ledger";
import type { SyncService } from "./SyncService";

/** Applies the answer to "are these the same vehicle?", which two separately started logs raise. */
export class VehicleMergeService {
  constructor(
    private readonly ledger: Ledger,
    private readonly sync: SyncService,
  ) {}

  /**
   * `targetId` null keeps `sourceId` as a vehicle of its own. The question is removed last, and
   * every step is idempotent, so answering again finishes an interrupted merge.
   */
  async answer(sourceId: string, targetId: string | null): Promise<void> {
    const { ledger, sync } = this;
    if (targetId !== null) await this.mergeVehicle(sourceId, targetId);
    await ledger.updateProfile(mergeDuplicatePlaces);
    await ledger.runExclusive(async () => {
      const { vehicleQuestion } = await sync.state.get();
      const sourceIds = vehicleQuestion?.sourceIds.filter((id) => id !== sourceId) ?? [];
      const targetIds = vehicleQuestion?.targetIds.filter((id) => id !== targetId) ?? [];
      const isOpen = sourceIds.length > 0 && targetIds.length > 0;
      await sync.state.update({ vehicleQuestion: isOpen ? { sourceIds, targetIds } : null });
    });
    void sync.synchronize();
  }

  private async mergeVehicle(sourceId: string, targetId: string): Promise<void> {
    const { ledger } = this;
    for (const month of await ledger.listMonths()) {
      await ledger.loadMonths([month]);
      // A damaged month keeps its days. Recovering it brings their vehicle back.
      if (ledger.store.getState().months[month]?.status === "damaged") continue;
      await ledger.updateMonth(month, createVehicleMergeEdit(sourceId, targetId));
    }
    await ledger.updateProfile((profile) => {
      const [source, target] = [sourceId, targetId].map((vehicleId) =>
        profile.records.vehicles.find(({ id }) => id === vehicleId),
      );
      return source && target ? mergeVehicleRecords(profile, source, target) : {};
    });
  }
}
