import { z } from "zod";

import { groupBy } from "../../domain/groupBy";
import { LedgerError } from "../../domain/LedgerError";
import type { Collections, VersionedRecord } from "../../domain/records/version";
import type { CloudRecord } from "../../platform/sync";
import {
  findDocument,
  SCHEMA_VERSION,
  type DocumentDescriptor,
  type DocumentRecords,
} from "../../storage/documents";

/** A record with its position in the ledger. */
export interface LedgerEntry {
  descriptor: DocumentDescriptor<Collections>;
  collectionName: string;
  record: VersionedRecord;
}

const KEY_SEPARATOR = "|";

/** The key starts with `logId`, so that a late upload to an erased log cannot enter its successor. */
export function encodeEntry(logId: string, entry: LedgerEntry): CloudRecord {
  const { descriptor, collectionName, record } = entry;
  return {
    key: [logId, descriptor.key, collectionName, record.id].join(KEY_SEPARATOR),
    payload: JSON.stringify({ schemaVersion: SCHEMA_VERSION, record: { ...record, revision: 0 } }),
  };
}

export function getDocumentKey({ key }: CloudRecord): string {
  return key.split(KEY_SEPARATOR)[1] ?? "";
}

const payloadSchema = z.object({ schemaVersion: z.int(), record: z.unknown().optional() });

function parsePayload(payload: string): z.infer<typeof payloadSchema> | undefined {
  try {
    return payloadSchema.parse(JSON.parse(payload));
  } catch {
    return undefined;
  }
}

/**
 * Undefined for an invalid record, or one of another log. Throws for one of a newer schema
 * version, which this app must neither skip nor overwrite.
 */
export function decodeEntry(logId: string, { key, payload }: CloudRecord): LedgerEntry | undefined {
  const [recordLogId, documentKey = "", collectionName = ""] = key.split(KEY_SEPARATOR);
  const content = recordLogId === logId ? parsePayload(payload) : undefined;
  if (!content) return undefined;
  if (content.schemaVersion > SCHEMA_VERSION) {
    throw new LedgerError("newerVersion", `${key} has schemaVersion ${content.schemaVersion}`);
  }
  const descriptor = findDocument(documentKey);
  const record = descriptor?.schema.safeParse({
    ...descriptor.emptyRecords,
    [collectionName]: [content.record],
  }).data?.[collectionName]?.[0];
  return descriptor && record && { descriptor, collectionName, record };
}

export function decodeEntries(logId: string, records: CloudRecord[]): LedgerEntry[] {
  return records.flatMap((record) => decodeEntry(logId, record) ?? []);
}

export function groupByDocument(entries: LedgerEntry[]): DocumentRecords[] {
  return [...groupBy(entries, ({ descriptor }) => descriptor.key).values()].flatMap((group) => {
    const descriptor = group[0]?.descriptor;
    if (!descriptor) return [];
    const records = { ...descriptor.emptyRecords };
    for (const [name, collection] of groupBy(group, (entry) => entry.collectionName)) {
      records[name] = collection.map((entry) => entry.record);
    }
    return { descriptor, records };
  });
}
