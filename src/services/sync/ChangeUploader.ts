import { compareText, compareVersions } from "../../domain/records/merge";
import { SYNC_LIMITS, SyncError, type RecordUpload } from "../../platform/sync";
import { findDocument, GEOMETRY_KEY_PREFIX } from "../../storage/documents";
import { getUploadedRevision } from "../../storage/StoredSyncState";
import type { ChangeDownloader } from "./ChangeDownloader";
import { decodeEntry, encodeEntry, type LedgerEntry } from "./cloudRecords";
import { hasErrorCode, type SyncRun } from "./SyncRun";

const MAX_CONFLICT_ATTEMPT_COUNT = 5;

/** The profile, then the months from the latest, then geometry: what a full iCloud should keep first. */
function sortByPriority(keys: string[]): string[] {
  const isGeometry = (key: string) => Number(key.startsWith(GEOMETRY_KEY_PREFIX));
  return [...keys].sort((a, b) => isGeometry(a) - isGeometry(b) || compareText(b, a));
}

/** Stops go last, so that another device does not request a route that is about to arrive. */
function sortStopsLast(entries: LedgerEntry[]): LedgerEntry[] {
  const isStop = (entry: LedgerEntry) => entry.collectionName === "stops";
  return [...entries.filter((entry) => !isStop(entry)), ...entries.filter(isStop)];
}

/** Uploads the records whose revision is above the one that their document last uploaded. */
export class ChangeUploader {
  savedCount = 0;

  constructor(
    private readonly run: SyncRun,
    private readonly downloader: ChangeDownloader,
  ) {}

  async uploadChanges(): Promise<void> {
    const keys = sortByPriority(await this.run.ledger.repository.unsyncedKeys.get());
    for (const [index, key] of keys.entries()) {
      this.run.reportStatus({ phase: "uploading", fraction: index / keys.length });
      await this.uploadDocument(key);
    }
  }

  private async uploadDocument(key: string): Promise<void> {
    const { ledger, state } = this.run;
    const descriptor = findDocument(key);
    if (!descriptor) return;
    const { status } = await ledger.repository.read(descriptor);
    if (status === "damaged" || status === "newerVersion") return;

    const { revision, records } = await ledger.repository.readForWrite(descriptor);
    const link = await this.run.getLink();
    const entries = sortStopsLast(
      Object.entries(records).flatMap(([collectionName, collection]) =>
        collection
          .filter((record) => record.revision > getUploadedRevision(link, key))
          .map((record) => ({ descriptor, collectionName, record })),
      ),
    );
    for (let start = 0; start < entries.length; start += SYNC_LIMITS.recordsPerRequest) {
      await this.uploadBatch(
        link.logId,
        entries.slice(start, start + SYNC_LIMITS.recordsPerRequest),
      );
    }

    await this.run.commit(async () => {
      await state.updateLink(({ uploadedRevisions }) => ({
        uploadedRevisions: { ...uploadedRevisions, [key]: revision },
      }));
      // An edit during the upload keeps the document in the index.
      const current = await ledger.repository.readForWrite(descriptor);
      if (current.revision === revision) await ledger.repository.unsyncedKeys.remove(key);
    });
  }

  /** Splits a batch that the server finds too large in half, as CloudKit requires. */
  private async uploadBatch(logId: string, entries: LedgerEntry[]): Promise<void> {
    try {
      let remaining = entries;
      for (let attemptCount = 0; remaining.length > 0; attemptCount += 1) {
        if (attemptCount === MAX_CONFLICT_ATTEMPT_COUNT)
          throw new SyncError({ code: "serviceUnavailable" });
        remaining = await this.saveWinningEntries(logId, remaining);
      }
    } catch (error) {
      if (entries.length === 1 || !hasErrorCode(error, "limitExceeded")) throw error;
      const middle = Math.ceil(entries.length / 2);
      await this.uploadBatch(logId, entries.slice(0, middle));
      await this.uploadBatch(logId, entries.slice(middle));
    }
  }

  /**
   * Saves the entries that win over the server's versions, and stores the server's where those win.
   * Resolves to the entries that another device changed in the meantime.
   */
  private async saveWinningEntries(logId: string, entries: LedgerEntry[]): Promise<LedgerEntry[]> {
    const { sync } = this.run.adapters;
    const candidates = entries.map((entry) => ({ entry, ...encodeEntry(logId, entry) }));
    this.run.assertActive();
    const serverRecords = await sync.fetchRecords(candidates.map(({ key }) => key));
    const serverRecordsByKey = new Map(serverRecords.map((record) => [record.key, record]));

    const uploads: RecordUpload[] = [];
    const serverWinners: LedgerEntry[] = [];
    for (const { entry, key, payload } of candidates) {
      const serverRecord = serverRecordsByKey.get(key);
      const serverEntry = serverRecord && decodeEntry(logId, serverRecord);
      const order = serverEntry
        ? compareVersions(entry.collectionName, entry.record, serverEntry.record)
        : 1;
      if (order > 0) uploads.push({ key, payload, changeTag: serverRecord?.changeTag ?? null });
      if (order < 0 && serverEntry) serverWinners.push(serverEntry);
    }
    await this.downloader.storeEntries(serverWinners);
    if (uploads.length === 0) return [];

    this.run.assertActive();
    const savedKeys = new Set<string>();
    for (const result of await sync.saveRecords(uploads)) {
      if (result.status === "failed") throw new SyncError(result.failure);
      if (result.status === "saved") savedKeys.add(result.key);
    }
    this.savedCount += savedKeys.size;
    const unsavedKeys = new Set(uploads.map(({ key }) => key).filter((key) => !savedKeys.has(key)));
    return candidates.filter(({ key }) => unsavedKeys.has(key)).map(({ entry }) => entry);
  }
}
