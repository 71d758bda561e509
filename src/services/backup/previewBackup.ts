import { LedgerError } from "../../domain/LedgerError";
import { compareWithBackup, type RecordDifference } from "../../domain/records/backupComparison";
import type { Stop } from "../../domain/records/month";
import type { PlaceRecord } from "../../domain/records/profile";
import type { Backup } from "../../storage/backupFile";
import { PROFILE_DOCUMENT } from "../../storage/documents";
import type { Ledger } from "../ledger/Ledger";

export interface DeletedRecords {
  stops: Stop[];
  places: PlaceRecord[];
}

export interface BackupPreview {
  backup: Backup;
  hasChanges: boolean;
  addedStopCount: number;
  /** The days that gain a stop. */
  addedDayCount: number;
  addedPlaceCount: number;
  addedVehicleCount: number;
  /** Records of any kind for which the backup has the later version. */
  updatedCount: number;
  /** Stops and places that this device has, and that were deleted before the backup. */
  removedCount: number;
  /** Damaged documents that the backup replaces. */
  repairedKeys: string[];
  deletedSince: DeletedRecords;
}

/** Changes nothing. Rejects with a `LedgerError` when a document that the backup covers cannot be read. */
export async function previewBackup(ledger: Ledger, backup: Backup): Promise<BackupPreview> {
  const differences: RecordDifference[] = [];
  const repairedKeys: string[] = [];
  for (const { descriptor, records } of backup.documents) {
    const local = await ledger.repository.read(descriptor);
    if (local.status === "damaged") repairedKeys.push(descriptor.key);
    else if (local.status !== "ready")
      throw new LedgerError(local.status, `document ${descriptor.key} is ${local.status}`);
    const localRecords = local.status === "ready" ? local.records : descriptor.emptyRecords;
    differences.push(...compareWithBackup(localRecords, records));
  }

  const listRecords = (effect: RecordDifference["effect"], collectionName?: string) =>
    differences
      .filter((difference) => difference.effect === effect)
      .filter((difference) => !collectionName || difference.collectionName === collectionName)
      .map((difference) => difference.record);
  const addedStops = listRecords("added", "stops") as Stop[];
  const profile = await ledger.repository.read(PROFILE_DOCUMENT);
  const vehicles = profile.status === "ready" ? profile.records.vehicles : [];
  // Merging two vehicles deletes the stops that both had logged. Those must not come back.
  const isOfMergedVehicle = (stop: Stop) =>
    vehicles.some(({ id, isDeleted }) => id === stop.vehicleId && isDeleted);

  return {
    backup,
    hasChanges:
      repairedKeys.length > 0 || differences.some(({ effect }) => effect !== "deletedSince"),
    addedStopCount: addedStops.length,
    addedDayCount: new Set(addedStops.map(({ date, vehicleId }) => date + vehicleId)).size,
    addedPlaceCount: listRecords("added", "places").length,
    addedVehicleCount: listRecords("added", "vehicles").length,
    updatedCount: listRecords("updated").length,
    removedCount: listRecords("removed", "stops").length + listRecords("removed", "places").length,
    repairedKeys,
    deletedSince: {
      stops: (listRecords("deletedSince", "stops") as Stop[])
        .filter((stop) => !isOfMergedVehicle(stop))
        .sort((a, b) => b.arrivedAt - a.arrivedAt),
      places: listRecords("deletedSince", "places") as PlaceRecord[],
    },
  };
}
