import { createVehicleQuestion } from "../../domain/edits/logMergeEdits";
import type { ProfileRecords } from "../../domain/records/profile";
import type { ChangePage, CloudRecord } from "../../platform/sync";
import { findDocument, PROFILE_DOCUMENT, type DocumentRecords } from "../../storage/documents";
import {
  getUploadedRevision,
  NOTHING_UPLOADED,
  type SyncLink,
} from "../../storage/StoredSyncState";
import { decodeEntries, getDocumentKey, groupByDocument, type LedgerEntry } from "./cloudRecords";
import { mergeDocument } from "./mergeDocument";
import { hasErrorCode, type SyncRun } from "./SyncRun";

/** Storing several pages at once writes each month about once, and bounds what a crash repeats. */
const RECORDS_PER_CHECKPOINT = 2000;

/** Merges iCloud's changes into the ledger. The change token advances only after they are stored. */
export class ChangeDownloader {
  /** The keys of the documents that this run has changed. */
  readonly changedKeys = new Set<string>();

  /** `initialLink` is the link before this run's uploads, which other devices have not seen yet. */
  constructor(
    private readonly run: SyncRun,
    private readonly initialLink: SyncLink,
  ) {}

  async downloadChanges(): Promise<void> {
    await this.restartForRecoveredDocuments();
    let { changeToken } = await this.run.getLink();
    let records: CloudRecord[] = [];
    let stopCount = 0;
    for (;;) {
      const page = await this.fetchPage(changeToken);
      changeToken = page.changeToken;
      records.push(...page.records);
      if (!page.hasMore || records.length >= RECORDS_PER_CHECKPOINT) {
        stopCount += await this.storeCheckpoint({ ...page, records });
        records = [];
      }
      if (!page.hasMore) return;
      this.run.reportStatus({ phase: "downloading", stopCount });
    }
  }

  async storeEntries(entries: LedgerEntry[]): Promise<void> {
    for (const document of groupByDocument(entries)) {
      await this.run.commit(() => this.storeDocument(document));
    }
  }

  /** A document that was skipped and can now be read needs the changes that it missed. */
  private async restartForRecoveredDocuments(): Promise<void> {
    const { ledger, state } = this.run;
    for (const key of (await this.run.getLink()).skippedKeys) {
      const descriptor = findDocument(key);
      if (!descriptor || (await ledger.repository.read(descriptor)).status !== "ready") continue;
      await this.run.commit(() =>
        state.updateLink(({ skippedKeys }) => ({
          changeToken: null,
          skippedKeys: skippedKeys.filter((skippedKey) => skippedKey !== key),
        })),
      );
    }
  }

  private async fetchPage(changeToken: string | null): Promise<ChangePage> {
    this.run.assertActive();
    try {
      return await this.run.adapters.sync.fetchChanges(changeToken);
    } catch (error) {
      if (changeToken === null || !hasErrorCode(error, "changeTokenExpired")) throw error;
      return this.fetchPage(null);
    }
  }

  /**
   * Holds the profile back until the last page, so that a new phone neither shows nor reports a
   * partial log. Resolves to the number of stops in `records`.
   */
  private async storeCheckpoint({ records, changeToken, hasMore }: ChangePage): Promise<number> {
    const link = await this.run.getLink();
    if (changeToken === link.changeToken && link.isDownloadComplete) return 0;
    const isHeld = (record: CloudRecord) =>
      hasMore && getDocumentKey(record) === PROFILE_DOCUMENT.key;
    const allRecords = [...records, ...link.heldRecords];
    const entries = decodeEntries(
      link.logId,
      allRecords.filter((record) => !isHeld(record)),
    );
    const isProfileEntry = (entry: LedgerEntry) => entry.descriptor.key === PROFILE_DOCUMENT.key;
    await this.storeEntries(entries.filter((entry) => !isProfileEntry(entry)));
    await this.storeEntries(entries.filter(isProfileEntry));
    await this.run.commit(() =>
      this.run.state.updateLink(() => ({
        changeToken,
        isDownloadComplete: !hasMore,
        heldRecords: allRecords.filter(isHeld),
      })),
    );
    return entries.filter(({ collectionName }) => collectionName === "stops").length;
  }

  private async storeDocument(document: DocumentRecords): Promise<void> {
    const { adapters, ledger, state } = this.run;
    const { key } = document.descriptor;
    const { status } = await ledger.repository.read(document.descriptor);
    if (status === "damaged" || status === "newerVersion") {
      await state.updateLink(({ skippedKeys }) => ({
        skippedKeys: [...new Set([...skippedKeys, key])],
      }));
      return;
    }
    if (key === PROFILE_DOCUMENT.key)
      await this.storeVehicleQuestion(document.records as ProfileRecords);

    const uploadedRevision = Math.max(0, getUploadedRevision(this.initialLink, key));
    const isChanged = await mergeDocument(ledger, document, {
      source: "iCloud",
      isUnseen: (stop) => stop.revision > uploadedRevision,
      timestamp: adapters.clock.getTimestamp(),
    });
    if (isChanged) this.changedKeys.add(key);
  }

  /** The question is stored before the merge, after which the two logs cannot be told apart. */
  private async storeVehicleQuestion(incoming: ProfileRecords): Promise<void> {
    const { ledger, state } = this.run;
    if (getUploadedRevision(await this.run.getLink(), PROFILE_DOCUMENT.key) !== NOTHING_UPLOADED)
      return;
    const { records } = await ledger.repository.readForWrite(PROFILE_DOCUMENT);
    const question = createVehicleQuestion(records.vehicles, incoming.vehicles);
    if (question) await state.update({ vehicleQuestion: question });
  }
}
