export type SyncAccount = { status: "signedIn"; accountId: string } | { status: "signedOut" };

/** A record as the cloud holds it. The transport never reads `payload`. */
export interface CloudRecord {
  /** ASCII, at most 255 characters. */
  key: string;
  payload: string;
}

export interface TaggedRecord extends CloudRecord {
  /** Identifies this version of the record on the server. */
  changeTag: string;
}

export interface RecordUpload extends CloudRecord {
  /** The server version to replace, or `null` to create the record. Any other is a conflict. */
  changeTag: string | null;
}

export type SyncErrorCode =
  | "changeTokenExpired"
  | "limitExceeded"
  | "networkUnavailable"
  | "notAuthenticated"
  | "quotaExceeded"
  | "serviceUnavailable"
  | "unknown"
  | "zoneNotFound";

export interface SyncFailure {
  code: SyncErrorCode;
  /** The server's minimum delay before the next request. */
  retryAfterSeconds?: number;
}

export type SaveResult =
  | { key: string; status: "saved" | "conflict" }
  | { key: string; status: "failed"; failure: SyncFailure };

export interface ChangePage {
  records: CloudRecord[];
  changeToken: string;
  hasMore: boolean;
}

/** CloudKit's documented limits. The server may lower them and then answers `limitExceeded`. */
export const SYNC_LIMITS = {
  recordsPerRequest: 400,
  bytesPerRequest: 2_000_000,
  bytesPerRecord: 1_000_000,
} as const;

export class SyncError extends Error {
  constructor(readonly failure: SyncFailure) {
    super(`iCloud request failed with code ${failure.code}`);
    this.name = "SyncError";
  }
}

/**
 * Transports opaque records to and from one zone of the user's private iCloud database.
 * Every request rejects with a `SyncError`.
 */
export interface Sync {
  getAccount(): Promise<SyncAccount>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToAccountChange(listener: () => void): () => void;
  /** Leaves an existing zone as it is. */
  createZone(): Promise<void>;
  /** Deletes the zone with all its records. */
  deleteZone(): Promise<void>;
  /** Omits the keys that have no record. */
  fetchRecords(keys: string[]): Promise<TaggedRecord[]>;
  /** Returns the records saved since `changeToken`, in no guaranteed order; `null` starts over. */
  fetchChanges(changeToken: string | null): Promise<ChangePage>;
  /** Not atomic: each upload has its own result. */
  saveRecords(uploads: RecordUpload[]): Promise<SaveResult[]>;
}
