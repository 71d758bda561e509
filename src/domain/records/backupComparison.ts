import { compareVersions, isTombstone } from "./merge";
import type { Collections, VersionedRecord } from "./version";

/** What merging one record of a backup does to the ledger. */
export interface RecordDifference {
  /** `deletedSince`: the backup has the record, and a later deletion keeps it out. */
  effect: "added" | "deletedSince" | "removed" | "updated";
  collectionName: string;
  /** The version that the merge leaves. */
  record: VersionedRecord;
}

function getEffect(
  collectionName: string,
  backedUp: VersionedRecord,
  local: VersionedRecord | undefined,
): RecordDifference["effect"] | undefined {
  const isLocalLive = local !== undefined && !isTombstone(local);
  if (local && compareVersions(collectionName, backedUp, local) <= 0)
    return isLocalLive || isTombstone(backedUp) ? undefined : "deletedSince";
  if (isTombstone(backedUp)) return isLocalLive ? "removed" : undefined;
  return isLocalLive ? "updated" : "added";
}

export function compareWithBackup(local: Collections, backup: Collections): RecordDifference[] {
  return Object.entries(backup).flatMap(([collectionName, records]) => {
    const localRecords = new Map(local[collectionName]?.map((record) => [record.id, record]));
    return records.flatMap((backedUp) => {
      const localRecord = localRecords.get(backedUp.id);
      const effect = getEffect(collectionName, backedUp, localRecord);
      const record = effect === "deletedSince" && localRecord ? localRecord : backedUp;
      return effect ? { effect, collectionName, record } : [];
    });
  });
}
