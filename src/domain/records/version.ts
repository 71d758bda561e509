import { z } from "zod";

export const versionedRecordSchema = z.object({
  id: z.string(),
  modifiedAt: z.number(),
  /** Breaks a tie of `modifiedAt`. It syncs through iCloud and never reaches the API. */
  deviceId: z.string(),
  /** Local to one document: the write that last changed this record, or 0 if it came from sync. */
  revision: z.number(),
});
export type VersionedRecord = z.infer<typeof versionedRecordSchema>;

/** A record's own fields, without its version. */
export type Fields<T> = Omit<T, "modifiedAt" | "deviceId" | "revision">;

/** A document's content: lists of records by collection name. */
export type Collections = Record<string, VersionedRecord[]>;

/** The records that an edit creates or replaces. */
export type Changes<T extends Collections> = { [Name in keyof T]?: Fields<T[Name][number]>[] };

interface WriteStamp {
  timestamp: number;
  deviceId: string;
  revision: number;
}

/** Returns `records` with `changes` stored as new versions. Untouched records keep their identity. */
export function applyChanges<T extends Collections>(
  records: T,
  changes: Changes<T>,
  stamp: WriteStamp,
): T {
  const result: Collections = { ...records };
  for (const [name, current] of Object.entries(records)) {
    const changed = changes[name];
    if (!changed?.length) continue;
    const recordsById = new Map(current.map((record) => [record.id, record]));
    for (const fields of changed) {
      const previousModifiedAt = recordsById.get(fields.id)?.modifiedAt ?? 0;
      recordsById.set(fields.id, {
        ...fields,
        modifiedAt: Math.max(stamp.timestamp, previousModifiedAt + 1),
        deviceId: stamp.deviceId,
        revision: stamp.revision,
      });
    }
    result[name] = [...recordsById.values()];
  }
  return result as T;
}

export function hasChanges<T extends Collections>(changes: Changes<T>): boolean {
  return Object.values(changes).some((records) => records?.length);
}
