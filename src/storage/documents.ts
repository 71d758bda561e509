import { z } from "zod";

import type { MonthKey } from "../domain/dates";
import { LedgerError, type DocumentProblem } from "../domain/LedgerError";
import {
  EMPTY_GEOMETRY_RECORDS,
  EMPTY_MONTH_RECORDS,
  geometryRecordsSchema,
  monthRecordsSchema,
  type GeometryRecords,
  type MonthRecords,
} from "../domain/records/month";
import {
  EMPTY_PROFILE_RECORDS,
  profileRecordsSchema,
  type ProfileRecords,
} from "../domain/records/profile";
import type { Collections } from "../domain/records/version";
import type { KeyValueStorage } from "../platform/keyValueStorage";

export const SCHEMA_VERSION = 1;

export const LEDGER_KEY_PREFIX = "ledger/";
const MONTH_KEY_PREFIX = `${LEDGER_KEY_PREFIX}month/`;
export const GEOMETRY_KEY_PREFIX = `${LEDGER_KEY_PREFIX}geometry/`;

/** Where a document is stored and what it holds. */
export interface DocumentDescriptor<T extends Collections> {
  key: string;
  schema: z.ZodType<T>;
  emptyRecords: T;
}

export interface StoredDocument<T extends Collections> {
  /** Counts this device's writes of the document. */
  revision: number;
  records: T;
}

/** Records for one document, by collection name. */
export interface DocumentRecords {
  descriptor: DocumentDescriptor<Collections>;
  records: Collections;
}

export type ReadResult<T extends Collections> =
  ({ status: "ready" } & StoredDocument<T>) | { status: DocumentProblem };

export const PROFILE_DOCUMENT: DocumentDescriptor<ProfileRecords> = {
  key: `${LEDGER_KEY_PREFIX}profile`,
  schema: profileRecordsSchema,
  emptyRecords: EMPTY_PROFILE_RECORDS,
};

/** A year's report validates thousands of records, so the schema is compiled once. */
const compiledMonthSchema = z.compile(monthRecordsSchema);

export function getMonthDocument(month: MonthKey): DocumentDescriptor<MonthRecords> {
  return {
    key: MONTH_KEY_PREFIX + month,
    schema: compiledMonthSchema,
    emptyRecords: EMPTY_MONTH_RECORDS,
  };
}

export function getGeometryDocument(month: MonthKey): DocumentDescriptor<GeometryRecords> {
  return {
    key: GEOMETRY_KEY_PREFIX + month,
    schema: geometryRecordsSchema,
    emptyRecords: EMPTY_GEOMETRY_RECORDS,
  };
}

/** The month of a month document's key. Undefined for any other key. */
export function findMonthOfKey(key: string): MonthKey | undefined {
  return key.startsWith(MONTH_KEY_PREFIX) ? key.slice(MONTH_KEY_PREFIX.length) : undefined;
}

/** Undefined when `key` is not a document's key. */
export function findDocument(key: string): DocumentDescriptor<Collections> | undefined {
  const month = /\d{4}-(0[1-9]|1[0-2])$/.exec(key)?.[0];
  const descriptors = month
    ? [getMonthDocument(month), getGeometryDocument(month)]
    : [PROFILE_DOCUMENT];
  return descriptors.find((descriptor) => descriptor.key === key);
}

const versionSchema = z.object({ schemaVersion: z.int() });
const envelopeSchema = z.object({ revision: z.int(), records: z.unknown() });

function parseDocument<T extends Collections>(json: string, schema: z.ZodType<T>): ReadResult<T> {
  try {
    const value: unknown = JSON.parse(json);
    if (versionSchema.parse(value).schemaVersion > SCHEMA_VERSION)
      return { status: "newerVersion" };
    const { revision, records } = envelopeSchema.parse(value);
    return { status: "ready", revision, records: schema.parse(records) };
  } catch {
    return { status: "damaged" };
  }
}

/** An absent key is an empty document. A failed read is `unreadable`, never empty. */
export async function readDocument<T extends Collections>(
  storage: KeyValueStorage,
  { key, schema, emptyRecords }: DocumentDescriptor<T>,
): Promise<ReadResult<T>> {
  let json: string | null;
  try {
    json = await storage.getItem(key);
  } catch {
    return { status: "unreadable" };
  }
  return json === null
    ? { status: "ready", revision: 0, records: emptyRecords }
    : parseDocument(json, schema);
}

export async function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify(value));
  } catch (cause) {
    throw new LedgerError("writeFailed", `could not write key ${key}`, { cause });
  }
}

export async function removeKey(storage: KeyValueStorage, key: string): Promise<void> {
  try {
    await storage.removeItem(key);
  } catch (cause) {
    throw new LedgerError("writeFailed", `could not remove key ${key}`, { cause });
  }
}

export function writeDocument<T extends Collections>(
  storage: KeyValueStorage,
  key: string,
  { revision, records }: StoredDocument<T>,
): Promise<void> {
  return writeJson(storage, key, { schemaVersion: SCHEMA_VERSION, revision, records });
}
