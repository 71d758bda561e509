import { z } from "zod";

import type { MonthKey } from "../domain/dates";
import { LedgerError } from "../domain/LedgerError";
import type { Collections } from "../domain/records/version";
import type { KeyValueStorage } from "../platform/keyValueStorage";
import {
  findDocument,
  findMonthOfKey,
  LEDGER_KEY_PREFIX,
  readDocument,
  removeKey,
  writeDocument,
  writeJson,
  type DocumentDescriptor,
  type ReadResult,
  type StoredDocument,
} from "./documents";
import { StoredSet } from "./StoredSet";
import { StoredValue } from "./StoredValue";

const DAMAGED_KEY_PREFIX = "damaged/";
const ERASE_MARKER_KEY = "isErasing";

/** Reads each document once and writes it whole. The caller serializes writes. */
export class LedgerRepository {
  /** Keys of the documents that may hold records which sync has not uploaded. */
  readonly unsyncedKeys: StoredSet;
  /** Months that may hold a pending leg or address. */
  readonly pendingMonths: StoredSet;
  private readonly deviceId: StoredValue<string | null>;
  private readonly reads = new Map<string, Promise<ReadResult<Collections>>>();
  private erasure: Promise<void> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {
    this.unsyncedKeys = new StoredSet(storage, "index/unsyncedKeys", () => this.listDocumentKeys());
    this.pendingMonths = new StoredSet(storage, "index/pendingMonths", () => this.listMonths());
    this.deviceId = new StoredValue(storage, "deviceId", z.string().nullable(), () => null);
  }

  async getDeviceId(): Promise<string> {
    const storedId = await this.deviceId.get();
    if (storedId !== null) return storedId;
    const deviceId = this.createId();
    await this.deviceId.set(deviceId);
    return deviceId;
  }

  async read<T extends Collections>(descriptor: DocumentDescriptor<T>): Promise<ReadResult<T>> {
    const read = this.reads.get(descriptor.key) ?? this.readUncached(descriptor);
    this.reads.set(descriptor.key, read);
    const result = await read;
    if (result.status === "unreadable" && this.reads.get(descriptor.key) === read)
      this.reads.delete(descriptor.key);
    return result as ReadResult<T>;
  }

  isCached(key: string): boolean {
    return this.reads.has(key);
  }

  /** Rejects unless the document is usable, so that one which is not can never be overwritten. */
  async readForWrite<T extends Collections>(
    descriptor: DocumentDescriptor<T>,
  ): Promise<StoredDocument<T>> {
    const result = await this.read(descriptor);
    if (result.status !== "ready")
      throw new LedgerError(result.status, `document ${descriptor.key} is ${result.status}`);
    return result;
  }

  /** Validates the records that are new in `document`, since an invalid one would damage all of it. */
  async write<T extends Collections>(
    descriptor: DocumentDescriptor<T>,
    document: StoredDocument<T>,
  ): Promise<void> {
    const previous = await this.readForWrite(descriptor);
    const newRecords = Object.entries(document.records).map(([name, records]) => {
      const previousRecords = previous.records[name] ?? [];
      return [name, records.filter((record, index) => record !== previousRecords[index])];
    });
    descriptor.schema.parse(Object.fromEntries(newRecords));

    if (document.revision > previous.revision) await this.unsyncedKeys.add(descriptor.key);
    await writeDocument(this.storage, descriptor.key, document);
    this.reads.set(descriptor.key, Promise.resolve({ ...document, status: "ready" }));
  }

  /** Overwrites a damaged document, after copying its text to a key of its own. */
  async replaceDamaged<T extends Collections>(
    descriptor: DocumentDescriptor<T>,
    document: StoredDocument<T>,
  ): Promise<void> {
    const { key } = descriptor;
    const text = await this.storage.getItem(key);
    await writeJson(this.storage, `${DAMAGED_KEY_PREFIX}${this.createId()}`, { key, text });
    await this.unsyncedKeys.add(key);
    await writeDocument(this.storage, key, document);
    this.reads.set(key, Promise.resolve({ ...document, status: "ready" }));
  }

  /** Erases every document in one write. `finishErasure` removes the keys, before any later read. */
  async beginErasure(): Promise<void> {
    await writeJson(this.storage, ERASE_MARKER_KEY, true);
    this.erasure = undefined;
    this.reads.clear();
  }

  /** Completes an erasure that was begun, also in an earlier launch. */
  finishErasure(): Promise<void> {
    this.erasure ??= this.removeErasedKeys().catch((error: unknown) => {
      this.erasure = undefined;
      throw error;
    });
    return this.erasure;
  }

  async listDocumentKeys(): Promise<string[]> {
    try {
      await this.finishErasure();
      const keys = await this.storage.getAllKeys();
      return keys.filter((key) => key.startsWith(LEDGER_KEY_PREFIX)).sort();
    } catch (cause) {
      throw new LedgerError("unreadable", "could not list the storage keys", { cause });
    }
  }

  async listDocuments(): Promise<DocumentDescriptor<Collections>[]> {
    return (await this.listDocumentKeys()).flatMap((key) => findDocument(key) ?? []);
  }

  /** The months that have a document, oldest first. */
  async listMonths(): Promise<MonthKey[]> {
    const keys = await this.listDocumentKeys();
    return keys.flatMap((key) => findMonthOfKey(key) ?? []);
  }

  private async readUncached<T extends Collections>(
    descriptor: DocumentDescriptor<T>,
  ): Promise<ReadResult<T>> {
    try {
      await this.finishErasure();
    } catch {
      return { status: "unreadable" };
    }
    return readDocument(this.storage, descriptor);
  }

  private async removeErasedKeys(): Promise<void> {
    if ((await this.storage.getItem(ERASE_MARKER_KEY)) === null) return;
    for (const key of await this.storage.getAllKeys()) {
      if (key.startsWith(LEDGER_KEY_PREFIX) || key.startsWith(DAMAGED_KEY_PREFIX))
        await removeKey(this.storage, key);
    }
    await this.unsyncedKeys.set([]);
    await this.pendingMonths.set([]);
    await removeKey(this.storage, ERASE_MARKER_KEY);
  }
}
