import type { DocumentProblem } from "../../domain/LedgerError";
import { mergeRecords } from "../../domain/records/merge";
import type { CloudRecord, Sync } from "../../platform/sync";
import type { DocumentRecords } from "../../storage/documents";
import type { Ledger } from "../ledger/Ledger";
import { decodeEntries, getDocumentKey, groupByDocument } from "./cloudRecords";
import { reviveVehicles } from "./reviveVehicles";
import type { SyncService } from "./SyncService";

export interface UnusableDocument {
  key: string;
  problem: DocumentProblem;
}

/** Finds the documents that cannot be used, and rebuilds damaged ones when the user asks. */
export class RecoveryService {
  constructor(
    private readonly ledger: Ledger,
    private readonly sync: SyncService,
    private readonly transport: Sync,
  ) {}

  /** Reads the whole ledger. */
  async listUnusableDocuments(): Promise<UnusableDocument[]> {
    const { repository } = this.ledger;
    const documents: UnusableDocument[] = [];
    for (const descriptor of await repository.listDocuments()) {
      const { status } = await repository.read(descriptor);
      if (status !== "ready") documents.push({ key: descriptor.key, problem: status });
    }
    return documents;
  }

  /** Replaces the damaged documents that iCloud has records for, and resolves to their number. */
  async recoverFromICloud(): Promise<number> {
    const { link } = await this.sync.state.get();
    if (!link) return 0;
    const damagedKeys = (await this.listUnusableDocuments())
      .filter(({ problem }) => problem === "damaged")
      .map(({ key }) => key);

    const records: CloudRecord[] = [];
    let changeToken: string | null = null;
    for (let hasMore = true; hasMore;) {
      const page = await this.transport.fetchChanges(changeToken);
      records.push(
        ...page.records.filter((record) => damagedKeys.includes(getDocumentKey(record))),
      );
      ({ changeToken, hasMore } = page);
    }

    const documents = groupByDocument(decodeEntries(link.logId, records));
    for (const document of documents) {
      await this.ledger.runExclusive(() => this.replaceIfDamaged(document));
    }
    if (documents.length > 0) {
      await this.ledger.load();
      await reviveVehicles(this.ledger, new Set(damagedKeys));
      void this.sync.synchronize();
    }
    return documents.length;
  }

  /** The damaged text stays on the device. Call it only inside `Ledger.runExclusive`. */
  async replaceIfDamaged({ descriptor, records }: DocumentRecords): Promise<void> {
    const { repository } = this.ledger;
    const { key } = descriptor;
    if ((await repository.read(descriptor)).status !== "damaged") return;
    // The new document counts its revisions from the start, and may lack records that iCloud has.
    await this.sync.state.updateLink(({ skippedKeys, uploadedRevisions }) => ({
      skippedKeys: [...new Set([...skippedKeys, key])],
      uploadedRevisions: { ...uploadedRevisions, [key]: 0 },
    }));
    const document = { revision: 1, records: mergeRecords(descriptor.emptyRecords, records, 1) };
    await repository.replaceDamaged(descriptor, document);
    await this.ledger.commitDocument(descriptor, document);
  }
}
