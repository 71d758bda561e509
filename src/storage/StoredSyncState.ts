import { z } from "zod";

import type { KeyValueStorage } from "../platform/keyValueStorage";
import { StoredValue } from "./StoredValue";

/** An uploaded revision below that of every record, including those that came from sync. */
export const NOTHING_UPLOADED = -1;

/** Ties this device's ledger to one log in one iCloud account. */
const linkSchema = z.object({
  accountId: z.string(),
  logId: z.string(),
  changeToken: z.string().nullable(),
  /** False from linking, or from the first stored page of a download, until the last page. */
  isDownloadComplete: z.boolean(),
  /** By document key: iCloud has every record up to this revision. An absent key means 0. */
  uploadedRevisions: z.record(z.string(), z.number()),
  /** Profile records of an unfinished download. They are merged last, when the log is complete. */
  heldRecords: z.array(z.object({ key: z.string(), payload: z.string() })),
  /** Documents that lack downloaded records, because they were damaged or from a newer version. */
  skippedKeys: z.array(z.string()),
  lastSyncedAt: z.number().nullable(),
});
export type SyncLink = z.infer<typeof linkSchema>;

/** A "Delete all data" that has not reached iCloud. The ids are null if the device was not linked. */
const pendingErasureSchema = z.object({
  accountId: z.string().nullable(),
  logId: z.string().nullable(),
  requestedAt: z.number(),
});
export type PendingErasure = z.infer<typeof pendingErasureSchema>;

const syncStateSchema = z.object({
  link: linkSchema.nullable(),
  pendingErasures: z.array(pendingErasureSchema),
  vehicleQuestion: z
    .object({ sourceIds: z.array(z.string()), targetIds: z.array(z.string()) })
    .nullable(),
  /** The id of the `SyncQuestion` that the user has put off. */
  dismissedQuestionId: z.string().nullable(),
  isRestoringBackup: z.boolean(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  link: null,
  pendingErasures: [],
  vehicleQuestion: null,
  dismissedQuestionId: null,
  isRestoringBackup: false,
};

/** One key, so that each step of a sync is one atomic write. Write it only inside `Ledger.runExclusive`. */
export class StoredSyncState extends StoredValue<SyncState> {
  constructor(
    storage: KeyValueStorage,
    private readonly onChange: (state: SyncState) => void,
  ) {
    super(storage, "sync", syncStateSchema, () => INITIAL_SYNC_STATE);
  }

  async update(changes: Partial<SyncState>): Promise<void> {
    const state = { ...(await this.get()), ...changes };
    await this.set(state);
    this.onChange(state);
  }

  /** Does nothing while the device is not linked. */
  async updateLink(getChanges: (link: SyncLink) => Partial<SyncLink>): Promise<void> {
    const { link } = await this.get();
    if (link) await this.update({ link: { ...link, ...getChanges(link) } });
  }
}

export function getUploadedRevision(link: SyncLink, documentKey: string): number {
  return link.uploadedRevisions[documentKey] ?? 0;
}
