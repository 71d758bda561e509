import { createStore } from "zustand/vanilla";

import type { DocumentProblem } from "../../domain/LedgerError";
import { mergeRecords } from "../../domain/records/merge";
import type { VehicleRecord } from "../../domain/records/profile";
import type { Collections } from "../../domain/records/version";
import type { CloudRecord, Sync } from "../../platform/sync";
import {
  GEOMETRY_KEY_PREFIX,
  PROFILE_DOCUMENT,
  type DocumentRecords,
} from "../../storage/documents";
import type { Ledger } from "../ledger/Ledger";
import { decodeEntries, getDocumentKey, groupByDocument } from "./cloudRecords";
import { undeleteUsedVehicles } from "./undeleteUsedVehicles";
import type { SyncService } from "./SyncService";

interface UnusableDocument {
  key: string;
  problem: DocumentProblem;
}

/** Its version loses to any real one that sync or a backup delivers later. */
function createPlaceholderVehicle(id: string, index: number): VehicleRecord {
  return {
    id,
    modifiedAt: 0,
    deviceId: "",
    revision: 0,
    name: `Vehicle ${index + 1}`,
    plateNote: "",
    archived: false,
    placedInServiceDate: null,
    createdAt: index,
    isDeleted: false,
  };
}

/** Finds the documents that cannot be used, and rebuilds damaged ones when the user asks. */
export class RecoveryService {
  readonly store = createStore<{ unusableDocuments: UnusableDocument[] }>(() => ({
    unusableDocuments: [],
  }));

  constructor(
    private readonly ledger: Ledger,
    private readonly sync: SyncService,
    private readonly transport: Sync,
  ) {}

  /** Publishes the unusable documents. Geometry is large, so only what was read already is checked. */
  async scanDocuments(): Promise<UnusableDocument[]> {
    const { repository } = this.ledger;
    const documents: UnusableDocument[] = [];
    for (const descriptor of await repository.listDocuments()) {
      const { key } = descriptor;
      if (key.startsWith(GEOMETRY_KEY_PREFIX) && !repository.isCached(key)) continue;
      const { status } = await repository.read(descriptor);
      if (status !== "ready") documents.push({ key, problem: status });
    }
    this.store.setState({ unusableDocuments: documents });
    return documents;
  }

  /** Replaces the damaged documents that iCloud has records for, and resolves to their number. */
  async recoverFromICloud(): Promise<number> {
    const { link } = await this.sync.state.get();
    if (!link) return 0;
    const damagedKeys = await this.listDamagedKeys();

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
      await undeleteUsedVehicles(this.ledger, new Set(damagedKeys));
      void this.sync.synchronize();
    }
    return documents.length;
  }

  /** Replaces each damaged document with an empty one. A profile gets a vehicle for each that has days. */
  async resetDamagedDocuments(): Promise<void> {
    const { ledger } = this;
    const { days } = await ledger.loadMonths(await ledger.listMonths());
    const vehicles = [...new Set(days.map((day) => day.vehicleId))].map(createPlaceholderVehicle);
    for (const descriptor of await ledger.repository.listDocuments()) {
      const records: Collections = descriptor.key === PROFILE_DOCUMENT.key ? { vehicles } : {};
      await ledger.runExclusive(() => this.replaceIfDamaged({ descriptor, records }));
    }
    void this.sync.synchronize();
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
    this.store.setState(({ unusableDocuments }) => ({
      unusableDocuments: unusableDocuments.filter((unusable) => unusable.key !== key),
    }));
  }

  private async listDamagedKeys(): Promise<string[]> {
    const documents = await this.scanDocuments();
    return documents.filter(({ problem }) => problem === "damaged").map(({ key }) => key);
  }
}
