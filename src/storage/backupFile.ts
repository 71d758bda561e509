import { z } from "zod";

import type { Collections } from "../domain/records/version";
import type { PickedFile } from "../platform/files";
import {
  findDocument,
  GEOMETRY_KEY_PREFIX,
  PROFILE_DOCUMENT,
  SCHEMA_VERSION,
  type DocumentRecords,
} from "./documents";

const BACKUP_FORMAT = "mileage-ledger-backup";
export const MAX_BACKUP_BYTES = 150_000_000;
/** Leaves room for multi-byte text below `MAX_BACKUP_BYTES`. */
const MAX_LENGTH_WITH_GEOMETRY = 100_000_000;

export interface Backup {
  exportedAt: number;
  documents: DocumentRecords[];
}

export type BackupProblem = "damaged" | "foreign" | "newerVersion" | "tooLarge" | "truncated";
type BackupReadResult = { status: "ready"; backup: Backup } | { status: BackupProblem };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.int() });
const contentSchema = z.object({
  exportedAt: z.iso.datetime(),
  documents: z.record(z.string(), z.unknown()),
});

function serializeDocuments({ exportedAt, documents }: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    documents: Object.fromEntries(
      documents.map(({ descriptor, records }) => [descriptor.key, records]),
    ),
  });
}

/** Leaves out route geometry, on which no figure depends, rather than write a file too large to restore. */
export function serializeBackup(backup: Backup): string {
  const text = serializeDocuments(backup);
  if (text.length <= MAX_LENGTH_WITH_GEOMETRY) return text;
  const documents = backup.documents.filter(
    ({ descriptor }) => !descriptor.key.startsWith(GEOMETRY_KEY_PREFIX),
  );
  return serializeDocuments({ ...backup, documents });
}

/** An id becomes part of a CloudKit record name, and a date decides which document holds a record. */
function isConsistent(key: string, records: Collections): boolean {
  return Object.values(records).every((collection) =>
    collection.every(
      (record) =>
        /^[\w:-]{1,100}$/.test(record.id) &&
        (!("date" in record) || key.endsWith(String(record.date).slice(0, 7))),
    ),
  );
}

function parseContent(value: unknown): BackupReadResult {
  const content = contentSchema.safeParse(value).data;
  if (!content || !(PROFILE_DOCUMENT.key in content.documents)) return { status: "damaged" };
  const documents: DocumentRecords[] = [];
  for (const [key, unparsedRecords] of Object.entries(content.documents)) {
    const descriptor = findDocument(key);
    const records = descriptor?.schema.safeParse(unparsedRecords).data;
    if (!descriptor || !records || !isConsistent(key, records)) return { status: "damaged" };
    documents.push({ descriptor, records });
  }
  return { status: "ready", backup: { exportedAt: Date.parse(content.exportedAt), documents } };
}

/** Validates the whole file. Rejects only when the file cannot be read as text. */
export async function readBackup(file: PickedFile): Promise<BackupReadResult> {
  if (file.byteCount > MAX_BACKUP_BYTES) return { status: "tooLarge" };
  // `trim` also removes the byte-order mark that an editor may have added.
  const text = (await file.readText()).trim();
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    const isOurs = text.includes(BACKUP_FORMAT) || `{"format":"${BACKUP_FORMAT}`.startsWith(text);
    return { status: isOurs ? "truncated" : "foreign" };
  }
  const header = headerSchema.safeParse(value).data;
  if (!header) return { status: "foreign" };
  return header.schemaVersion > SCHEMA_VERSION ? { status: "newerVersion" } : parseContent(value);
}
