import { findCombinedDayIds } from "../../domain/records/combinedDays";
import { mergeRecords } from "../../domain/records/merge";
import type { MonthRecords, Stop } from "../../domain/records/month";
import { applyChanges, type Collections } from "../../domain/records/version";
import type { DocumentRecords } from "../../storage/documents";
import type { Ledger } from "../ledger/Ledger";

interface MergeOptions {
  /** Records from a backup are local changes, which sync uploads. Those from iCloud are not. */
  source: "backup" | "iCloud";
  /** Whether the source was written without knowledge of `localStop`. */
  isUnseen: (localStop: Stop) => boolean;
  timestamp: number;
}

/** Empty unless `records` are a month's. */
export function getStops(records: Collections): Stop[] {
  return (records as Partial<MonthRecords>).stops ?? [];
}

/**
 * Merges records into one document and flags the days that this combines, in one atomic write.
 * Resolves to whether anything changed. Call it only inside `Ledger.runExclusive`.
 */
export async function mergeDocument(
  ledger: Ledger,
  { descriptor, records: incoming }: DocumentRecords,
  { source, isUnseen, timestamp }: MergeOptions,
): Promise<boolean> {
  const local = await ledger.repository.readForWrite(descriptor);
  const nextRevision = local.revision + 1;
  let records = mergeRecords(local.records, incoming, source === "backup" ? nextRevision : 0);
  if (records === local.records) return false;

  const dayIds = findCombinedDayIds(getStops(local.records), getStops(incoming), isUnseen);
  if (dayIds.length > 0) {
    records = applyChanges(
      records as MonthRecords,
      { mergeFlags: dayIds.map((id) => ({ id, isRaised: true })) },
      { timestamp, deviceId: await ledger.repository.getDeviceId(), revision: nextRevision },
    );
  }
  const hasLocalChanges = source === "backup" || dayIds.length > 0;
  const revision = hasLocalChanges ? nextRevision : local.revision;
  await ledger.commitDocument(descriptor, { revision, records });
  return true;
}
