import {
  SYNC_LIMITS,
  SyncError,
  type ChangePage,
  type CloudRecord,
  type RecordUpload,
  type SaveResult,
  type TaggedRecord,
} from "../../src/platform/sync";

interface ServerRecord extends CloudRecord {
  /** The position of the record's last save in its zone's history, which is also its change tag. */
  sequence: number;
}

interface Zone {
  /** Change tokens of another epoch are expired. */
  epoch: number;
  records: Map<string, ServerRecord>;
  history: ServerRecord[];
  byteCount: number;
}

const textEncoder = new TextEncoder();

function countBytes(record: CloudRecord | undefined): number {
  return record ? textEncoder.encode(record.payload).length : 0;
}

/** CloudKit's server side: one private zone per account, shared by any number of `FakeSync`s. */
export class FakeICloud {
  recordsPerRequest: number = SYNC_LIMITS.recordsPerRequest;
  recordsPerPage = 200;
  quotaBytes = Infinity;
  private readonly zones = new Map<string, Zone>();
  private lastEpoch = 0;

  createZone(accountId: string): void {
    if (this.zones.has(accountId)) return;
    this.zones.set(accountId, {
      epoch: ++this.lastEpoch,
      records: new Map(),
      history: [],
      byteCount: 0,
    });
  }

  deleteZone(accountId: string): void {
    this.zones.delete(accountId);
  }

  expireChangeTokens(): void {
    for (const zone of this.zones.values()) zone.epoch = ++this.lastEpoch;
  }

  listRecords(accountId: string): CloudRecord[] {
    const records = this.zones.get(accountId)?.records.values() ?? [];
    return Array.from(records, ({ key, payload }) => ({ key, payload }));
  }

  fetchRecords(accountId: string, keys: string[]): TaggedRecord[] {
    const zone = this.getZone(accountId);
    if (keys.length > this.recordsPerRequest) throw new SyncError({ code: "limitExceeded" });
    return keys.flatMap((key) => {
      const record = zone.records.get(key);
      return record ? [{ key, payload: record.payload, changeTag: String(record.sequence) }] : [];
    });
  }

  fetchChanges(accountId: string, changeToken: string | null): ChangePage {
    const zone = this.getZone(accountId);
    const [epoch, start = 0] = changeToken?.split(":").map(Number) ?? [zone.epoch];
    if (epoch !== zone.epoch) throw new SyncError({ code: "changeTokenExpired" });

    const records: CloudRecord[] = [];
    let index = start;
    while (index < zone.history.length && records.length < this.recordsPerPage) {
      const record = zone.history[index++];
      if (record && zone.records.get(record.key) === record) {
        records.push({ key: record.key, payload: record.payload });
      }
    }
    // CloudKit returns a dictionary, so a client must not rely on the order of saving.
    records.reverse();
    return { records, changeToken: `${epoch}:${index}`, hasMore: index < zone.history.length };
  }

  saveRecords(accountId: string, uploads: RecordUpload[]): SaveResult[] {
    const zone = this.getZone(accountId);
    const byteCount = uploads.reduce((sum, upload) => sum + countBytes(upload), 0);
    if (uploads.length > this.recordsPerRequest || byteCount > SYNC_LIMITS.bytesPerRequest) {
      throw new SyncError({ code: "limitExceeded" });
    }
    const keys = new Set(uploads.map(({ key }) => key));
    if (keys.size < uploads.length || [...keys].some((key) => !/^(?!_)[ -~]{1,255}$/.test(key))) {
      throw new SyncError({ code: "unknown" });
    }
    return uploads.map((upload) => this.saveRecord(zone, upload));
  }

  private saveRecord(zone: Zone, upload: RecordUpload): SaveResult {
    const { key, payload } = upload;
    const byteCount = countBytes(upload);
    if (byteCount > SYNC_LIMITS.bytesPerRecord) {
      return { key, status: "failed", failure: { code: "limitExceeded" } };
    }
    const existing = zone.records.get(key);
    if (existing && upload.changeTag !== String(existing.sequence)) {
      return { key, status: "conflict" };
    }
    const zoneByteCount = zone.byteCount + byteCount - countBytes(existing);
    if (zoneByteCount > this.quotaBytes) {
      return { key, status: "failed", failure: { code: "quotaExceeded" } };
    }
    const record = { key, payload, sequence: zone.history.length };
    zone.records.set(key, record);
    zone.history.push(record);
    zone.byteCount = zoneByteCount;
    return { key, status: "saved" };
  }

  private getZone(accountId: string): Zone {
    const zone = this.zones.get(accountId);
    if (!zone) throw new SyncError({ code: "zoneNotFound" });
    return zone;
  }
}
